import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SECONDS_PER_MINUTE } from '@/configs/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { colors, sizes, spacing } from '@/themes';

import { type CellFrame, cellStyles } from './cellFrame';
import { CellLabel } from './CellLabel';
import { useGrid } from './GridContext';

/** A shorter cell would show only a fragment of its message. */
const MIN_MESSAGE_SECONDS = 25 * SECONDS_PER_MINUTE;

/** `unavailable` is a part that is not cached and cannot be requested. */
type EmptyReason = 'gap' | 'loading' | 'unavailable';

interface EmptyCellProps extends CellFrame {
  reason: EmptyReason;
  stop: number;
}

export const EmptyCell = memo(function EmptyCell({
  reason,
  stop,
  left,
  width,
}: EmptyCellProps): ReactNode {
  const { t } = useTranslation(['common', 'guide']);
  const { pointsPerSecond } = useGrid().geometry;
  // The server discards ended events, so an empty past says nothing about the guide.
  const isPast = useAppSelector(state => stop <= selectNowSeconds(state));
  const isLoading = reason === 'loading' && !isPast;
  const hasMessage =
    reason !== 'loading' && !isPast && width >= MIN_MESSAGE_SECONDS * pointsPerSecond;
  return (
    <View style={[cellStyles.cell, { left, width }, !isLoading && styles.outlined]}>
      <CellLabel left={left} width={width} isSticky={!isPast}>
        {isLoading && <SkeletonLines />}
        {hasMessage && (
          <AppText variant="caption" color="textMuted" numberOfLines={2} style={styles.message}>
            {reason === 'gap' ? t('noGuide') : t('guide:unavailable')}
          </AppText>
        )}
      </CellLabel>
    </View>
  );
});

export function SkeletonLines(): ReactNode {
  return (
    <View testID="guide-skeleton" style={styles.lines}>
      <View style={[styles.line, styles.titleLine]} />
      <View style={[styles.line, styles.timeLine]} />
    </View>
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.transparent },
  // The fill interrupts the time line behind the text.
  message: { alignSelf: 'flex-start', backgroundColor: colors.background },
  lines: { gap: spacing.sm },
  line: { borderRadius: sizes.radius, backgroundColor: colors.surfaceActive },
  titleLine: { width: '70%', maxWidth: 150, height: 12 },
  timeLine: { width: '40%', maxWidth: 84, height: 10 },
});
