import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { useFormatters } from '@/hooks/useFormatters';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useAppSelector } from '@/hooks/useStore';
import { isRunning, type TimeRange } from '@/models/epgEvent';
import { selectTodayStart } from '@/store/lifecycle/selectors';
import { sizes, spacing } from '@/themes';

import { getShortcutTarget, listTimeShortcuts, type TimeShortcut } from './timeline';

/** Keeps a part of the previous chip in view beside the selected one. */
const REVEAL_MARGIN = 72;

interface TimeShortcutsProps {
  timeline: TimeRange;
  viewportStart: number;
  onSelect: (seconds: number) => void;
}

/** Now stands outside the scrolling row, so that it is one tap away from any day. */
export const TimeShortcuts = memo(function TimeShortcuts({
  timeline,
  viewportStart,
  onSelect,
}: TimeShortcutsProps): ReactNode {
  const { t } = useTranslation('guide');
  const { formatShortDay } = useFormatters();
  const isMotionReduced = useReduceMotion();
  const todayStart = useAppSelector(selectTodayStart);
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const [nowShortcut, ...shortcuts] = listTimeShortcuts(timeline, todayStart);
  const selectedIndex = shortcuts.findIndex(shortcut => isRunning(shortcut, viewportStart));
  const selectedOffset = chipOffsets[selectedIndex] ?? 0;

  useEffect(() => {
    const x = Math.max(selectedOffset - REVEAL_MARGIN, 0);
    rowRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  function renderChip(shortcut: TimeShortcut): ReactNode {
    return (
      <Chip
        title={shortcut.kind === 'day' ? formatShortDay(shortcut.start) : t(shortcut.kind)}
        isSelected={isRunning(shortcut, viewportStart)}
        onPress={() => onSelect(getShortcutTarget(shortcut, viewportStart))}
      />
    );
  }

  return (
    <View style={styles.shortcuts}>
      <View style={styles.now}>{nowShortcut && renderChip(nowShortcut)}</View>
      <View style={styles.days}>
        <ChipRow ref={rowRef} hasLeadingGutter={false}>
          {shortcuts.map((shortcut, index) => (
            <View
              key={shortcut.stop}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets(offsets => ({ ...offsets, [index]: layout.x }))
              }
            >
              {renderChip(shortcut)}
            </View>
          ))}
        </ChipRow>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  shortcuts: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  now: { paddingLeft: sizes.gutter },
  days: { flex: 1 },
});
