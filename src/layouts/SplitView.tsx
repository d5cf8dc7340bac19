import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, opacities } from '@/themes';

import { Screen } from './Screen';

/**
 * A screen whose `children` fill the window, or stand beside `detail` in a wide one. They stay
 * mounted when the width changes, so rotation keeps their state.
 */
export function SplitView({
  detail,
  children,
}: PropsWithChildren<{ detail: ReactNode }>): ReactNode {
  const { isWide } = useBreakpoint();
  return (
    <Screen>
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : styles.fillingPane}>{children}</View>
        {isWide && <View style={styles.fillingPane}>{detail || <EmptyPane />}</View>}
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
