import { StyleSheet } from 'react-native';

import type { TimeRange } from '@/models/epgEvent';
import { colors, sizes } from '@/themes';

import { CELL_SPACING, getOffsetX, type GuideGeometry } from './geometry';

export interface CellFrame {
  left: number;
  width: number;
}

/** Cuts off the parts outside the timeline, because an event can last for weeks. */
export function getCellFrame(geometry: GuideGeometry, range: TimeRange): CellFrame {
  const { timeline } = geometry;
  const left = getOffsetX(geometry, Math.max(range.start, timeline.start));
  const right = getOffsetX(geometry, Math.min(range.stop, timeline.stop));
  return { left, width: Math.max(right - left - CELL_SPACING, 1) };
}

export const cellStyles = StyleSheet.create({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: CELL_SPACING,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.guideCell,
  },
});
