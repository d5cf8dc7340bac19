import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { EventQuery, EventQueryResult } from '@/models/eventQuery';
import type { Failure } from '@/models/failure';

export interface EventQueryState {
  isLoading: boolean;
  /** Kept until the next result replaces it, so it can belong to an earlier query. */
  result?: EventQueryResult;
  failure?: Failure;
}

type QueryAction<Payload = object> = PayloadAction<{ id: string } & Payload>;

/** By the id of the component that shows the query. */
const initialState: Record<string, EventQueryState> = {};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    queryOpened(state, { payload }: QueryAction<{ query: EventQuery; debounceMs: number }>) {
      state[payload.id] = { isLoading: true, result: state[payload.id]?.result };
    },
    queryRefreshRequested(state, { payload }: QueryAction) {
      state[payload.id] = { isLoading: true, result: state[payload.id]?.result };
    },
    querySucceeded(state, { payload }: QueryAction<{ result: EventQueryResult }>) {
      state[payload.id] = { isLoading: false, result: payload.result };
    },
    queryFailed(state, { payload }: QueryAction<{ query: EventQuery; failure: Failure }>) {
      const result = state[payload.id]?.result;
      state[payload.id] = {
        isLoading: false,
        result: result && shallowEqual(result.query, payload.query) ? result : undefined,
        failure: payload.failure,
      };
    },
    queryClosed(state, { payload }: QueryAction) {
      delete state[payload.id];
    },
  },
});

export const { queryOpened, queryRefreshRequested, querySucceeded, queryFailed, queryClosed } =
  searchSlice.actions;
