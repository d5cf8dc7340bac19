import type { Task } from 'redux-saga';
import {
  cancel,
  delay,
  fork,
  put,
  type SagaGenerator,
  select,
  take,
  takeLatest,
} from 'typed-redux-saga';

import { GUIDE_MAX_AGE_MS } from '@/configs/guide';
import { findStaleArea, type GuideArea, groupEventsByChannel } from '@/models/guide';
import { getNowSeconds } from '@/utils/time';

import { selectChannels, selectChannelsByUuid } from '../channels/selectors';
import { channelList } from '../channels/slice';
import { callServer, convertError } from '../connection/callServer';
import { keepRefreshed } from '../connection/keepRefreshed';
import { callCache } from '../effects';
import { appForegrounded } from '../lifecycle/slice';
import type { RootState } from '../rootReducer';
import { getActiveServer } from '../servers/getActiveServer';
import {
  guideReceived,
  guideRefreshRequested,
  guideWindowClosed,
  guideWindowOpened,
  guideWindowSettled,
} from './slice';

/** Pruning scans the whole cache, so it waits until the first screen has loaded. */
const PRUNE_DELAY_MS = 5000;

const RELOAD_ACTIONS = [guideRefreshRequested, appForegrounded, channelList.received];

/** Runs one loader per open window. Moving or closing a window aborts its request. */
export function* watchGuide(): SagaGenerator<void> {
  yield* takeLatest(channelList.received, pruneCache);
  const loaders = new Map<string, Task>();
  while (true) {
    const action = yield* take<ReturnType<typeof guideWindowOpened | typeof guideWindowClosed>>([
      guideWindowOpened.type,
      guideWindowClosed.type,
    ]);
    const { id } = action.payload;
    const previousLoader = loaders.get(id);
    if (previousLoader) {
      loaders.delete(id);
      yield* cancel(previousLoader);
    }
    if (guideWindowOpened.match(action)) {
      const { areas } = action.payload;
      loaders.set(id, yield* fork(keepRefreshed, () => pollWindow(id, areas), RELOAD_ACTIONS));
    }
  }
}

function* pollWindow(id: string, areas: GuideArea[]): SagaGenerator<void> {
  while (true) {
    yield* loadWindow(id, areas);
    yield* delay(GUIDE_MAX_AGE_MS);
  }
}

function* loadWindow(id: string, areas: GuideArea[]): SagaGenerator<void> {
  // Offline, a failed first area must not keep the cached copy of the others from being shown.
  for (const area of areas) {
    yield* restoreArea(area);
  }
  for (const [index, area] of areas.entries()) {
    try {
      yield* refreshArea(area);
      if (index === 0) {
        yield* put(guideWindowSettled({ id }));
      }
    } catch (error) {
      const failure = yield* convertError(error);
      if (index === 0) {
        yield* put(guideWindowSettled({ id, failure }));
      }
      return;
    }
  }
}

function* restoreArea(area: GuideArea): SagaGenerator<void> {
  const missingArea = yield* select((state: RootState) =>
    findStaleArea(state.guide.channels, area, 0),
  );
  if (!missingArea) {
    return;
  }
  const { id } = yield* getActiveServer();
  const guides = yield* callCache(database => database.guide.getArea(id, missingArea));
  if (guides && Object.keys(guides).length > 0) {
    yield* put(guideReceived({ range: missingArea, guides }));
  }
}

function* refreshArea(area: GuideArea): SagaGenerator<void> {
  const { channels: guides, invalidationTime } = yield* select((state: RootState) => state.guide);
  const minimumFetchTime = Math.max(invalidationTime, Date.now() - GUIDE_MAX_AGE_MS);
  const channelsByUuid = yield* select(selectChannelsByUuid);
  const channelUuids = area.channelUuids.filter(uuid => channelsByUuid.has(uuid));
  const staleArea = findStaleArea(guides, { ...area, channelUuids }, minimumFetchTime);
  if (!staleArea) {
    return;
  }
  const { id } = yield* getActiveServer();
  const channels = staleArea.channelUuids.flatMap(uuid => channelsByUuid.get(uuid) ?? []);
  const events = yield* callServer((client, signal) =>
    client.guide.getEvents(channels, staleArea, signal),
  );
  const fetchTime = Date.now();
  yield* put(
    guideReceived({ range: staleArea, guides: groupEventsByChannel(staleArea, events, fetchTime) }),
  );
  yield* callCache(database => database.guide.replaceArea(id, staleArea, events, fetchTime));
}

function* pruneCache(): SagaGenerator<void> {
  yield* delay(PRUNE_DELAY_MS);
  const { id } = yield* getActiveServer();
  const channelUuids = (yield* select(selectChannels)).map(channel => channel.uuid);
  yield* callCache(database => database.guide.prune(id, channelUuids, getNowSeconds()));
}
