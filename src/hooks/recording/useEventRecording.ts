import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { type EpgEvent, hasEnded } from '@/models/epgEvent';
import type { Recording } from '@/models/recording';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { recordEvent } from '@/store/recordings/commands';
import { selectEventRecording } from '@/store/recordings/selectors';
import { selectCanRecord } from '@/store/servers/selectors';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { useFormatters } from '../useFormatters';
import { useOverlapCheck } from './useOverlapCheck';
import { useRecordingRemoval } from './useRecordingRemoval';
import { useSagaCommand } from '../useSagaCommand';
import { useAppSelector } from '../useStore';

export interface RecordingControl {
  /** Scheduled or running. */
  recording: Recording | undefined;
  /** False when the control must be absent. */
  isAvailable: boolean;
  isDisabled: boolean;
  isPending: boolean;
  /** Records, or cancels or stops `recording`, with the dialogs and toasts that belong to it. */
  toggle(): Promise<void>;
}

export function useEventRecording(event: EpgEvent | undefined): RecordingControl {
  const { t } = useTranslation('recordings');
  const { formatDayAndTime } = useFormatters();
  const canRecord = useAppSelector(selectCanRecord);
  const isOffline = useAppSelector(selectIsOffline);
  const recording = useAppSelector(state => event && selectEventRecording(state, event));
  const isEnded = useAppSelector(state => !!event && hasEnded(event, selectNowSeconds(state)));
  const overlapCheck = useOverlapCheck();
  const record = useSagaCommand(recordEvent);
  const removal = useRecordingRemoval();

  async function toggle(): Promise<void> {
    if (recording) {
      return removal.remove(recording);
    }
    const airing = event && (await overlapCheck.confirmAiring(event));
    const result = airing && (await record.run(airing));
    if (result?.status === 'succeeded') {
      const { status, start } = result.value;
      showToast({
        tone: 'success',
        title: t(status === 'recording' ? 'record.started' : 'record.scheduled'),
        message: joinDetails(formatTitle(result.value), formatDayAndTime(start)),
      });
    }
  }

  return {
    recording,
    isAvailable: canRecord && event !== undefined,
    isDisabled: isOffline || (isEnded && !recording),
    isPending: overlapCheck.isPending || record.isPending || removal.isPending,
    toggle,
  };
}
