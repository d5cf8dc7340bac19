import { put, type SagaGenerator, select, takeEvery } from 'typed-redux-saga';

import { callDatabase } from '../effects';
import { saveInBackground } from '../lifecycle/sagas';
import { getActiveServer } from '../servers/getActiveServer';
import { selectPreferences } from './selectors';
import { preferencesRestored, preferencesSlice } from './slice';

const CHANGE_ACTIONS = Object.values(preferencesSlice.actions).filter(
  action => action !== preferencesRestored,
);

/** Saving starts after a successful read, so that defaults never overwrite stored preferences. */
export function* watchPreferences(): SagaGenerator<void> {
  const { id } = yield* getActiveServer();
  const stored = yield* callDatabase(database => database.settings.getServerPreferences(id));
  yield* put(preferencesRestored(stored));
  yield* takeEvery(CHANGE_ACTIONS, savePreferences, id);
}

function* savePreferences(serverId: string): SagaGenerator<void> {
  const preferences = yield* select(selectPreferences);
  yield* saveInBackground(database =>
    database.settings.saveServerPreferences(serverId, preferences),
  );
}
