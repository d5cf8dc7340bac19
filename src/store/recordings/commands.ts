import isEqual from 'fast-deep-equal';
import { put, type SagaGenerator, select } from 'typed-redux-saga';

import type { EpgEvent } from '@/models/epgEvent';
import type { Failure } from '@/models/failure';
import { countScheduledByRule, type Recording, type RecordingPadding } from '@/models/recording';
import { isServerError } from '@/services/tvheadend/ServerError';
import type { ManualRecording, RecordingClient } from '@/services/tvheadend/TvServerClient';

import { callServer, convertError } from '../connection/callServer';
import { guideRefreshRequested } from '../guide/slice';
import { selectHasCapability } from '../servers/selectors';
import { storeRecording, storeSeriesRule } from './listUpdates';
import { recordingsRefreshRequested } from './slice';
import { discardDeviceWatchState } from './watchStateSagas';

export function* recordEvent(event: EpgEvent): SagaGenerator<Recording> {
  return yield* changeRecording((client, signal) => client.recordEvent(event, signal));
}

export function* recordChannel(manual: ManualRecording): SagaGenerator<Recording> {
  return yield* changeRecording((client, signal) => client.recordChannel(manual, signal));
}

export function* stopRecording(uuid: string): SagaGenerator<Recording> {
  return yield* changeRecording((client, signal) => client.stopRecording(uuid, signal));
}

export function* savePadding(uuid: string, padding: RecordingPadding): SagaGenerator<Recording> {
  return yield* changeRecording((client, signal) => client.savePadding(uuid, padding, signal));
}

export function* cancelRecording(uuid: string): SagaGenerator<void> {
  yield* sendChange((client, signal) => client.cancelRecording(uuid, signal));
  yield* storeRecording(uuid, undefined);
}

export function* deleteRecording(uuid: string): SagaGenerator<void> {
  yield* sendChange((client, signal) => client.deleteRecording(uuid, signal));
  yield* discardDeviceWatchState(uuid);
  yield* storeRecording(uuid, undefined);
}

interface MoveResult {
  recording: Recording;
  /** Set when the new entry exists but the old one could not be cancelled. */
  cancelFailure?: Failure;
}

/** Cancels `previous` only after the entry for `event` exists and has the same padding. */
export function* moveRecording(previous: Recording, event: EpgEvent): SagaGenerator<MoveResult> {
  const recording = yield* recordEvent(event);
  if (recording.uuid === previous.uuid) {
    return { recording };
  }
  try {
    const hasPadding = yield* select(selectHasCapability, 'recordingPadding');
    if (hasPadding && !isEqual(previous.padding, recording.padding)) {
      yield* savePadding(recording.uuid, previous.padding);
    }
    yield* cancelRecording(previous.uuid);
    return { recording };
  } catch (error) {
    return { recording, cancelFailure: yield* convertError(error) };
  }
}

export function* recordSeries(event: EpgEvent): SagaGenerator<void> {
  const rule = yield* sendChange((client, signal) => client.recordSeries(event, signal));
  yield* storeSeriesRule(rule.uuid, rule);
  yield* put(recordingsRefreshRequested());
}

export function* deleteSeriesRule(uuid: string): SagaGenerator<void> {
  yield* sendChange((client, signal) => client.deleteSeriesRule(uuid, signal));
  yield* storeSeriesRule(uuid, undefined);
  yield* put(recordingsRefreshRequested());
}

/** Asks the server, because a rule adds entries whenever the guide is updated. */
export function* countScheduledRecordings(ruleUuid: string): SagaGenerator<number> {
  const recordings = yield* callServer((client, signal) =>
    client.recordings.getUpcomingRecordings(signal),
  );
  return countScheduledByRule(recordings, ruleUuid);
}

type Change<Result> = (client: RecordingClient, signal: AbortSignal) => Promise<Result>;

function* changeRecording(change: Change<Recording>): SagaGenerator<Recording> {
  const recording = yield* sendChange(change);
  yield* storeRecording(recording.uuid, recording);
  return recording;
}

/** A failure means that what the user saw may be out of date, so it is loaded again. */
function* sendChange<Result>(change: Change<Result>): SagaGenerator<Result> {
  try {
    return yield* callServer((client, signal) => change(client.recordings, signal));
  } catch (error) {
    const isGuideOutdated = isServerError(error, 'guideChanged');
    yield* put(isGuideOutdated ? guideRefreshRequested() : recordingsRefreshRequested());
    throw error;
  }
}
