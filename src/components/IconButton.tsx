import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, sizes } from '@/themes';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isPending?: boolean;
  /** `outlined` stands beside a Button; `overlay` stands on artwork or video. */
  variant?: 'plain' | 'outlined' | 'overlay';
}

export function IconButton({
  icon,
  color,
  size,
  variant = 'plain',
  isPending = false,
  onPress,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-busy={isPending}
      onPress={isPending ? undefined : onPress}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        variant === 'overlay' && styles.overlay,
        style,
      ]}
      {...touchableProps}
    >
      {isPending ? (
        <ActivityIndicator size="small" color={colors.text} />
      ) : (
        <Icon name={icon} color={color} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
  overlay: { backgroundColor: colors.scrim, borderRadius: sizes.touchTarget / 2 },
});
