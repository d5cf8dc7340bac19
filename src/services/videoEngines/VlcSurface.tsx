import {
  LibVlcPlayerView,
  type LibVlcPlayerViewRef,
  type MediaInfo,
  type MediaTracks as VlcTracks,
  type Time,
} from 'expo-libvlc-player';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import { MS_PER_SECOND } from '@/configs/time';

import type { VideoSurfaceProps } from './VideoEngine';
import { convertVlcTracks, createVlcTrackSelection } from './vlcTracks';

/**
 * Must not be empty. The native view creates its player only if the last of `source` and `options`
 * to be assigned differs from its previous value, and `options` starts empty.
 */
const PLAYER_OPTIONS = ['--network-caching=1000'];

/**
 * libVLC sends `onBuffering` during normal playback too, and nothing when buffering ends. It
 * reports the time several times a second, so a gap of this length is the signal of a stall.
 */
export const STALL_DETECTION_MS = 1_500;

export function VlcSurface({
  ref,
  source,
  isPaused,
  trackSelection,
  onEvent,
}: VideoSurfaceProps): ReactElement {
  const viewRef = useRef<LibVlcPlayerViewRef>(null);
  const stallTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isAdvancingRef = useRef(false);
  const durationSecondsRef = useRef<number>(undefined);
  const [isOpen, setIsOpen] = useState(false);
  const [vlcTracks, setVlcTracks] = useState<VlcTracks>();

  useImperativeHandle(ref, () => ({
    seekTo: positionSeconds => viewRef.current?.seek(toMilliseconds(positionSeconds), 'time'),
  }));

  // libVLC ignores `pause` until the media is open.
  useEffect(() => {
    if (isOpen) {
      void (isPaused ? viewRef.current?.pause() : viewRef.current?.play());
    }
  }, [isOpen, isPaused]);

  useEffect(() => () => clearTimeout(stallTimerRef.current), []);

  // Android removes no native view while the app is in the background, and a paused libVLC keeps
  // its connection and the tuner. `stop` rejects when the view has already been removed.
  useLayoutEffect(() => {
    const view = viewRef.current;
    return () => void view?.stop().catch(() => undefined);
  }, []);

  function stopStallDetection(): void {
    clearTimeout(stallTimerRef.current);
    isAdvancingRef.current = false;
  }

  function restartStallDetection(): void {
    clearTimeout(stallTimerRef.current);
    stallTimerRef.current = setTimeout(() => {
      isAdvancingRef.current = false;
      onEvent({ type: 'buffering' });
    }, STALL_DETECTION_MS);
  }

  function handleTracks(tracks: VlcTracks): void {
    setVlcTracks(tracks);
    onEvent({ type: 'tracksChanged', tracks: convertVlcTracks(tracks) });
  }

  function handleFirstPlay({ length, tracks }: MediaInfo): void {
    durationSecondsRef.current = length > 0 ? length / MS_PER_SECOND : undefined;
    setIsOpen(true);
    handleTracks(tracks);
  }

  // `onPlaying` precedes the first decoded frame, so only a time change shows that playback runs.
  function handleTimeChanged({ time }: Time): void {
    if (isPaused) {
      return;
    }
    if (!isAdvancingRef.current) {
      isAdvancingRef.current = true;
      onEvent({ type: 'playing' });
    }
    restartStallDetection();
    const durationSeconds = durationSecondsRef.current;
    onEvent({ type: 'progressed', positionSeconds: time / MS_PER_SECOND, durationSeconds });
  }

  function handlePaused(): void {
    stopStallDetection();
    if (!isPaused) {
      onEvent({ type: 'paused' });
    }
  }

  return (
    <LibVlcPlayerView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      source={source.url}
      options={PLAYER_OPTIONS}
      time={toMilliseconds(source.startPositionSeconds)}
      tracks={vlcTracks && createVlcTrackSelection(vlcTracks, trackSelection)}
      onFirstPlay={handleFirstPlay}
      onESAdded={handleTracks}
      onPlaying={() => isOpen && restartStallDetection()}
      onTimeChanged={handleTimeChanged}
      onPaused={handlePaused}
      onEndReached={() => onEvent({ type: 'ended' })}
      onEncounteredError={() => onEvent({ type: 'failed', cause: 'connection' })}
    />
  );
}

/** The native `time` prop is an integer. */
function toMilliseconds(seconds: number): number {
  return Math.round(seconds * MS_PER_SECOND);
}
