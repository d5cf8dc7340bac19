import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import { showToast } from '@/components/Toast';
import { MANUAL_DURATIONS_MINUTES } from '@/configs/recordings';
import { SECONDS_PER_MINUTE } from '@/configs/time';
import type { Channel } from '@/models/channel';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectCurrentEvent } from '@/store/guide/selectors';
import { recordChannel } from '@/store/recordings/commands';
import { selectChannelRecording } from '@/store/recordings/selectors';
import { selectCanRecord, selectHasCapability } from '@/store/servers/selectors';
import { formatDuration } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';
import { getNowSeconds } from '@/utils/time';

import { type RecordingControl, useEventRecording } from './useEventRecording';
import { useFormatters } from '../useFormatters';
import { useOverlapCheck } from './useOverlapCheck';
import { useRecordingRemoval } from './useRecordingRemoval';
import { useSagaCommand } from '../useSagaCommand';
import { useAppSelector } from '../useStore';

/** Records the current event of `channel`, which the caller keeps loaded, or a chosen duration. */
export function useRecordNow(channel: Channel): RecordingControl {
  const event = useAppSelector(state => selectCurrentEvent(state, channel.uuid));
  const eventControl = useEventRecording(event);
  const manualControl = useManualRecording(channel);
  return event ? eventControl : manualControl;
}

function useManualRecording(channel: Channel): RecordingControl {
  const { t } = useTranslation(['recordings', 'common']);
  const dialogs = useDialogs();
  const { formatTime } = useFormatters();
  const isAvailable = useAppSelector(
    state => selectCanRecord(state) && selectHasCapability(state, 'manualRecording'),
  );
  const isDisabled = useAppSelector(selectIsOffline);
  const recording = useAppSelector(state => selectChannelRecording(state, channel.uuid));
  const overlapCheck = useOverlapCheck();
  const record = useSagaCommand(recordChannel);
  const removal = useRecordingRemoval();

  function formatEnd(stop: number): string {
    return t('common:until', { time: formatTime(stop) });
  }

  async function toggle(): Promise<void> {
    if (recording) {
      return removal.remove(recording);
    }
    const durationSeconds = await dialogs.choose({
      title: t('record.durationQuestion', { channelName: channel.name }),
      message: t('record.durationReason'),
      options: MANUAL_DURATIONS_MINUTES.map(minutes => {
        const value = minutes * SECONDS_PER_MINUTE;
        const caption = formatEnd(getNowSeconds() + value);
        return { value, title: formatDuration(value), caption, icon: 'timer' };
      }),
    });
    if (durationSeconds === undefined) {
      return;
    }
    const start = getNowSeconds();
    const stop = start + durationSeconds;
    const planned = { channelUuid: channel.uuid, title: channel.name, start, stop };
    const result = (await overlapCheck.confirmAiring(planned)) && (await record.run(planned));
    if (result?.status === 'succeeded') {
      const message = joinDetails(channel.name, formatEnd(result.value.stop));
      showToast({ tone: 'success', title: t('record.started'), message });
    }
  }

  const isPending = overlapCheck.isPending || record.isPending || removal.isPending;
  return { recording, isAvailable, isDisabled, isPending, toggle };
}
