import { call, put, type SagaGenerator, take } from 'typed-redux-saga';

import { keepRefreshed } from '../connection/keepRefreshed';
import { getServices } from '../context';
import { appForegrounded } from '../lifecycle/slice';
import { installedPlayersDetected, streamProfileList } from './slice';

/** A player app can only be installed or removed while this app is in the background. */
export function* watchInstalledPlayers(): SagaGenerator<void> {
  const { externalPlayers } = yield* getServices();
  while (true) {
    const players = yield* call(() => externalPlayers.getInstalledPlayers());
    yield* put(installedPlayersDetected(players));
    yield* take(appForegrounded);
  }
}

export function* watchStreamProfiles(): SagaGenerator<void> {
  yield* streamProfileList.restore();
  yield* keepRefreshed(streamProfileList.refresh, [appForegrounded]);
}
