import type { UnknownAction } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { reconnectRequested } from '@/store/connection/slice';
import { colors } from '@/themes';

import { useAppDispatch } from './useStore';

export interface Refresh {
  /** For a Retry button. */
  refresh(): void;
  /** For the `refreshControl` prop of a list. */
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A refresh reconnects when offline, then dispatches the result of each of `actionCreators`. */
export function useRefreshControl(
  isRefreshing: boolean,
  actionCreators: (() => UnknownAction)[],
): Refresh {
  const dispatch = useAppDispatch();
  // A background refresh must not pull the list down.
  const [wasPulled, setWasPulled] = useState(false);
  if (wasPulled && !isRefreshing) {
    setWasPulled(false);
  }

  function refresh(): void {
    dispatch(reconnectRequested());
    actionCreators.forEach(createAction => dispatch(createAction()));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={wasPulled}
      onRefresh={() => {
        refresh();
        setWasPulled(true);
      }}
      tintColor={colors.textMuted}
      colors={[colors.text]}
      progressBackgroundColor={colors.surfaceActive}
    />
  );
  return { refresh, refreshControl };
}
