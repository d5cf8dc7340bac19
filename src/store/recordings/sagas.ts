import type { SagaGenerator } from 'typed-redux-saga';

import { keepRefreshed } from '../connection/keepRefreshed';
import { appForegrounded } from '../lifecycle/slice';
import { recordingList, recordingsRefreshRequested } from './slice';

export function* watchRecordings(): SagaGenerator<void> {
  yield* recordingList.restore();
  yield* keepRefreshed(recordingList.refresh, [recordingsRefreshRequested, appForegrounded]);
}
