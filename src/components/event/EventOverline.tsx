import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, getEventPhase } from '@/models/epgEvent';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectEventRecording } from '@/store/recordings/selectors';
import { formatDuration } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { Badge } from '../Badge';
import { ProgrammeOverline } from '../programme/ProgrammeOverline';
import { RecordingBadge } from '../RecordingIndicator';

interface EventOverlineProps {
  event: EpgEvent;
  channel: { name: string } | undefined;
}

/** The state badge and the channel and time line above a title. It follows the clock by itself. */
export function EventOverline({ event, channel }: EventOverlineProps): ReactNode {
  const { t } = useTranslation(['common', 'events']);
  const { formatDayAndTime, formatTime, formatTimeRange } = useFormatters();
  const phase = useAppSelector(state => getEventPhase(event, selectNowSeconds(state)));
  const recordingStatus = useAppSelector(state => selectEventRecording(state, event)?.status);
  const duration = useAppSelector(state =>
    phase === 'running' ? formatDuration(event.stop - selectNowSeconds(state)) : undefined,
  );
  const times = duration
    ? joinDetails(formatTimeRange(event), preventLineBreaks(t('timeLeft', { duration })))
    : `${formatDayAndTime(event.start)} – ${formatTime(event.stop)}`;
  return (
    <ProgrammeOverline details={joinDetails(channel?.name, times)}>
      <RecordingBadge status={recordingStatus} />
      {!recordingStatus && phase === 'running' && <Badge title={t('live')} tone="live" />}
      {!recordingStatus && phase === 'ended' && <Badge title={t('events:ended')} />}
    </ProgrammeOverline>
  );
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
