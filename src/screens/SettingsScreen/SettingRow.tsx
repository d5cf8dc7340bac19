import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { sizes, spacing } from '@/themes';

interface SettingRowProps {
  icon: IconName;
  title: string;
  caption: string;
}

/** A row that is not a button itself. `children` is the control below its text. */
export function SettingRow({
  icon,
  title,
  caption,
  children,
}: PropsWithChildren<SettingRowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} />
      </View>
      <View style={styles.content}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        {children && <View style={styles.control}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  icon: { paddingTop: spacing.sm },
  content: { flex: 1 },
  control: { maxWidth: 420, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
