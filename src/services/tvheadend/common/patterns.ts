import type { EventSearch } from '../TvServerClient';

/** Keyboards and guides differ in which character of each set they use. */
const EQUIVALENT_CHARACTER_SETS = ["'’‘", '"“”', '-–—', ' \u00a0'];

/** 4.3 treats a match that involves a tenth group as no match, and POSIX has no `(?:` groups. */
const MAX_GROUP_COUNT = 9;

/**
 * Escapes `text` for both POSIX extended and PCRE syntax. Escapers for JavaScript do not fit: they
 * write `-` as `\x2d`, which POSIX does not know.
 */
export function escapePattern(text: string): string {
  return text.replace(/[\\^$.|?*+()[\]{}]/g, '\\$&');
}

/** Returns the text that an escaped, optionally anchored pattern matches. */
export function unescapePattern(pattern: string): string {
  return pattern.replace(/^\^|\\(\W)|\$$/g, '$1');
}

/** Matches each of `texts` as a whole. */
export function buildExactPattern(texts: string[]): string {
  return `^(${texts.map(escapePattern).join('|')})$`;
}

/**
 * Outside a UTF-8 locale the server folds only ASCII, so a group lists the cases of each other
 * letter. The letters after the last group rely on the server's own folding.
 */
export function buildSearchPattern({ text, scope }: Pick<EventSearch, 'text' | 'scope'>): string {
  let groupCount = 0;
  const characterPatterns = Array.from(text.replace(/[ \u00a0]+/g, ' '), character => {
    const cases = listNonAsciiCases(character);
    if (cases.length > 1 && groupCount < MAX_GROUP_COUNT) {
      groupCount++;
      return `(${cases.join('|')})`;
    }
    return buildEquivalentsPattern(character);
  });
  const pattern = characterPatterns.join('');
  return scope === 'exactTitle' ? `^${pattern}$` : pattern;
}

function listNonAsciiCases(character: string): string[] {
  if (character.charCodeAt(0) < 0x80) {
    return [];
  }
  const cases = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  return [...cases].filter(letter => letter.length === character.length);
}

/** The `+` covers doubled spaces, and a server that matches a class against single bytes. */
function buildEquivalentsPattern(character: string): string {
  const equivalents = EQUIVALENT_CHARACTER_SETS.find(set => set.includes(character));
  return equivalents === undefined ? escapePattern(character) : `[${equivalents}]+`;
}
