import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SkeletonBlock, SkeletonChips } from '@/components/SkeletonRows';
import { colors, sizes, spacing } from '@/themes';

import { LABEL_PADDING } from './CellLabel';
import { SkeletonLines } from './EmptyCell';
import { CELL_SPACING } from './geometry';
import { useGuideGeometry } from './useGuideGeometry';

/** The relative widths of the cells, for each row in turn. */
const ROW_PATTERNS = [[3, 2], [1], [2, 3], [2, 1]];

/** The layout of the guide, until the channels have arrived. */
export function GuideSkeleton(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { rowHeight, rulerHeight, columnWidth } = useGuideGeometry();
  return (
    <View role="progressbar" aria-label={t('loading')} accessible style={styles.skeleton}>
      <View style={[styles.chips, { marginBottom: rulerHeight }]}>
        <SkeletonChips />
      </View>
      {Array.from({ length: Math.ceil(height / rowHeight) }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          <View style={[styles.logo, { width: columnWidth }]}>
            <SkeletonBlock width={44} height={32} />
          </View>
          {ROW_PATTERNS[rowIndex % ROW_PATTERNS.length]?.map((flex, index) => (
            <View key={index} style={[styles.cell, { flex }]}>
              <SkeletonLines />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  chips: { paddingTop: spacing.xs },
  row: { flexDirection: 'row' },
  logo: { alignItems: 'center', justifyContent: 'center' },
  cell: {
    justifyContent: 'center',
    marginRight: CELL_SPACING,
    marginBottom: CELL_SPACING,
    paddingLeft: LABEL_PADDING,
    borderRadius: sizes.radius,
    backgroundColor: colors.guideCell,
  },
});
