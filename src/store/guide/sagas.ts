import type { Task } from 'redux-saga';
import {
  cancel,
  delay,
  fork,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeLatest,
} from 'typed-redux-saga';

import { GUIDE_MAX_AGE_MS } from '@/configs/guide';
import type { Failure } from '@/models/failure';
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

/**
 * A window that moves again within this time is being scrolled, and sends no request until it has
 * been unchanged for this time. The server scans its whole guide even for an aborted request.
 */
const SCROLL_DEBOUNCE_MS = 150;

const RELOAD_ACTIONS = [guideRefreshRequested, appForegrounded];

/** Runs one loader per open window. Moving or closing a window aborts its request. */
export function* watchGuide(): SagaGenerator<void> {
  yield* takeLatest(channelList.received, pruneCache);
  const loaders = new Map<string, { task: Task; moveTime?: number }>();
  while (true) {
    const action = yield* take<ReturnType<typeof guideWindowOpened | typeof guideWindowClosed>>([
      guideWindowOpened.type,
      guideWindowClosed.type,
    ]);
    const { id } = action.payload;
    const previousLoader = loaders.get(id);
    if (previousLoader) {
      loaders.delete(id);
      yield* cancel(previousLoader.task);
    }
    if (guideWindowOpened.match(action)) {
      const { areas } = action.payload;
      const isScrolling = Date.now() - (previousLoader?.moveTime ?? 0) < SCROLL_DEBOUNCE_MS;
      const task = yield* fork(runLoader, id, areas, isScrolling);
      // A list opens its window before it has channels, and their arrival is not a scroll.
      const hasChannels = areas.some(area => area.channelUuids.length > 0);
      loaders.set(id, { task, moveTime: hasChannels ? Date.now() : undefined });
    }
  }
}

function* runLoader(id: string, areas: GuideArea[], isScrolling: boolean): SagaGenerator<void> {
  // The cache comes first for every area, because a request can take until its timeout to fail.
  for (const area of areas) {
    yield* restoreArea(area);
  }
  if (isScrolling) {
    yield* delay(SCROLL_DEBOUNCE_MS);
  }
  yield* keepRefreshed(() => pollWindow(id, areas), RELOAD_ACTIONS);
}

/** Returns the first failure. */
function* pollWindow(id: string, areas: GuideArea[]): SagaGenerator<Failure> {
  while (true) {
    const failure = yield* refreshWindow(id, areas);
    if (failure) {
      return failure;
    }
    // A new channel list can add a channel of `areas` that was skipped as unknown.
    yield* race([delay(GUIDE_MAX_AGE_MS), take(channelList.received)]);
  }
}

function* refreshWindow(id: string, areas: GuideArea[]): SagaGenerator<Failure | undefined> {
  const [firstArea, ...laterAreas] = areas;
  const failure = yield* refreshAreas(firstArea ? [firstArea] : []);
  yield* put(guideWindowSettled({ id, failure }));
  return failure ?? (yield* refreshAreas(laterAreas));
}

/** Stops at the first failure and returns it. */
function* refreshAreas(areas: GuideArea[]): SagaGenerator<Failure | undefined> {
  try {
    for (const area of areas) {
      yield* refreshArea(area);
    }
    return undefined;
  } catch (error) {
    return yield* convertError(error);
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
