import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, fontFamilies, sizes } from '@/themes';

import { AppText } from './AppText';

type BadgeTone = 'live' | 'scheduled' | 'neutral' | 'warning';

const TONE_COLORS: Record<BadgeTone, Record<'fill' | 'border' | 'content', ColorName>> = {
  live: { fill: 'recordFill', border: 'recordFill', content: 'textOnFill' },
  scheduled: { fill: 'transparent', border: 'record', content: 'record' },
  neutral: { fill: 'track', border: 'track', content: 'text' },
  warning: { fill: 'transparent', border: 'warning', content: 'warning' },
};

export function Badge({ title, tone = 'neutral' }: { title: string; tone?: BadgeTone }): ReactNode {
  const { fill, border, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <AppText variant="overline" color={content} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, paddingVertical: 1, borderWidth: 1, borderRadius: sizes.radius },
  title: { fontFamily: fontFamilies.bold, letterSpacing: 0.6 },
});
