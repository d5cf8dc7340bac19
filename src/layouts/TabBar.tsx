import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_NAMES, type TabName } from '@/navigation/routes';
import { colors, spacing } from '@/themes';

import { NavigationItem } from './NavigationItem';

interface TabBarProps {
  activeTab: string | undefined;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ activeTab, onSelect }: TabBarProps): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {TAB_NAMES.map(tab => (
        <NavigationItem
          key={tab}
          destination={tab}
          isActive={tab === activeTab}
          onPress={() => onSelect(tab)}
          style={styles.item}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  item: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
