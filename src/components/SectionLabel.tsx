import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { sizes, spacing } from '@/themes';

import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

/** The overline above a group of rows, with the screen gutter. */
export function SectionLabel({ title, style }: SectionLabelProps): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="textMuted" style={[styles.label, style]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: sizes.gutter, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
