import type { EventSearch } from '../TvServerClient';

/** Keyboards and guides differ in which character of each group they use. */
const EQUIVALENT_CHARACTERS = [
  ["'", '’', '‘'],
  ['"', '“', '”'],
  ['-', '–', '—'],
];

/** Guides contain doubled and non-breaking spaces. */
const SPACE_PATTERN = '( |\u00a0)+';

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

export function buildSearchPattern({ text, scope }: Pick<EventSearch, 'text' | 'scope'>): string {
  const pattern = Array.from(text, buildCharacterPattern).join('');
  return scope === 'exactTitle' ? `^${pattern}$` : pattern.replace(/ +/g, SPACE_PATTERN);
}

/** Outside a UTF-8 locale the server folds only ASCII, and a character class matches bytes. */
function buildCharacterPattern(character: string): string {
  const variants = listVariants(character);
  return variants.length > 1 ? `(${variants.join('|')})` : escapePattern(character);
}

function listVariants(character: string): string[] {
  const equivalents = EQUIVALENT_CHARACTERS.find(group => group.includes(character));
  if (equivalents) {
    return equivalents;
  }
  if (character.charCodeAt(0) < 0x80) {
    return [character];
  }
  const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  return [...variants].filter(variant => variant.length === character.length);
}
