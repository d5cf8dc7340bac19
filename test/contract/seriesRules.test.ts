import { describeContract } from './support/describeContract';
import { DvrSandbox } from './support/DvrSandbox';

describeContract('series rules', context => {
  const sandbox = new DvrSandbox(context);

  afterEach(() => sandbox.deleteCreatedItems());

  async function listScheduledStarts(ruleUuid: string): Promise<number[]> {
    return (await context.client.recordings.getRecordings())
      .filter(({ seriesRuleUuid, status }) => seriesRuleUuid === ruleUuid && status === 'scheduled')
      .map(({ start }) => start);
  }

  it('creates a rule for the title and the channel of an event', async () => {
    const event = await sandbox.findFutureEvent();

    const rule = await sandbox.recordSeries(event);

    expect(rule).toMatchObject({
      title: event.title,
      channelUuid: event.channelUuid,
      isEnabled: true,
    });
    expect(await context.client.recordings.getSeriesRules()).toContainEqual(rule);
  });

  it('links the scheduled entries to their rule', async () => {
    const event = await sandbox.findFutureEvent();

    const rule = await sandbox.recordSeries(event);

    expect(await listScheduledStarts(rule.uuid)).toContain(event.start);
  });

  it('creates one rule for a double tap', async () => {
    const event = await sandbox.findFutureEvent();

    const [first, second] = await Promise.all([
      sandbox.recordSeries(event),
      sandbox.recordSeries(event),
    ]);

    expect(second.uuid).toBe(first.uuid);
  });

  it('deletes a rule with its scheduled entries', async () => {
    const { recordings } = context.client;
    const event = await sandbox.findFutureEvent();
    const rule = await sandbox.recordSeries(event);

    await recordings.deleteSeriesRule(rule.uuid);

    expect(await recordings.getSeriesRules()).not.toContainEqual(rule);
    expect(await recordings.getRecordings()).not.toContainEqual(
      expect.objectContaining({ channelUuid: event.channelUuid, start: event.start }),
    );
  });
});
