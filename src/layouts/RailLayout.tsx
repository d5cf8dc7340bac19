import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/BrandMark';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { TAB_NAMES } from '@/navigation/routes';
import { colors, spacing } from '@/themes';

import { ConsumedInset } from './ConsumedInset';
import { type Destination, NavigationItem } from './NavigationItem';

interface RailProps {
  activeDestination: string;
  onSelect: (destination: Destination) => void;
}

/** Puts the navigation rail beside `children`, except in a compact window. */
export function RailLayout({ children, ...railProps }: PropsWithChildren<RailProps>): ReactNode {
  const { isCompact } = useBreakpoint();
  return (
    <View style={styles.layout}>
      {!isCompact && <NavigationRail {...railProps} />}
      <View style={styles.filling}>
        <ConsumedInset edge={isCompact ? undefined : 'left'}>{children}</ConsumedInset>
      </View>
    </View>
  );
}

function NavigationRail({ activeDestination, onSelect }: RailProps): ReactNode {
  const { top, bottom, left } = useSafeAreaInsets();
  const { isShort } = useBreakpoint();

  function renderItem(destination: Destination): ReactNode {
    return (
      <NavigationItem
        key={destination}
        destination={destination}
        isActive={destination === activeDestination}
        onPress={() => onSelect(destination)}
        style={[styles.item, isShort && styles.shortItem]}
      />
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.rail,
        { paddingTop: top + spacing.md, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {!isShort && (
        <View style={styles.brand}>
          <BrandMark size={36} />
        </View>
      )}
      {TAB_NAMES.map(renderItem)}
      {!isShort && <View style={styles.filling} />}
      {renderItem('Settings')}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  rail: { borderRightWidth: 1, borderRightColor: colors.divider },
  brand: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  item: { width: 92, height: 74, flexShrink: 1 },
  shortItem: { width: 80, flex: 1, gap: 2 },
  filling: { flex: 1 },
});
