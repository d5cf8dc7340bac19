import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/themes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'label' | 'feedback'> {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Drawn in the position of `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a radio button, with a tick when it is true. */
  isChecked?: boolean;
  isPending?: boolean;
  /** Not interactive, such as a chevron or a value. */
  trailing?: ReactNode;
}

/** A row of a menu, a sheet or a settings list. */
export function ListRow({
  title,
  caption,
  icon,
  leading,
  isDestructive = false,
  isChecked,
  isPending = false,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'record' : 'text';
  return (
    <Touchable
      label={title}
      accessibilityHint={caption}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-busy={isPending}
      feedback="highlight"
      style={[styles.row, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={color}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {isChecked && <Icon name="check" />}
      {isPending ? <ActivityIndicator color={colors.text} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
