import { GUIDE_BLOCK_SECONDS as BLOCK } from '@/configs/guide';

import { type GuideViewport, listViewportAreas } from './guideViewport';

const CHANNELS = Array.from({ length: 100 }, (_, index) => ({
  uuid: `${index}`,
  name: `Channel ${index}`,
  tagUuids: [],
}));
const LIMITS = { start: 10 * BLOCK, stop: 20 * BLOCK };

function listUuids(start: number, stop: number) {
  return CHANNELS.slice(start, stop).map(channel => channel.uuid);
}

function listAreas(viewport: Partial<GuideViewport>, channels = CHANNELS) {
  const defaults = { firstRowIndex: 32, lastRowIndex: 41, start: 14.5 * BLOCK, stop: 15.5 * BLOCK };
  return listViewportAreas(channels, { ...defaults, ...viewport }, LIMITS);
}

it('lists the visible page and blocks first', () => {
  expect(listAreas({})[0]).toEqual({
    channelUuids: listUuids(30, 45),
    start: 14 * BLOCK,
    stop: 16 * BLOCK,
  });
});

it('then lists the later block, the adjacent pages and the earlier block', () => {
  expect(listAreas({}).slice(1)).toEqual([
    { channelUuids: listUuids(30, 45), start: 16 * BLOCK, stop: 17 * BLOCK },
    {
      channelUuids: [...listUuids(45, 60), ...listUuids(15, 30)],
      start: 14 * BLOCK,
      stop: 16 * BLOCK,
    },
    { channelUuids: listUuids(30, 45), start: 13 * BLOCK, stop: 14 * BLOCK },
  ]);
});

it('lists nothing before the limits', () => {
  const areas = listAreas({ start: 9.8 * BLOCK, stop: 10.5 * BLOCK });

  expect(Math.min(...areas.map(area => area.start))).toBe(LIMITS.start);
});

it('lists nothing after the limits', () => {
  const areas = listAreas({ start: 19 * BLOCK, stop: 20 * BLOCK });

  expect(Math.max(...areas.map(area => area.stop))).toBe(LIMITS.stop);
});

it('lists the last page when the rows are beyond the channels', () => {
  expect(listAreas({}, CHANNELS.slice(0, 20))[0].channelUuids).toEqual(listUuids(15, 20));
});
