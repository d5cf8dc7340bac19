import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { EpgEvent } from '@/models/epgEvent';
import { isPlayable, type Recording } from '@/models/recording';
import { describeRecordingFailure } from '@/utils/describeRecording';
import { joinDetails } from '@/utils/text';

import { Badge } from '../Badge';
import { OtherAirings } from '../event/OtherAirings';
import { Notice } from '../Notice';
import { ProgrammeLayout, type ProgrammeLayoutOptions } from '../programme/ProgrammeLayout';
import { ProgrammeOverline } from '../programme/ProgrammeOverline';
import { ProgrammeSummary } from '../programme/ProgrammeSummary';
import { RecordingBadge } from '../RecordingIndicator';
import { MoveButton } from './MoveButton';
import { PaddingOptions } from './PaddingOptions';
import { RecordButton } from './RecordButton';
import { RecordingActions } from './RecordingActions';
import { RecordingFacts } from './RecordingFacts';
import { useRecordingArtwork } from './useRecordingArtwork';

interface RecordingDetailsProps extends ProgrammeLayoutOptions {
  recording: Recording;
  /** Receives the uuid of the entry that replaced `recording`. */
  onMoved: (uuid: string) => void;
  onRemoved?: () => void;
}

/** The content of Recording detail, for a scroll view. */
export function RecordingDetails({
  recording,
  onMoved,
  onRemoved,
  ...layoutOptions
}: RecordingDetailsProps): ReactNode {
  const { t } = useTranslation('recordings');
  const { formatDayAndTime, formatTime } = useFormatters();
  const artworkProps = useRecordingArtwork(recording);
  const { status, channelName, start, stop } = recording;
  const hasFailed = status === 'failed' || status === 'missed';
  const times = `${formatDayAndTime(start)} – ${formatTime(stop)}`;

  function renderAiringAction(event: EpgEvent): ReactNode {
    return status === 'scheduled' ? (
      <MoveButton recording={recording} event={event} onMoved={onMoved} />
    ) : (
      <RecordButton event={event} isSmall />
    );
  }

  return (
    <ProgrammeLayout
      {...layoutOptions}
      artworkProps={artworkProps}
      otherAirings={
        status !== 'completed' && (
          <OtherAirings current={recording} renderAction={renderAiringAction} />
        )
      }
    >
      <ProgrammeSummary
        programme={recording}
        overline={
          <ProgrammeOverline details={joinDetails(channelName, times)}>
            <RecordingBadge status={status} />
            {hasFailed && <Badge title={t('segments.failed')} tone="warning" />}
          </ProgrammeOverline>
        }
        actions={
          <>
            {hasFailed && <FailureNotice recording={recording} />}
            <RecordingActions recording={recording} onRemoved={onRemoved} />
          </>
        }
      >
        <PaddingOptions recording={recording} />
        <RecordingFacts recording={recording} />
      </ProgrammeSummary>
    </ProgrammeLayout>
  );
}

function FailureNotice({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('recordings');
  const { title, message } = describeRecordingFailure(recording);
  return (
    <Notice
      tone="warning"
      title={title}
      message={isPlayable(recording) ? `${message} ${t('detail.partialFile')}` : message}
    />
  );
}
