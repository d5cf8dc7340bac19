import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RecordingIndicator } from '@/components/RecordingIndicator';
import { Touchable } from '@/components/Touchable';
import { SECONDS_PER_MINUTE } from '@/configs/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, getEventPhase } from '@/models/epgEvent';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectEventRecording } from '@/store/recordings/selectors';
import { colors } from '@/themes';
import { formatTitle } from '@/utils/formatters';

import { type CellFrame, cellStyles } from './cellFrame';
import { CellLabel, MIN_LABEL_WIDTH } from './CellLabel';
import { useGrid } from './GridContext';
import { useGuideNavigation } from './useGuideNavigation';

/** Keeps a cell from flashing when a scroll starts on it. */
const PRESS_DELAY_MS = 80;

/** A shorter cell has room for the start time only. */
const MIN_TIME_RANGE_SECONDS = 25 * SECONDS_PER_MINUTE;

interface EventCellProps extends CellFrame {
  event: EpgEvent;
  channelName: string;
  isSticky: boolean;
  isSelected: boolean;
  hitSlopLeft: number;
  hitSlopRight: number;
}

export const EventCell = memo(function EventCell({
  event,
  channelName,
  left,
  width,
  isSticky,
  isSelected,
  hitSlopLeft,
  hitSlopRight,
}: EventCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDay, formatTime, formatTimeRange } = useFormatters();
  const { geometry, onEventPress } = useGrid();
  const { watchChannel } = useGuideNavigation();
  const phase = useAppSelector(state => getEventPhase(event, selectNowSeconds(state)));
  const recordingStatus = useAppSelector(state => selectEventRecording(state, event)?.status);

  const title = formatTitle(event);
  const timeRange = formatTimeRange(event);
  const isRunning = phase === 'running';
  const hasRoomForRange = width >= MIN_TIME_RANGE_SECONDS * geometry.pointsPerSecond;
  const labelParts = [
    title,
    timeRange,
    channelName,
    isRunning ? t('live') : formatShortDay(event.start),
    recordingStatus && t(recordingStatus === 'recording' ? 'recording' : 'scheduled'),
  ];
  const titleColor = phase === 'ended' ? 'textMuted' : 'text';
  const lineStyle = [styles.line, isRunning && !isSelected && styles.timeLineMask];
  const watchEventChannel = (): void => watchChannel(event.channelUuid);

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onEventPress(event)}
      onLongPress={isRunning ? watchEventChannel : undefined}
      accessibilityActions={isRunning ? [{ name: 'watch', label: t('watch') }] : []}
      onAccessibilityAction={watchEventChannel}
      unstable_pressDelay={PRESS_DELAY_MS}
      hitSlop={{ left: hitSlopLeft, right: hitSlopRight }}
      style={[
        cellStyles.cell,
        { left, width },
        isRunning && styles.running,
        isSelected && styles.selected,
        hitSlopLeft + hitSlopRight > 0 && styles.raised,
      ]}
    >
      <CellLabel left={left} width={width} isSticky={isSticky}>
        <View style={[lineStyle, styles.titleRow]}>
          <RecordingIndicator status={recordingStatus} />
          <AppText
            variant="label"
            color={isSelected ? 'textOnInverse' : titleColor}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color={isSelected ? 'textMutedOnInverse' : 'textMuted'}
          numberOfLines={1}
          isTabular
          style={lineStyle}
        >
          {hasRoomForRange ? timeRange : formatTime(event.start)}
        </AppText>
      </CellLabel>
      {width < MIN_LABEL_WIDTH && (
        <View style={styles.centred}>
          <RecordingIndicator status={recordingStatus} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  running: { backgroundColor: colors.guideCellRunning },
  selected: { backgroundColor: colors.inverse },
  // A hit slop only receives touches where no later sibling is drawn.
  raised: { zIndex: 1 },
  line: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: 1 },
  // The colour of a running cell, but opaque: it interrupts the time line behind the text.
  timeLineMask: { backgroundColor: colors.surfaceActive },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  centred: { alignItems: 'center' },
});
