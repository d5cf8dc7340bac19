import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { type ChannelGuide, EMPTY_CHANNEL_GUIDE, getBlockStart } from '@/models/guide';

import { selectNowSeconds } from '../lifecycle/selectors';
import type { RootState } from '../rootReducer';

/** Holds only what an open guide window covers. */
export function selectChannelGuide(state: RootState, channelUuid: string): ChannelGuide {
  return state.guide.channels[channelUuid] ?? EMPTY_CHANNEL_GUIDE;
}

export function selectCurrentBlockStart(state: RootState): number {
  return getBlockStart(selectNowSeconds(state));
}

/** Tells a channel without a current event from one whose guide has not arrived yet. */
export function selectIsCurrentBlockLoaded(state: RootState, channelUuid: string): boolean {
  return selectCurrentBlockStart(state) in selectChannelGuide(state, channelUuid).blockFetchTimes;
}

export function selectCurrentEvent(state: RootState, channelUuid: string): EpgEvent | undefined {
  const nowSeconds = selectNowSeconds(state);
  return selectChannelGuide(state, channelUuid).events.findLast(event =>
    isRunning(event, nowSeconds),
  );
}

export function selectNextEvent(state: RootState, channelUuid: string): EpgEvent | undefined {
  const nowSeconds = selectNowSeconds(state);
  return selectChannelGuide(state, channelUuid).events.find(event => event.start > nowSeconds);
}
