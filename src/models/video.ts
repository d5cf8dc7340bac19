/** `system` is the platform's own player: ExoPlayer on Android, AVPlayer on iOS. */
export type VideoEngineId = 'system' | 'vlc';

export type VideoEngineSetting = VideoEngineId | 'automatic';

export interface VideoSource {
  url: string;
  headers: Record<string, string>;
  isLive: boolean;
  startPositionSeconds: number;
}

export interface MediaTrack {
  id: string;
  /** ISO 639-1 code. Absent when the stream names no language. */
  language?: string;
}

export interface MediaTracks {
  audio: MediaTrack[];
  subtitles: MediaTrack[];
  hasVideo: boolean;
}

export interface TrackSelection {
  /** Absent means the engine's own choice. */
  audioTrackId?: string;
  /** Absent means no subtitles. */
  subtitleTrackId?: string;
}

/** `format` means that the engine cannot decode the stream. */
export type VideoFailureCause = 'format' | 'connection';

export type VideoEvent =
  /** Media time is advancing. */
  | { type: 'playing' }
  /** Media time has stopped for lack of data. */
  | { type: 'buffering' }
  /** Playback stopped without a request from the app, as for a phone call. */
  | { type: 'paused' }
  | { type: 'progressed'; positionSeconds: number; durationSeconds?: number }
  | { type: 'tracksChanged'; tracks: MediaTracks }
  | { type: 'pictureInPictureChanged'; isActive: boolean }
  /** The response ended. For a live stream, the server closed the connection. */
  | { type: 'ended' }
  /** It carries no message, because an engine's message can contain the URL. */
  | { type: 'failed'; cause: VideoFailureCause };
