import { assertProperty } from '@test/support/assertProperty';
import fc from 'fast-check';

import { GUIDE_BLOCK_SECONDS } from '@/configs/guide';
import { compareByStart, isOverlapping } from '@/models/epgEvent';
import { type ChannelGuide, listBlockStarts } from '@/models/guide';

import { calculateHitSlop, layOutCells } from './cellLayout';

const BLOCK_COUNT = 6;
const WHOLE_RANGE = { start: 0, stop: 2 * BLOCK_COUNT * GUIDE_BLOCK_SECONDS };

function createGuide(ranges: [start: number, stop: number][], blockIndexes = [0]): ChannelGuide {
  const events = ranges.map(([start, stop], eventId) => ({
    eventId,
    channelUuid: 'channel',
    title: '',
    start,
    stop,
  }));
  const blocks = blockIndexes.map(index => [index * GUIDE_BLOCK_SECONDS, 1]);
  return { events: events.sort(compareByStart), blockFetchTimes: Object.fromEntries(blocks) };
}

// Multiples of 10 minutes make equal starts, overlaps and empty events common.
const timeArbitrary = fc.nat(BLOCK_COUNT * 12).map(step => step * 600);
const guideArbitrary = fc
  .tuple(fc.array(fc.tuple(timeArbitrary, timeArbitrary)), fc.array(fc.nat(BLOCK_COUNT)))
  .map(([pairs, blockIndexes]) =>
    createGuide(
      pairs.map(([start, duration]) => [start, start + duration]),
      blockIndexes,
    ),
  );
const rangeArbitrary = fc
  .tuple(timeArbitrary, timeArbitrary)
  .map(([start, duration]) => ({ start, stop: start + duration + 1 }));

function assertForAnyLayout(
  check: (guide: ChannelGuide, range: { start: number; stop: number }) => void,
) {
  assertProperty(fc.property(guideArbitrary, rangeArbitrary, check));
}

describe('layOutCells', () => {
  it('starts each cell where the previous one stops', () => {
    assertForAnyLayout((guide, range) => {
      const spans = layOutCells(guide, range);

      expect(spans.slice(1).map(span => span.start)).toEqual(
        spans.slice(0, -1).map(span => span.stop),
      );
    });
  });

  it('covers the whole range', () => {
    assertForAnyLayout((guide, range) => {
      const spans = layOutCells(guide, range);

      expect(spans[0]?.start).toBeLessThanOrEqual(range.start);
      expect(spans.at(-1)?.stop).toBeGreaterThanOrEqual(range.stop);
    });
  });

  it('returns only cells that have a duration and overlap the range', () => {
    assertForAnyLayout((guide, range) => {
      const spans = layOutCells(guide, range);

      expect(spans.every(span => span.start < span.stop && isOverlapping(span, range))).toBe(true);
    });
  });

  it('gives a cell to each event that has a duration', () => {
    assertForAnyLayout(guide => {
      const spans = layOutCells(guide, WHOLE_RANGE);

      expect(new Set(spans.flatMap(span => (span.kind === 'event' ? [span.event] : [])))).toEqual(
        new Set(guide.events.filter(event => event.start < event.stop)),
      );
    });
  });

  it('leaves no time empty during an event', () => {
    assertForAnyLayout((guide, range) => {
      const emptySpans = layOutCells(guide, range).filter(({ kind }) => kind !== 'event');
      const events = guide.events.filter(event => event.start < event.stop);

      expect(emptySpans.filter(span => events.some(event => isOverlapping(event, span)))).toEqual(
        [],
      );
    });
  });

  it('positions an event independently of the range', () => {
    assertForAnyLayout((guide, range) => {
      const eventSpans = layOutCells(guide, range).filter(span => span.kind === 'event');

      expect(layOutCells(guide, WHOLE_RANGE)).toEqual(expect.arrayContaining(eventSpans));
    });
  });

  it('reports a gap only in loaded blocks, and unloaded time only in the others', () => {
    assertForAnyLayout((guide, range) => {
      for (const span of layOutCells(guide, range).filter(({ kind }) => kind !== 'event')) {
        const loadedStates = listBlockStarts(span).map(start => start in guide.blockFetchTimes);

        expect(new Set(loadedStates)).toEqual(new Set([span.kind === 'gap']));
      }
    });
  });

  it('ends a cell at the start of an overlapping event', () => {
    const guide = createGuide([
      [0, 900],
      [600, 1200],
    ]);

    expect(layOutCells(guide, { start: 0, stop: 1200 })).toMatchObject([
      { start: 0, stop: 600 },
      { start: 600, stop: 1200 },
    ]);
  });

  it('joins a gap across blocks', () => {
    const range = { start: 600, stop: 2 * GUIDE_BLOCK_SECONDS };

    expect(layOutCells(createGuide([], [0, 1]), range)).toEqual([{ kind: 'gap', ...range }]);
  });
});

describe('calculateHitSlop', () => {
  it('widens a narrow cell to the target width', () => {
    expect(calculateHitSlop(6, 200, 44)).toBe(19);
  });

  it('leaves the middle of a narrow neighbour reachable', () => {
    expect(calculateHitSlop(6, 9, 44)).toBe(3);
  });

  it('adds nothing to a wide cell', () => {
    expect(calculateHitSlop(100, 200, 44)).toBe(0);
  });
});
