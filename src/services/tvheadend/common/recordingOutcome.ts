import type { Recording, RecordingFailureCause } from '@/models/recording';

type RecordingOutcome = Pick<Recording, 'status' | 'failureCause' | 'error'>;

interface EntryState {
  /** Such as `scheduled`, `recordingError` or `completedRerecord`. */
  scheduleState: string;
  /** From 4.2 it is in the user's language. */
  statusText?: string;
  /** Absent on 3.x. */
  errorCode?: number;
  hasFile: boolean;
}

interface CauseSignature {
  cause: RecordingFailureCause;
  errorCodes: number[];
  statusPattern: RegExp;
}

const CAUSE_SIGNATURES: CauseSignature[] = [
  { cause: 'aborted', errorCodes: [108, 300], statusPattern: /aborted/i },
  { cause: 'noSpace', errorCodes: [403], statusPattern: /space/i },
  { cause: 'scrambled', errorCodes: [400, 401], statusPattern: /descrambler|no access/i },
  { cause: 'noTuner', errorCodes: [103, 200, 202, 208, 209], statusPattern: /adapter|overridden/i },
  {
    cause: 'noSignal',
    errorCodes: [101, 107, 203, 205, 206, 212, 402],
    statusPattern: /signal|quality|tuning|no input|no source|data errors/i,
  },
  { cause: 'missed', errorCodes: [], statusPattern: /time missed/i },
  { cause: 'fileMissing', errorCodes: [], statusPattern: /file missing/i },
];

/** 10 means that a user moved a failed recording to the finished ones. */
const SUCCESS_CODES = [0, 10];

/** `fallbackCause` applies when neither the code nor the text names a cause. */
export function determineOutcome(
  state: EntryState,
  fallbackCause: RecordingFailureCause,
): RecordingOutcome {
  const { scheduleState, statusText, errorCode = 0, hasFile } = state;
  if (scheduleState === 'scheduled') {
    return { status: 'scheduled' };
  }
  if (scheduleState.startsWith('recording')) {
    return { status: 'recording' };
  }
  const isSuccessful =
    scheduleState === 'completed' ||
    (scheduleState === 'completedRerecord' && SUCCESS_CODES.includes(errorCode));
  if (isSuccessful && hasFile) {
    return { status: 'completed' };
  }
  if (scheduleState === 'completed') {
    // 3.2 does not notice a missing file.
    return { status: 'failed', failureCause: 'fileMissing' };
  }

  const signature =
    CAUSE_SIGNATURES.find(({ errorCodes }) => errorCodes.includes(errorCode)) ??
    CAUSE_SIGNATURES.find(({ statusPattern }) => statusPattern.test(statusText ?? ''));
  const failureCause = signature?.cause ?? fallbackCause;
  return {
    status: failureCause === 'missed' ? 'missed' : 'failed',
    failureCause,
    error: statusText,
  };
}
