import { gzipSync } from 'node:zlib';

import { generateData, type StandInServer } from '@test/standInServer';
import { waitUntil } from '@test/support/waitUntil';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { setClock } from '@test/support/setClock';
import { startTestRuntime, waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';

import { GUIDE_BLOCK_SECONDS, GUIDE_MAX_AGE_MS } from '@/configs/guide';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@/configs/time';
import { getBlockStart, type GuideArea, isRangeLoaded } from '@/models/guide';
import { listViewportAreas } from '@/models/guideViewport';

import type { AppRuntime } from '..';
import { selectChannelList, selectChannels } from '../channels/selectors';
import { channelsRefreshRequested } from '../channels/slice';
import { appForegrounded } from '../lifecycle/slice';
import { selectChannelGuide } from './selectors';
import { guideWindowClosed, guideWindowOpened } from './slice';

const EPG_PATH = '/api/epg';
const START_TIME = new Date('2027-01-11T14:37Z');
const FIRST_BLOCK_START = getBlockStart(START_TIME.getTime() / 1000);

async function startGuideRuntime(channelCount = 60) {
  setClock(START_TIME);
  const server = await startTestServer({
    data: generateData({ channelCount, dayCount: 7 }),
    // Digest repeats a request when its nonce expires, which would change the request counts.
    authMode: 'basic',
  });
  const device = await createTestDevice();
  const { id: serverId } = await saveActiveServer(device, server);
  const runtime = await startTestRuntime(device);
  await waitForState(runtime, state => selectChannels(state).length > 0);
  const channels = selectChannels(runtime.store.getState());

  function createArea(firstRowIndex: number, blockIndex = 0): GuideArea {
    const start = FIRST_BLOCK_START + blockIndex * GUIDE_BLOCK_SECONDS;
    const channelUuids = channels.slice(firstRowIndex, firstRowIndex + 10).map(({ uuid }) => uuid);
    return { channelUuids, start, stop: start + GUIDE_BLOCK_SECONDS };
  }
  return { server, device, serverId, runtime, channels, createArea };
}

function openWindow({ store }: AppRuntime, ...areas: GuideArea[]) {
  store.dispatch(guideWindowOpened({ id: 'window', areas }));
}

function waitForArea(runtime: AppRuntime, area: GuideArea) {
  return waitForState(runtime, state =>
    area.channelUuids.every(uuid => isRangeLoaded(selectChannelGuide(state, uuid), area)),
  );
}

function listGuideRequests(server: StandInServer) {
  return server.requests.filter(({ path, status }) => path.startsWith(EPG_PATH) && status !== 401);
}

function getStoredGuides({ store }: AppRuntime) {
  return store.getState().guide.channels;
}

it('loads the first area before it requests the next', async () => {
  const { server, runtime, createArea } = await startGuideRuntime();

  openWindow(runtime, createArea(0), createArea(10));
  await waitForArea(runtime, createArea(0));

  expect(listGuideRequests(server)).toHaveLength(1);
  await waitForArea(runtime, createArea(10));
});

it('aborts the request of an area that was scrolled past', async () => {
  const { server, runtime, createArea } = await startGuideRuntime();
  server.injectFault({ kind: 'hang', path: EPG_PATH, count: 1 });
  openWindow(runtime, createArea(0));
  await waitUntil(() => listGuideRequests(server).length === 1);

  openWindow(runtime, createArea(30));
  await waitForArea(runtime, createArea(30));

  // The stand-in sets `processingMs` when the connection closes.
  expect(listGuideRequests(server)[0]?.processingMs).toBeDefined();
  expect(Object.keys(getStoredGuides(runtime))).toEqual(createArea(30).channelUuids);
});

it('sends no request for the areas that a fling passes', async () => {
  const { server, runtime, createArea } = await startGuideRuntime();

  [0, 10, 20, 30, 40].forEach(rowIndex => openWindow(runtime, createArea(rowIndex)));
  await waitForArea(runtime, createArea(40));

  expect(listGuideRequests(server)).toHaveLength(1);
});

it('keeps a request in progress when the channel list is refreshed', async () => {
  const { server, runtime, createArea } = await startGuideRuntime();
  const releaseResponse = server.injectFault({ kind: 'hold', path: EPG_PATH });
  openWindow(runtime, createArea(0));
  await waitUntil(() => listGuideRequests(server).length === 1);

  runtime.store.dispatch(channelsRefreshRequested());
  await waitForState(runtime, state => !selectChannelList(state).isRefreshing);
  releaseResponse();
  await waitForArea(runtime, createArea(0));

  expect(listGuideRequests(server)).toHaveLength(1);
});

it('reads an area that it returns to from SQLite', async () => {
  const { server, runtime, createArea } = await startGuideRuntime();

  for (const area of [createArea(0), createArea(0, 20), createArea(0)]) {
    openWindow(runtime, area);
    await waitForState(runtime, state => !state.guide.windows.window?.isLoading);
  }

  expect(listGuideRequests(server)).toHaveLength(2);
  expect(Object.keys(getStoredGuides(runtime))).toEqual(
    expect.arrayContaining(createArea(0).channelUuids),
  );
});

it('empties the store when the last window closes', async () => {
  const { runtime, createArea } = await startGuideRuntime();
  openWindow(runtime, createArea(0));
  await waitForArea(runtime, createArea(0));

  runtime.store.dispatch(guideWindowClosed({ id: 'window' }));

  expect(getStoredGuides(runtime)).toEqual({});
});

it('requests an old area again on return from the background', async () => {
  const { server, runtime, createArea } = await startGuideRuntime();
  openWindow(runtime, createArea(0));
  await waitForArea(runtime, createArea(0));
  const previousGuides = getStoredGuides(runtime);

  setClock(new Date(Date.now() + GUIDE_MAX_AGE_MS + 1000));
  runtime.store.dispatch(appForegrounded());
  await waitForState(runtime, state => state.guide.channels !== previousGuides);

  expect(listGuideRequests(server)).toHaveLength(2);
});

it('retries a failed area by itself', async () => {
  const { server, runtime, createArea } = await startGuideRuntime();
  server.injectFault({ kind: 'serverError', path: EPG_PATH, count: 1 });

  openWindow(runtime, createArea(0));
  await waitForArea(runtime, createArea(0));

  expect(listGuideRequests(server).map(request => request.status)[0]).toBe(500);
});

it('prunes ended events from SQLite after the channels have loaded', async () => {
  const { device, serverId, runtime, createArea } = await startGuideRuntime();
  const { guide } = device.services.database;
  openWindow(runtime, createArea(0), createArea(0, 20));
  await waitForArea(runtime, createArea(0, 20));

  setClock(new Date(Date.now() + SECONDS_PER_DAY * 1000));
  runtime.store.dispatch(guideWindowClosed({ id: 'window' }));
  runtime.store.dispatch(appForegrounded());
  await waitUntil(
    async () => Object.keys(await guide.getArea(serverId, createArea(0))).length === 0,
  );

  expect(await guide.getArea(serverId, createArea(0, 20))).not.toEqual({});
});

it('loads the first screen of 500 channels with one small request', async () => {
  const { server, runtime, channels } = await startGuideRuntime(500);
  const start = FIRST_BLOCK_START + SECONDS_PER_HOUR;
  const viewport = {
    start,
    stop: start + 2 * SECONDS_PER_HOUR,
    firstRowIndex: 0,
    lastRowIndex: 14,
  };
  const [visibleArea] = listViewportAreas(channels, viewport, { start, stop: Infinity });

  openWindow(runtime, visibleArea);
  await waitForArea(runtime, visibleArea);

  const requests = listGuideRequests(server);
  expect(requests).toHaveLength(1);
  server.configure({ authMode: 'none' });
  const body = new URLSearchParams(requests[0]?.params as Record<string, string>);
  const response = await fetch(`${server.url}${requests[0]?.path}`, { method: 'POST', body });
  expect(response.ok).toBe(true);
  const byteCount = gzipSync(await response.text()).length;
  expect(byteCount).toBeLessThan(30_000);
});
