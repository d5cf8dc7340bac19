import { useMemo } from 'react';

/**
 * Returns the matches of `query` in `source`, or undefined without a query. `createSearch` indexes
 * `source`, so it runs when a search starts or `source` changes, and not on every keystroke.
 */
export function useTextSearch<Source>(
  createSearch: (source: Source) => (query: string) => Source,
  source: Source,
  query: string | undefined,
): Source | undefined {
  const isSearching = query !== undefined;
  const search = useMemo(
    () => (isSearching ? createSearch(source) : undefined),
    [createSearch, isSearching, source],
  );
  return useMemo(() => search?.(query ?? ''), [query, search]);
}
