import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors, sizes, spacing } from '@/themes';

interface SectionMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the rows of one section, where EmptyState would push the others off screen. */
export function SectionMessage({ icon, title, message }: SectionMessageProps): ReactNode {
  return (
    <View accessible style={styles.panel}>
      <Icon name={icon} color="textMuted" />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: sizes.gutter,
    padding: spacing.lg,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
});
