import { parseTuning, rateSignal } from './reception';

describe('parseTuning', () => {
  it.each([
    ['506MHz in Freeview', { frequencyHz: 506_000_000 }],
    ['177.5MHz', { frequencyHz: 177_500_000 }],
    ['11493.75H in Astra', { frequencyHz: 11_493_750_000, polarisation: 'H' }],
    ['24Hours in Internet streams', undefined],
    ['', undefined],
  ])('reads "%s"', (muxName, expected) => {
    expect(parseTuning(muxName)).toEqual(expected);
  });
});

describe('rateSignal', () => {
  it.each([
    [86, 'percent', 'good'],
    [48, 'percent', 'fair'],
    [12, 'percent', 'poor'],
    [-48.5, 'dBm', 'good'],
    [-81.5, 'dBm', 'poor'],
    [31.2, 'dB', 'good'],
    [12, 'dB', 'poor'],
  ] as const)('rates %s %s as %s', (value, unit, expected) => {
    expect(rateSignal({ value, unit }, false).quality).toBe(expected);
  });

  it('accepts a lower SNR from a satellite', () => {
    expect(rateSignal({ value: 12, unit: 'dB' }, true).quality).toBe('good');
  });

  it.each([
    [-120, 0],
    [-10, 1],
  ])('keeps the fraction of %s dBm within the meter', (value, expected) => {
    expect(rateSignal({ value, unit: 'dBm' }, false).fraction).toBe(expected);
  });
});
