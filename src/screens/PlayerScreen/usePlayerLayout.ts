import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ARTWORK_ASPECT_RATIO, spacing } from '@/themes';

const TABLET_MIN_SIDE = 600;

interface PlayerLayout {
  /** The picture is above the details, instead of filling the window. */
  isPortrait: boolean;
  isTablet: boolean;
  portraitPictureHeight: number;
  /** Keeps controls that cover the window clear of its edges and cut-outs. */
  overlayPadding: ViewStyle;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const margin = isTablet ? spacing.xl : spacing.md;
  return {
    isPortrait: height > width,
    isTablet,
    portraitPictureHeight: width / ARTWORK_ASPECT_RATIO,
    overlayPadding: {
      paddingTop: Math.max(insets.top, margin),
      paddingBottom: Math.max(insets.bottom, margin),
      paddingHorizontal: Math.max(insets.left, insets.right, margin),
    },
  };
}
