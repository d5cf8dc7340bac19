import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` instead of leaving the screen, while it is defined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  // The newest subscription is asked first, so a new `onBack` must not subscribe again.
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
