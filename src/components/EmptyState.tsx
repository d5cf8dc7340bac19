import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { type Failure, isConnectionFailure } from '@/models/failure';
import { colors, sizes, spacing } from '@/themes';
import { describeFailure } from '@/utils/describeFailure';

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

interface FailureStateProps {
  failure: Failure;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function FailureState({ failure, isRetrying, onRetry }: FailureStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isConnectionFailure(failure) ? 'wifi-off' : 'circle-alert'}
      {...describeFailure(failure)}
      action={{ title: t('retry'), icon: 'rotate-cw', isPending: isRetrying, onPress: onRetry }}
    />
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
