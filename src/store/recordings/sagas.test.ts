import {
  createChannel,
  createEvent,
  createRecording,
  createRecordingOfEvent,
} from '@test/standInServer';
import { createDeviceWithServer } from '@test/support/createTestDevice';
import { startRecordingRuntime, waitForRecordings } from '@test/support/startRecordingRuntime';
import { startTestRuntime, waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';

import { RECORDINGS_POLL_INTERVAL_MS } from '@/configs/recordings';

import type { AppRuntime } from '..';
import { selectIsOffline } from '../connection/selectors';
import { appBackgrounded, clockTicked } from '../lifecycle/slice';
import {
  selectEventRecording,
  selectRecording,
  selectRecordingList,
  selectRecordings,
} from './selectors';
import {
  recordingsRefreshRequested,
  recordingsScreenBlurred,
  recordingsScreenFocused,
} from './slice';

async function refreshRecordings(runtime: AppRuntime) {
  runtime.store.dispatch(recordingsRefreshRequested());
  await waitForRecordings(runtime);
  return selectRecordings(runtime.store.getState());
}

describe('first connection', () => {
  it('requests the recordings only after the channel list has arrived', async () => {
    const server = await startTestServer();
    const releaseChannels = server.injectFault({ kind: 'hold', path: '/api/channel/grid' });
    const runtime = await startTestRuntime(await createDeviceWithServer(server));

    await waitForState(runtime, state => state.channels.tags.fetchTime !== undefined);
    expect(server.requests.filter(({ path }) => path.startsWith('/api/dvr'))).toEqual([]);

    releaseChannels();
    await waitForRecordings(runtime);
  });

  it('loads the recordings when the channel list fails', async () => {
    const server = await startTestServer({ data: { recordings: [createRecording()] } });
    server.injectFault({ kind: 'serverError', path: '/api/channel/grid' });

    const { store } = await startRecordingRuntime(server);

    expect(selectRecordings(store.getState())).toHaveLength(1);
  });
});

describe('refresh', () => {
  it('keeps the identity of an unchanged list', async () => {
    const server = await startTestServer({ data: { recordings: [createRecording()] } });
    const runtime = await startRecordingRuntime(server);
    const previous = selectRecordings(runtime.store.getState());

    expect(await refreshRecordings(runtime)).toBe(previous);
  });

  it('keeps the identity of an unchanged recording in a changed list', async () => {
    const unchanged = createRecording();
    const server = await startTestServer({ data: { recordings: [unchanged] } });
    const runtime = await startRecordingRuntime(server);
    const previous = selectRecording(runtime.store.getState(), unchanged.uuid);

    server.state.recordings.unshift(createRecording());
    await refreshRecordings(runtime);

    expect(selectRecording(runtime.store.getState(), unchanged.uuid)).toBe(previous);
  });
});

describe('polling', () => {
  afterEach(() => jest.useRealTimers());

  async function startFocusedRuntime() {
    const runtime = await startRecordingRuntime(await startTestServer());
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    runtime.store.dispatch(recordingsScreenFocused());
    await waitForRecordings(runtime);
    return runtime;
  }

  async function isRefreshingAfter({ store }: AppRuntime, delayMs: number) {
    jest.advanceTimersByTime(delayMs);
    await new Promise(process.nextTick);
    return selectRecordingList(store.getState()).isRefreshing;
  }

  it('refreshes after 30 s while Recordings is visible', async () => {
    const runtime = await startFocusedRuntime();

    expect(await isRefreshingAfter(runtime, 29_000)).toBe(false);
    expect(await isRefreshingAfter(runtime, 1000)).toBe(true);
  });

  it('stops when Recordings is hidden', async () => {
    const runtime = await startFocusedRuntime();

    runtime.store.dispatch(recordingsScreenBlurred());

    expect(await isRefreshingAfter(runtime, RECORDINGS_POLL_INTERVAL_MS)).toBe(false);
  });

  it('stops in the background', async () => {
    const runtime = await startFocusedRuntime();

    runtime.store.dispatch(appBackgrounded());

    expect(await isRefreshingAfter(runtime, RECORDINGS_POLL_INTERVAL_MS)).toBe(false);
  });
});

describe('indicators', () => {
  const channel = createChannel();
  const event = createEvent({ channelUuid: channel.uuid });

  async function startWithScheduledEvent() {
    const data = {
      channels: [channel],
      events: [event],
      recordings: [createRecordingOfEvent(event)],
    };
    const server = await startTestServer({ data });
    return { server, runtime: await startRecordingRuntime(server) };
  }

  it('reads an entry again when its start has passed', async () => {
    const { server, runtime } = await startWithScheduledEvent();
    server.configure({ getNowMs: () => event.start * 1000 });

    runtime.store.dispatch(clockTicked(event.start));

    await waitForState(runtime, state => selectRecordings(state)[0]?.status !== 'scheduled');
    expect(selectEventRecording(runtime.store.getState(), event)?.status).toBe('recording');
  });

  it('drops a cached entry whose end has passed while offline', async () => {
    const { server, runtime } = await startWithScheduledEvent();
    server.configure({ isOff: true });
    runtime.store.dispatch(recordingsRefreshRequested());
    await waitForState(runtime, selectIsOffline);

    runtime.store.dispatch(clockTicked(event.stop));

    expect(selectEventRecording(runtime.store.getState(), event)).toBeUndefined();
  });
});
