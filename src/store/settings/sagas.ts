import { type SagaGenerator, select, takeEvery } from 'typed-redux-saga';

import { saveInBackground } from '../lifecycle/sagas';
import { selectSettings } from './selectors';
import { settingsChanged } from './slice';

export function* watchSettings(): SagaGenerator<void> {
  yield* takeEvery(settingsChanged, saveSettings);
}

function* saveSettings(): SagaGenerator<void> {
  const settings = yield* select(selectSettings);
  yield* saveInBackground(database => database.settings.saveSettings(settings));
}
