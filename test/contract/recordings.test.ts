import { requestStatus } from './support/connections';
import { describeContract } from './support/describeContract';
import { DvrSandbox } from './support/DvrSandbox';

const STATE_CHANGED = { kind: 'stateChanged' };

describeContract('recordings', context => {
  const sandbox = new DvrSandbox(context);

  afterEach(() => sandbox.deleteCreatedItems());

  async function listUuids(): Promise<string[]> {
    return (await context.client.recordings.getRecordings()).map(({ uuid }) => uuid);
  }

  it('schedules an event', async () => {
    const event = await sandbox.findFutureEvent();
    const { channelUuid, title, start, stop } = event;

    const recording = await sandbox.recordEvent(event);

    expect(recording).toMatchObject({ status: 'scheduled', channelUuid, title, start, stop });
  });

  it('reads an entry alone as it is in the list', async () => {
    const recording = await sandbox.createScheduledRecording();

    expect(await context.client.recordings.getRecording(recording.uuid)).toEqual(recording);
    expect(await context.client.recordings.getRecordings()).toContainEqual(recording);
  });

  it('lists a scheduled entry, and no stopped one, as upcoming', async () => {
    const scheduled = await sandbox.createScheduledRecording();
    const stopped = await sandbox.createStoppedRecording();

    const uuids = (await context.client.recordings.getUpcomingRecordings()).map(({ uuid }) => uuid);

    expect(uuids).toContain(scheduled.uuid);
    expect(uuids).not.toContain(stopped.uuid);
  });

  it('creates one entry for a double tap', async () => {
    const event = await sandbox.findFutureEvent();

    const [first, second] = await Promise.all([
      sandbox.recordEvent(event),
      sandbox.recordEvent(event),
    ]);

    expect(second.uuid).toBe(first.uuid);
  });

  it('refuses an event that is no longer in the guide', async () => {
    const event = { ...(await sandbox.findFutureEvent()), title: 'A replaced programme' };

    await expect(sandbox.recordEvent(event)).rejects.toMatchObject({ kind: 'guideChanged' });
  });

  it('records a channel once for a repeated request, where the server can', async () => {
    const { channelUuid, start, stop } = await sandbox.findFutureEvent();
    const manual = { channelUuid, title: 'Contract "Über" & C++', start, stop };

    const results = await Promise.allSettled([
      sandbox.recordChannel(manual),
      sandbox.recordChannel({ ...manual, start: start + 2, stop: stop + 2 }),
    ]);

    const expected = context.client.info.capabilities.manualRecording
      ? { value: { ...manual, status: 'scheduled' } }
      : { status: 'rejected' };
    expect(results).toMatchObject([expected, expected]);
  });

  it('cancels a scheduled entry', async () => {
    const { uuid } = await sandbox.createScheduledRecording();

    await context.client.recordings.cancelRecording(uuid);

    expect(await listUuids()).not.toContain(uuid);
  });

  it('accepts a repeated cancel', async () => {
    const { uuid } = await sandbox.createScheduledRecording();
    await context.client.recordings.cancelRecording(uuid);

    await expect(context.client.recordings.cancelRecording(uuid)).resolves.toBeUndefined();
  });

  it.each(['stopRecording', 'deleteRecording'] as const)(
    'refuses %s for a scheduled entry',
    async method => {
      const { uuid } = await sandbox.createScheduledRecording();

      await expect(context.client.recordings[method](uuid)).rejects.toMatchObject(STATE_CHANGED);
      expect(await listUuids()).toContain(uuid);
    },
  );

  it.each(['cancelRecording', 'deleteRecording'] as const)(
    'refuses %s for a running entry',
    async method => {
      const { uuid } = await sandbox.createRunningRecording();

      await expect(context.client.recordings[method](uuid)).rejects.toMatchObject(STATE_CHANGED);
      expect(await context.client.recordings.getRecording(uuid)).toMatchObject({
        status: 'recording',
      });
    },
  );

  it('keeps the file of a stopped recording', async () => {
    const recording = await sandbox.createStoppedRecording();

    expect(['completed', 'failed']).toContain(recording.status);
    expect(await sandbox.requestFileStatus(recording)).toBe(200);
  });

  it('refuses to cancel an entry that has ended, and keeps its file', async () => {
    const recording = await sandbox.createStoppedRecording();

    await expect(context.client.recordings.cancelRecording(recording.uuid)).rejects.toMatchObject(
      STATE_CHANGED,
    );
    expect(await sandbox.requestFileStatus(recording)).toBe(200);
  });

  it('plays a recording without headers', async () => {
    const { uuid } = await sandbox.createStoppedRecording();

    const url = await context.client.streams.createHeaderlessUrl({ kind: 'recording', uuid });

    expect(await requestStatus(url)).toBe(200);
  });

  it('lists a deleted recording in no state', async () => {
    const { uuid } = await sandbox.createStoppedRecording();

    await context.client.recordings.deleteRecording(uuid);

    expect(await listUuids()).not.toContain(uuid);
  });

  it('saves padding where the server can', async () => {
    const { uuid, stop } = await sandbox.createScheduledRecording();
    const padding = { startEarlyMinutes: 5, endLateMinutes: 10 };

    const [result] = await Promise.allSettled([
      context.client.recordings.savePadding(uuid, padding),
    ]);

    expect(result).toMatchObject(
      context.client.info.capabilities.recordingPadding
        ? { value: { padding, paddedRange: { stop: stop + 600 } } }
        : { status: 'rejected' },
    );
  });

  it('gives a new entry the default padding', async () => {
    const { padding } = await sandbox.createScheduledRecording();

    expect(padding).toEqual(await context.client.recordings.getDefaultPadding());
  });

  it('saves and resets the watch state where the server can', async () => {
    const { recordings, info } = context.client;
    const { uuid } = await sandbox.createStoppedRecording();
    const watchStates = [
      { positionSeconds: 600, isWatched: true },
      { positionSeconds: 0, isWatched: false },
    ];

    const results = await Promise.allSettled(
      watchStates.map(state => recordings.saveWatchState(uuid, state)),
    );

    expect(results).toMatchObject(
      watchStates.map(watchState =>
        info.capabilities.watchState ? { value: { watchState } } : { status: 'rejected' },
      ),
    );
  });
});
