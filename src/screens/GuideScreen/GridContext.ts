import { createContext } from 'react';
import type { Animated } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { EpgEvent } from '@/models/epgEvent';

import type { GuideGeometry } from './geometry';

/** What every part of the grid shares. None of it changes while the user scrolls. */
interface Grid {
  geometry: GuideGeometry;
  /** The horizontal scroll offset, driven on the native thread. */
  scrollX: Animated.Value;
  /** The visible width of the timeline. */
  visibleWidth: number;
  onEventPress(event: EpgEvent): void;
}

export const GridContext = createContext<Grid | undefined>(undefined);

export function useGrid(): Grid {
  return useRequiredContext(GridContext, 'GridContext');
}
