import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/AppText';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppSelector } from '@/hooks/useStore';
import { selectGuideStop } from '@/store/guide/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { clampValue } from '@/utils/clampValue';

import { calculateMetrics, type GuideGeometry } from './geometry';
import { getTimelineStart } from './timeline';

/** The timeline advances with the clock, one slot at a time. A rotation changes nothing. */
export function useGuideGeometry(): GuideGeometry {
  const { fontScale } = useWindowDimensions();
  const { isTablet } = useBreakpoint();
  const start = useAppSelector(state => getTimelineStart(selectNowSeconds(state)));
  const stop = useAppSelector(selectGuideStop);
  return useMemo(
    () => ({
      ...calculateMetrics(isTablet, clampValue(fontScale, 1, MAX_FONT_SCALE)),
      timeline: { start, stop },
    }),
    [isTablet, fontScale, start, stop],
  );
}
