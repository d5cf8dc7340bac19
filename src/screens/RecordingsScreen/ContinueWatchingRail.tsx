import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgrammeCard } from '@/components/ProgrammeCard';
import { Rail } from '@/components/Rail';
import { useRecordingArtwork } from '@/components/recording/useRecordingArtwork';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useAppSelector } from '@/hooks/useStore';
import type { Recording } from '@/models/recording';
import { selectIsOffline } from '@/store/connection/selectors';
import {
  selectStartedRecordings,
  selectRecordedSeconds,
  selectWatchState,
} from '@/store/recordings/selectors';
import { describeWatchState } from '@/utils/describeRecording';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

export const ContinueWatchingRail = memo(function ContinueWatchingRail(): ReactNode {
  const { t } = useTranslation('recordings');
  return (
    <Rail
      title={t('continueWatching')}
      items={useAppSelector(selectStartedRecordings)}
      getKey={recording => recording.uuid}
      renderCard={recording => <ResumeCard recording={recording} />}
    />
  );
});

function ResumeCard({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('recordings');
  const { play, openDetail } = useRecordingActions(recording.uuid);
  const isOffline = useAppSelector(selectIsOffline);
  const watchState = useAppSelector(state => selectWatchState(state, recording.uuid));
  const recordedSeconds = useAppSelector(state => selectRecordedSeconds(state, recording));
  const artwork = useRecordingArtwork(recording);
  const title = formatTitle(recording);
  const caption = joinDetails(recording.episode, describeWatchState(watchState, recordedSeconds));
  return (
    <ProgrammeCard
      {...artwork}
      title={title}
      caption={caption}
      label={isOffline ? title : t('play.resumeNamed', { title })}
      accessibilityHint={caption}
      onPress={isOffline ? openDetail : () => play(watchState.positionSeconds)}
    />
  );
}
