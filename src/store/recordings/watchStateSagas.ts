import { put, type SagaGenerator, select, take, takeEvery, takeLatest } from 'typed-redux-saga';

import type { Recording, WatchState } from '@/models/recording';

import { callServer, convertError } from '../connection/callServer';
import { serverConnected } from '../connection/slice';
import { callCache } from '../effects';
import { saveInBackground } from '../lifecycle/sagas';
import { getActiveServer } from '../servers/getActiveServer';
import { selectHasCapability } from '../servers/selectors';
import { storeRecording } from './listUpdates';
import { selectDeviceWatchStates, selectRecordingList, selectRecordingsByUuid } from './selectors';
import {
  deviceWatchStateDiscarded,
  recordingList,
  watchStateChanged,
  watchStatesRestored,
} from './slice';

export function* persistWatchStates(): SagaGenerator<void> {
  yield* takeEvery(watchStateChanged, saveWatchState);
  yield* takeLatest(serverConnected, uploadUnsentWatchStates);
  const { id } = yield* getActiveServer();
  const stored = yield* callCache(database => database.watchStates.getAll(id));
  yield* put(watchStatesRestored(stored ?? {}));
}

/**
 * Discards the device's state of each recording that, since `previousByUuid`, was deleted or was
 * played by another client. The watched flag is no evidence: opening the file also sets it.
 */
export function* discardOutdatedWatchStates(
  previousByUuid: Map<string, Recording>,
): SagaGenerator<void> {
  const currentByUuid = yield* select(selectRecordingsByUuid);
  for (const uuid of Object.keys(yield* select(selectDeviceWatchStates))) {
    const previous = previousByUuid.get(uuid);
    if (previous && isDeletedOrMoved(previous, currentByUuid.get(uuid))) {
      yield* discardDeviceWatchState(uuid);
    }
  }
}

export function* discardDeviceWatchState(recordingUuid: string): SagaGenerator<void> {
  const { id } = yield* getActiveServer();
  yield* put(deviceWatchStateDiscarded(recordingUuid));
  yield* callCache(database => database.watchStates.delete(id, recordingUuid));
}

/** The device holds the state until the server confirms it, which some servers never do. */
function* saveWatchState({ payload }: ReturnType<typeof watchStateChanged>): SagaGenerator<void> {
  const { recordingUuid, watchState } = payload;
  const { id } = yield* getActiveServer();
  yield* saveInBackground(database => database.watchStates.save(id, recordingUuid, watchState));
  if (yield* select(selectHasCapability, 'watchState')) {
    yield* uploadWatchState(recordingUuid, watchState);
  }
}

/** Runs once for each connection, so that a state that the server refuses is not sent repeatedly. */
function* uploadUnsentWatchStates(): SagaGenerator<void> {
  if ((yield* select(selectRecordingList)).fetchTime === undefined) {
    yield* take(recordingList.received);
  }
  const previousByUuid = yield* select(selectRecordingsByUuid);
  for (const uuid of Object.keys(yield* select(selectDeviceWatchStates))) {
    const previous = previousByUuid.get(uuid);
    if (previous?.watchState) {
      yield* uploadUnlessOutdated(previous);
    }
  }
}

function* uploadUnlessOutdated(previous: Recording): SagaGenerator<void> {
  const { uuid } = previous;
  try {
    const current = yield* callServer(({ recordings }, signal) =>
      recordings.getRecording(uuid, signal),
    );
    const watchState = (yield* select(selectDeviceWatchStates))[uuid];
    if (watchState && !isDeletedOrMoved(previous, current)) {
      yield* uploadWatchState(uuid, watchState);
    }
  } catch (error) {
    yield* convertError(error);
  }
}

function isDeletedOrMoved(previous: Recording, current: Recording | undefined): boolean {
  return !current || previous.watchState?.positionSeconds !== current.watchState?.positionSeconds;
}

function* uploadWatchState(recordingUuid: string, watchState: WatchState): SagaGenerator<void> {
  try {
    const recording = yield* callServer((client, signal) =>
      client.recordings.saveWatchState(recordingUuid, watchState, signal),
    );
    yield* storeRecording(recordingUuid, recording);
    const isLatest = (yield* select(selectDeviceWatchStates))[recordingUuid] === watchState;
    if (isLatest) {
      yield* discardDeviceWatchState(recordingUuid);
    }
  } catch (error) {
    yield* convertError(error);
  }
}
