import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useRuntime';
import { useServerImage } from '@/hooks/useServerImage';
import { getChannelInitials } from '@/models/channel';
import { colors, fontFamilies, sizes } from '@/themes';

import { AppText } from './AppText';

const TILE_ASPECT_RATIO = 4 / 3;
const INITIALS_SIZE_PER_WIDTH = 0.27;

export interface LogoChannel {
  name: string;
  iconUrl?: string;
}

interface ChannelLogoProps {
  channel: LogoChannel;
  width?: number;
  /** Without a tile, the logo stands on the background of its parent. */
  hasTile?: boolean;
}

/** Shows the channel's initials when it has no icon or the icon cannot be loaded. */
export function ChannelLogo({ channel, width = 64, hasTile = true }: ChannelLogoProps): ReactNode {
  const { source, attemptKey, handleError } = useServerImage(channel.iconUrl);
  const { inspectLogo } = useServices();
  // A URL and not a flag, because a list recycles this component for other channels.
  const [darkLogoUrl, setDarkLogoUrl] = useState<string>();
  const isDarkLogo = source !== undefined && source.uri === darkLogoUrl;
  const fontSize = width * INITIALS_SIZE_PER_WIDTH;

  async function detectDarkLogo(): Promise<void> {
    // A format that cannot be sampled, such as SVG, keeps the usual tile.
    if (source && (await inspectLogo(source).catch(() => false))) {
      setDarkLogoUrl(source.uri);
    }
  }

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        hasTile && styles.tile,
        isDarkLogo && styles.backdrop,
        { width, height: width / TILE_ASPECT_RATIO },
      ]}
    >
      {source ? (
        <Image
          source={source}
          recyclingKey={attemptKey}
          cachePolicy="memory-disk"
          contentFit="contain"
          onLoad={detectDarkLogo}
          onError={handleError}
          style={styles.image}
        />
      ) : (
        <AppText
          allowFontScaling={false}
          color="textBody"
          style={[styles.initials, { fontSize, lineHeight: fontSize * 1.25 }]}
        >
          {getChannelInitials(channel.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.radius },
  tile: { backgroundColor: colors.surfaceRaised },
  backdrop: { backgroundColor: colors.logoBackdrop },
  image: { width: '90%', height: '80%' },
  initials: { fontFamily: fontFamilies.bold, letterSpacing: 0.5 },
});
