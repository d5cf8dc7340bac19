import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordNow } from '@/hooks/recording/useRecordNow';
import type { Channel } from '@/models/channel';

import { type RecordButtonAppearance, RecordingControlButton } from './RecordingControlButton';

export function RecordNowButton({
  channel,
  ...appearance
}: RecordButtonAppearance & { channel: Channel }): ReactNode {
  const { t } = useTranslation('recordings');
  return (
    <RecordingControlButton
      control={useRecordNow(channel)}
      recordTitle={t('record.now')}
      {...appearance}
    />
  );
}
