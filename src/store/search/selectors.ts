import type { RootState } from '../rootReducer';
import type { EventQueryState } from './slice';

/** A query is opened by an effect, after the first render of its component. */
const UNOPENED_QUERY: EventQueryState = { isLoading: true };

export function selectEventQuery(state: RootState, id: string): EventQueryState {
  return state.search[id] ?? UNOPENED_QUERY;
}
