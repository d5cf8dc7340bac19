import { calculateProgress } from './epgEvent';

it.each([
  [50, 0],
  [125, 0.25],
  [300, 1],
])('gives the progress at %d of an event from 100 to 200 as %d', (nowSeconds, expected) => {
  expect(calculateProgress({ start: 100, stop: 200 }, nowSeconds)).toBe(expected);
});

it('gives no progress for an event without a duration', () => {
  expect(calculateProgress({ start: 100, stop: 100 }, 100)).toBe(0);
});
