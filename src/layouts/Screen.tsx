import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/themes';

/** Keeps its content clear of the status bar and the side insets. Lists run to the bottom edge. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** The `contentContainerStyle` that lets the last row of a list scroll clear of the home bar. */
export function useListPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
