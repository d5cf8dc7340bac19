import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordingStatus } from '@/models/recording';

import { Badge } from './Badge';
import { Dot } from './Dot';
import { Icon } from './Icon';

/** Nothing is drawn unless `status` is `scheduled` or `recording`. */
interface RecordingStatusProps {
  status: RecordingStatus | undefined;
}

/** A red dot or a red clock. */
export function RecordingIndicator({ status }: RecordingStatusProps): ReactNode {
  const { t } = useTranslation();
  if (status !== 'recording' && status !== 'scheduled') {
    return null;
  }
  return (
    <View role="img" aria-label={t(status)}>
      {status === 'recording' ? <Dot /> : <Icon name="clock" size={14} color="record" />}
    </View>
  );
}

export function RecordingBadge({ status }: RecordingStatusProps): ReactNode {
  const { t } = useTranslation();
  if (status !== 'recording' && status !== 'scheduled') {
    return null;
  }
  return <Badge title={t(status)} tone={status === 'recording' ? 'live' : 'scheduled'} />;
}
