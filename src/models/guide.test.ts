import { GUIDE_BLOCK_SECONDS as BLOCK } from '@/configs/guide';

import { findStaleArea, groupEventsByChannel, replaceRange, retainAreas } from './guide';

function createEvent(eventId: number, startBlock: number, stopBlock: number, channelUuid = 'one') {
  return { eventId, channelUuid, title: '', start: startBlock * BLOCK, stop: stopBlock * BLOCK };
}

function createArea(startBlock: number, stopBlock: number, channelUuids = ['one']) {
  return { channelUuids, start: startBlock * BLOCK, stop: stopBlock * BLOCK };
}

describe('findStaleArea', () => {
  const guides = groupEventsByChannel(createArea(0, 2), [], 1000);

  it('returns undefined when every block is recent', () => {
    expect(findStaleArea(guides, createArea(0.5, 1.5), 1000)).toBeUndefined();
  });

  it('returns only the missing blocks', () => {
    expect(findStaleArea(guides, createArea(1, 2.5), 1000)).toEqual(createArea(2, 3));
  });

  it('returns only the missing channels', () => {
    expect(findStaleArea(guides, createArea(0, 1, ['one', 'two']), 1000)).toEqual(
      createArea(0, 1, ['two']),
    );
  });

  it('returns blocks that were fetched before the minimum time', () => {
    expect(findStaleArea(guides, createArea(0, 2), 1001)).toEqual(createArea(0, 2));
  });
});

describe('groupEventsByChannel', () => {
  it('drops the events of channels outside the area', () => {
    expect(groupEventsByChannel(createArea(0, 1), [createEvent(1, 0, 1, 'two')], 1)).toEqual({
      one: { events: [], blockFetchTimes: { 0: 1 } },
    });
  });
});

describe('replaceRange', () => {
  const guide = { events: [createEvent(1, 0, 1), createEvent(2, 1, 2)], blockFetchTimes: {} };

  it('removes an event that the update no longer has', () => {
    const update = { events: [], blockFetchTimes: {} };

    expect(replaceRange(guide, createArea(1, 2), update).events).toEqual([createEvent(1, 0, 1)]);
  });

  it('keeps one copy of an event that has moved into the range', () => {
    const update = { events: [createEvent(1, 2, 3)], blockFetchTimes: {} };

    expect(replaceRange(guide, createArea(2, 3), update).events).toEqual([
      createEvent(2, 1, 2),
      createEvent(1, 2, 3),
    ]);
  });
});

describe('retainAreas', () => {
  const events = [createEvent(1, 0, 0.5), createEvent(2, 0.5, 1.5)];
  const guides = groupEventsByChannel(createArea(0, 2, ['one', 'two']), events, 1);

  it('keeps only the events that reach into a retained block', () => {
    expect(retainAreas(guides, [createArea(1, 2)])).toEqual({
      one: { events: [createEvent(2, 0.5, 1.5)], blockFetchTimes: { [BLOCK]: 1 } },
    });
  });

  it('keeps the identity of a channel that loses nothing', () => {
    expect(retainAreas(guides, [createArea(0, 2)]).one).toBe(guides.one);
  });
});
