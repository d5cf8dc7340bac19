import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { usePlayerLayout } from './usePlayerLayout';

export interface RotationLock {
  isLandscapeLocked: boolean;
  toggle(): void;
}

/** Turns the player to landscape on request, also on a phone whose rotation is locked. */
export function useRotationLock(): RotationLock {
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const { isPortrait } = usePlayerLayout();
  const [isLandscapeLocked, setIsLandscapeLocked] = useState(false);

  useEffect(() => {
    navigation.setOptions({
      orientation: isLandscapeLocked ? 'landscape' : 'default',
      navigationBarHidden: !isPortrait,
    });
  }, [navigation, isLandscapeLocked, isPortrait]);

  return { isLandscapeLocked, toggle: () => setIsLandscapeLocked(!isLandscapeLocked) };
}
