import { useDeferredValue, useMemo } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { createRecordingSearch } from '@/models/recordingSearch';
import type { RecordingSegments } from '@/models/recordingSections';
import { selectRecordingSegments } from '@/store/recordings/selectors';

export function useFilteredSegments(filterText: string): RecordingSegments {
  const segments = useAppSelector(selectRecordingSegments);
  const query = useDeferredValue(filterText).trim();
  const isFiltering = query !== '';
  const searchRecordings = useMemo(
    () => (isFiltering ? createRecordingSearch(segments) : undefined),
    [isFiltering, segments],
  );
  return useMemo(() => searchRecordings?.(query) ?? segments, [query, searchRecordings, segments]);
}
