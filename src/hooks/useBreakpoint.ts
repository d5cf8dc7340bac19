import { useWindowDimensions } from 'react-native';

const MEDIUM_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1000;
const SHORT_MAX_HEIGHT = 500;
const TABLET_MIN_SIDE = 600;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

interface Breakpoint {
  /** Bottom tabs instead of the rail. */
  isCompact: boolean;
  /** List plus detail. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** It does not change with rotation. */
  isTablet: boolean;
  /** A line holds few words, so text wraps and columns stack. */
  hasLargeText: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: width < MEDIUM_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
