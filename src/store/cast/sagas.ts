import { buffers, eventChannel } from 'redux-saga';
import {
  call,
  put,
  type SagaGenerator,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'typed-redux-saga';

import type { CastEvent, CastService } from '@/services/cast/CastService';

import { getServices } from '../context';
import { createExternalUrl } from '../playTargets/createExternalUrl';
import { activeServerChanged } from '../servers/slice';
import { selectCastSession } from './selectors';
import {
  castFailed,
  castReceiverFound,
  castRequested,
  castStarted,
  castStopRequested,
} from './slice';

export function* watchCast(): SagaGenerator<void> {
  const { cast } = yield* getServices();
  if (!cast) {
    return;
  }
  yield* takeLatest([castRequested, castStopRequested, castFailed], applySession, cast);
  yield* takeEvery(activeServerChanged, stopSession);
  yield* forwardCastEvents(cast);
}

/** The target of a session means nothing on another server, and a deleted one offers no Stop. */
function* stopSession(): SagaGenerator<void> {
  if (yield* select(selectCastSession)) {
    yield* put(castStopRequested());
  }
}

function* forwardCastEvents(cast: CastService): SagaGenerator<void> {
  const events = eventChannel<CastEvent>(emit => cast.subscribe(emit), buffers.expanding());
  try {
    cast.discover();
    while (true) {
      const event = yield* take(events);
      yield* put(event.type === 'failed' ? castFailed() : castReceiverFound(event.receiver));
    }
  } finally {
    events.close();
  }
}

/** Makes the receiver match the store. Stopping after a failure releases the previous tuner. */
function* applySession(cast: CastService): SagaGenerator<void> {
  const session = yield* select(selectCastSession);
  if (!session) {
    yield* call(() => cast.stop());
    return;
  }
  try {
    const url = yield* createExternalUrl(session.target);
    yield* call(() => cast.start(url));
    yield* put(castStarted());
  } catch {
    // The error is not reported, because it can quote a URL that contains the password.
    yield* put(castFailed());
  }
}
