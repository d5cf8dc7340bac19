import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { STALL_DETECTION_MS, VlcSurface } from './VlcSurface';

const mockView = {
  props: undefined,
  play: jest.fn(),
  pause: jest.fn(),
  seek: jest.fn(),
  stop: jest.fn(async () => undefined),
};

jest.mock('expo-libvlc-player', () => ({
  LibVlcPlayerView: props => {
    mockView.props = props;
    jest.requireActual('react').useImperativeHandle(props.ref, () => mockView);
    return null;
  },
}));

const DISABLE = { id: -1, name: 'Disable' };
const TRACKS = {
  video: [DISABLE, { id: 101, name: 'Track 1' }],
  audio: [DISABLE, { id: 102, name: 'Track 1 - [English]' }, { id: 103, name: 'Track 2 - [nar]' }],
  subtitle: [DISABLE, { id: 105, name: 'DVB subtitles - [German]' }],
};

function renderSurface(overrides = {}) {
  const props = {
    ref: createRef(),
    source: { url: 'http://tv/dvrfile/a?ticket=1', headers: {}, startPositionSeconds: 0 },
    isPaused: false,
    trackSelection: {},
    onEvent: jest.fn(),
    ...overrides,
  };
  const { rerender } = render(<VlcSurface {...props} />);
  return { ...props, update: changes => rerender(<VlcSurface {...props} {...changes} />) };
}

function emitNativeEvent(name, payload) {
  act(() => void mockView.props[name]?.(payload));
}

function openMedia(length = 0) {
  emitNativeEvent('onPlaying');
  emitNativeEvent('onFirstPlay', { length, tracks: TRACKS });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

it('passes the URL, and the start position in whole milliseconds', () => {
  renderSurface({ source: { url: 'http://tv/a', startPositionSeconds: 600.0004 } });

  expect(mockView.props).toMatchObject({ source: 'http://tv/a', time: 600_000 });
});

it('does not report playing before the time changes', () => {
  const { onEvent } = renderSurface();

  openMedia();

  expect(onEvent).not.toHaveBeenCalledWith({ type: 'playing' });
});

it('reports the position and the duration in seconds', () => {
  const { onEvent } = renderSurface();
  openMedia(90_000);

  emitNativeEvent('onTimeChanged', { time: 1_500 });

  expect(onEvent.mock.calls.slice(-2).flat()).toEqual([
    { type: 'playing' },
    { type: 'progressed', positionSeconds: 1.5, durationSeconds: 90 },
  ]);
});

it('reports buffering when the time stops changing', () => {
  const { onEvent } = renderSurface();
  emitNativeEvent('onTimeChanged', { time: 250 });

  jest.advanceTimersByTime(STALL_DETECTION_MS);

  expect(onEvent).toHaveBeenLastCalledWith({ type: 'buffering' });
});

it('reports neither buffering nor a system pause after a requested pause', () => {
  const { onEvent, update } = renderSurface();
  openMedia();
  emitNativeEvent('onTimeChanged', { time: 250 });
  onEvent.mockClear();

  update({ isPaused: true });
  emitNativeEvent('onPaused');
  jest.advanceTimersByTime(STALL_DETECTION_MS);

  expect(mockView.pause).toHaveBeenCalledTimes(1);
  expect(onEvent).not.toHaveBeenCalled();
});

it.each([
  ['onPaused', { type: 'paused' }],
  ['onEndReached', { type: 'ended' }],
  ['onEncounteredError', { type: 'failed', cause: 'connection' }],
])('reports %s', (nativeEventName, expectedEvent) => {
  const { onEvent } = renderSurface();

  emitNativeEvent(nativeEventName, { error: 'Media player encountered an error' });

  expect(onEvent).toHaveBeenCalledWith(expectedEvent);
});

it('seeks by time, not by the default fraction', () => {
  const { ref } = renderSurface();

  ref.current.seekTo(42);

  expect(mockView.seek).toHaveBeenCalledWith(42_000, 'time');
});

it('lists the tracks with their language codes and without the Disable entries', () => {
  const { onEvent } = renderSurface();

  emitNativeEvent('onESAdded', TRACKS);

  expect(onEvent).toHaveBeenCalledWith({
    type: 'tracksChanged',
    tracks: {
      audio: [{ id: '102', language: 'en' }, { id: '103' }],
      subtitles: [{ id: '105', language: 'de' }],
      hasVideo: true,
    },
  });
});

it('keeps the video track and turns subtitles off when only audio is selected', () => {
  renderSurface({ trackSelection: { audioTrackId: '103' } });

  openMedia();

  expect(mockView.props.tracks).toEqual({ video: 101, audio: 103, subtitle: -1 });
});

it('stops the stream when it unmounts', () => {
  renderSurface();

  screen.unmount();

  expect(mockView.stop).toHaveBeenCalledTimes(1);
});
