import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventRecording } from '@/hooks/recording/useEventRecording';
import { useFormatters } from '@/hooks/useFormatters';
import type { EpgEvent } from '@/models/epgEvent';
import { formatTitle } from '@/utils/formatters';

import { type RecordButtonAppearance, RecordingControlButton } from './RecordingControlButton';

/** Records `event`, or cancels or stops its recording. The small form is for the rows of a list. */
export function RecordButton({
  event,
  ...appearance
}: RecordButtonAppearance & { event: EpgEvent }): ReactNode {
  const { t } = useTranslation('recordings');
  const { formatDayAndTime } = useFormatters();
  return (
    <RecordingControlButton
      control={useEventRecording(event)}
      recordTitle={t('record.action')}
      subject={
        appearance.isSmall ? `${formatTitle(event)}, ${formatDayAndTime(event.start)}` : undefined
      }
      {...appearance}
    />
  );
}
