import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useListPadding } from './Screen';

/** Fills the rest of a screen that has no list, and scrolls when large text exceeds it. */
export function ScrollingContent({ children }: PropsWithChildren): ReactNode {
  const listPadding = useListPadding();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, listPadding]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
