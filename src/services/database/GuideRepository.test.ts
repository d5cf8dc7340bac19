import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';

import { GUIDE_BLOCK_SECONDS as BLOCK } from '@/configs/guide';
import type { EpgEvent } from '@/models/epgEvent';

const AREA = { channelUuids: ['one', 'two'], start: 0, stop: 2 * BLOCK };
const FETCH_TIME = 1_800_000_000_000;
const EARLY_EVENT = { eventId: 1, channelUuid: 'one', title: 'Über uns', start: 0, stop: BLOCK };
const LATE_EVENT = {
  ...EARLY_EVENT,
  eventId: 2,
  title: '100% "Quiz"',
  start: BLOCK,
  stop: 2 * BLOCK,
};

async function createRepository(events: EpgEvent[] = [EARLY_EVENT, LATE_EVENT]) {
  const device = await createTestDevice();
  const { id } = await saveActiveServer(device, { host: 'tv.invalid', port: 9981 });
  const { guide } = device.services.database;
  await guide.replaceArea(id, AREA, events, FETCH_TIME);
  return { guide, serverId: id };
}

it('returns the events and fetch times that were saved', async () => {
  const { guide, serverId } = await createRepository();

  const blockFetchTimes = { 0: FETCH_TIME, [BLOCK]: FETCH_TIME };
  expect(await guide.getArea(serverId, AREA)).toEqual({
    one: { events: [EARLY_EVENT, LATE_EVENT], blockFetchTimes },
    two: { events: [], blockFetchTimes },
  });
});

it('omits a channel without a cached block', async () => {
  const { guide, serverId } = await createRepository();

  expect(await guide.getArea(serverId, { ...AREA, channelUuids: ['three'] })).toEqual({});
});

it('keeps the guides of servers apart', async () => {
  const { guide } = await createRepository();

  expect(await guide.getArea('another server', AREA)).toEqual({});
});

it('replaces only the events within the area', async () => {
  const { guide, serverId } = await createRepository();

  await guide.replaceArea(serverId, { ...AREA, start: BLOCK }, [], FETCH_TIME);

  expect((await guide.getArea(serverId, AREA)).one?.events).toEqual([EARLY_EVENT]);
});

it('prunes ended events with their blocks', async () => {
  const { guide, serverId } = await createRepository();

  await guide.prune(serverId, AREA.channelUuids, BLOCK);

  expect((await guide.getArea(serverId, AREA)).one).toEqual({
    events: [LATE_EVENT],
    blockFetchTimes: { [BLOCK]: FETCH_TIME },
  });
});

it('prunes channels that no longer exist', async () => {
  const { guide, serverId } = await createRepository();

  await guide.prune(serverId, ['two'], 0);

  expect(Object.keys(await guide.getArea(serverId, AREA))).toEqual(['two']);
});

it.each([
  ['UBER', EARLY_EVENT],
  ['% "', LATE_EVENT],
])('finds the title that contains %s', async (text, expectedEvent) => {
  const { guide, serverId } = await createRepository();

  expect(await guide.searchTitles(serverId, text, 0, 10)).toEqual([expectedEvent]);
});

it('does not find an event that has ended', async () => {
  const { guide, serverId } = await createRepository();

  expect(await guide.searchTitles(serverId, 'uns', BLOCK, 10)).toEqual([]);
});
