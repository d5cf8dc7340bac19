import { waitUntil } from '@test/support/waitUntil';
import { createRecording, type StandInOptions } from '@test/standInServer';
import { startRecordingRuntime, waitForRecordings } from '@test/support/startRecordingRuntime';
import { startTestRuntime, waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';

import type { AppRuntime } from '..';
import { selectIsOffline } from '../connection/selectors';
import { reconnectRequested } from '../connection/slice';
import { selectDeviceWatchStates, selectWatchState } from './selectors';
import { recordingsRefreshRequested, watchStateChanged } from './slice';

const recording = createRecording();
const STARTED = { positionSeconds: 600, isWatched: false };

async function startWithRecording(options: StandInOptions = {}) {
  const server = await startTestServer({ data: { recordings: [recording] }, ...options });
  return { server, runtime: await startRecordingRuntime(server) };
}

function saveWatchState({ store }: AppRuntime, watchState = STARTED) {
  store.dispatch(watchStateChanged({ recordingUuid: recording.uuid, watchState }));
}

function getWatchState({ store }: AppRuntime) {
  return selectWatchState(store.getState(), recording.uuid);
}

function waitForDeviceStateRemoval(runtime: AppRuntime) {
  return waitForState(runtime, state => !selectDeviceWatchStates(state)[recording.uuid]);
}

it('shows a position before the server has stored it', async () => {
  const { runtime } = await startWithRecording();

  saveWatchState(runtime);

  expect(getWatchState(runtime)).toEqual(STARTED);
});

it('stores the last of several positions on the server', async () => {
  const { server, runtime } = await startWithRecording();

  saveWatchState(runtime);
  saveWatchState(runtime, { positionSeconds: 660, isWatched: false });
  await waitForDeviceStateRemoval(runtime);

  expect(server.state.recordings).toMatchObject([{ playPositionSeconds: 660 }]);
});

it('keeps the position on the device for a 4.0 server', async () => {
  const { runtime } = await startWithRecording({ version: '4.0' });
  saveWatchState(runtime);
  runtime.stop();

  const nextRuntime = await startTestRuntime(runtime.device);
  await waitForRecordings(nextRuntime);

  expect(getWatchState(nextRuntime)).toEqual(STARTED);
});

describe('a position that was saved while offline', () => {
  async function startWithUnsentPosition() {
    const { server, runtime } = await startWithRecording();
    server.configure({ isOff: true });
    saveWatchState(runtime);
    await waitForState(runtime, selectIsOffline);
    return { server, runtime };
  }

  it('is uploaded after the reconnection', async () => {
    const { server, runtime } = await startWithUnsentPosition();
    server.configure({ isOff: false });

    runtime.store.dispatch(reconnectRequested());
    await waitForDeviceStateRemoval(runtime);

    expect(server.state.recordings).toMatchObject([{ playPositionSeconds: 600 }]);
  });

  it('is uploaded on the next start', async () => {
    const { server, runtime } = await startWithUnsentPosition();
    runtime.stop();
    server.configure({ isOff: false });

    const nextRuntime = await startTestRuntime(runtime.device);
    await waitForRecordings(nextRuntime);
    await waitForDeviceStateRemoval(nextRuntime);

    expect(server.state.recordings).toMatchObject([{ playPositionSeconds: 600 }]);
  });

  it('does not replace a position that another client has stored since', async () => {
    const { server, runtime } = await startWithUnsentPosition();
    server.state.recordings = [{ ...recording, playPositionSeconds: 1200 }];
    server.configure({ isOff: false });

    runtime.store.dispatch(reconnectRequested());
    await waitForDeviceStateRemoval(runtime);

    expect(server.state.recordings).toMatchObject([{ playPositionSeconds: 1200 }]);
  });
});

describe('when the server refuses to store a position', () => {
  async function startWithRefusedPosition() {
    const { server, runtime } = await startWithRecording();
    server.injectFault({ kind: 'rawBody', path: '/api/idnode/save', status: 403, body: '' });
    saveWatchState(runtime);
    await waitUntil(() => server.requests.some(({ status }) => status === 403));
    return { server, runtime };
  }

  it('keeps it through a refresh', async () => {
    const { runtime } = await startWithRefusedPosition();

    runtime.store.dispatch(recordingsRefreshRequested());
    await waitForRecordings(runtime);

    expect(getWatchState(runtime)).toEqual(STARTED);
  });

  it('prefers a position that another client stores later', async () => {
    const { server, runtime } = await startWithRefusedPosition();
    server.state.recordings = [{ ...recording, playPositionSeconds: 1200 }];

    runtime.store.dispatch(recordingsRefreshRequested());
    await waitForDeviceStateRemoval(runtime);

    expect(getWatchState(runtime).positionSeconds).toBe(1200);
  });
});
