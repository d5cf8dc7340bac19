import { useEffect } from 'react';
import { AppState } from 'react-native';

import { selectIsForeground } from '@/store/lifecycle/selectors';
import { appBackgrounded, appForegrounded } from '@/store/lifecycle/slice';

import { useAppStore } from './useStore';

/** Mirrors `AppState` in the store. The iOS `inactive` state counts as foreground. */
export function useAppStateActions(): void {
  const store = useAppStore();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const isForeground = appState !== 'background';
      if (isForeground !== selectIsForeground(store.getState())) {
        store.dispatch(isForeground ? appForegrounded() : appBackgrounded());
      }
    });
    return () => subscription.remove();
  }, [store]);
}
