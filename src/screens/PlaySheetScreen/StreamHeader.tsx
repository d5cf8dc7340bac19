import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { ARTWORK_ASPECT_RATIO, colors, sizes, spacing } from '@/themes';

import type { StreamSummary } from './useStreamSummary';

export function StreamHeader({ summary }: { summary: StreamSummary }): ReactNode {
  const { heading, caption, artwork, progress } = summary;
  const { isCompact, hasLargeText } = useBreakpoint();
  return (
    <View style={[styles.header, isCompact && hasLargeText && styles.stacked]}>
      {artwork ? (
        <Artwork
          {...artwork}
          footer={progress !== undefined && <ProgressBar fraction={progress} />}
          style={styles.artwork}
        />
      ) : (
        <View style={[styles.artwork, styles.muxTile]}>
          <Icon name="radio-tower" size={28} color="textMuted" />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {heading}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.lg,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  artwork: { width: 112, borderRadius: sizes.radius },
  muxTile: {
    aspectRatio: ARTWORK_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceActive,
  },
  text: { flexShrink: 1 },
});
