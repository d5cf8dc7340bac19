import { assertProperty } from '@test/support/assertProperty';
import fc from 'fast-check';

import { SECONDS_PER_DAY } from '@/configs/time';

import { calculateMetrics, calculateViewport, getOffsetX, getSlotStart } from './geometry';
import { SLOT_SECONDS } from './timeline';

const TIMELINE = { start: 1_800_000_000, stop: 1_800_000_000 + 15 * SECONDS_PER_DAY };
const PHONE_GEOMETRY = { ...calculateMetrics(false, 1), timeline: TIMELINE };
const PHONE_SIZE = { width: 390, height: 640 };

const geometryArbitrary = fc
  .tuple(fc.boolean(), fc.constantFrom(1, 1.15, 1.5, 2))
  .map(([isTablet, fontScale]) => ({
    ...calculateMetrics(isTablet, fontScale),
    timeline: TIMELINE,
  }));
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 320, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
});

it('covers the visible time at any horizontal offset', () => {
  assertProperty(
    fc.property(geometryArbitrary, sizeArbitrary, fc.nat(70_000), (geometry, size, offsetX) => {
      const seconds = TIMELINE.start + offsetX / geometry.pointsPerSecond;
      const position = { seconds: getSlotStart(geometry, seconds), rowIndex: 0 };

      const { start, stop } = calculateViewport(geometry, position, size, 100);

      expect(getOffsetX(geometry, start)).toBeLessThanOrEqual(offsetX + 1.001);
      expect(getOffsetX(geometry, stop)).toBeGreaterThanOrEqual(
        offsetX + size.width - geometry.columnWidth,
      );
    }),
  );
});

it('covers the last visible row at any vertical offset', () => {
  assertProperty(
    fc.property(geometryArbitrary, sizeArbitrary, fc.nat(300_000), (geometry, size, offsetY) => {
      const rowIndex = Math.floor(offsetY / geometry.rowHeight);
      const position = { seconds: TIMELINE.start, rowIndex };

      const { lastRowIndex } = calculateViewport(geometry, position, size, 5000);

      expect((lastRowIndex + 1) * geometry.rowHeight).toBeGreaterThanOrEqual(offsetY + size.height);
    }),
  );
});

it('shows the last rows when the list becomes shorter than the position', () => {
  const position = { seconds: TIMELINE.start, rowIndex: 900 };

  expect(calculateViewport(PHONE_GEOMETRY, position, PHONE_SIZE, 30)).toMatchObject({
    firstRowIndex: 20,
    lastRowIndex: 29,
  });
});

it('stays within the timeline during a bounce', () => {
  expect(getSlotStart(PHONE_GEOMETRY, TIMELINE.start - 900)).toBe(TIMELINE.start);
});

it('keeps a slot whose offset was rounded down to a pixel', () => {
  const slotStart = TIMELINE.start + 7 * SLOT_SECONDS;

  expect(getSlotStart(PHONE_GEOMETRY, slotStart - 0.4 / PHONE_GEOMETRY.pointsPerSecond)).toBe(
    slotStart,
  );
});

it('keeps 5,000 rows at 200% within the 24-bit size of an Android view', () => {
  const maxPixelRatio = 4;

  expect(5000 * calculateMetrics(true, 2).rowHeight * maxPixelRatio).toBeLessThan(2 ** 24);
});
