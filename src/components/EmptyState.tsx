import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, sizes, spacing } from '@/themes';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** For the empty, no match and no permission states. It centres itself in the free space. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { isShort, hasLargeText } = useBreakpoint();
  const isDense = isShort || hasLargeText;
  const textStyle = [styles.text, hasLargeText && styles.largeText];
  return (
    <View style={[styles.container, isDense && styles.dense]}>
      {!isDense && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={30} color="textMuted" />
        </View>
      )}
      <AppText role="heading" variant="heading" style={textStyle}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" style={textStyle}>
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 56,
  },
  dense: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.lg },
  iconTile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  text: { maxWidth: 360, textAlign: 'center' },
  largeText: { maxWidth: sizes.contentWidth },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
