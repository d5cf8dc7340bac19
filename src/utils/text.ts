const NON_ASCII_PATTERN = /[^\x00-\x7f]/;

const collator = new Intl.Collator();

/** Use it instead of `localeCompare`, for which Hermes creates a collator on every call. */
export function compareTexts(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Joins the parts of a metadata line, skipping the absent ones. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Removes the differences that a local filter ignores: case, accents, punctuation style, spacing. */
export function normalizeSearchText(text: string): string {
  // Most texts are ASCII, and on Hermes `normalize` is a call into the platform.
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldCharacters(text) : text;
  return foldedText.replace(/\s+/g, ' ').trim().toLowerCase();
}

function foldCharacters(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-');
}

/** The matcher takes normalized text and requires every word of `query`, in any order. */
export function createWordMatcher(query: string): (searchText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return searchText => words.every(word => searchText.includes(word));
}
