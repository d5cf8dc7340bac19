import { call, put, type SagaGenerator, take } from 'typed-redux-saga';

import type { NamedStream } from '@/models/stream';
import type { ShareLink } from '@/services/tvheadend/TvServerClient';

import { callServer } from '../connection/callServer';
import { keepRefreshed } from '../connection/keepRefreshed';
import { getServices } from '../context';
import { appForegrounded } from '../lifecycle/slice';
import { createExternalUrl } from './createExternalUrl';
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

/** A failed launch is returned and not thrown, because it is not a TV server failure. */
export function* openInExternalPlayer(
  playerId: string,
  { target, title }: NamedStream,
): SagaGenerator<{ isLaunched: boolean }> {
  const { externalPlayers } = yield* getServices();
  const url = yield* createExternalUrl(target);
  try {
    yield* call(() => externalPlayers.openStream(playerId, { url, title }));
    return { isLaunched: true };
  } catch {
    return { isLaunched: false };
  }
}

/** Returns undefined when the user dismissed the share sheet. */
export function* shareStream({ target, title }: NamedStream): SagaGenerator<ShareLink | undefined> {
  const { externalPlayers } = yield* getServices();
  const link = yield* callServer((client, signal) =>
    client.streams.createShareLink(target, signal),
  );
  const isShared = yield* call(() => externalPlayers.shareStream({ url: link.url, title }));
  return isShared ? link : undefined;
}
