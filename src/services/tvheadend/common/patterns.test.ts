import { assertProperty } from '@test/support/assertProperty';
import fc from 'fast-check';

import { buildExactPattern, buildSearchPattern, escapePattern, unescapePattern } from './patterns';

const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'\\^$.|?*+()[]{}-<>üÜßİ’') }),
);

describe('buildSearchPattern', () => {
  it('lists both cases of a non-ASCII letter', () => {
    expect(buildSearchPattern({ text: 'über', scope: 'title' })).toBe('(ü|Ü)ber');
  });

  it('keeps a letter whose upper case is two letters', () => {
    expect(buildSearchPattern({ text: 'Straße', scope: 'title' })).toBe('Straße');
  });

  it('matches a straight apostrophe for a curly one', () => {
    expect("Children's Hour").toMatch(
      new RegExp(buildSearchPattern({ text: 'Children’s', scope: 'title' })),
    );
  });

  it.each([
    ["Keeper's", 'The Keeper’s Light'],
    ['"Live"', '“Live” at the Foundry'],
    ['Late - Extra', 'Late – Extra'],
    ['Evening News', 'Evening  News'],
    ['Evening News', 'Evening\u00a0News'],
  ])('matches the typed text %s in the title %s', (text, title) => {
    expect(title).toMatch(new RegExp(buildSearchPattern({ text, scope: 'title' })));
  });

  it('matches any text exactly, and no longer text', () => {
    assertProperty(
      fc.property(anyText, text => {
        const pattern = new RegExp(buildSearchPattern({ text, scope: 'exactTitle' }), 'u');

        expect([pattern.test(text), pattern.test(`${text}x`)]).toEqual([true, false]);
      }),
    );
  });
});

describe('escapePattern', () => {
  it('escapes only the metacharacters that POSIX and PCRE share', () => {
    assertProperty(
      fc.property(anyText, text => {
        expect(escapePattern(text).replace(/\\[\\^$.|?*+()[\]{}]/g, '')).not.toContain('\\');
      }),
    );
  });
});

describe('unescapePattern', () => {
  it('recovers any escaped text, with or without anchors', () => {
    assertProperty(
      fc.property(anyText, text => {
        const patterns = [escapePattern(text), `^${escapePattern(text)}$`];

        expect(patterns.map(unescapePattern)).toEqual([text, text]);
      }),
    );
  });
});

describe('buildExactPattern', () => {
  it('matches the given texts and no other', () => {
    assertProperty(
      fc.property(fc.array(anyText, { minLength: 1 }), anyText, (texts, otherText) => {
        const pattern = new RegExp(buildExactPattern(texts), 'u');

        expect(texts.every(text => pattern.test(text))).toBe(true);
        expect(pattern.test(otherText)).toBe(texts.includes(otherText));
      }),
    );
  });
});
