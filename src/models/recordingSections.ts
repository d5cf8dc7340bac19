import { compareTexts } from '@/utils/text';

import { compareByStart } from './epgEvent';
import { getDayStart } from './guideDays';
import type { Recording, RecordingStatus } from './recording';

export const RECORDING_SEGMENTS = ['upcoming', 'finished', 'failed'] as const;

export type RecordingSegment = (typeof RECORDING_SEGMENTS)[number];

export type RecordingSegments = Record<RecordingSegment, Recording[]>;

export const RECORDING_GROUPINGS = ['date', 'series'] as const;

export type RecordingGrouping = (typeof RECORDING_GROUPINGS)[number];

const SEGMENT_BY_STATUS: Record<RecordingStatus, RecordingSegment> = {
  scheduled: 'upcoming',
  recording: 'upcoming',
  completed: 'finished',
  failed: 'failed',
  missed: 'failed',
};

/** `dated` is a row under a day heading, `undated` has none, and `episode` is inside a series. */
export type RecordingRowContext = 'dated' | 'undated' | 'episode';

export type RecordingListItem = { key: string } & (
  | { kind: 'runningHeading' }
  | { kind: 'dayHeading'; dayStart: number }
  | { kind: 'recording'; recording: Recording; context: RecordingRowContext }
  | { kind: 'series'; recordings: Recording[]; isExpanded: boolean }
);

/** Upcoming recordings are sorted soonest first, and the others newest first. */
export function splitIntoSegments(recordings: Recording[]): RecordingSegments {
  const segments: RecordingSegments = { upcoming: [], finished: [], failed: [] };
  for (const recording of [...recordings].sort(compareRecordings)) {
    segments[SEGMENT_BY_STATUS[recording.status]].push(recording);
  }
  segments.finished.reverse();
  segments.failed.reverse();
  return segments;
}

/** Running recordings come first, under a heading of their own. */
export function groupByDay(recordings: Recording[]): RecordingListItem[] {
  const running = recordings.filter(({ status }) => status === 'recording');
  const items: RecordingListItem[] =
    running.length > 0 ? [{ kind: 'runningHeading', key: 'running' }] : [];
  items.push(...running.map(recording => createRow(recording, 'dated')));

  let previousDayStart: number | undefined;
  for (const recording of recordings.filter(({ status }) => status !== 'recording')) {
    const dayStart = getDayStart(recording.start);
    if (dayStart !== previousDayStart) {
      items.push({ kind: 'dayHeading', key: `day ${dayStart}`, dayStart });
      previousDayStart = dayStart;
    }
    items.push(createRow(recording, 'dated'));
  }
  return items;
}

/** Sorts by title. A title with one recording gets a plain row. */
export function groupBySeries(
  recordings: Recording[],
  expandedKeys: string[],
): RecordingListItem[] {
  const recordingsByTitle = new Map<string, Recording[]>();
  for (const recording of recordings) {
    const title = recording.title.trim().toLowerCase();
    const episodes = recordingsByTitle.get(title) ?? [];
    episodes.push(recording);
    recordingsByTitle.set(title, episodes);
  }

  return [...recordingsByTitle]
    .sort(([firstTitle], [secondTitle]) => compareTexts(firstTitle, secondTitle))
    .flatMap(([title, episodes]): RecordingListItem[] => {
      if (episodes.length === 1) {
        return episodes.map(recording => createRow(recording, 'undated'));
      }
      const key = `series ${title}`;
      const isExpanded = expandedKeys.includes(key);
      const rows = isExpanded ? episodes.map(recording => createRow(recording, 'episode')) : [];
      return [{ kind: 'series', key, recordings: episodes, isExpanded }, ...rows];
    });
}

function createRow(recording: Recording, context: RecordingRowContext): RecordingListItem {
  return { kind: 'recording', key: recording.uuid, recording, context };
}

/** The uuid makes the order of simultaneous recordings independent of the server's order. */
function compareRecordings(first: Recording, second: Recording): number {
  return compareByStart(first, second) || (first.uuid < second.uuid ? -1 : 1);
}
