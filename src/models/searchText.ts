import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@/configs/search';
import { normalizeSearchText } from '@/utils/text';

export type SearchTextStatus = 'empty' | 'tooShort' | 'valid' | 'tooLong';

interface MatchParts {
  before: string;
  match: string;
  after: string;
}

/** Soft hyphens, zero-width spaces and direction marks, which arrive with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Fits on one line of a result row together with a match of a few words. */
const EXCERPT_PREFIX_LENGTH = 20;

/** Returns the text to search for, from typed or pasted `input`. */
export function cleanSearchText(input: string): string {
  return input
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function getSearchTextStatus(searchText: string): SearchTextStatus {
  const characterCount = Array.from(searchText).length;
  if (characterCount === 0) {
    return 'empty';
  }
  if (characterCount < MIN_SEARCH_LENGTH) {
    return 'tooShort';
  }
  return characterCount > MAX_SEARCH_LENGTH ? 'tooLong' : 'valid';
}

/** Splits `text` around its first match of `searchText`, compared as `normalizeSearchText` does. */
export function splitAtMatch(text: string, searchText: string): MatchParts | undefined {
  const source = cleanSearchText(text);
  const foldedSource = foldCharacters(source);
  const foldedSearch = foldCharacters(searchText).text;
  const index = foldedSource.text.indexOf(foldedSearch);
  if (index === -1 || foldedSearch === '') {
    return undefined;
  }
  const start = foldedSource.sourceOffsets[index];
  const end = foldedSource.sourceOffsets[index + foldedSearch.length] ?? source.length;
  return {
    before: source.slice(0, start),
    match: source.slice(start, end),
    after: source.slice(end),
  };
}

/** Returns `text` from a few words before its match of `searchText`, or undefined without one. */
export function createExcerpt(text: string, searchText: string): string | undefined {
  const parts = splitAtMatch(text, searchText);
  if (!parts) {
    return undefined;
  }
  const { before, match, after } = parts;
  const prefix =
    before.length > EXCERPT_PREFIX_LENGTH
      ? `…${before.slice(-EXCERPT_PREFIX_LENGTH).replace(/^\S* /, '')}`
      : before;
  return prefix + match + after;
}

/** Folding can change a character's length, so each code unit records its offset in `source`. */
function foldCharacters(source: string): { text: string; sourceOffsets: number[] } {
  const sourceOffsets: number[] = [];
  let text = '';
  let offset = 0;
  for (const character of source) {
    const folded = character === ' ' ? character : normalizeSearchText(character);
    text += folded;
    sourceOffsets.push(...Array<number>(folded.length).fill(offset));
    offset += character.length;
  }
  return { text, sourceOffsets };
}
