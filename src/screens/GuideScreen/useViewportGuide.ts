import { useGuideWindow } from '@/hooks/useGuideWindow';
import { type Refresh, useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/models/channel';
import type { TimeRange } from '@/models/epgEvent';
import type { Failure } from '@/models/failure';
import { type GuideViewport, listViewportAreas } from '@/models/guideViewport';
import { channelsRefreshRequested } from '@/store/channels/slice';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectAreaFetchTime, selectCurrentBlockStart } from '@/store/guide/selectors';
import { guideRefreshRequested } from '@/store/guide/slice';

interface ViewportGuide extends Refresh {
  /** False when the parts that are missing now will stay missing. */
  canLoad: boolean;
  failure?: Failure;
  /** Epoch milliseconds of the oldest visible data, while it cannot be refreshed. */
  fetchTime?: number;
}

/** Keeps the guide loaded for `viewport` and its surroundings. */
export function useViewportGuide(
  channels: Channel[],
  viewport: GuideViewport,
  timeline: TimeRange,
): ViewportGuide {
  // The server has no events that ended in an earlier block.
  const start = useAppSelector(selectCurrentBlockStart);
  const areas = listViewportAreas(channels, viewport, { start, stop: timeline.stop });
  const { isLoading, failure } = useGuideWindow(areas);
  const isOffline = useAppSelector(selectIsOffline);
  const canLoad = !isOffline && (isLoading || !failure);
  const fetchTime = useAppSelector(state =>
    isOffline || failure ? selectAreaFetchTime(state, areas[0]) : undefined,
  );
  const refresh = useRefreshControl(isLoading, [guideRefreshRequested, channelsRefreshRequested]);
  return { canLoad, failure, fetchTime, ...refresh };
}
