import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/themes';

import { AppText } from '../AppText';

/** The line above the title of a programme. `children` are the badges that lead it. */
export function ProgrammeOverline({
  details,
  children,
}: PropsWithChildren<{ details: string }>): ReactNode {
  const { isCompact, hasLargeText } = useBreakpoint();
  return (
    <View style={[styles.overline, isCompact && hasLargeText && styles.wrapping]}>
      {children}
      <AppText variant="overline" color="textMuted" isTabular style={styles.details}>
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overline: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  details: { flexShrink: 1 },
});
