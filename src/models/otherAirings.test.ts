import type { EpgEvent } from './epgEvent';
import { listOtherAirings } from './otherAirings';

const NOW_SECONDS = 1_800_000_000;

function createEvent(eventId: number, startOffset: number, title = 'Über uns'): EpgEvent {
  const start = NOW_SECONDS + startOffset;
  return { eventId, channelUuid: 'one', title, start, stop: start + 1800 };
}

const current = createEvent(1, 3600);

function listIds(events: EpgEvent[]) {
  return listOtherAirings(current, events, NOW_SECONDS).map(event => event.eventId);
}

it('sorts the airings by start', () => {
  expect(listIds([createEvent(2, 9000), createEvent(3, 60), createEvent(4, 7200)])).toEqual([
    3, 4, 2,
  ]);
});

it('ignores the case of the title', () => {
  expect(listIds([createEvent(2, 60, 'ÜBER UNS')])).toEqual([2]);
});

it('omits a title that only contains the current one', () => {
  expect(listIds([createEvent(2, 60, 'Über uns extra')])).toEqual([]);
});

it('omits the current event after it has moved', () => {
  expect(listIds([createEvent(current.eventId, 7200)])).toEqual([]);
});

it('omits the current event after the server has renumbered it', () => {
  expect(listIds([{ ...current, eventId: 2 }])).toEqual([]);
});

it('keeps a simultaneous airing on another channel', () => {
  expect(listIds([{ ...current, eventId: 2, channelUuid: 'two' }])).toEqual([2]);
});

it('omits the airings that have started', () => {
  expect(listIds([createEvent(2, -60), createEvent(3, 0), createEvent(4, 1)])).toEqual([4]);
});
