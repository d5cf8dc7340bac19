import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/themes';

import { AppText } from '../AppText';

export interface DialogHeadingProps {
  title: string;
  message?: string;
}

export function DialogHeading({ title, message }: DialogHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message ? <AppText color="textBody">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
