import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/themes';

/** The buttons below the title of a programme. */
export function ActionRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

/** The buttons of an `ActionRow` fill its width on a phone. */
export function useActionButtonStyle(): ViewStyle {
  const { isCompact, isShort } = useBreakpoint();
  return isCompact || isShort ? styles.phoneButton : styles.tabletButton;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  phoneButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tabletButton: { minWidth: 128 },
});
