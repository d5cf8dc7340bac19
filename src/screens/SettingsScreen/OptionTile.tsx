import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/themes';

interface OptionTileProps {
  title: string;
  caption?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionTile({ title, caption, isChecked, onPress }: OptionTileProps): ReactNode {
  const color = isChecked ? 'textOnInverse' : 'text';
  return (
    <Touchable
      role="radio"
      label={title}
      accessibilityHint={caption}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checked]}
    >
      <View style={styles.titleRow}>
        <AppText variant="rowTitle" color={color} style={styles.title}>
          {title}
        </AppText>
        {isChecked && <Icon name="check" size={18} color={color} />}
      </View>
      {caption && (
        <AppText variant="caption" color={isChecked ? 'textMutedOnInverse' : 'textMuted'}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '32%',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  checked: { backgroundColor: colors.inverse },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
