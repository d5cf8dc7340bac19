import { assertProperty } from '@test/support/assertProperty';
import fc from 'fast-check';

import { formatVersion, isAtLeast, parseVersion } from './version';

describe('parseVersion', () => {
  it.each([
    ['4.3-3337~g7cb93e47a', { major: 4, minor: 3 }],
    ['4.2.8-dirty', { major: 4, minor: 2, patch: 8 }],
    [' 3.4.27~gfbda8029a', { major: 3, minor: 4, patch: 27 }],
  ])('reads "%s"', (text, expected) => {
    expect(parseVersion(text)).toEqual(expected);
  });

  it.each(['0.0.0~unknown', '0.0.0-unknown', '', 'master', '4'])('finds none in "%s"', text => {
    expect(parseVersion(text)).toBeUndefined();
  });

  it('recovers any version, whatever its suffix is', () => {
    const version = fc.record({
      major: fc.integer({ min: 1, max: 99 }),
      minor: fc.nat(99),
      patch: fc.option(fc.nat(9999), { nil: undefined }),
    });

    assertProperty(
      fc.property(
        version,
        fc.constantFrom('-', '~', '+'),
        fc.string(),
        (expected, separator, suffix) => {
          expect(parseVersion(formatVersion(expected) + separator + suffix)).toEqual(expected);
        },
      ),
    );
  });

  it('never throws', () => {
    assertProperty(
      fc.property(fc.string({ unit: 'binary' }), text => {
        expect(() => parseVersion(text)).not.toThrow();
      }),
    );
  });
});

describe('isAtLeast', () => {
  it('compares numbers, not text', () => {
    expect(isAtLeast({ major: 4, minor: 10 }, { major: 4, minor: 3 })).toBe(true);
  });

  it('reads a missing patch as 0', () => {
    expect(isAtLeast({ major: 3, minor: 3 }, { major: 3, minor: 3, patch: 65 })).toBe(false);
  });
});
