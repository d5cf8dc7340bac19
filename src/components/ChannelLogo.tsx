import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const fontSize = width * INITIALS_SIZE_PER_WIDTH;
  return (
    <View
      aria-hidden
      style={[styles.frame, hasTile && styles.tile, { width, height: width / TILE_ASPECT_RATIO }]}
    >
      {source ? (
        <Image
          source={source}
          recyclingKey={attemptKey}
          cachePolicy="memory-disk"
          contentFit="contain"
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
  image: { width: '90%', height: '80%' },
  initials: { fontFamily: fontFamilies.bold, letterSpacing: 0.5 },
});
