import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConnectionDot } from '@/components/ConnectionDot';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveServer } from '@/store/servers/selectors';
import { colors, sizes, spacing } from '@/themes';

interface TabHeaderProps {
  title: string;
  /** Shows a spinner beside the title while cached data is being replaced. */
  isRefreshing?: boolean;
}

/** The server switch and the title of a tab. `children` are its icon buttons. */
export function TabHeader({
  title,
  isRefreshing = false,
  children,
}: PropsWithChildren<TabHeaderProps>): ReactNode {
  const { t } = useTranslation(['common', 'navigation']);
  const navigation = useNavigation();
  const { isCompact, isShort } = useBreakpoint();
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <View style={[styles.titles, isShort && styles.shortTitles]}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={isShort ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.shrinking}
          >
            {title}
          </AppText>
          {isRefreshing && (
            <ActivityIndicator size="small" color={colors.textMuted} aria-label={t('refreshing')} />
          )}
        </View>
        <ServerSwitch />
      </View>
      {children}
      {isCompact && (
        <IconButton
          icon="settings"
          label={t('navigation:Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}

function ServerSwitch(): ReactNode {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const { hasLargeText } = useBreakpoint();
  const server = useAppSelector(selectActiveServer);
  if (!server) {
    return null;
  }
  const status = t(`connectionStatus.${server.lastStatus}`);
  return (
    <Touchable
      label={t('switchServer', { serverName: server.name, status })}
      onPress={() => navigation.navigate('Servers')}
      style={[styles.serverSwitch, hasLargeText && styles.largeServerSwitch]}
    >
      <ConnectionDot status={server.lastStatus} />
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.shrinking}>
        {server.name}
      </AppText>
      <Icon name="chevron-down" size={15} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  shortHeader: { paddingTop: spacing.xs, paddingBottom: 0 },
  titles: { flex: 1, flexDirection: 'column-reverse', alignItems: 'flex-start' },
  shortTitles: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The margin lets the touch target overlap the title and the padding above it.
  serverSwitch: {
    maxWidth: '100%',
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  largeServerSwitch: { marginVertical: -spacing.xs },
  shrinking: { flexShrink: 1 },
});
