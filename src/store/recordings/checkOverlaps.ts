import type { SagaGenerator } from 'typed-redux-saga';

import type { EpgEvent } from '@/models/epgEvent';
import { listOtherAirings } from '@/models/otherAirings';
import { isRecordingOfEvent, type PlannedRecording, type Recording } from '@/models/recording';
import { findFreeAiring, findOverlaps, type RecordingSchedule } from '@/models/recordingOverlap';
import { getNowSeconds } from '@/utils/time';

import { callServer, convertError } from '../connection/callServer';
import { runEventQuery } from '../search/runEventQuery';

export interface OverlapCheck {
  overlaps: Recording[];
  /** Another airing that overlaps nothing. */
  freeAiring?: EpgEvent;
}

/** `movedUuid` is an entry that `event` is going to replace. */
export function* checkOverlaps(
  event: PlannedRecording,
  movedUuid?: string,
): SagaGenerator<OverlapCheck> {
  const [recordings, defaultPadding] = yield* callServer((client, signal) =>
    Promise.all([
      client.recordings.getUpcomingRecordings(signal),
      client.recordings.getDefaultPadding(signal),
    ]),
  );
  const upcomingRecordings = recordings.filter(({ uuid }) => uuid !== movedUuid);
  const schedule = { upcomingRecordings, defaultPadding };
  const isScheduled = upcomingRecordings.some(recording => isRecordingOfEvent(recording, event));
  const overlaps = isScheduled ? [] : findOverlaps(event, schedule);
  // A manual recording has no airings, and a user who moves one is already choosing among them.
  if (overlaps.length === 0 || event.eventId === undefined || movedUuid !== undefined) {
    return { overlaps };
  }
  return { overlaps, freeAiring: yield* suggestAiring(event, schedule) };
}

/** The notice is complete without a suggestion, so a failed search gives none. */
function* suggestAiring(
  event: PlannedRecording,
  schedule: RecordingSchedule,
): SagaGenerator<EpgEvent | undefined> {
  try {
    const { events } = yield* runEventQuery({ kind: 'airings', title: event.title });
    return findFreeAiring(event, listOtherAirings(event, events, getNowSeconds()), schedule);
  } catch (error) {
    yield* convertError(error);
    return undefined;
  }
}
