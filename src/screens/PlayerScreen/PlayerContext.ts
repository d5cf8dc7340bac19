import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { PlaybackState } from '@/store/playback/playbackState';

import type { ControlsVisibility } from './useControlsVisibility';
import type { PlayerSubject } from './usePlayerSubject';
import type { RotationLock } from './useRotationLock';

/** What the controls of both layouts share. */
export interface PlayerController {
  playback: PlaybackState;
  subject: PlayerSubject;
  isCasting: boolean;
  isFilling: boolean;
  visibility: ControlsVisibility;
  rotationLock: RotationLock;
  seekTo(positionSeconds: number): void;
  startPictureInPicture(): void;
  toggleFill(): void;
}

export const PlayerContext = createContext<PlayerController | undefined>(undefined);

export function usePlayer(): PlayerController {
  return useRequiredContext(PlayerContext, 'PlayerContext');
}
