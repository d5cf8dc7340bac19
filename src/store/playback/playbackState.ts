import type { Failure } from '@/models/failure';
import type { StreamTarget } from '@/models/stream';
import type { MediaTracks, TrackSelection, VideoEngineId } from '@/models/video';

export type PlaybackStatus =
  /** The stream is requested and has not started. */
  | 'opening'
  | 'playing'
  | 'buffering'
  /** A recording that is paused with its stream still open. */
  | 'paused'
  /** Paused with the stream released. */
  | 'stopped'
  /** Released while the app is in the background. It reopens in the foreground. */
  | 'suspended'
  /** Released until the user stops changing channel. */
  | 'changingChannel'
  /** Released until the next reconnection attempt. */
  | 'interrupted'
  /** Released until the server has written more of a running recording. */
  | 'awaitingData'
  | 'ended'
  | 'failed';

export type PlaybackFailure =
  | { cause: 'notStarted' | 'startTimeout' | 'connectionLost' | 'format' }
  /** The request for a nonce or a ticket failed. */
  | { cause: 'server'; serverFailure: Failure };

/** Holds no URL and no header, because both can contain the password. */
export interface PlaybackState {
  target: StreamTarget;
  /** The recording was still being written when playback began. */
  isStillRecording: boolean;
  engineId: VideoEngineId;
  status: PlaybackStatus;
  failure?: PlaybackFailure;
  /** The target has played in this session, so `positionSeconds` is worth saving. */
  hasPlayed: boolean;
  /** Increases with each request of the stream. */
  attemptId: number;
  /** Consecutive attempts since playback was last stable. */
  reconnectCount: number;
  /** The nonce or ticket of the open stream is too old for the request that a seek sends. */
  isAuthorizationExpired: boolean;
  /** The position at which the current attempt started. 0 for a live stream. */
  startPositionSeconds: number;
  positionSeconds: number;
  durationSeconds?: number;
  /** Absent until the current attempt has reported them. */
  tracks?: MediaTracks;
  /** What the user chose in this stream. It overrides the preferred languages. */
  chosenTracks: TrackSelection;
  isPictureInPicture: boolean;
  isInBackground: boolean;
}

const OPEN_STATUSES: PlaybackStatus[] = ['opening', 'playing', 'buffering', 'paused'];
const IDLE_STATUSES: PlaybackStatus[] = ['paused', 'stopped', 'ended', 'failed'];

export function isLiveTarget({ kind }: StreamTarget): boolean {
  return kind !== 'recording';
}

/** A stream, and with it a tuner, is held in these statuses and in no other. */
export function isStreamOpen(status: PlaybackStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Playback does not continue until the user acts. */
export function isIdle(status: PlaybackStatus): boolean {
  return IDLE_STATUSES.includes(status);
}

/** Otherwise a seek opens the stream again at the new position. */
export function canSeekInOpenStream({ status, isAuthorizationExpired }: PlaybackState): boolean {
  return isStreamOpen(status) && status !== 'opening' && !isAuthorizationExpired;
}

/** The track list is incomplete until playback has started. */
export function isAudioOnly({ status, tracks }: PlaybackState): boolean {
  return status !== 'opening' && tracks?.hasVideo === false;
}

export function hasPicture(playback: PlaybackState): boolean {
  const { status } = playback;
  return isStreamOpen(status) && status !== 'opening' && !isAudioOnly(playback);
}
