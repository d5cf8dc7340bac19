import { assertProperty } from '@test/support/assertProperty';
import fc from 'fast-check';

import { parseChallenge } from './challenge';

function quoteValue(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

describe('parseChallenge', () => {
  it('reads the Basic challenge of 4.0', () => {
    expect(parseChallenge('Basic realm="tvheadend"')).toEqual({ scheme: 'basic' });
  });

  it.each([
    ['4.2', 'Digest realm="tvheadend", qop="auth", nonce="a+b/c=", opaque="0f"'],
    ['4.3', 'Digest realm="tvheadend", qop=auth, nonce="a+b/c=", opaque="0f"'],
  ])('reads the Digest challenge of %s', (_version, header) => {
    expect(parseChallenge(header)).toEqual({
      scheme: 'digest',
      algorithm: 'MD5',
      realm: 'tvheadend',
      nonce: 'a+b/c=',
      opaque: '0f',
    });
  });

  it('selects the strongest algorithm of joined headers', () => {
    const header = 'Digest realm="r", nonce="1", Digest realm="r", algorithm=SHA-256, nonce="2"';

    expect(parseChallenge(header)).toMatchObject({ algorithm: 'SHA-256', nonce: '2' });
  });

  it('prefers Digest to Basic', () => {
    expect(parseChallenge('Basic realm="r", Digest realm="r", nonce="1"')?.scheme).toBe('digest');
  });

  it('does not fall back to Basic when the Digest algorithm is unsupported', () => {
    const header = 'Digest algorithm=SHA-1, nonce="1", Basic realm="r"';

    expect(parseChallenge(header)).toBeUndefined();
  });

  it.each(['', 'Bearer realm="r"', 'Digest realm="r"'])('finds no challenge in "%s"', header => {
    expect(parseChallenge(header)).toBeUndefined();
  });

  it('recovers any quoted values, in any order', () => {
    const order = fc.shuffledSubarray(['realm', 'nonce', 'opaque'] as const, { minLength: 3 });
    const values = fc.record({
      realm: fc.oneof(fc.string(), fc.constant('x", Basic nonce="y')),
      nonce: fc.string({ minLength: 1 }),
      opaque: fc.string(),
    });

    assertProperty(
      fc.property(order, values, (names, expected) => {
        const parameters = names.map(name => `${name}=${quoteValue(expected[name])}`);

        expect(parseChallenge(`Digest ${parameters.join(', ')}`)).toMatchObject({ ...expected });
      }),
    );
  });

  it('never throws', () => {
    const fragment = fc.oneof(
      fc.constantFrom('Digest ', 'nonce', '=', '"', '\\', ','),
      fc.string(),
    );

    assertProperty(
      fc.property(fc.array(fragment), fragments => {
        expect(() => parseChallenge(fragments.join(''))).not.toThrow();
      }),
    );
  });
});
