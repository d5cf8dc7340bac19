import type { CastReceiver } from '@/services/cast/CastService';

import type { RootState } from '../rootReducer';
import type { CastSession } from './slice';

export function selectCastReceiver(state: RootState): CastReceiver | undefined {
  return state.cast.receiver;
}

export function selectCastSession(state: RootState): CastSession | undefined {
  return state.cast.session;
}

export function selectCastFailureCount(state: RootState): number {
  return state.cast.failureCount;
}
