import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { sizes, spacing } from '@/themes';

export function SectionNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textMuted" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
