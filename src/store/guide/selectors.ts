import isEqual from 'fast-deep-equal';

import { type EpgEvent, isRunning } from '@/models/epgEvent';
import {
  type ChannelGuide,
  EMPTY_CHANNEL_GUIDE,
  getBlockStart,
  type GuideArea,
  isRangeLoaded,
  listBlockStarts,
} from '@/models/guide';
import { getGuideStop } from '@/models/guideDays';

import { selectNowSeconds, selectTodayStart } from '../lifecycle/selectors';
import type { RootState } from '../rootReducer';

/** Holds only what an open guide window covers. */
export function selectChannelGuide(state: RootState, channelUuid: string): ChannelGuide {
  return state.guide.channels[channelUuid] ?? EMPTY_CHANNEL_GUIDE;
}

export function selectIsWindowOpen(state: RootState, id: string, areas: GuideArea[]): boolean {
  return isEqual(state.guide.windows[id]?.areas, areas);
}

/** Epoch milliseconds of the oldest loaded block of `area`, or undefined when none is loaded. */
export function selectAreaFetchTime(state: RootState, area: GuideArea): number | undefined {
  const blockStarts = listBlockStarts(area);
  const fetchTimes = area.channelUuids.flatMap(uuid =>
    blockStarts.flatMap(start => selectChannelGuide(state, uuid).blockFetchTimes[start] ?? []),
  );
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined;
}

export function selectCurrentBlockStart(state: RootState): number {
  return getBlockStart(selectNowSeconds(state));
}

/** Tells a channel without a current event from one whose guide has not arrived yet. */
export function selectIsCurrentBlockLoaded(state: RootState, channelUuid: string): boolean {
  const start = selectCurrentBlockStart(state);
  return isRangeLoaded(selectChannelGuide(state, channelUuid), { start, stop: start + 1 });
}

export function selectEventAt(
  state: RootState,
  channelUuid: string,
  seconds: number,
): EpgEvent | undefined {
  return selectChannelGuide(state, channelUuid).events.findLast(event => isRunning(event, seconds));
}

export function selectCurrentEvent(state: RootState, channelUuid: string): EpgEvent | undefined {
  return selectEventAt(state, channelUuid, selectNowSeconds(state));
}

export function selectNextEvent(state: RootState, channelUuid: string): EpgEvent | undefined {
  const nowSeconds = selectNowSeconds(state);
  return selectChannelGuide(state, channelUuid).events.find(event => event.start > nowSeconds);
}

export function selectGuideStop(state: RootState): number {
  return getGuideStop(selectTodayStart(state), state.settings.epgDays);
}
