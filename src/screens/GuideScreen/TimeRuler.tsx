import { memo, type ReactNode, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { TimeRange } from '@/models/epgEvent';
import { getDayStart } from '@/models/guideDays';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { colors, fontFamilies, spacing } from '@/themes';

import { CurrentTimeLabel } from './CurrentTime';
import { getOffsetX, MAX_WIDTH_SCALE } from './geometry';
import { useGrid } from './GridContext';
import { SLOT_SECONDS } from './timeline';

/** The label of the time line covers a slot's label from this long before to after its start. */
const COVERED_SECONDS = { before: 0.3 * SLOT_SECONDS, after: 0.8 * SLOT_SECONDS };

/** `start` and `stop` are the range to mount. */
interface TimeRulerProps extends TimeRange {
  viewportStart: number;
}

/** Every cell reads out its own time, so the ruler is hidden from screen readers. */
export const TimeRuler = memo(function TimeRuler({
  start,
  stop,
  viewportStart,
}: TimeRulerProps): ReactNode {
  const { formatShortDay } = useFormatters();
  const { geometry, scrollX } = useGrid();
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);
  const slotStarts = Array.from(
    { length: Math.ceil((stop - start) / SLOT_SECONDS) },
    (_, index) => start + index * SLOT_SECONDS,
  );
  const dayStart = useAppSelector(state =>
    getDayStart(Math.max(viewportStart, selectNowSeconds(state))),
  );
  const width = getOffsetX(geometry, geometry.timeline.stop);
  return (
    <View testID="guide-ruler" aria-hidden style={[styles.ruler, { height: geometry.rulerHeight }]}>
      <AppText
        variant="tabLabel"
        color="textBody"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_WIDTH_SCALE}
        style={[styles.day, { width: geometry.columnWidth }]}
      >
        {formatShortDay(dayStart)}
      </AppText>
      <View style={styles.window}>
        <Animated.View style={[styles.track, { width, transform: [{ translateX }] }]}>
          {slotStarts.map(slotStart => (
            <SlotLabel key={slotStart} start={slotStart} />
          ))}
          <CurrentTimeLabel />
        </Animated.View>
      </View>
    </View>
  );
});

const SlotLabel = memo(function SlotLabel({ start }: { start: number }): ReactNode {
  const { formatTime, formatShortDay } = useFormatters();
  const { geometry } = useGrid();
  const isCovered = useAppSelector(state => {
    const elapsedSeconds = selectNowSeconds(state) - start;
    return elapsedSeconds > -COVERED_SECONDS.before && elapsedSeconds < COVERED_SECONDS.after;
  });
  if (isCovered) {
    return null;
  }
  const isMidnight = start === getDayStart(start);
  return (
    <View style={[styles.slot, { left: getOffsetX(geometry, start) }]}>
      <View style={styles.tick} />
      <AppText
        variant={isMidnight ? 'label' : 'caption'}
        color={isMidnight ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_WIDTH_SCALE}
        isTabular
      >
        {isMidnight ? formatShortDay(start) : formatTime(start)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  ruler: { flexDirection: 'row', alignItems: 'center' },
  day: { fontFamily: fontFamilies.semiBold, fontSize: 12, textAlign: 'center' },
  window: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  track: { position: 'absolute', top: 0, bottom: 0 },
  slot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  tick: { width: 1, height: 10, backgroundColor: colors.outline },
});
