import { type EpgEvent, hasEnded } from '@/models/epgEvent';
import type { EventQueryResult } from '@/models/eventQuery';

import { selectNowSeconds } from '../lifecycle/selectors';
import type { RootState } from '../rootReducer';
import type { EventQueryState } from './slice';

/** A query is opened by an effect, after the first render of its component. */
const UNOPENED_QUERY: EventQueryState = { isLoading: true };

export function selectEventQuery(state: RootState, id: string): EventQueryState {
  return state.search[id] ?? UNOPENED_QUERY;
}

/** Returns a new array on each call, so compare it with `shallowEqual`. */
export function selectUnendedEvents(state: RootState, result?: EventQueryResult): EpgEvent[] {
  const nowSeconds = selectNowSeconds(state);
  return result?.events.filter(event => !hasEnded(event, nowSeconds)) ?? [];
}
