import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

import { usePlayerLayout } from './usePlayerLayout';
import type { PlayerSubject } from './usePlayerSubject';

export function Heading({ subject }: { subject: PlayerSubject }): ReactNode {
  const { isPortrait, isTablet } = usePlayerLayout();
  return (
    <View style={styles.heading}>
      <AppText variant={isTablet ? 'body' : 'caption'} numberOfLines={1}>
        {subject.origin}
      </AppText>
      <AppText
        role="heading"
        variant={isTablet ? 'title' : 'heading'}
        numberOfLines={isPortrait ? 2 : 1}
      >
        {subject.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
