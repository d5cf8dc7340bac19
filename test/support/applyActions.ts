import type { UnknownAction } from '@reduxjs/toolkit';

import { rootReducer, type RootState } from '@/store/rootReducer';

/** Returns the state that `actions` produce from the initial state. No saga runs. */
export function applyActions(...actions: UnknownAction[]): RootState {
  return actions.reduce(
    (state, action) => rootReducer(state, action),
    rootReducer(undefined, { type: 'test/initialized' }),
  );
}
