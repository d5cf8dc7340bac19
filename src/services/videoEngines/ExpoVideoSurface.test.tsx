import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { createRef } from 'react';

import { ExpoVideoSurface } from './ExpoVideoSurface';

const mockNative = { player: undefined, source: undefined, viewProps: undefined };

jest.mock('expo-video', () => ({
  useVideoPlayer: (source, setup) => {
    mockNative.source = source;
    setup(mockNative.player);
    return mockNative.player;
  },
  VideoView: props => {
    mockNative.viewProps = props;
    return null;
  },
}));

const SOURCE = {
  url: 'http://tv/dvrfile/a',
  headers: { Authorization: 'Digest x' },
  startPositionSeconds: 0,
};

function renderSurface(overrides = {}, playerState = {}) {
  mockNative.player = Object.assign(new EventEmitter(), {
    play: jest.fn(),
    pause: jest.fn(),
    status: 'readyToPlay',
    playing: true,
    duration: 90,
    availableAudioTracks: [{ language: 'en_GB' }, { language: null }],
    availableSubtitleTracks: [{ language: 'de' }],
    availableVideoTracks: [{ isSupported: true }],
    ...playerState,
  });
  const props = {
    ref: createRef(),
    source: SOURCE,
    isPaused: false,
    trackSelection: {},
    onEvent: jest.fn(),
    ...overrides,
  };
  const { rerender } = render(<ExpoVideoSurface {...props} />);
  const update = changes => rerender(<ExpoVideoSurface {...props} {...changes} />);
  return { ...props, player: mockNative.player, update };
}

function emitNativeEvent(name, payload) {
  act(() => mockNative.player.emit(name, payload));
}

it('plays the URL with its authorization header', () => {
  const { player } = renderSurface();

  expect(mockNative.source).toMatchObject({ uri: SOURCE.url, headers: SOURCE.headers });
  expect(player.play).toHaveBeenCalled();
});

it('pauses the player on request', () => {
  const { player, update } = renderSurface();

  update({ isPaused: true });

  expect(player.pause).toHaveBeenCalled();
});

it('seeks to the start position once the source has loaded', () => {
  const { player } = renderSurface({ source: { ...SOURCE, startPositionSeconds: 600 } });

  emitNativeEvent('sourceLoad', { availableVideoTracks: [] });

  expect(player.currentTime).toBe(600);
});

it('reports a format failure when no video track has a decoder', () => {
  const { onEvent } = renderSurface();

  emitNativeEvent('sourceLoad', { availableVideoTracks: [{ isSupported: false }] });

  expect(onEvent.mock.calls).toEqual([[{ type: 'failed', cause: 'format' }]]);
});

it.each([
  ['MediaCodecVideoRenderer error, index=0 Decoder init failed', 'format'],
  ['Source error None of the available extractors (FlvExtractor) could read the stream.', 'format'],
  ['Source error Response code: 401', 'connection'],
  ['Source error java.io.IOException: unexpected end of stream', 'connection'],
])('classifies "%s" as a %s failure', (reason, cause) => {
  const { onEvent } = renderSurface();
  const error = { message: `A playback exception has occurred: ${reason}` };

  emitNativeEvent('statusChange', { status: 'error', error });

  expect(onEvent).toHaveBeenCalledWith({ type: 'failed', cause });
});

it('reports a stall as buffering and not as a pause', () => {
  const { onEvent } = renderSurface({}, { status: 'loading' });

  emitNativeEvent('statusChange', { status: 'loading' });
  emitNativeEvent('playingChange', { isPlaying: false });

  expect(onEvent.mock.calls).toEqual([[{ type: 'buffering' }]]);
});

it('reports a pause that the system caused', () => {
  const { onEvent } = renderSurface();

  emitNativeEvent('playingChange', { isPlaying: false });

  expect(onEvent).toHaveBeenCalledWith({ type: 'paused' });
});

it('does not report the interruption of a seek as a pause', () => {
  const { ref, onEvent } = renderSurface();

  ref.current.seekTo(30);
  emitNativeEvent('playingChange', { isPlaying: false });

  expect(onEvent).not.toHaveBeenCalled();
});

it('omits the negative duration of an Android live stream', () => {
  const { onEvent } = renderSurface({}, { duration: -9.223372e15 });

  emitNativeEvent('timeUpdate', { currentTime: 3 });

  expect(onEvent).toHaveBeenCalledWith({ type: 'progressed', positionSeconds: 3 });
});

it('reports no position before playback starts', () => {
  const { onEvent } = renderSurface({}, { playing: false });

  emitNativeEvent('timeUpdate', { currentTime: 0 });

  expect(onEvent).not.toHaveBeenCalled();
});

it('lists the tracks by index, with their language codes', () => {
  const { onEvent } = renderSurface();

  emitNativeEvent('availableAudioTracksChange', {});

  expect(onEvent.mock.lastCall[0].tracks).toEqual({
    audio: [{ id: '0', language: 'en' }, { id: '1' }],
    subtitles: [{ id: '0', language: 'de' }],
    hasVideo: true,
  });
});

it('selects the requested tracks', () => {
  const { player } = renderSurface({ trackSelection: { audioTrackId: '1', subtitleTrackId: '0' } });

  expect(player.audioTrack).toBe(player.availableAudioTracks[1]);
  expect(player.subtitleTrack).toBe(player.availableSubtitleTracks[0]);
});

it('leaves the sound on when no audio track is selected', () => {
  expect(renderSurface().player).not.toHaveProperty('audioTrack');
});

it('crops the picture to fill the surface on request', () => {
  renderSurface({ isFilling: true });

  expect(mockNative.viewProps.contentFit).toBe('cover');
});
