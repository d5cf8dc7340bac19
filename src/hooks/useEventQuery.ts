import { useEffect, useId } from 'react';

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

/**
 * Keeps the result of `query` loaded while the component is mounted. `query` must be memoized,
 * because a new object aborts the request in progress and restarts `debounceMs`.
 */
export function useEventQuery(query: EventQuery, debounceMs = 0): EventQueryState & Refresh {
  const dispatch = useAppDispatch();
  const id = useId();
  const queryState = useAppSelector(state => selectEventQuery(state, id));
  const refresh = useRefreshControl(queryState.isLoading, [() => queryRefreshRequested({ id })]);

  useEffect(() => {
    dispatch(queryOpened({ id, query, debounceMs }));
  }, [dispatch, id, query, debounceMs]);

  useEffect(
    () => () => {
      dispatch(queryClosed({ id }));
    },
    [dispatch, id],
  );

  return { ...queryState, ...refresh };
}
