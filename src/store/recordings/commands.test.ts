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

import { SECONDS_PER_DAY } from '@/configs/time';
import type { Recording } from '@/models/recording';

import { checkOverlaps } from './checkOverlaps';
import { cancelRecording, deleteRecording, moveRecording, recordEvent } from './commands';
import { selectEventRecording, selectRecordingList, selectRecordings } from './selectors';
import { recordingsRefreshRequested } from './slice';

const CREATE_PATH = '/api/dvr/entry/create_by_event';
const CANCEL_PATH = '/api/dvr/entry/cancel';

const channel = createChannel();
const event = createEvent({ channelUuid: channel.uuid });
const laterAiring = createEvent({
  channelUuid: channel.uuid,
  start: getNowSeconds() + SECONDS_PER_DAY,
});

async function startCommandRuntime(recordings: StandInRecording[] = []) {
  const data = { channels: [channel], events: [event, laterAiring], recordings };
  const server = await startTestServer({ data });
  const runtime = await startRecordingRuntime(server);
  return {
    server,
    runtime,
    runCommand: <Value>(command: () => SagaGenerator<Value>) =>
      runtime.runCommand(command, 'server'),
    getRecordings: () => selectRecordings(runtime.store.getState()),
  };
}

async function startWithScheduledEvent(overrides: Partial<StandInRecording> = {}) {
  const app = await startCommandRuntime([createRecordingOfEvent(event, overrides)]);
  return { ...app, recording: app.getRecordings()[0] as Recording };
}

describe('recordEvent', () => {
  it('shows the recording without waiting for a refresh', async () => {
    const { server, runtime, runCommand } = await startCommandRuntime();
    server.injectFault({ kind: 'hang', path: /entry\/grid$/ });

    await runCommand(() => recordEvent(event));

    expect(selectEventRecording(runtime.store.getState(), event)?.status).toBe('scheduled');
  });

  it('is not undone by the response of an earlier refresh', async () => {
    const { runtime, runCommand, getRecordings } = await startCommandRuntime();
    const recordingClient = runtime.activeClient.current?.recordings;
    let deliverOutdatedList = () => {};
    jest
      .spyOn(recordingClient!, 'getRecordings')
      .mockReturnValueOnce(new Promise(resolve => (deliverOutdatedList = () => resolve([]))));
    runtime.store.dispatch(recordingsRefreshRequested());

    await runCommand(() => recordEvent(event));
    deliverOutdatedList();
    await new Promise(process.nextTick);

    expect(getRecordings()).toHaveLength(1);
  });

  it('creates one entry for two simultaneous requests', async () => {
    const { server, runCommand, getRecordings } = await startCommandRuntime();

    await Promise.all([runCommand(() => recordEvent(event)), runCommand(() => recordEvent(event))]);

    expect([server.state.recordings.length, getRecordings().length]).toEqual([1, 1]);
  });

  it('succeeds with one entry when the response is lost', async () => {
    const { server, runCommand } = await startCommandRuntime();
    server.injectFault({ kind: 'dropResponse', path: CREATE_PATH });

    const { status } = await runCommand(() => recordEvent(event));

    expect([status, server.state.recordings.length]).toEqual(['succeeded', 1]);
  });

  it('keeps the result for the next launch', async () => {
    const { server, runtime, runCommand } = await startCommandRuntime();
    await runCommand(() => recordEvent(event));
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
      const { server, runtime, runCommand, recording, getRecordings } =
        await startWithScheduledEvent();
      server.state.recordings = [{ ...server.state.recordings[0]!, state, fileSizeBytes: 1000 }];

      const result = await runCommand(() => cancelRecording(recording.uuid));
      await waitForRecordings(runtime);

      expect(result).toMatchObject({ failure: { kind: 'stateChanged' } });
      expect(getRecordings()).toMatchObject([{ status: state }]);
    },
  );

  it('keeps showing an entry that the server did not cancel', async () => {
    const { server, runCommand, recording, getRecordings } = await startWithScheduledEvent();
    server.injectFault({ kind: 'rawBody', path: CANCEL_PATH, status: 200, body: '{}' });

    const result = await runCommand(() => cancelRecording(recording.uuid));

    expect(result).toMatchObject({ failure: { kind: 'notConfirmed' } });
    expect(getRecordings()).toEqual([recording]);
  });
});

describe('deleteRecording', () => {
  it('keeps an entry that is being recorded again', async () => {
    const { server, runCommand, recording } = await startWithScheduledEvent({
      state: 'noFreeTuner',
    });
    server.state.recordings = [{ ...server.state.recordings[0]!, state: 'recording' }];

    await runCommand(() => deleteRecording(recording.uuid));

    expect(server.state.recordings).toMatchObject([{ state: 'recording' }]);
  });
});

describe('moveRecording', () => {
  it('replaces the entry by one of the other airing', async () => {
    const { runCommand, recording, getRecordings } = await startWithScheduledEvent();

    await runCommand(() => moveRecording(recording, laterAiring));

    expect(getRecordings()).toMatchObject([{ start: laterAiring.start }]);
  });

  it('gives the new entry the padding of the old one', async () => {
    const { server, runCommand, recording } = await startWithScheduledEvent({
      stopExtraMinutes: 30,
    });

    await runCommand(() => moveRecording(recording, laterAiring));

    expect(server.state.recordings).toMatchObject([{ stopExtraMinutes: 30 }]);
  });

  it('keeps the old entry when the new one cannot be created', async () => {
    const { server, runCommand, recording } = await startWithScheduledEvent();
    server.injectFault({ kind: 'serverError', path: CREATE_PATH });

    await runCommand(() => moveRecording(recording, laterAiring));

    expect(server.state.recordings).toMatchObject([{ uuid: recording.uuid }]);
  });

  it('reports that the old entry remains when it cannot be cancelled', async () => {
    const { server, runCommand, recording } = await startWithScheduledEvent();
    server.injectFault({ kind: 'serverError', path: CANCEL_PATH });

    const result = await runCommand(() => moveRecording(recording, laterAiring));

    expect(result).toMatchObject({ value: { cancelFailure: { kind: 'http' } } });
  });
});

describe('checkOverlaps', () => {
  const overlappingRecording = createRecordingOfEvent(
    createEvent({ channelUuid: 'other', title: 'Cup Night' }),
  );

  it('finds a recording that another client has just scheduled', async () => {
    const { server, runCommand } = await startCommandRuntime();
    server.state.recordings.push(overlappingRecording);

    const result = await runCommand(() => checkOverlaps(event));

    expect(result).toMatchObject({ value: { overlaps: [{ uuid: overlappingRecording.uuid }] } });
  });

  it('ignores the entry that is being moved', async () => {
    const { runCommand } = await startCommandRuntime([overlappingRecording]);

    const result = await runCommand(() => checkOverlaps(event, overlappingRecording.uuid));

    expect(result).toMatchObject({ value: { overlaps: [] } });
  });

  it('gives the notice without a suggestion when the search fails', async () => {
    const { server, runCommand } = await startCommandRuntime([overlappingRecording]);
    server.injectFault({ kind: 'serverError', path: '/api/epg' });

    const result = await runCommand(() => checkOverlaps(event));

    expect(result).toMatchObject({ value: { overlaps: [{}], freeAiring: undefined } });
  });
});
