import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/AppText';
import { useAppSelector } from '@/hooks/useStore';
import { selectGuideStop } from '@/store/guide/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';

import { clampValue } from '@/utils/clampValue';
import { calculateMetrics, type GuideGeometry } from './geometry';
import { getTimelineStart } from './timeline';

const TABLET_MIN_SIDE = 600;

/** The timeline advances with the clock, one slot at a time. A rotation changes nothing. */
export function useGuideGeometry(): GuideGeometry {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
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
