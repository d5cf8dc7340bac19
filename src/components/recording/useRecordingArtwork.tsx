import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import type { Recording } from '@/models/recording';
import { selectChannel } from '@/store/channels/selectors';
import { selectRecordedSeconds, selectWatchState } from '@/store/recordings/selectors';

import type { ArtworkProps } from '../Artwork';
import { LiveProgressBar, ProgressBar } from '../ProgressBar';

/** The props of an `Artwork`, or of a component that contains one. */
export function useRecordingArtwork(recording: Recording): Omit<ArtworkProps, 'style'> {
  const channel = useAppSelector(state => selectChannel(state, recording.channelUuid));
  return {
    programme: recording,
    channel: channel ?? { name: recording.channelName },
    footer: <RecordingProgress recording={recording} />,
  };
}

/** The elapsed part of a running recording, or the watched part of another. */
function RecordingProgress({ recording }: { recording: Recording }): ReactNode {
  const positionSeconds = useAppSelector(
    state => selectWatchState(state, recording.uuid).positionSeconds,
  );
  const recordedSeconds = useAppSelector(state => selectRecordedSeconds(state, recording));
  if (recording.status === 'recording') {
    return <LiveProgressBar range={recording} />;
  }
  const fraction = Math.min(positionSeconds / recordedSeconds, 1);
  return positionSeconds > 0 && <ProgressBar fraction={fraction} />;
}
