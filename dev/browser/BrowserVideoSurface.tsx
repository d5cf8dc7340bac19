import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { VideoSurfaceProps } from '@/services/videoEngines/VideoEngine';

import { attachStream } from './attachStream';

const SEEKABLE_POLL_INTERVAL_MS = 100;
const SEEKABLE_TIMEOUT_MS = 5_000;

/** Browsers do not expose the tracks of a stream, so this surface lists none. */
export function BrowserVideoSurface({
  ref,
  source,
  isPaused,
  isFilling,
  onEvent,
}: VideoSurfaceProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const emitEvent = useEffectEvent(onEvent);

  useImperativeHandle(ref, () => ({
    seekTo: positionSeconds => setPosition(videoRef.current, positionSeconds),
    startPictureInPicture: async () => void (await videoRef.current?.requestPictureInPicture()),
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    for (const eventName of ['enterpictureinpicture', 'leavepictureinpicture']) {
      const isActive = eventName === 'enterpictureinpicture';
      const listener = (): void => emitEvent({ type: 'pictureInPictureChanged', isActive });
      video.addEventListener(eventName, listener, { signal });
    }
    const releaseStream = attachStream(video, source, cause =>
      emitEvent({ type: 'failed', cause }),
    );
    return () => {
      controller.abort();
      releaseStream();
    };
  }, [source]);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else if (isLoaded) {
      // The promise rejects when the autoplay policy blocks playback, or the stream is released.
      videoRef.current?.play().catch(() => emitEvent({ type: 'paused' }));
    }
  }, [isLoaded, isPaused]);

  async function handleLoadedMetadata(video: HTMLVideoElement): Promise<void> {
    if (source.startPositionSeconds > 0) {
      await waitUntilSeekable(video, source.startPositionSeconds);
      setPosition(video, source.startPositionSeconds);
    }
    setIsLoaded(true);
    const tracks = { audio: [], subtitles: [], hasVideo: video.videoWidth > 0 };
    onEvent({ type: 'tracksChanged', tracks });
  }

  function handleTimeUpdate({ currentTime, duration }: HTMLVideoElement): void {
    const durationSeconds = Number.isFinite(duration) ? duration : undefined;
    onEvent({ type: 'progressed', positionSeconds: currentTime, durationSeconds });
  }

  function handleError({ error }: HTMLVideoElement): void {
    const cause = error?.code === MediaError.MEDIA_ERR_NETWORK ? 'connection' : 'format';
    onEvent({ type: 'failed', cause });
  }

  return (
    <video
      ref={videoRef}
      playsInline
      style={{ ...VIDEO_STYLE, objectFit: isFilling ? 'cover' : 'contain' }}
      onLoadedMetadata={event => handleLoadedMetadata(event.currentTarget)}
      onTimeUpdate={event => handleTimeUpdate(event.currentTarget)}
      onError={event => handleError(event.currentTarget)}
      onPlaying={() => onEvent({ type: 'playing' })}
      onWaiting={() => onEvent({ type: 'buffering' })}
      onEnded={() => onEvent({ type: 'ended' })}
    />
  );
}

/** mpegts.js has no index of the file, so it can seek only within what it has downloaded. */
async function waitUntilSeekable(video: HTMLVideoElement, positionSeconds: number): Promise<void> {
  const deadline = Date.now() + SEEKABLE_TIMEOUT_MS;
  while (Date.now() < deadline && getSeekableEnd(video) < positionSeconds) {
    await new Promise(resolve => setTimeout(resolve, SEEKABLE_POLL_INTERVAL_MS));
  }
}

function getSeekableEnd({ seekable }: HTMLVideoElement): number {
  return seekable.length > 0 ? seekable.end(seekable.length - 1) : 0;
}

function setPosition(video: HTMLVideoElement | null, positionSeconds: number): void {
  if (video) {
    video.currentTime = positionSeconds;
  }
}

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
