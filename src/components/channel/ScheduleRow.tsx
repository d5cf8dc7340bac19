import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { EpgEvent } from '@/models/epgEvent';
import { selectEventRecording } from '@/store/recordings/selectors';
import { sizes, spacing } from '@/themes';
import { formatDuration, formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { AppText } from '../AppText';
import { RecordingBadge, RecordingIndicator } from '../RecordingIndicator';
import { Touchable } from '../Touchable';

export const SCHEDULE_ROW_HEIGHT = 60;

export const ScheduleRow = memo(function ScheduleRow({ event }: { event: EpgEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { hasLargeText } = useBreakpoint();
  const status = useAppSelector(state => selectEventRecording(state, event)?.status);
  const time = formatTime(event.start);
  const title = formatTitle(event);
  const statusLabel = status && t(status === 'recording' ? 'recording' : 'scheduled');
  return (
    <Touchable
      label={joinDetails(time, title, statusLabel)}
      feedback="highlight"
      onPress={() => navigation.navigate('EventDetail', { event })}
      style={styles.row}
    >
      <AppText color="textMuted" isTabular style={styles.time}>
        {time}
      </AppText>
      <View style={styles.details}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(formatDuration(event.stop - event.start), event.episode, event.subtitle)}
        </AppText>
      </View>
      {hasLargeText ? <RecordingIndicator status={status} /> : <RecordingBadge status={status} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: SCHEDULE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  time: { minWidth: 48 },
  details: { flex: 1 },
});
