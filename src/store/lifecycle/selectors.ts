import { getDayStart } from '@/models/guideDays';

import type { RootState } from '../rootReducer';

export function selectNowSeconds(state: RootState): number {
  return state.lifecycle.nowSeconds;
}

/** Local midnight, in epoch seconds. */
export function selectTodayStart(state: RootState): number {
  return getDayStart(selectNowSeconds(state));
}

export function selectIsForeground(state: RootState): boolean {
  return state.lifecycle.isForeground;
}
