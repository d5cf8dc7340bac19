import {
  createChannel,
  createEvent,
  createRecording,
  createRecordingOfEvent,
  getNowSeconds,
  type RecordedRequest,
  type StandInRecording,
  type StandInServer,
  type StandInVersion,
} from '@test/standInServer';

import { startAndConnect, SUPPORTED_VERSIONS } from '../support/connections';
import { buildRangeFromNow } from '../support/describeContract';
import { waitUntil } from '@test/support/waitUntil';

const channel = createChannel();

function isChange({ method }: RecordedRequest): boolean {
  return method === 'POST';
}

async function connectWithEvent(version: StandInVersion, title = 'Evening News') {
  const events = [createEvent({ channelUuid: channel.uuid, title })];
  const { server, client } = await startAndConnect({
    version,
    data: { channels: [channel], events },
  });
  const [event] = await client.guide.getEvents(
    await client.channels.getChannels(),
    buildRangeFromNow(0, 3),
  );
  return { server, recordings: client.recordings, event: event! };
}

async function connectWithEntry(version: StandInVersion, overrides: Partial<StandInRecording>) {
  const data = {
    channels: [channel],
    recordings: [createRecording({ channelUuid: channel.uuid, ...overrides })],
  };
  const { server, client } = await startAndConnect({ version, data });
  const [entry] = await client.recordings.getRecordings();
  return { server, recordings: client.recordings, entry: entry! };
}

/** Sets the state of the only entry after the client has read it, and before the change arrives. */
async function changeStateBeforeRequest(
  server: StandInServer,
  state: StandInRecording['state'],
): Promise<void> {
  const releaseRequest = server.injectFault({ kind: 'hold', matchRequest: isChange });
  await waitUntil(() => server.requests.some(isChange));
  server.state.recordings[0]!.state = state;
  releaseRequest();
}

describe.each(SUPPORTED_VERSIONS)('recording changes on %s', version => {
  it.each([
    ['badSignal', 'noSignal'],
    ['noFreeTuner', 'noTuner'],
    ['noSpace', 'noSpace'],
    ['missed', 'missed'],
    ['fileMissing', 'fileMissing'],
  ] as const)('lists a failure of the kind %s and deletes it', async (state, failureCause) => {
    const { server, recordings, entry } = await connectWithEntry(version, { state });

    await recordings.deleteRecording(entry.uuid);

    expect(entry.failureCause).toBe(failureCause);
    expect(server.state.recordings).toEqual([]);
  });

  it('omits a recording that a user deleted', async () => {
    const { entry } = await connectWithEntry(version, { state: 'removed' });

    expect(entry).toBeUndefined();
  });

  it('keeps the file of an entry that starts during a cancel', async () => {
    const { server, recordings, entry } = await connectWithEntry(version, buildRangeFromNow(1, 2));

    const cancellation = recordings.cancelRecording(entry.uuid);
    await changeStateBeforeRequest(server, 'recording');

    await expect(cancellation).rejects.toMatchObject({ kind: 'stateChanged' });
    expect(await recordings.getRecording(entry.uuid)).toMatchObject({
      filesize: expect.any(Number),
    });
  });

  it.each(['recordEvent', 'recordSeries'] as const)(
    'confirms %s after a lost response, without a duplicate',
    async method => {
      const { server, recordings, event } = await connectWithEvent(version);
      server.injectFault({ kind: 'dropResponse', matchRequest: isChange });

      await recordings[method](event);
      await recordings[method](event);

      expect(server.requests.filter(isChange)).toHaveLength(1);
    },
  );

  it('does not report success when the server ignores the request', async () => {
    const { server, recordings, event } = await connectWithEvent(version);
    server.injectFault({ kind: 'rawBody', body: '{}', matchRequest: isChange });

    await expect(recordings.recordEvent(event)).rejects.toMatchObject({ kind: 'notConfirmed' });
  });

  it('reports the failure of a request that had no effect', async () => {
    const { server, recordings, event } = await connectWithEvent(version);
    server.injectFault({ kind: 'serverError', matchRequest: isChange });

    await expect(recordings.recordEvent(event)).rejects.toMatchObject({
      kind: 'http',
      httpStatus: 500,
    });
  });

  it('does not record another programme that has taken the event id', async () => {
    const { server, recordings, event } = await connectWithEvent(version);
    server.state.events = [{ ...server.state.events[0]!, title: 'Snooker' }];

    await expect(recordings.recordEvent(event)).rejects.toMatchObject({ kind: 'guideChanged' });
  });

  it('records a programme whose event id has changed', async () => {
    const { server, recordings, event } = await connectWithEvent(version);
    server.state.events = [{ ...server.state.events[0]!, eventId: event.eventId + 1_000 }];

    expect(await recordings.recordEvent(event)).toMatchObject({
      title: event.title,
      start: event.start,
    });
  });

  it('refuses an event that has ended', async () => {
    const { recordings, event } = await connectWithEvent(version);

    const recording = recordings.recordEvent({ ...event, ...buildRangeFromNow(-2, -1) });

    await expect(recording).rejects.toMatchObject({ kind: 'eventEnded' });
  });

  it('matches the title of a series rule literally', async () => {
    const { server, recordings, event } = await connectWithEvent(version, 'C++');
    server.state.events.push(
      createEvent({ channelUuid: channel.uuid, title: 'Cooking', start: event.stop }),
    );

    await recordings.recordSeries(event);

    expect(await recordings.getRecordings()).toMatchObject([{ title: 'C++' }]);
  });

  it('creates no rule for an event without a title', async () => {
    const { server, recordings, event } = await connectWithEvent(version, '');

    await expect(recordings.recordSeries(event)).rejects.toMatchObject({ kind: 'notConfirmed' });
    expect(server.state.seriesRules).toEqual([]);
  });
});

