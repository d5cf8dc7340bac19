import { GUIDE_BLOCK_SECONDS } from '@/configs/guide';

import type { Channel } from './channel';
import type { TimeRange } from './epgEvent';
import { getBlockStart, getChannelPages, getPageIndex, type GuideArea } from './guide';

/** Reaches the next event on most channels, also late in the current block. */
const NEXT_EVENT_LOOKAHEAD_SECONDS = 3 * GUIDE_BLOCK_SECONDS;

/** The visible part of the timeline. Both row indexes are inclusive. */
export interface GuideViewport extends TimeRange {
  firstRowIndex: number;
  lastRowIndex: number;
}

/**
 * Returns the areas to load for `viewport`: the visible one, then its neighbours in the order in
 * which users tend to reach them. `limits` is the part of the guide that can be shown and loaded.
 */
export function listViewportAreas(
  channels: Channel[],
  viewport: GuideViewport,
  limits: TimeRange,
): [visibleArea: GuideArea, ...neighbours: GuideArea[]] {
  const { visibleUuids, neighbourUuids } = getChannelPages(
    channels,
    getPageIndex(viewport.firstRowIndex),
    getPageIndex(viewport.lastRowIndex),
  );
  const firstBlockStart = getBlockStart(limits.start);
  const start = Math.max(getBlockStart(viewport.start), firstBlockStart);
  const stop = Math.max(getBlockStart(viewport.stop - 1), start) + GUIDE_BLOCK_SECONDS;
  const neighbours = [
    { channelUuids: visibleUuids, start: stop, stop: stop + GUIDE_BLOCK_SECONDS },
    { channelUuids: neighbourUuids, start, stop },
    { channelUuids: visibleUuids, start: start - GUIDE_BLOCK_SECONDS, stop: start },
  ];
  return [
    { channelUuids: visibleUuids, start, stop },
    ...neighbours.filter(area => area.start >= firstBlockStart && area.start < limits.stop),
  ];
}

/** Returns the areas to load for a channel list. `start` is the start of the current block. */
export function listNowAndNextAreas(
  start: number,
  visibleUuids: string[],
  neighbourUuids: string[],
): [currentArea: GuideArea, ...laterAreas: GuideArea[]] {
  return [
    { channelUuids: visibleUuids, start, stop: start + GUIDE_BLOCK_SECONDS },
    { channelUuids: visibleUuids, start, stop: start + NEXT_EVENT_LOOKAHEAD_SECONDS },
    { channelUuids: neighbourUuids, start, stop: start + GUIDE_BLOCK_SECONDS },
  ];
}
