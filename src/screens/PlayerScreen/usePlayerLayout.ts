import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { ARTWORK_ASPECT_RATIO, spacing } from '@/themes';

/** For secondary text that shares the picture or its top bar with controls. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

interface PlayerLayout {
  /** The picture is above the details, instead of filling the window. */
  isPortrait: boolean;
  isTablet: boolean;
  /** Large text on a phone, which leaves no room for decoration. */
  isDense: boolean;
  portraitPictureHeight: number;
  /** Keeps controls that cover the window clear of its edges and cut-outs. */
  overlayPadding: ViewStyle;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const { isTablet, hasLargeText } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const margin = isTablet ? spacing.xl : spacing.md;
  return {
    isPortrait: height > width,
    isTablet,
    isDense: hasLargeText && !isTablet,
    portraitPictureHeight: width / ARTWORK_ASPECT_RATIO,
    overlayPadding: {
      paddingTop: Math.max(insets.top, margin),
      paddingBottom: Math.max(insets.bottom, margin),
      paddingHorizontal: Math.max(insets.left, insets.right, margin),
    },
  };
}
