import type { VideoEngine, VideoEngines } from '@/services/videoEngines/VideoEngine';

import { BrowserVideoSurface } from './BrowserVideoSurface';

/** One surface stands in for both engines. A video element cannot send headers. */
export function createBrowserVideoEngines(): VideoEngines {
  const engine: VideoEngine = {
    canSendHeaders: false,
    canFill: true,
    canShowPictureInPicture: document.pictureInPictureEnabled,
    Surface: BrowserVideoSurface,
  };
  return { system: engine, vlc: engine };
}
