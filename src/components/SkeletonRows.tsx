import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, spacing } from '@/themes';

const TITLE_WIDTHS: DimensionValue[] = ['62%', '48%', '74%', '55%', '68%'];
const CHIP_WIDTHS = [58, 76, 92, 74];

interface SkeletonRowsProps {
  /** The default fills the window. */
  rowCount?: number;
  columnCount?: number;
  rowHeight?: number;
  /** The size of the logo, artwork or time that leads each row. */
  leadingSize?: { width: number; height: number };
}

/** The loading state of a list. */
export function SkeletonRows({
  rowCount,
  columnCount = 1,
  rowHeight = 76,
  leadingSize,
}: SkeletonRowsProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const itemCount = (rowCount ?? Math.ceil(height / rowHeight)) * columnCount;
  return (
    <View role="progressbar" aria-label={t('loading')} accessible style={styles.rows}>
      {Array.from({ length: itemCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { width: `${100 / columnCount}%`, height: rowHeight }]}
        >
          {leadingSize && <SkeletonBlock {...leadingSize} />}
          <View style={styles.lines}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
            <SkeletonBlock width="34%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The loading state of a `ChipRow`. */
export function SkeletonChips(): ReactNode {
  return (
    <View style={styles.chips}>
      {CHIP_WIDTHS.map(width => (
        <SkeletonBlock key={width} width={width} height={36} />
      ))}
    </View>
  );
}

export function SkeletonBlock(size: { width?: DimensionValue; height: number }): ReactNode {
  return <View style={[styles.block, size]} />;
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden', flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: sizes.gutter,
  },
  lines: { flex: 1, gap: spacing.sm },
  block: { borderRadius: sizes.radius, backgroundColor: colors.surfaceRaised },
});
