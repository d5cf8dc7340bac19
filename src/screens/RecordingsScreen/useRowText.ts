import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getWatchStatus, type Recording } from '@/models/recording';
import type { RecordingRowContext } from '@/models/recordingSections';
import { selectRecordedSeconds, selectWatchState } from '@/store/recordings/selectors';
import { describeRecordingFailure, describeWatchState } from '@/utils/describeRecording';
import { formatDuration, formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import type { StatusLine } from './RowFrame';

interface RowText {
  /** Identifies the row for a screen reader. */
  name: string;
  title: string;
  caption: string;
  statusLine: StatusLine;
}

export function useRowText(recording: Recording, context: RecordingRowContext): RowText {
  const { t } = useTranslation(['recordings', 'common']);
  const { formatBytes, formatDayAndTime, formatTime } = useFormatters();
  const watchState = useAppSelector(state => selectWatchState(state, recording.uuid));
  const recordedSeconds = useAppSelector(state => selectRecordedSeconds(state, recording));
  const { channelName, start, stop, filesize } = recording;
  const size = filesize === undefined ? '' : formatBytes(filesize);
  const episode = joinDetails(recording.episode, recording.subtitle);

  function createStatusLine(): StatusLine {
    switch (recording.status) {
      case 'scheduled': {
        const details = joinDetails(recording.seriesRuleUuid && t('series.badge'), episode);
        return { details, status: details ? '' : t('common:scheduled'), statusColor: 'textMuted' };
      }
      case 'recording': {
        const status = t('common:until', { time: formatTime(recording.paddedRange.stop) });
        return { details: size, status, statusColor: 'record' };
      }
      case 'completed':
        return {
          details: joinDetails(context !== 'episode' && recording.episode, size),
          status: describeWatchState(watchState, recordedSeconds),
          statusColor: getWatchStatus(watchState) === 'new' ? 'accent' : 'textMuted',
        };
      case 'failed':
      case 'missed': {
        const status = describeRecordingFailure(recording).title;
        return { details: size, status, statusColor: 'warning' };
      }
    }
  }

  const title = formatTitle(recording);
  const isEpisodeTitle = context === 'episode' && episode !== '';
  return {
    name: isEpisodeTitle ? joinDetails(title, episode) : title,
    title: isEpisodeTitle ? episode : title,
    caption:
      context === 'dated'
        ? joinDetails(
            formatTime(start),
            channelName,
            formatDuration(Math.min(stop - start, recordedSeconds)),
          )
        : joinDetails(formatDayAndTime(start), channelName),
    statusLine: createStatusLine(),
  };
}
