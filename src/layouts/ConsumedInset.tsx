import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Reports no inset at `edge` to its children, because a navigation bar already covers it. */
export function ConsumedInset({
  edge,
  children,
}: PropsWithChildren<{ edge: keyof EdgeInsets | undefined }>): ReactNode {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [insets, edge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
