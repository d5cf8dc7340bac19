/** Joins the parts of a metadata line, skipping the absent ones. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Removes the differences that a local filter ignores: case, accents, punctuation style, spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The matcher takes normalized text and requires every word of `query`, in any order. */
export function createWordMatcher(query: string): (searchText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return searchText => words.every(word => searchText.includes(word));
}
