import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useOverlapCheck } from '@/hooks/recording/useOverlapCheck';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useAppSelector } from '@/hooks/useStore';
import type { EpgEvent } from '@/models/epgEvent';
import type { Recording } from '@/models/recording';
import { isDifferentEpisode } from '@/models/recordingOverlap';
import { selectIsOffline } from '@/store/connection/selectors';
import { moveRecording } from '@/store/recordings/commands';
import { selectEventRecording } from '@/store/recordings/selectors';
import { describeFailure } from '@/utils/describeFailure';
import { joinDetails } from '@/utils/text';

import { Button } from '../Button';
import { useDialogs } from '../dialogs/DialogProvider';
import { RecordingBadge } from '../RecordingIndicator';
import { showToast } from '../Toast';

interface MoveButtonProps {
  recording: Recording;
  event: EpgEvent;
  onMoved: (uuid: string) => void;
}

/** Replaces `recording` by one of `event`. An event that has a recording shows a badge instead. */
export function MoveButton({ recording, event, onMoved }: MoveButtonProps): ReactNode {
  const { t } = useTranslation('recordings');
  const dialogs = useDialogs();
  const { formatDayAndTime } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const eventStatus = useAppSelector(state => selectEventRecording(state, event)?.status);
  const overlapCheck = useOverlapCheck();
  const move = useSagaCommand(moveRecording);
  const isPending = overlapCheck.isPending || move.isPending;
  const time = formatDayAndTime(event.start);

  if (eventStatus && !isPending) {
    return <RecordingBadge status={eventStatus} />;
  }

  function confirmDifferentEpisode(): Promise<boolean> {
    return dialogs.confirm({
      title: t('move.question'),
      message: t('move.consequence', {
        newEpisode: joinDetails(event.episode, event.subtitle),
        oldEpisode: joinDetails(recording.episode, recording.subtitle),
      }),
      confirmLabel: t('move.confirm'),
    });
  }

  async function moveToEvent(): Promise<void> {
    if (isDifferentEpisode(recording, event) && !(await confirmDifferentEpisode())) {
      return;
    }
    const airing = await overlapCheck.confirmAiring(event, recording.uuid);
    const result = airing && (await move.run(recording, airing));
    if (result?.status !== 'succeeded') {
      return;
    }
    const { cancelFailure } = result.value;
    if (cancelFailure) {
      const reason = describeFailure(cancelFailure).title;
      const message = t('move.bothScheduledMessage', { reason });
      showToast({ tone: 'warning', title: t('move.bothScheduled'), message });
    } else {
      showToast({ tone: 'success', title: t('move.done'), message: time });
      onMoved(result.value.recording.uuid);
    }
  }

  return (
    <Button
      title={t('move.action')}
      label={t('move.named', { time })}
      isSmall
      disabled={isOffline}
      isPending={isPending}
      onPress={moveToEvent}
    />
  );
}
