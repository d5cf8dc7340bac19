import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { TabName } from '@/navigation/routes';
import { colors, spacing } from '@/themes';

export type Destination = TabName | 'Settings';

const DESTINATION_ICONS: Record<Destination, IconName> = {
  Channels: 'tv',
  Guide: 'chart-no-axes-gantt',
  Search: 'search',
  Recordings: 'circle-dot',
  Status: 'activity',
  Settings: 'settings',
};

interface NavigationItemProps {
  destination: Destination;
  isActive: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function NavigationItem({
  destination,
  isActive,
  onPress,
  style,
}: NavigationItemProps): ReactNode {
  const { t } = useTranslation('navigation');
  const color = isActive ? 'text' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={t(destination)}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(destination)}
      onPress={onPress}
      style={[styles.item, style]}
    >
      <Icon name={DESTINATION_ICONS[destination]} size={24} color={color} />
      <AppText variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(destination)}
      </AppText>
      <View style={[styles.underline, isActive && styles.activeUnderline]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  underline: { width: 22, height: 2 },
  activeUnderline: { backgroundColor: colors.text },
});
