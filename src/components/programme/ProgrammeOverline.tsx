import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes';

import { AppText } from '../AppText';

/** The line above the title of a programme. `children` are the badges that lead it. */
export function ProgrammeOverline({
  details,
  children,
}: PropsWithChildren<{ details: string }>): ReactNode {
  return (
    <View style={styles.overline}>
      {children}
      <AppText variant="overline" color="textMuted" isTabular style={styles.details}>
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overline: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1 },
});
