import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colors, opacities } from '@/themes';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  /** `highlight` suits rows; `dim` suits buttons, icons and cards. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, a label, a pressed state and a disabled state. */
export function Touchable({
  label,
  feedback = 'dim',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const pressedStyle = feedback === 'dim' ? styles.dimmed : styles.highlighted;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: opacities.pressed },
  highlighted: { backgroundColor: colors.surfaceActive },
  disabled: { opacity: opacities.disabled },
});
