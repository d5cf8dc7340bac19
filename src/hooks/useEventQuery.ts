import { useCallback, useEffect, useId } from 'react';

import type { EventQuery } from '@/models/eventQuery';
import { selectEventQuery } from '@/store/search/selectors';
import {
  type EventQueryState,
  queryClosed,
  queryOpened,
  queryRefreshRequested,
} from '@/store/search/slice';

import { type Refresh, useRefreshControl } from './useRefreshControl';
import { useAppDispatch, useAppSelector } from './useStore';

export interface EventQueryStatus extends EventQueryState, Refresh {
  /** A refresh that the user did not ask for, and that therefore does not reconnect. */
  revalidate(): void;
}

/**
 * Keeps the result of `query` loaded while the component is mounted. `query` must be memoized,
 * because a new object aborts the request in progress and restarts `debounceMs`.
 */
export function useEventQuery(query: EventQuery | undefined, debounceMs = 0): EventQueryStatus {
  const dispatch = useAppDispatch();
  const id = useId();
  const queryState = useAppSelector(state => selectEventQuery(state, id));
  const isLoading = query !== undefined && queryState.isLoading;
  const refresh = useRefreshControl(isLoading, [() => queryRefreshRequested({ id })]);
  const revalidate = useCallback(() => dispatch(queryRefreshRequested({ id })), [dispatch, id]);

  useEffect(() => {
    dispatch(query ? queryOpened({ id, query, debounceMs }) : queryClosed({ id }));
  }, [dispatch, id, query, debounceMs]);

  useEffect(
    () => () => {
      dispatch(queryClosed({ id }));
    },
    [dispatch, id],
  );

  return { ...queryState, ...refresh, isLoading, revalidate };
}
