import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { selectIsForeground } from '@/store/lifecycle/selectors';
import { appBackgrounded, appForegrounded } from '@/store/lifecycle/slice';

import { useAppStore } from './useStore';

/** Mirrors `AppState` in the store. The iOS `inactive` state counts as foreground. */
export function useAppStateActions(): void {
  const store = useAppStore();
  useEffect(() => {
    function mirrorAppState(appState: AppStateStatus): void {
      const isForeground = appState !== 'background';
      if (isForeground !== selectIsForeground(store.getState())) {
        store.dispatch(isForeground ? appForegrounded() : appBackgrounded());
      }
    }

    // The store outlives an Android activity, and a recreated one resumes before this effect runs.
    mirrorAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', mirrorAppState);
    return () => subscription.remove();
  }, [store]);
}
