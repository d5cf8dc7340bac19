import { useMemo, useState } from 'react';

import { SEARCH_DEBOUNCE_MS } from '@/configs/search';
import type { EventQuery } from '@/models/eventQuery';
import { cleanSearchText, getSearchTextStatus, type SearchTextStatus } from '@/models/searchText';

export interface SearchInput {
  /** The content of the field. */
  value: string;
  /** `value` after `cleanSearchText`. */
  text: string;
  status: SearchTextStatus;
  includesDescriptions: boolean;
  /** Absent unless `status` is `valid`. */
  query?: EventQuery;
  debounceMs: number;
  /** Searches when typing has stopped. */
  typeValue(value: string): void;
  /** Searches at once. */
  submitValue(value: string): void;
  setIncludesDescriptions(includesDescriptions: boolean): void;
}

export function useSearchInput(): SearchInput {
  const [input, setInput] = useState({ value: '', includesDescriptions: false, debounceMs: 0 });
  const { includesDescriptions } = input;
  const text = cleanSearchText(input.value);
  const status = getSearchTextStatus(text);
  const query = useMemo<EventQuery | undefined>(
    () => (status === 'valid' ? { kind: 'search', text, includesDescriptions } : undefined),
    [status, text, includesDescriptions],
  );
  return {
    ...input,
    text,
    status,
    query,
    typeValue: value => setInput({ ...input, value, debounceMs: SEARCH_DEBOUNCE_MS }),
    submitValue: value => setInput({ ...input, value, debounceMs: 0 }),
    setIncludesDescriptions: isIncluded =>
      setInput({ ...input, includesDescriptions: isIncluded, debounceMs: 0 }),
  };
}