describe.each(['3.4', '4.0'] as const)('stopping on %s', version => {
  afterEach(() => jest.restoreAllMocks());

  it('sends no cancel for a recording in its last seconds, which could drop the entry', async () => {
    const stop = getNowSeconds();
    jest.spyOn(Date, 'now').mockReturnValue(stop * 1000);
    const { server, recordings, entry } = await connectWithEntry(version, {
      start: stop - 600,
      stop,
      state: 'recording',
    });

    await recordings.stopRecording(entry.uuid).catch(() => undefined);

    expect(server.requests.filter(isChange)).toEqual([]);
  });
});

describe.each(['4.2', '4.3'] as const)('entries on %s', version => {
  it('keeps an entry that finishes during a cancel', async () => {
    const { server, recordings, entry } = await connectWithEntry(version, buildRangeFromNow(1, 2));

    const cancellation = recordings.cancelRecording(entry.uuid);
    await changeStateBeforeRequest(server, 'completed');

    await expect(cancellation).rejects.toMatchObject({ kind: 'stateChanged' });
    expect(server.state.recordings).toMatchObject([{ state: 'completed' }]);
  });

  it('enables the disabled entry of an event instead of creating another', async () => {
    const { server, recordings, event } = await connectWithEvent(version);
    const disabledEntry = createRecordingOfEvent(server.state.events[0]!, { isDisabled: true });
    server.state.recordings.push(disabledEntry);

    expect(await recordings.recordEvent(event)).toMatchObject({ uuid: disabledEntry.uuid });
  });

  it('reads the padding of the default DVR profile', async () => {
    const data = { defaultPadding: { startMinutes: 2, stopMinutes: 15 } };
    const { client } = await startAndConnect({ version, data });

    expect(await client.recordings.getDefaultPadding()).toEqual({
      startEarlyMinutes: 2,
      endLateMinutes: 15,
    });
  });

  it('reads the position that another client saved', async () => {
    const { entry } = await connectWithEntry(version, { playPositionSeconds: 600 });

    expect(entry.watchState).toEqual({ positionSeconds: 600, isWatched: false });
  });

  it('keeps the play count when only the position changes', async () => {
    const { server, recordings, entry } = await connectWithEntry(version, { playCount: 3 });

    await recordings.saveWatchState(entry.uuid, { positionSeconds: 12.7, isWatched: true });

    expect(server.state.recordings).toMatchObject([{ playCount: 3, playPositionSeconds: 12 }]);
  });
});
