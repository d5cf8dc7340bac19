import { isPictureInPictureSupported } from 'expo-video';

import { ExpoVideoSurface } from './ExpoVideoSurface';
import type { VideoEngines } from './VideoEngine';
import { VlcSurface } from './VlcSurface';

/** Importing this module throws where the native libVLC module is absent. */
export function createDeviceVideoEngines(): VideoEngines {
  return {
    system: {
      canSendHeaders: true,
      canFill: true,
      canShowPictureInPicture: isPictureInPictureSupported(),
      Surface: ExpoVideoSurface,
    },
    vlc: {
      canSendHeaders: false,
      canFill: false,
      canShowPictureInPicture: false,
      Surface: VlcSurface,
    },
  };
}
