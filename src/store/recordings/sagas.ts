import {
  all,
  call,
  delay,
  fork,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeLeading,
} from 'typed-redux-saga';

import {
  FIRST_RECORDINGS_DELAY_MS,
  RECORDINGS_POLL_INTERVAL_MS,
  TRANSITION_CHECK_SECONDS,
} from '@/configs/recordings';
import type { Failure } from '@/models/failure';
import { getNextTransitionTime } from '@/models/recording';

import { selectChannelList } from '../channels/selectors';
import { callServer, convertError } from '../connection/callServer';
import { keepRefreshed } from '../connection/keepRefreshed';
import { selectCanPoll } from '../connection/selectors';
import { waitUntil } from '../effects';
import { selectNowSeconds } from '../lifecycle/selectors';
import { appForegrounded, clockTicked } from '../lifecycle/slice';
import type { RootState } from '../rootReducer';
import { selectCanRecord } from '../servers/selectors';
import { storeRecording } from './listUpdates';
import {
  selectRecording,
  selectRecordingList,
  selectRecordingsByUuid,
  selectUpcomingRecordings,
} from './selectors';
import {
  recordingList,
  recordingsRefreshRequested,
  recordingsScreenBlurred,
  recordingsScreenFocused,
  seriesRuleList,
} from './slice';
import { discardOutdatedWatchStates, persistWatchStates } from './watchStateSagas';

export function* watchRecordings(): SagaGenerator<void> {
  yield* fork(persistWatchStates);
  yield* fork(pollWhileFocused);
  yield* all([call(recordingList.restore), call(seriesRuleList.restore)]);
  yield* takeLeading(clockTicked, refreshDueRecordings);
  yield* keepRefreshed(refreshRecordings, [recordingsRefreshRequested, appForegrounded]);
}

function* refreshRecordings(): SagaGenerator<Failure | undefined> {
  yield* waitForFirstScreen();
  const previousByUuid = yield* select(selectRecordingsByUuid);
  const failures = yield* all([call(recordingList.refresh), call(seriesRuleList.refresh)]);
  if (yield* select(selectCanRecord)) {
    yield* discardOutdatedWatchStates(previousByUuid);
  }
  return failures.find(Boolean);
}

/** The recordings can be the largest response, and would delay the channels and their events. */
function* waitForFirstScreen(): SagaGenerator<void> {
  if (yield* select(selectIsFirstChannelListPending)) {
    yield* waitUntil(state => !selectIsFirstChannelListPending(state));
    yield* delay(FIRST_RECORDINGS_DELAY_MS);
  }
}

function* pollWhileFocused(): SagaGenerator<void> {
  while (true) {
    yield* take(recordingsScreenFocused);
    yield* race([call(pollRecordings), take(recordingsScreenBlurred)]);
  }
}

function* pollRecordings(): SagaGenerator<void> {
  while (true) {
    const { isRefreshing } = yield* select(selectRecordingList);
    if (!isRefreshing && (yield* select(selectShouldPollRecordings))) {
      yield* put(recordingsRefreshRequested());
    }
    yield* delay(RECORDINGS_POLL_INTERVAL_MS);
  }
}

/** Reads the entries that are due to start or finish, which keeps the indicators current. */
function* refreshDueRecordings(): SagaGenerator<void> {
  if (!(yield* select(selectShouldPollRecordings))) {
    return;
  }
  const nowSeconds = yield* select(selectNowSeconds);
  const dueRecordings = (yield* select(selectUpcomingRecordings)).filter(recording => {
    const overdueSeconds = nowSeconds - getNextTransitionTime(recording);
    return overdueSeconds >= 0 && overdueSeconds <= TRANSITION_CHECK_SECONDS;
  });
  try {
    for (const due of dueRecordings) {
      const current = yield* callServer((client, signal) =>
        client.recordings.getRecording(due.uuid, signal),
      );
      // A command or a refresh may have stored a newer state during the request.
      if ((yield* select(selectRecording, due.uuid)) === due) {
        yield* storeRecording(due.uuid, current);
      }
    }
  } catch (error) {
    yield* convertError(error);
  }
}

function selectIsFirstChannelListPending(state: RootState): boolean {
  const { fetchTime, failure, isRefreshing } = selectChannelList(state);
  return fetchTime === undefined && (isRefreshing || failure === undefined);
}

function selectShouldPollRecordings(state: RootState): boolean {
  return selectCanRecord(state) && selectCanPoll(state);
}
