import { fromUnixTime, getUnixTime, startOfDay } from 'date-fns';

import type { RootState } from '../rootReducer';

export function selectNowSeconds(state: RootState): number {
  return state.lifecycle.nowSeconds;
}

/** Local midnight, in epoch seconds. */
export function selectTodayStart(state: RootState): number {
  return getUnixTime(startOfDay(fromUnixTime(state.lifecycle.nowSeconds)));
}

export function selectIsForeground(state: RootState): boolean {
  return state.lifecycle.isForeground;
}
