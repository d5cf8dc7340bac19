import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServerImage } from '@/hooks/useServerImage';
import type { Genre } from '@/models/epgEvent';
import { ARTWORK_ASPECT_RATIO, genreColors } from '@/themes';

import { ChannelLogo, type LogoChannel } from './ChannelLogo';
import { Icon, type IconName } from './Icon';

const GENRE_ICONS: Record<Genre | 'none', IconName> = {
  drama: 'clapperboard',
  news: 'newspaper',
  show: 'sparkles',
  sport: 'trophy',
  children: 'toy-brick',
  music: 'music',
  arts: 'palette',
  society: 'landmark',
  science: 'atom',
  leisure: 'leaf',
  none: 'tv',
};

export interface ArtworkProps {
  /** An event or a recording. */
  programme: { imageUrl?: string; genre?: Genre } | undefined;
  channel: LogoChannel | undefined;
  /** Drawn along the bottom edge, such as a progress bar. */
  footer?: ReactNode;
  /** The frame is 16:9 unless this sets `aspectRatio`, which on a device overrides one dimension. */
  style?: StyleProp<ViewStyle>;
}

/** The programme's image, or the channel logo on a genre colour. */
export function Artwork({ programme, channel, footer, style }: ArtworkProps): ReactNode {
  const { source, attemptKey, handleError } = useServerImage(programme?.imageUrl);
  const genre = programme?.genre ?? 'none';
  return (
    <View style={[styles.frame, { backgroundColor: genreColors[genre] }, style]}>
      {/* The watermark also shows while the image loads. */}
      <ArtworkFallback icon={GENRE_ICONS[genre]} channel={source ? undefined : channel} />
      {source && (
        <Image
          source={source}
          recyclingKey={attemptKey}
          cachePolicy="memory-disk"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

function ArtworkFallback({ icon, channel }: { icon: IconName; channel?: LogoChannel }): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.fallback} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {height > 0 && (
        <>
          <View style={[styles.watermark, { right: -height * 0.1, bottom: -height * 0.18 }]}>
            <Icon name={icon} size={height * 0.9} color="watermark" />
          </View>
          {channel && (
            <ChannelLogo channel={channel} width={Math.min(height * 0.95, 200)} hasTile={false} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without a width, Yoga takes a vertical margin out of the height and narrows the frame to match.
  frame: { width: '100%', aspectRatio: ARTWORK_ASPECT_RATIO, overflow: 'hidden' },
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  watermark: { position: 'absolute' },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
