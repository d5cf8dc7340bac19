import { REQUEST_TIMEOUT_MS } from '@/configs/network';
import { MS_PER_SECOND } from '@/configs/time';
import {
  isUpcoming,
  type Recording,
  type RecordingPadding,
  type WatchState,
} from '@/models/recording';
import { waitForTimeout } from '@/utils/promises';

import { ServerError } from '../ServerError';
import { confirmChange } from './confirmChange';
import { requireMethod, type DvrGateway } from './DvrGateway';

/** The time that the server needs to close a recording after its planned end. */
const COMPLETION_DELAY_MS = 2_000;

export async function cancelRecording(
  gateway: DvrGateway,
  uuid: string,
  signal?: AbortSignal,
): Promise<void> {
  async function isCancelled(): Promise<boolean> {
    const recording = await gateway.getRecording(uuid, signal);
    if (recording && recording.status !== 'scheduled') {
      throw createStateError(uuid, recording);
    }
    return recording === undefined;
  }

  if (!(await isCancelled())) {
    await confirmChange({
      description: `cancel entry ${uuid}`,
      sendRequest: () => gateway.cancelEntry(uuid, signal),
      readResult: isCancelled,
    });
  }
}

export async function stopRecording(
  gateway: DvrGateway,
  uuid: string,
  signal?: AbortSignal,
): Promise<Recording> {
  const running = await getExistingRecording(gateway, uuid, signal);
  if (running.status !== 'recording') {
    throw createStateError(uuid, running);
  }
  return confirmChange({
    description: `stop entry ${uuid}`,
    sendRequest: () =>
      gateway.stopEntry?.(uuid, signal) ?? stopByCancelling(gateway, running, signal),
    readResult: async () => {
      const recording = await getExistingRecording(gateway, uuid, signal);
      return !isUpcoming(recording) && recording;
    },
  });
}

export async function deleteRecording(
  gateway: DvrGateway,
  uuid: string,
  signal?: AbortSignal,
): Promise<void> {
  const recording = await gateway.getRecording(uuid, signal);
  if (!recording) {
    return;
  }
  if (isUpcoming(recording)) {
    throw createStateError(uuid, recording);
  }
  await confirmChange({
    description: `delete entry ${uuid}`,
    sendRequest: () => gateway.deleteEntry(recording, signal),
    readResult: async () => (await gateway.getRecording(uuid, signal)) === undefined,
  });
}

export async function savePadding(
  gateway: DvrGateway,
  uuid: string,
  padding: RecordingPadding,
  signal?: AbortSignal,
): Promise<Recording> {
  const sendPadding = requireMethod(gateway.savePadding, 'recordingPadding');
  const getStoredPadding = requireMethod(gateway.getStoredPadding, 'recordingPadding');
  const previous = await getExistingRecording(gateway, uuid, signal);
  // Saving an entry that has just finished can hang 4.0.
  if (!isUpcoming(previous) || isAboutToFinish(previous)) {
    throw createStateError(uuid, previous);
  }
  await confirmChange({
    description: `save the padding of entry ${uuid}`,
    sendRequest: () => sendPadding(uuid, padding, signal),
    readResult: async () => {
      const stored = await getStoredPadding(uuid, signal);
      // A running recording ignores a new start.
      const isStartSaved =
        previous.status === 'recording' || stored?.startEarlyMinutes === padding.startEarlyMinutes;
      return isStartSaved && stored?.endLateMinutes === padding.endLateMinutes;
    },
  });
  return getExistingRecording(gateway, uuid, signal);
}

export async function saveWatchState(
  gateway: DvrGateway,
  uuid: string,
  { positionSeconds, isWatched }: WatchState,
  signal?: AbortSignal,
): Promise<Recording> {
  const sendWatchState = requireMethod(gateway.saveWatchState, 'watchState');
  const previous = await getExistingRecording(gateway, uuid, signal);
  const wholeSeconds = Math.max(Math.floor(positionSeconds), 0);
  return confirmChange({
    description: `save the watch state of entry ${uuid}`,
    sendRequest: () =>
      sendWatchState(previous, { positionSeconds: wholeSeconds, isWatched }, signal),
    readResult: async () => {
      const recording = await getExistingRecording(gateway, uuid, signal);
      const isSaved =
        recording.watchState?.positionSeconds === wholeSeconds &&
        recording.watchState.isWatched === isWatched;
      return isSaved && recording;
    },
  });
}

/**
 * Versions without a stop request drop the entry of a finished recording on cancel. A recording
 * that could finish while the request is under way is therefore left to finish.
 */
function stopByCancelling(
  gateway: DvrGateway,
  recording: Recording,
  signal?: AbortSignal,
): Promise<unknown> {
  if (!isAboutToFinish(recording)) {
    return gateway.cancelEntry(recording.uuid, signal);
  }
  const delayMs = Math.max(getRemainingMs(recording), 0) + COMPLETION_DELAY_MS;
  return waitForTimeout(delayMs);
}

/** Whether `recording` can finish before a request that is sent now arrives. */
function isAboutToFinish(recording: Recording): boolean {
  return Math.abs(getRemainingMs(recording)) <= REQUEST_TIMEOUT_MS;
}

function getRemainingMs(recording: Recording): number {
  return recording.paddedRange.stop * MS_PER_SECOND - Date.now();
}

async function getExistingRecording(
  gateway: DvrGateway,
  uuid: string,
  signal?: AbortSignal,
): Promise<Recording> {
  const recording = await gateway.getRecording(uuid, signal);
  if (!recording) {
    throw createStateError(uuid, recording);
  }
  return recording;
}

function createStateError(uuid: string, recording: Recording | undefined): ServerError {
  return new ServerError('stateChanged', `Entry ${uuid} is ${recording?.status ?? 'deleted'}`);
}
