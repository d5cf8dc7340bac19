import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { CellFrame } from './cellFrame';
import { useGrid } from './GridContext';

export const LABEL_PADDING = 10;

/** A narrower cell shows no text. A sticky label scrolls away when less than this is left. */
export const MIN_LABEL_WIDTH = 48;

interface CellLabelProps extends CellFrame {
  /** Only a cell near the left edge needs an animated node, which is updated on every frame. */
  isSticky: boolean;
}

/** Keeps the text of a cell at the visible left edge. */
export function CellLabel({
  left,
  width,
  isSticky,
  children,
}: PropsWithChildren<CellLabelProps>): ReactNode {
  const { scrollX, visibleWidth } = useGrid();
  const maxShift = width - MIN_LABEL_WIDTH;
  const translateX = useMemo(
    () =>
      isSticky && maxShift > 0
        ? scrollX.interpolate({
            inputRange: [left, left + maxShift],
            outputRange: [0, maxShift],
            extrapolate: 'clamp',
          })
        : undefined,
    [scrollX, isSticky, left, maxShift],
  );

  if (width < MIN_LABEL_WIDTH) {
    return null;
  }
  // iOS allocates a bitmap of the size of each text view, so a label is never wider than the screen.
  const style = [styles.label, { width: Math.min(width, visibleWidth) }];
  // A native view keeps its last transform when its animated node is removed, so it is replaced.
  return translateX ? (
    <Animated.View style={[style, { transform: [{ translateX }] }]}>{children}</Animated.View>
  ) : (
    <View style={style}>{children}</View>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: LABEL_PADDING, paddingRight: 4, pointerEvents: 'none' },
});
