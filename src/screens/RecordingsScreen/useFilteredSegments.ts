import { useDeferredValue, useMemo } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import type { Recording } from '@/models/recording';
import type { RecordingSegments } from '@/models/recordingSections';
import { selectRecordings, selectRecordingSegments } from '@/store/recordings/selectors';
import { createWordMatcher, joinDetails, normalizeSearchText } from '@/utils/text';

/** Keeps the recordings whose title, episode or channel contain every word of `filterText`. */
export function useFilteredSegments(filterText: string): RecordingSegments {
  const recordings = useAppSelector(selectRecordings);
  const segments = useAppSelector(selectRecordingSegments);
  const query = normalizeSearchText(useDeferredValue(filterText));
  const isFiltering = query !== '';
  const searchTexts = useMemo(
    () => new Map(isFiltering ? recordings.map(item => [item, getSearchText(item)]) : []),
    [isFiltering, recordings],
  );

  return useMemo(() => {
    if (query === '') {
      return segments;
    }
    const matchWords = createWordMatcher(query);
    function isMatch(recording: Recording): boolean {
      return matchWords(searchTexts.get(recording) ?? '');
    }
    return {
      upcoming: segments.upcoming.filter(isMatch),
      finished: segments.finished.filter(isMatch),
      failed: segments.failed.filter(isMatch),
    };
  }, [query, searchTexts, segments]);
}

function getSearchText({ title, episode, subtitle, channelName }: Recording): string {
  return normalizeSearchText(joinDetails(title, episode, subtitle, channelName));
}
