import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { splitAtMatch } from '@/models/searchText';
import { colors, fontFamilies } from '@/themes';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  searchText: string;
}

/** Marks the first match of `searchText` by colour and weight. */
export function HighlightedText({ text, searchText, ...props }: HighlightedTextProps): ReactNode {
  const parts = splitAtMatch(text, searchText);
  if (!parts) {
    return <AppText {...props}>{text}</AppText>;
  }
  return (
    <AppText {...props}>
      {parts.before}
      <Text style={styles.match}>{parts.match}</Text>
      {parts.after}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { color: colors.accent, fontFamily: fontFamilies.bold },
});
