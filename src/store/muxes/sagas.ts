import { call, put, race, type SagaGenerator, select, take } from 'typed-redux-saga';

import type { Failure } from '@/models/failure';

import { keepRefreshed } from '../connection/keepRefreshed';
import { appForegrounded } from '../lifecycle/slice';
import { adminRightDenied } from '../status/slice';
import { selectCanBrowseMuxes, selectMuxList } from './selectors';
import { muxesClosed, muxesOpened, muxesRefreshRequested, muxList } from './slice';

/** The list is large and rarely used, so it is loaded only while its screen is open. */
export function* watchMuxes(): SagaGenerator<void> {
  while (true) {
    yield* take(muxesOpened);
    yield* race([call(loadMuxes), take(muxesClosed)]);
  }
}

function* loadMuxes(): SagaGenerator<void> {
  if ((yield* select(selectMuxList)).fetchTime === undefined) {
    yield* muxList.restore();
  }
  yield* keepRefreshed(refreshMuxes, [muxesRefreshRequested, appForegrounded]);
}

function* refreshMuxes(): SagaGenerator<Failure | undefined> {
  if (!(yield* select(selectCanBrowseMuxes))) {
    return undefined;
  }
  const failure = yield* muxList.refresh();
  if (failure?.kind === 'forbidden') {
    yield* put(adminRightDenied());
  }
  return failure;
}
