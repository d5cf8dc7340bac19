import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/themes';

/** Lays out a row's controls side by side, and marks the row that a split view is showing. */
export function SelectableRow({
  isSelected,
  children,
}: PropsWithChildren<{ isSelected: boolean }>): ReactNode {
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {children}
      {isSelected && <View style={styles.marker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.surfaceRaised },
  marker: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.inverse,
  },
});
