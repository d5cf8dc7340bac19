import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaTrack, TrackSelection } from '@/models/video';

import type { VideoSurfaceProps } from './VideoEngine';

const TIME_UPDATE_INTERVAL_SECONDS = 0.5;

/** Android's default of 2 s is added to every channel change. */
const MIN_BUFFER_SECONDS = 1;

/** expo-video reports an ExoPlayer error as text only. These name a decoder or a container. */
const FORMAT_ERROR_PATTERN = /MediaCodec|decoder|extractors/i;

export function ExpoVideoSurface({
  ref,
  source,
  isPaused,
  isFilling,
  trackSelection: { audioTrackId, subtitleTrackId },
  onEvent,
}: VideoSurfaceProps): ReactElement {
  const viewRef = useRef<VideoView>(null);
  const isSeekingRef = useRef(false);
  const player = useVideoPlayer(
    { uri: source.url, headers: source.headers, contentType: 'progressive' },
    configurePlayer,
  );

  function seekTo(positionSeconds: number): void {
    isSeekingRef.current = true;
    setPosition(player, positionSeconds);
  }

  function reportTracks(): void {
    const tracks = {
      audio: convertTracks(player.availableAudioTracks),
      subtitles: convertTracks(player.availableSubtitleTracks),
      hasVideo: player.availableVideoTracks.length > 0,
    };
    onEvent({ type: 'tracksChanged', tracks });
  }

  useImperativeHandle(ref, () => ({
    seekTo,
    startPictureInPicture: async () => viewRef.current?.startPictureInPicture(),
  }));

  useEffect(() => {
    if (isPaused) {
      player.pause();
    } else {
      player.play();
    }
  }, [player, isPaused]);

  // Depends on the ids, because on Android each selection emits the track lists again.
  useEffect(() => {
    selectTracks(player, { audioTrackId, subtitleTrackId });
  }, [player, audioTrackId, subtitleTrackId]);

  useEventListener(player, 'sourceLoad', ({ availableVideoTracks }) => {
    // ExoPlayer reports no error for a video track without a decoder: it plays the audio alone.
    if (availableVideoTracks.length > 0 && !availableVideoTracks.some(track => track.isSupported)) {
      onEvent({ type: 'failed', cause: 'format' });
      return;
    }
    // AVPlayer discards a seek until it has an item.
    if (source.startPositionSeconds > 0) {
      seekTo(source.startPositionSeconds);
    }
    reportTracks();
  });

  useEventListener(player, 'availableAudioTracksChange', reportTracks);
  useEventListener(player, 'availableSubtitleTracksChange', reportTracks);
  useEventListener(player, 'playToEnd', () => onEvent({ type: 'ended' }));

  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'loading') {
      onEvent({ type: 'buffering' });
    } else if (status === 'error') {
      const isFormatError = FORMAT_ERROR_PATTERN.test(error?.message ?? '');
      onEvent({ type: 'failed', cause: isFormatError ? 'format' : 'connection' });
    }
  });

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    // `isPlaying` is also false during a stall, after an error and, on iOS, during a seek.
    if (isPlaying) {
      onEvent({ type: 'playing' });
    } else if (!isPaused && !isSeekingRef.current && player.status === 'readyToPlay') {
      onEvent({ type: 'paused' });
    }
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // On Android the updates start before playback does, with a time of 0.
    if (player.playing) {
      isSeekingRef.current = false;
      // An unknown duration is negative on Android and 0 on iOS.
      const durationSeconds = player.duration > 0 ? player.duration : undefined;
      onEvent({ type: 'progressed', positionSeconds: currentTime, durationSeconds });
    }
  });

  return (
    <VideoView
      ref={viewRef}
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit={isFilling ? 'cover' : 'contain'}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      allowsPictureInPicture
      onPictureInPictureStart={() => onEvent({ type: 'pictureInPictureChanged', isActive: true })}
      onPictureInPictureStop={() => onEvent({ type: 'pictureInPictureChanged', isActive: false })}
    />
  );
}

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  player.bufferOptions = { minBufferForPlayback: MIN_BUFFER_SECONDS };
}

function setPosition(player: VideoPlayer, positionSeconds: number): void {
  player.currentTime = positionSeconds;
}

/** Tracks have no `id` on iOS, so the index identifies them. iOS languages can be `en_GB`. */
function convertTracks(tracks: { language: string | null }[]): MediaTrack[] {
  return tracks.map(({ language }, index) => ({
    id: String(index),
    language: language?.match(/^([a-z]{2})(?:$|[-_])/)?.[1],
  }));
}

function selectTracks(player: VideoPlayer, selection: TrackSelection): void {
  // Assigning `null` to `audioTrack` would turn the sound off.
  const audioTrack = findTrack(player.availableAudioTracks, selection.audioTrackId);
  if (audioTrack) {
    player.audioTrack = audioTrack;
  }
  player.subtitleTrack =
    findTrack(player.availableSubtitleTracks, selection.subtitleTrackId) ?? null;
}

function findTrack<Track>(tracks: Track[], trackId: string | undefined): Track | undefined {
  return tracks.find((_track, index) => String(index) === trackId);
}
