import { assertProperty } from '@test/support/assertProperty';
import fc from 'fast-check';

import { cleanSearchText, createExcerpt, getSearchTextStatus, splitAtMatch } from './searchText';

describe('cleanSearchText', () => {
  it.each([
    ['surrounding spaces', '  evening news ', 'evening news'],
    ['doubled and non-breaking spaces', 'evening \u00a0 news', 'evening news'],
    ['line breaks and control characters', 'evening\r\n\u0019news\u0000', 'evening news'],
    ['invisible characters', '\u200eeve\u00adning\u200b', 'evening'],
    ['decomposed accents', 'u\u0308ber', 'über'],
  ])('cleans %s', (_description, input, expected) => {
    expect(cleanSearchText(input)).toBe(expected);
  });
});

describe('getSearchTextStatus', () => {
  it.each([
    [0, 'empty'],
    [1, 'tooShort'],
    [2, 'valid'],
    [100, 'valid'],
    [101, 'tooLong'],
  ])('classifies %i characters as %s', (length, expected) => {
    expect(getSearchTextStatus('a'.repeat(length))).toBe(expected);
  });

  it('counts a surrogate pair as one character', () => {
    expect(getSearchTextStatus('📺')).toBe('tooShort');
  });
});

describe('splitAtMatch', () => {
  it.each([
    ['Evening News', 'news', 'News'],
    ['M*A*S*H again', 'm*a*', 'M*A*'],
    ['Über uns', 'uber', 'Über'],
    ['The Keeper’s Light', "keeper's l", 'Keeper’s L'],
    ['İstanbul 📺 Haber', 'haber', 'Haber'],
    ['ΟΔΟΣ 5', 'ΟΔΟΣ', 'ΟΔΟΣ'],
  ])('finds in %s the match of %s', (text, searchText, expected) => {
    expect(splitAtMatch(text, searchText)?.match).toBe(expected);
  });

  it('returns undefined without a match', () => {
    expect(splitAtMatch('Evening News', 'n.ws')).toBeUndefined();
  });

  it('loses no character of any text', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    assertProperty(
      fc.property(anyText, anyText, (prefix, suffix) => {
        const text = `${prefix} news ${suffix}`;

        const parts = splitAtMatch(text, 'news');

        expect(`${parts?.before}${parts?.match}${parts?.after}`).toBe(cleanSearchText(text));
      }),
    );
  });
});

describe('createExcerpt', () => {
  it('starts at a word shortly before a late match', () => {
    const text = 'A team waits out six weeks of darkness for the strongest aurora in a decade.';

    expect(createExcerpt(text, 'aurora')).toBe('…for the strongest aurora in a decade.');
  });

  it('keeps the beginning before an early match', () => {
    expect(createExcerpt('The aurora returns.', 'aurora')).toBe('The aurora returns.');
  });
});
