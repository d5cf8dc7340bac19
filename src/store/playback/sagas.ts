import isEqual from 'fast-deep-equal';
import { all, cancel, delay, fork, put, type SagaGenerator, select } from 'typed-redux-saga';

import { HEADER_LIFETIME_MS, TICKET_LIFETIME_MS } from '@/configs/playback';
import type { WatchState } from '@/models/recording';

import { getServices } from '../context';
import { waitUntil } from '../effects';
import {
  channelWatched,
  recordingDurationMeasured,
  fallbackEngineConfirmed,
} from '../preferences/slice';
import { selectRecording, selectWatchState } from '../recordings/selectors';
import { watchStateChanged } from '../recordings/slice';
import { getActiveServer } from '../servers/getActiveServer';
import { isIdle, type PlaybackState } from './playbackState';
import { selectPlayback } from './selectors';
import { playbackActions } from './slice';
import { getTimeoutMs } from './transitions';

/** A recording closed past this fraction counts as watched: the remainder is credits or padding. */
const WATCHED_FRACTION = 0.95;

export function* watchPlayback(): SagaGenerator<void> {
  yield* all([
    restartOnChange(({ attemptId, status }) => `${attemptId} ${status}`, runStatusTimer),
    restartOnChange(({ attemptId }) => attemptId, runAuthorizationTimer),
    restartOnChange(({ hasPlayed }) => hasPlayed, saveRecentChannel),
    saveFallbackEngines(),
    saveWatchStates(),
  ]);
}

function* waitForChange(previous: PlaybackState | null): SagaGenerator<PlaybackState | null> {
  yield* waitUntil(state => selectPlayback(state) !== previous);
  return yield* select(selectPlayback);
}

/** Runs `worker` each time the key of the playback state changes, and cancels its previous run. */
function* restartOnChange(
  getKey: (playback: PlaybackState) => string | number | boolean,
  worker: (playback: PlaybackState) => SagaGenerator<void>,
): SagaGenerator<void> {
  let playback = yield* select(selectPlayback);
  while (true) {
    const key = playback && getKey(playback);
    const task = playback && (yield* fork(worker, playback));
    while ((playback && getKey(playback)) === key) {
      playback = yield* waitForChange(playback);
    }
    if (task) {
      yield* cancel(task);
    }
  }
}

function* runStatusTimer(playback: PlaybackState): SagaGenerator<void> {
  const timeoutMs = getTimeoutMs(playback);
  if (timeoutMs !== undefined) {
    yield* delay(timeoutMs);
    yield* put(playbackActions.timeoutElapsed());
  }
}

function* runAuthorizationTimer({ engineId }: PlaybackState): SagaGenerator<void> {
  const { videoEngines } = yield* getServices();
  const { username } = yield* getActiveServer();
  if (username !== '') {
    yield* delay(videoEngines[engineId].canSendHeaders ? HEADER_LIFETIME_MS : TICKET_LIFETIME_MS);
    yield* put(playbackActions.authorizationExpired());
  }
}

function* saveRecentChannel({ hasPlayed, target }: PlaybackState): SagaGenerator<void> {
  if (hasPlayed && target.kind === 'channel') {
    yield* put(channelWatched(target.uuid));
  }
}

/** An engine that replaced the selected one is saved once it plays. */
function* saveFallbackEngines(): SagaGenerator<void> {
  let playback: PlaybackState | null = null;
  let engineId: PlaybackState['engineId'] | undefined;
  while (true) {
    playback = yield* waitForChange(playback);
    if (!playback || !engineId) {
      engineId = playback?.engineId;
    } else if (playback.status === 'playing' && playback.engineId !== engineId) {
      engineId = playback.engineId;
      yield* put(fallbackEngineConfirmed(engineId));
    }
  }
}

/** Saves whenever playback becomes idle or suspended, and when the player closes. */
function* saveWatchStates(): SagaGenerator<void> {
  let playback: PlaybackState | null = null;
  while (true) {
    const previous: PlaybackState | null = playback;
    playback = yield* waitForChange(previous);
    if (!playback && previous) {
      yield* saveWatchState(previous);
    } else if (playback && playback.status !== previous?.status && isIdleOrSuspended(playback)) {
      yield* saveWatchState(playback);
    }
  }
}

function isIdleOrSuspended({ status }: PlaybackState): boolean {
  return isIdle(status) || status === 'suspended';
}

function* saveWatchState(playback: PlaybackState): SagaGenerator<void> {
  const { kind, uuid: recordingUuid } = playback.target;
  if (kind !== 'recording' || !playback.hasPlayed) {
    return;
  }
  const { durationSeconds, isStillRecording } = playback;
  if (durationSeconds && !isStillRecording) {
    yield* put(recordingDurationMeasured({ recordingUuid, durationSeconds }));
  }
  const recording = yield* select(selectRecording, recordingUuid);
  const saved = yield* select(selectWatchState, recordingUuid);
  const isFinished = recording?.status !== 'recording' && isNearEnd(playback);
  const watchState: WatchState = isFinished
    ? { positionSeconds: 0, isWatched: true }
    : { positionSeconds: playback.positionSeconds, isWatched: saved.isWatched };
  if (!isEqual(watchState, saved)) {
    yield* put(watchStateChanged({ recordingUuid, watchState }));
  }
}

function isNearEnd({
  status,
  positionSeconds,
  durationSeconds = Infinity,
}: PlaybackState): boolean {
  return status === 'ended' || positionSeconds >= durationSeconds * WATCHED_FRACTION;
}
