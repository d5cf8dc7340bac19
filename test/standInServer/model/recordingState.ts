import { getServerSeconds, type ServerContext } from '../context';
import type { Call } from '../http/route';
import type { StandInRecording, StandInRecordingState, StandInVersion } from '../types';
import { isAtLeast } from '../versions';

export const WARM_UP_SECONDS = 30;
export const RECORDED_BYTES_PER_SECOND = 480_000;

export type RecordingGrid = 'upcoming' | 'finished' | 'failed' | 'removed';

export interface RecordingStatus {
  state: StandInRecordingState;
  grid: RecordingGrid;
  scheduleStatus: string;
  text: string;
  errorCode: number;
  hasFile: boolean;
}

type StatusRow = [
  grid: RecordingGrid,
  scheduleStatus: string,
  text: string,
  errorCode: number,
  hasFile: boolean,
];

const STATUS_ROWS: Record<StandInRecordingState, StatusRow> = {
  scheduled: ['upcoming', 'scheduled', 'Scheduled for recording', 0, false],
  recording: ['upcoming', 'recording', 'Running', 0, true],
  completed: ['finished', 'completed', 'Completed OK', 0, true],
  aborted: ['failed', 'completedError', 'Aborted by user', 300, true],
  badSignal: ['failed', 'completedError', 'Signal quality too poor', 205, true],
  noSpace: ['failed', 'completedError', 'Not enough disk space', 403, true],
  missed: ['failed', 'completedError', 'Time missed', 0, false],
  noFreeTuner: ['failed', 'completedError', 'No free adapter', 200, false],
  fileMissing: ['removed', 'completedError', 'File missing', 0, false],
  removed: ['removed', 'completed', 'Completed OK', 0, false],
};

const STATUS_ROWS_BEFORE_4_2: Record<StandInRecordingState, StatusRow> = {
  ...STATUS_ROWS,
  badSignal: ['failed', 'completedError', 'Too bad signal quality', 205, true],
  fileMissing: ['failed', 'completedError', 'File Missing', 0, false],
};

const STATUS_ROWS_BEFORE_3_4: Record<StandInRecordingState, StatusRow> = {
  ...STATUS_ROWS_BEFORE_4_2,
  fileMissing: ['finished', 'completed', 'Completed OK', 0, false],
};

function getStatusRows(version: StandInVersion): Record<StandInRecordingState, StatusRow> {
  if (isAtLeast(version, '4.2')) {
    return STATUS_ROWS;
  }
  return isAtLeast(version, '3.4') ? STATUS_ROWS_BEFORE_4_2 : STATUS_ROWS_BEFORE_3_4;
}

/** An entry's 0 or -1 inherits the default. From 4.2, other negative values count as 0. */
function resolvePaddingSeconds(
  { settings }: ServerContext,
  entryMinutes = 0,
  defaultMinutes = 0,
): number {
  const minutes = entryMinutes === 0 || entryMinutes === -1 ? defaultMinutes : entryMinutes;
  return 60 * (isAtLeast(settings.version, '4.2') ? Math.max(minutes, 0) : minutes);
}

export function getRealStart(context: ServerContext, recording: StandInRecording): number {
  const defaultMinutes = context.data.defaultPadding?.startMinutes;
  const paddingSeconds = resolvePaddingSeconds(
    context,
    recording.startExtraMinutes,
    defaultMinutes,
  );
  return recording.start - paddingSeconds - WARM_UP_SECONDS;
}

export function getRealStop(context: ServerContext, recording: StandInRecording): number {
  const defaultMinutes = context.data.defaultPadding?.stopMinutes;
  return (
    recording.stop + resolvePaddingSeconds(context, recording.stopExtraMinutes, defaultMinutes)
  );
}

function deriveState(context: ServerContext, recording: StandInRecording): StandInRecordingState {
  const nowSeconds = getServerSeconds(context);
  if (nowSeconds >= getRealStop(context, recording)) {
    return recording.isDisabled ? 'missed' : 'completed';
  }
  if (recording.isDisabled || nowSeconds < getRealStart(context, recording)) {
    return 'scheduled';
  }
  return 'recording';
}

export function getRecordingStatus(
  context: ServerContext,
  recording: StandInRecording,
): RecordingStatus {
  const state = recording.state ?? deriveState(context, recording);
  const [grid, scheduleStatus, text, errorCode, hasFile] = getStatusRows(context.settings.version)[
    state
  ];
  return { state, grid, scheduleStatus, text, errorCode, hasFile };
}

export function isRunning({ state }: RecordingStatus): boolean {
  return state === 'recording';
}

export function getFileSizeBytes(context: ServerContext, recording: StandInRecording): number {
  const { state, hasFile } = getRecordingStatus(context, recording);
  if (!hasFile) {
    return 0;
  }
  const recordedUntil = state === 'recording' ? getServerSeconds(context) : recording.stop;
  const recordedSeconds = Math.max(recordedUntil - recording.start, 1);
  return recording.fileSizeBytes ?? recordedSeconds * RECORDED_BYTES_PER_SECOND;
}

/** Before 4.2 the server retains no entry whose file a user deleted. */
export function getRecordings(context: ServerContext, grid?: RecordingGrid): StandInRecording[] {
  const hasRemovedGrid = isAtLeast(context.settings.version, '4.2');
  return context.data.recordings
    .filter(recording => hasRemovedGrid || recording.state !== 'removed')
    .filter(recording => !grid || getRecordingStatus(context, recording).grid === grid);
}

export function indexRecordingsByEvent(context: ServerContext): Map<number, StandInRecording> {
  return new Map(getRecordings(context).map(recording => [recording.eventId ?? 0, recording]));
}

export function isAccessible({ access }: Call, { owner }: { owner?: unknown }): boolean {
  return !owner || owner === access.username || access.rights.includes('admin');
}
