import { createWordMatcher, normalizeSearchText } from '@/utils/text';

import type { Recording } from './recording';
import type { RecordingSegments } from './recordingSections';

/**
 * The search keeps the recordings whose title, episode or channel contain every word of its query.
 * Each recording is normalized once, not on every keystroke.
 */
export function createRecordingSearch(
  segments: RecordingSegments,
): (query: string) => RecordingSegments {
  const searchTexts = new Map(
    Object.values(segments)
      .flat()
      .map(recording => [recording, buildSearchText(recording)]),
  );
  return query => {
    const matchWords = createWordMatcher(query);
    function isMatch(recording: Recording): boolean {
      return matchWords(searchTexts.get(recording) ?? '');
    }
    return {
      upcoming: segments.upcoming.filter(isMatch),
      finished: segments.finished.filter(isMatch),
      failed: segments.failed.filter(isMatch),
    };
  };
}

function buildSearchText({ title, episode, subtitle, channelName }: Recording): string {
  return normalizeSearchText([title, episode, subtitle, channelName].join(' '));
}
