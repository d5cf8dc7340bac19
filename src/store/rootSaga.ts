import { put, type SagaGenerator, take, takeLatest } from 'typed-redux-saga';

import { watchCast } from './cast/sagas';
import { watchChannels } from './channels/sagas';
import { maintainConnection } from './connection/sagas';
import { getServices } from './context';
import { callDatabase, superviseSagas } from './effects';
import { watchGuide } from './guide/sagas';
import { runClock } from './lifecycle/sagas';
import { startupCompleted, startupFailed, startupRetried } from './lifecycle/slice';
import { watchLog } from './log/sagas';
import { mediaCentresRestored } from './mediaCentres/slice';
import { watchMuxes } from './muxes/sagas';
import { watchInstalledPlayers, watchStreamProfiles } from './playTargets/sagas';
import { watchPlayback } from './playback/sagas';
import { watchPreferences } from './preferences/sagas';
import { watchRecordings } from './recordings/sagas';
import { watchEventQueries } from './search/sagas';
import { activeServerChanged, serversRestored } from './servers/slice';
import { watchSettings } from './settings/sagas';
import { settingsRestored } from './settings/slice';
import { watchStatus } from './status/sagas';

/** Run for the life of the app. */
const DEVICE_SAGAS = [runClock, watchSettings, watchCast, watchInstalledPlayers];

/** Run while a server is active. Cancelling them keeps a late response out of the next server. */
const SERVER_SAGAS = [
  maintainConnection,
  watchPreferences,
  watchChannels,
  watchGuide,
  watchEventQueries,
  watchStreamProfiles,
  watchRecordings,
  watchPlayback,
  watchStatus,
  watchLog,
  watchMuxes,
];

export function* rootSaga(): SagaGenerator<void> {
  yield* takeLatest(activeServerChanged, runServerSagas);
  yield* superviseSagas([...DEVICE_SAGAS, startApp]);
}

function* runServerSagas(action: ReturnType<typeof activeServerChanged>): SagaGenerator<void> {
  if (action.payload !== undefined) {
    yield* superviseSagas(SERVER_SAGAS);
  }
}

/** An unreadable database stops the start, so that the app never appears to have lost its servers. */
function* startApp(): SagaGenerator<void> {
  while (true) {
    try {
      yield* put(settingsRestored(yield* callDatabase(({ settings }) => settings.getSettings())));
      yield* put(
        mediaCentresRestored(yield* callDatabase(({ mediaCentres }) => mediaCentres.getAll())),
      );
      yield* put(serversRestored(yield* callDatabase(({ servers }) => servers.getAll())));
      yield* put(activeServerChanged(yield* callDatabase(({ servers }) => servers.getActiveId())));
      yield* put(startupCompleted());
      return;
    } catch (error) {
      (yield* getServices()).reportError(error);
      yield* put(startupFailed());
      yield* take(startupRetried);
    }
  }
}
