import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, sizes, spacing } from '@/themes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export interface ButtonProps {
  title: string;
  /** The accessible name, when `title` alone does not identify the button. */
  label?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isSmall?: boolean;
  icon?: IconName;
  /** Drawn in the position of `icon`. */
  leading?: ReactNode;
  isPending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, Record<'fill' | 'border' | 'content', ColorName>> = {
  primary: { fill: 'inverse', border: 'inverse', content: 'textOnInverse' },
  secondary: { fill: 'transparent', border: 'outline', content: 'text' },
  danger: { fill: 'recordFill', border: 'recordFill', content: 'textOnFill' },
  plain: { fill: 'transparent', border: 'transparent', content: 'text' },
};

export function Button({
  title,
  label = title,
  onPress,
  variant = 'secondary',
  isSmall = false,
  icon,
  leading,
  isPending = false,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const { fill, border, content } = VARIANT_COLORS[variant];
  const symbol = icon ? <Icon name={icon} size={isSmall ? 16 : 19} color={content} /> : leading;
  return (
    <Touchable
      label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={isPending ? undefined : onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isPending ? <ActivityIndicator size="small" color={colors[content]} /> : symbol}
      <AppText variant={isSmall ? 'label' : 'rowTitle'} color={content} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  title: { flexShrink: 1, textAlign: 'center' },
});
