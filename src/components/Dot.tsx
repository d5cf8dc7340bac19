import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/themes';

export function Dot({ color = 'record' }: { color?: ColorName }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
