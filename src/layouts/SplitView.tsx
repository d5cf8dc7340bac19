import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, opacities } from '@/themes';

import { Screen } from './Screen';

interface SplitViewProps {
  detail: ReactNode;
  /** For a screen that has no items at all, whose message then takes the whole width. */
  isSinglePane?: boolean;
}

/**
 * A screen whose `children` fill the window, or stand beside `detail` in a wide one. They stay
 * mounted when the width changes, so rotation keeps their state.
 */
export function SplitView({
  detail,
  isSinglePane = false,
  children,
}: PropsWithChildren<SplitViewProps>): ReactNode {
  const isSplit = useBreakpoint().isWide && !isSinglePane;
  return (
    <Screen>
      <View style={styles.panes}>
        <View style={isSplit ? styles.listPane : styles.fillingPane}>{children}</View>
        {isSplit && <View style={styles.fillingPane}>{detail || <EmptyPane />}</View>}
      </View>
    </Screen>
  );
}

function EmptyPane(): ReactNode {
  return (
    <View aria-hidden style={styles.emptyPane}>
      <BrandMark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: 400, borderRightWidth: 1, borderRightColor: colors.divider },
  fillingPane: { flex: 1 },
  emptyPane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: opacities.disabled,
  },
});
