import { createWordMatcher, normalizeSearchText } from '@/utils/text';

export interface LogLine {
  /** Increases by one with each line of a server. */
  id: number;
  /** `HH:MM:SS` on the server's clock, whose time zone is unknown. */
  time?: string;
  subsystem?: string;
  message: string;
  /** Inferred from the wording, because the server sends no severity. */
  isProblem: boolean;
  searchText: string;
}

/** The date is `2027-01-11` from 4.0 and `Jan 11` before it. */
const TIMESTAMP_PATTERN = /^(?:\d{4}-\d\d-\d\d|\S+ +\d\d?) (\d\d:\d\d:\d\d)(?:\.\d+)? +/;
const SUBSYSTEM_PATTERN = /^([\w/-]+): /;
const PROBLEM_PATTERN =
  /\b(errors?|fail(ed|ure)?|unable|cannot|invalid|denied|weak|timeout|timed out|no free|no input)\b/i;

export function parseLogLine(text: string, id: number): LogLine {
  const time = TIMESTAMP_PATTERN.exec(text)?.[1];
  const body = text.replace(TIMESTAMP_PATTERN, '');
  const message = body.replace(SUBSYSTEM_PATTERN, '').trimEnd();
  return {
    id,
    time,
    subsystem: SUBSYSTEM_PATTERN.exec(body)?.[1],
    message,
    isProblem: PROBLEM_PATTERN.test(message),
    searchText: normalizeSearchText(`${time ?? ''} ${body}`),
  };
}

/** Keeps the lines that contain every word of `filterText`. */
export function filterLogLines(lines: LogLine[], filterText: string): LogLine[] {
  const matchesFilter = createWordMatcher(filterText);
  return lines.filter(line => matchesFilter(line.searchText));
}

/** Both lists are ordered newest first. */
export function countNewerLines(lines: LogLine[], shownLines: LogLine[]): number {
  const newestShownId = shownLines[0]?.id ?? -1;
  return lines.filter(line => line.id > newestShownId).length;
}
