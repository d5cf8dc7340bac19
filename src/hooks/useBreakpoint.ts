import { useWindowDimensions } from 'react-native';

const MEDIUM_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1000;
const SHORT_MAX_HEIGHT = 500;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

interface Breakpoint {
  /** Bottom tabs instead of the rail. */
  isCompact: boolean;
  /** List plus detail. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A line holds few words, so text wraps and columns stack. */
  hasLargeText: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: width < MEDIUM_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
