import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { calculateProgress, type TimeRange } from '@/models/epgEvent';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { type ColorName, colors } from '@/themes';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
  style,
}: ProgressBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={label ?? t('progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, style]}
    >
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

interface LiveProgressBarProps {
  range: TimeRange;
  style?: StyleProp<ViewStyle>;
}

/** Follows the clock without re-rendering its parent. */
export function LiveProgressBar({ range, style }: LiveProgressBarProps): ReactNode {
  const fraction = useAppSelector(state => calculateProgress(range, selectNowSeconds(state)));
  return <ProgressBar fraction={fraction} style={style} />;
}

const styles = StyleSheet.create({
  track: { height: 3, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%' },
});
