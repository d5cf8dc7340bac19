import { useNavigation } from '@react-navigation/native';

import type { StreamTarget } from '@/models/stream';
import { watchStateChanged } from '@/store/recordings/slice';

import { useAppDispatch } from '../useStore';

interface RecordingActions {
  /** Without `startSeconds`, the player offers to resume a partly watched recording. */
  play(startSeconds?: number): void;
  openPlaySheet(): void;
  openDetail(): void;
  /** Also clears the resume position. */
  markWatched(isWatched: boolean): void;
}

export function useRecordingActions(recordingUuid: string): RecordingActions {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const target: StreamTarget = { kind: 'recording', uuid: recordingUuid };
  return {
    play: startSeconds => navigation.navigate('Player', { target, startSeconds }),
    openPlaySheet: () => navigation.navigate('PlaySheet', { target }),
    openDetail: () => navigation.navigate('RecordingDetail', { recordingUuid }),
    markWatched: isWatched =>
      dispatch(watchStateChanged({ recordingUuid, watchState: { positionSeconds: 0, isWatched } })),
  };
}
