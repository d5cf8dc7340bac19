import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, fontFamilies, sizes, spacing } from '@/themes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  isSelected?: boolean;
  icon?: IconName;
  /** On a sheet or panel, where the usual fill would not stand out. */
  isOnSurface?: boolean;
  onPress: () => void;
}

export function Chip({ title, isSelected, icon, isOnSurface, onPress }: ChipProps): ReactNode {
  const contentColor = isSelected ? 'textOnInverse' : 'text';
  return (
    <Touchable label={title} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isOnSurface && styles.onSurface, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  ref?: Ref<ScrollView>;
  /** False when the row follows another control. */
  hasLeadingGutter?: boolean;
}

/** A horizontally scrolling row of chips, with the screen gutter. */
export function ChipRow({ ref, hasLeadingGutter = true, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, !hasLeadingGutter && styles.flush]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  onSurface: { backgroundColor: colors.surfaceActive },
  selected: { backgroundColor: colors.inverse },
  title: { flexShrink: 1, fontFamily: fontFamilies.medium },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  flush: { paddingLeft: 0 },
});
