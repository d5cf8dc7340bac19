import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordingStatus } from '@/models/recording';
import { type ColorName, colors } from '@/themes';

import { Badge } from './Badge';
import { Icon } from './Icon';

/** Nothing is drawn unless `status` is `scheduled` or `recording`. */
interface RecordingStatusProps {
  status: RecordingStatus | undefined;
}

export function Dot({ color = 'record' }: { color?: ColorName }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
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

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
