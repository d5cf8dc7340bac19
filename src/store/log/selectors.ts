import type { Failure } from '@/models/failure';
import { countNewerLines, type LogLine } from '@/models/logLine';

import { selectCanPoll } from '../connection/selectors';
import type { RootState } from '../rootReducer';
import { selectCanRecord, selectHasCapability } from '../servers/selectors';
import { selectHasAdminAccess } from '../status/selectors';

/** Newest first, including the lines that a pause withholds. */
export function selectLogLines(state: RootState): LogLine[] {
  return state.log.lines;
}

/** Newest first. It does not change during a pause. */
export function selectShownLogLines(state: RootState): LogLine[] {
  return state.log.pausedLines ?? selectLogLines(state);
}

export function selectIsLogPaused(state: RootState): boolean {
  return state.log.pausedLines !== undefined;
}

/** Undefined unless the log is paused. */
export function selectWithheldLineCount({ log }: RootState): number | undefined {
  return log.pausedLines && countNewerLines(log.lines, log.pausedLines);
}

export function selectLogMailboxId(state: RootState): string | undefined {
  return state.log.mailboxId;
}

export function selectLogFailure(state: RootState): Failure | undefined {
  return state.log.failure;
}

export function selectCanReadLog(state: RootState): boolean {
  return selectHasAdminAccess(state) || selectHasCapability(state, 'logForAllUsers');
}

/** A user with only the DVR right receives no lines, but the disk space. */
export function selectShouldPollLog(state: RootState): boolean {
  const hasRight = selectCanReadLog(state) || selectCanRecord(state);
  return hasRight && state.log.viewCount > 0 && selectCanPoll(state);
}
