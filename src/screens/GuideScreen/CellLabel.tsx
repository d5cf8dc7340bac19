import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Animated, StyleSheet } from 'react-native';

import type { CellFrame } from './cellFrame';
import { useGrid } from './GridContext';

export const LABEL_PADDING = 10;

/** A narrower cell shows no text. A pinned label scrolls away when less than this is left. */
export const MIN_LABEL_WIDTH = 48;

interface CellLabelProps extends CellFrame {
  /** Only a cell near the left edge needs an animated node, which is updated on every frame. */
  isPinned: boolean;
}

/** Keeps the text of a cell at the visible left edge. */
export function CellLabel({
  left,
  width,
  isPinned,
  children,
}: PropsWithChildren<CellLabelProps>): ReactNode {
  const { scrollX, visibleWidth } = useGrid();
  const pinnedStyle = useMemo(() => {
    const maxShift = width - MIN_LABEL_WIDTH;
    if (!isPinned || maxShift <= 0) {
      return undefined;
    }
    const translateX = scrollX.interpolate({
      inputRange: [left, left + maxShift],
      outputRange: [0, maxShift],
      extrapolate: 'clamp',
    });
    return { transform: [{ translateX }] };
  }, [scrollX, isPinned, left, width]);

  if (width < MIN_LABEL_WIDTH) {
    return null;
  }
  // iOS allocates a bitmap of the size of each text view, so a label is never wider than the screen.
  return (
    <Animated.View style={[styles.label, { width: Math.min(width, visibleWidth) }, pinnedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { gap: 2, paddingLeft: LABEL_PADDING, paddingRight: 4, pointerEvents: 'none' },
});
