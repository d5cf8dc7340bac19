import { compareByStart, isOverlapping, isRunning, type EpgEvent } from '@/models/epgEvent';
import { getNowSeconds } from '@test/standInServer';

import { buildRangeFromNow, describeContract, getTitledEvents } from './support/describeContract';

function listEventIds(events: EpgEvent[]): number[] {
  return events.map(event => event.eventId).sort();
}

describeContract('guide', context => {
  it('returns the events that overlap a range, in order', async () => {
    const range = buildRangeFromNow(3, 6);

    const events = await context.client.guide.getEvents(context.channels, range);

    expect(events.length).toBeGreaterThan(0);
    expect(events).toEqual(
      events.filter(event => isOverlapping(event, range)).sort(compareByStart),
    );
  });

  it('returns the same events for several channels as for each of them', async () => {
    const { guide } = context.client;
    const range = buildRangeFromNow(1, 48);
    const separateEvents = [];
    for (const channel of context.channels) {
      separateEvents.push(...(await guide.getEvents([channel], range)));
    }

    const events = await guide.getEvents(context.channels, range);

    expect(listEventIds(events)).toEqual(listEventIds(separateEvents));
  });

  it('returns no events of other channels', async () => {
    const channels = context.channels.slice(0, 2);

    const events = await context.client.guide.getEvents(channels, buildRangeFromNow(0, 6));

    expect(new Set(events.map(event => event.channelUuid))).toEqual(
      new Set(channels.map(({ uuid }) => uuid)),
    );
  });

  it('omits the events that only touch the range', async () => {
    const event = (await getTitledEvents(context, buildRangeFromNow(6, 7)))[0]!;
    const channels = context.channels.filter(({ uuid }) => uuid === event.channelUuid);

    expect(await context.client.guide.getEvents(channels, event)).toEqual([event]);
  });

  it('returns no events for a channel that the server does not have', async () => {
    const deletedChannel = { uuid: 'f'.repeat(32), name: 'Deleted channel', tagUuids: [] };

    expect(await context.client.guide.getEvents([deletedChannel], buildRangeFromNow(0, 2))).toEqual(
      [],
    );
  });

  it('returns at most `limit` running events', async () => {
    const nowSeconds = getNowSeconds();

    const events = await context.client.guide.getRunningEvents(2);

    expect(events.map(event => isRunning(event, nowSeconds))).toEqual([true, true]);
  });

  it('finds each title literally, in another letter case', async () => {
    const events = await getTitledEvents(context, buildRangeFromNow(1, 9));

    for (const title of [...new Set(events.map(event => event.title))].slice(0, 20)) {
      const text = title.toLowerCase();
      const results = await context.client.guide.searchEvents({
        text,
        scope: 'exactTitle',
        limit: 5,
      });

      expect(new Set(results.map(result => result.title.toLowerCase()))).toEqual(new Set([text]));
    }
  });

  it('finds a part of a title, up to `limit`', async () => {
    const event = (await getTitledEvents(context, buildRangeFromNow(1, 2)))[0]!;
    const text = event.title.slice(1);

    const results = await context.client.guide.searchEvents({ text, scope: 'title', limit: 1 });

    expect(results.map(({ title }) => title.toLowerCase())).toEqual([
      expect.stringContaining(text.toLowerCase()),
    ]);
  });

  it('does not read search text as a pattern', async () => {
    expect(
      await context.client.guide.searchEvents({ text: '.*|.+', scope: 'title', limit: 5 }),
    ).toEqual([]);
  });

  it('searches descriptions where the server can', async () => {
    const events = await getTitledEvents(context, buildRangeFromNow(1, 6));
    const text = events.find(event => event.description)!.description!.slice(0, 60);

    const results = await context.client.guide.searchEvents({
      text,
      scope: 'titleAndDescription',
      limit: 5,
    });

    expect(results.length > 0).toBe(context.client.info.capabilities.descriptionSearch);
  });
});
