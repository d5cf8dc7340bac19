import { useFocusEffect } from '@react-navigation/native';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';

import { useAppDispatch } from './useStore';

/** Dispatches `focused` when the screen gains focus, and `blurred` when it loses it or unmounts. */
export function useFocusActions(focused: () => UnknownAction, blurred: () => UnknownAction): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(focused());
      return () => dispatch(blurred());
    }, [dispatch, focused, blurred]),
  );
}
