import { useWindowDimensions } from 'react-native';

const MEDIUM_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1000;
const SHORT_MAX_HEIGHT = 500;

export interface Breakpoint {
  /** Bottom tabs instead of the rail. */
  isCompact: boolean;
  /** List plus detail. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width, height } = useWindowDimensions();
  return {
    isCompact: width < MEDIUM_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
  };
}
