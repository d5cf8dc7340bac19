import { formatPosition } from './formatPosition';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [600, '10:00'],
  [3600, '1:00:00'],
  [36_245, '10:04:05'],
])('formats %d s as %s', (positionSeconds, expectedText) => {
  expect(formatPosition(positionSeconds)).toBe(expectedText);
});
