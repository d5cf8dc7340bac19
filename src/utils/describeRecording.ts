import { t } from 'i18next';

import { SECONDS_PER_MINUTE } from '@/configs/time';
import {
  getWatchStatus,
  type Recording,
  type RecordingPadding,
  type WatchState,
} from '@/models/recording';

import type { FailureDescription } from './describeFailure';
import { formatDuration } from './formatters';
import { joinDetails } from './text';

/** `New`, `18 min left` or `Watched`. */
export function describeWatchState(watchState: WatchState, recordedSeconds: number): string {
  const status = getWatchStatus(watchState);
  if (status !== 'started') {
    return t(`recordings:watchStatus.${status}`);
  }
  const remainingSeconds = recordedSeconds - watchState.positionSeconds;
  return t('timeLeft', {
    duration: formatDuration(Math.max(remainingSeconds, SECONDS_PER_MINUTE)),
  });
}

export function describeRecordingFailure({
  failureCause = 'other',
}: Recording): FailureDescription {
  return {
    title: t(`recordings:failure.${failureCause}.title`),
    message: t(`recordings:failure.${failureCause}.message`),
  };
}

/** `starts 2 min early · ends 10 min late`. Empty without padding. */
export function describePadding({ startEarlyMinutes, endLateMinutes }: RecordingPadding): string {
  return joinDetails(
    startEarlyMinutes > 0 && t('recordings:padding.early', { minutes: startEarlyMinutes }),
    endLateMinutes > 0 && t('recordings:padding.late', { minutes: endLateMinutes }),
  );
}
