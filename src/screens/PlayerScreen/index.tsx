import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector, useAppStore } from '@/hooks/useStore';
import type { StreamTarget } from '@/models/stream';
import type { RootParamList, ScreenProps } from '@/navigation/routes';
import { selectPlayback } from '@/store/playback/selectors';
import { selectWatchState } from '@/store/recordings/selectors';
import { colors } from '@/themes';

import { Player } from './Player';
import { ResumePrompt } from './ResumePrompt';
import { usePlaybackSession } from './usePlaybackSession';
import { usePlayerLayout } from './usePlayerLayout';

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  // A player that another screen covers must not hold a stream.
  const isFocused = useIsFocused();
  return <View style={styles.screen}>{isFocused && <FocusedPlayer {...route.params} />}</View>;
}

function FocusedPlayer({ target, startSeconds }: RootParamList['Player']): ReactNode {
  const store = useAppStore();
  const { isPortrait } = usePlayerLayout();
  const [resumeSeconds] = useState(() =>
    target.kind === 'recording'
      ? selectWatchState(store.getState(), target.uuid).positionSeconds
      : 0,
  );
  const [chosenSeconds, setChosenSeconds] = useState(
    startSeconds ?? (resumeSeconds > 0 ? undefined : 0),
  );
  return (
    <>
      <StatusBar style="light" hidden={!isPortrait} />
      {chosenSeconds === undefined ? (
        <ResumePrompt target={target} resumeSeconds={resumeSeconds} onChoose={setChosenSeconds} />
      ) : (
        <PlaybackSession target={target} startSeconds={chosenSeconds} />
      )}
    </>
  );
}

interface PlaybackSessionProps {
  target: StreamTarget;
  startSeconds: number;
}

function PlaybackSession({ target, startSeconds }: PlaybackSessionProps): ReactNode {
  usePlaybackSession(target, startSeconds);
  const playback = useAppSelector(selectPlayback);
  return playback && <Player playback={playback} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
