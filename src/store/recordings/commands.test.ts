import {
  createChannel,
  createEvent,
  createRecordingOfEvent,
  getNowSeconds,
  type StandInRecording,
} from '@test/standInServer';
import { startRecordingRuntime, waitForRecordings } from '@test/support/startRecordingRuntime';
import { startTestRuntime, waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';
import type { SagaGenerator } from 'typed-redux-saga';

import type { Recording } from '@/models/recording';

import { checkOverlaps } from './checkOverlaps';
import { cancelRecording, deleteRecording, moveRecording, recordEvent } from './commands';
import { selectEventRecording, selectRecordingList, selectRecordings } from './selectors';
import { recordingsRefreshRequested } from './slice';

const CREATE_PATH = '/api/dvr/entry/create_by_event';
const CANCEL_PATH = '/api/dvr/entry/cancel';

const channel = createChannel();
const event = createEvent({ channelUuid: channel.uuid });
const laterAiring = createEvent({ channelUuid: channel.uuid, start: getNowSeconds() + 86_400 });

async function startApp(recordings: StandInRecording[] = []) {
  const data = { channels: [channel], events: [event, laterAiring], recordings };
  const server = await startTestServer({ data });
  const runtime = await startRecordingRuntime(server);
  return {
    server,
    runtime,
    run: <Value>(command: () => SagaGenerator<Value>) => runtime.runCommand(command, 'server'),
    getRecordings: () => selectRecordings(runtime.store.getState()),
  };
}

async function startAppWithSchedule(overrides: Partial<StandInRecording> = {}) {
  const app = await startApp([createRecordingOfEvent(event, overrides)]);
  return { ...app, recording: app.getRecordings()[0] as Recording };
}

describe('recordEvent', () => {
  it('shows the recording without waiting for a refresh', async () => {
    const { server, runtime, run } = await startApp();
    server.injectFault({ kind: 'hang', path: /entry\/grid$/ });

    await run(() => recordEvent(event));

    expect(selectEventRecording(runtime.store.getState(), event)?.status).toBe('scheduled');
  });

  it('is not undone by the response of an earlier refresh', async () => {
    const { runtime, run, getRecordings } = await startApp();
    const recordingClient = runtime.activeClient.current?.recordings;
    let deliverOutdatedList = () => {};
    jest
      .spyOn(recordingClient!, 'getRecordings')
      .mockReturnValueOnce(new Promise(resolve => (deliverOutdatedList = () => resolve([]))));
    runtime.store.dispatch(recordingsRefreshRequested());

    await run(() => recordEvent(event));
    deliverOutdatedList();
    await new Promise(process.nextTick);

    expect(getRecordings()).toHaveLength(1);
  });

  it('creates one entry for two simultaneous requests', async () => {
    const { server, run, getRecordings } = await startApp();

    await Promise.all([run(() => recordEvent(event)), run(() => recordEvent(event))]);

    expect([server.state.recordings.length, getRecordings().length]).toEqual([1, 1]);
  });

  it('succeeds with one entry when the response is lost', async () => {
    const { server, run } = await startApp();
    server.injectFault({ kind: 'dropResponse', path: CREATE_PATH });

    const { status } = await run(() => recordEvent(event));

    expect([status, server.state.recordings.length]).toEqual(['succeeded', 1]);
  });

  it('keeps the result for the next launch', async () => {
    const { server, runtime, run } = await startApp();
    await run(() => recordEvent(event));
    runtime.stop();
    server.configure({ isOff: true });

    const nextRuntime = await startTestRuntime(runtime.device);
    await waitForState(nextRuntime, state => selectRecordingList(state).fetchTime !== undefined);

    expect(selectRecordings(nextRuntime.store.getState())).toHaveLength(1);
  });
});

describe('cancelRecording', () => {
  it.each(['recording', 'completed'] as const)(
    'keeps an entry that is now %s, and shows its new state',
    async state => {
      const { server, runtime, run, recording, getRecordings } = await startAppWithSchedule();
      server.state.recordings = [{ ...server.state.recordings[0]!, state, fileSizeBytes: 1000 }];

      const result = await run(() => cancelRecording(recording.uuid));
      await waitForRecordings(runtime);

      expect(result).toMatchObject({ failure: { kind: 'stateChanged' } });
      expect(getRecordings()).toMatchObject([{ status: state }]);
    },
  );

  it('keeps showing an entry that the server did not cancel', async () => {
    const { server, run, recording, getRecordings } = await startAppWithSchedule();
    server.injectFault({ kind: 'rawBody', path: CANCEL_PATH, status: 200, body: '{}' });

    const result = await run(() => cancelRecording(recording.uuid));

    expect(result).toMatchObject({ failure: { kind: 'notConfirmed' } });
    expect(getRecordings()).toEqual([recording]);
  });
});

describe('deleteRecording', () => {
  it('keeps an entry that is being recorded again', async () => {
    const { server, run, recording } = await startAppWithSchedule({ state: 'noFreeTuner' });
    server.state.recordings = [{ ...server.state.recordings[0]!, state: 'recording' }];

    await run(() => deleteRecording(recording.uuid));

    expect(server.state.recordings).toMatchObject([{ state: 'recording' }]);
  });
});

describe('moveRecording', () => {
  it('replaces the entry by one of the other airing', async () => {
    const { run, recording, getRecordings } = await startAppWithSchedule();

    await run(() => moveRecording(recording, laterAiring));

    expect(getRecordings()).toMatchObject([{ start: laterAiring.start }]);
  });

  it('gives the new entry the padding of the old one', async () => {
    const { server, run, recording } = await startAppWithSchedule({ stopExtraMinutes: 30 });

    await run(() => moveRecording(recording, laterAiring));

    expect(server.state.recordings).toMatchObject([{ stopExtraMinutes: 30 }]);
  });

  it('keeps the old entry when the new one cannot be created', async () => {
    const { server, run, recording } = await startAppWithSchedule();
    server.injectFault({ kind: 'serverError', path: CREATE_PATH });

    await run(() => moveRecording(recording, laterAiring));

    expect(server.state.recordings).toMatchObject([{ uuid: recording.uuid }]);
  });

  it('reports that the old entry remains when it cannot be cancelled', async () => {
    const { server, run, recording } = await startAppWithSchedule();
    server.injectFault({ kind: 'serverError', path: CANCEL_PATH });

    const result = await run(() => moveRecording(recording, laterAiring));

    expect(result).toMatchObject({ value: { cancelFailure: { kind: 'http' } } });
  });
});

describe('checkOverlaps', () => {
  const rival = createRecordingOfEvent(createEvent({ channelUuid: 'other', title: 'Cup Night' }));

  it('finds a recording that another client has just scheduled', async () => {
    const { server, run } = await startApp();
    server.state.recordings.push(rival);

    const result = await run(() => checkOverlaps(event));

    expect(result).toMatchObject({ value: { overlaps: [{ uuid: rival.uuid }] } });
  });

  it('ignores the entry that is being moved', async () => {
    const { run } = await startApp([rival]);

    const result = await run(() => checkOverlaps(event, rival.uuid));

    expect(result).toMatchObject({ value: { overlaps: [] } });
  });

  it('gives the notice without a suggestion when the search fails', async () => {
    const { server, run } = await startApp([rival]);
    server.injectFault({ kind: 'serverError', path: '/api/epg' });

    const result = await run(() => checkOverlaps(event));

    expect(result).toMatchObject({ value: { overlaps: [{}], freeAiring: undefined } });
  });
});
