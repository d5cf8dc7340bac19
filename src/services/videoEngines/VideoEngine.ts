import type { ComponentType, Ref } from 'react';

import type { TrackSelection, VideoEngineId, VideoEvent, VideoSource } from '@/models/video';

export type VideoEngines = Record<VideoEngineId, VideoEngine>;

export interface VideoEngine {
  /** An engine that cannot send headers needs a URL that carries its own authorization. */
  canSendHeaders: boolean;
  /** The picture can be cropped to fill the surface. */
  canFill: boolean;
  canShowPictureInPicture: boolean;
  /** Fills its parent. It opens the stream when it mounts and releases it when it unmounts. */
  Surface: ComponentType<VideoSurfaceProps>;
}

export interface VideoSurfaceProps {
  ref?: Ref<VideoSurfaceHandle>;
  /** Constant while the surface is mounted. Another source needs another `key`. */
  source: VideoSource;
  isPaused: boolean;
  isFilling: boolean;
  trackSelection: TrackSelection;
  onEvent: (event: VideoEvent) => void;
}

export interface VideoSurfaceHandle {
  seekTo: (positionSeconds: number) => void;
  /** Present when the engine has `canShowPictureInPicture`. */
  startPictureInPicture?: () => Promise<void>;
}
