import { useEffect, useId, useMemo } from 'react';

import type { Failure } from '@/models/failure';
import type { GuideArea } from '@/models/guide';
import { listNowAndNextAreas } from '@/models/guideViewport';
import { selectCurrentBlockStart, selectIsWindowOpen } from '@/store/guide/selectors';
import { guideWindowClosed, guideWindowOpened } from '@/store/guide/slice';

import { useAppDispatch, useAppSelector } from './useStore';

const NO_CHANNELS: string[] = [];

interface GuideWindowStatus {
  isLoading: boolean;
  failure?: Failure;
}

/**
 * Keeps `areas` loaded, in order, while the component is mounted. Read the events with the guide
 * selectors. A change to the content of `areas` aborts the request in progress.
 */
export function useGuideWindow(areas: GuideArea[]): GuideWindowStatus {
  const dispatch = useAppDispatch();
  const id = useId();
  // The store decides, because it also closes every window when the active server changes.
  const isOpen = useAppSelector(state => selectIsWindowOpen(state, id, areas));

  useEffect(() => {
    if (!isOpen) {
      dispatch(guideWindowOpened({ id, areas }));
    }
  }, [dispatch, id, areas, isOpen]);

  useEffect(
    () => () => {
      dispatch(guideWindowClosed({ id }));
    },
    [dispatch, id],
  );

  return {
    isLoading: useAppSelector(state => state.guide.windows[id]?.isLoading ?? true),
    failure: useAppSelector(state => state.guide.windows[id]?.failure),
  };
}

/** Loads what `selectCurrentEvent` and `selectNextEvent` need. */
export function useNowAndNextWindow(
  visibleUuids: string[],
  neighbourUuids: string[] = NO_CHANNELS,
): GuideWindowStatus {
  const start = useAppSelector(selectCurrentBlockStart);
  const areas = useMemo(
    () => listNowAndNextAreas(start, visibleUuids, neighbourUuids),
    [visibleUuids, neighbourUuids, start],
  );
  return useGuideWindow(areas);
}
