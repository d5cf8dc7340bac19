import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useAppSelector, useAppStore } from '@/hooks/useStore';
import type { StreamTarget } from '@/models/stream';
import { selectVideoEngine } from '@/services/videoEngines/selectVideoEngine';
import { selectIsCasting } from '@/store/playback/selectors';
import { playbackActions } from '@/store/playback/slice';
import { selectPreferences } from '@/store/preferences/selectors';
import { selectRecording } from '@/store/recordings/selectors';
import { selectSettings } from '@/store/settings/selectors';

/** Plays `target` while the component is mounted, except while a cast receiver plays it. */
export function usePlaybackSession(target: StreamTarget, startSeconds: number): void {
  const store = useAppStore();
  const isCasting = useAppSelector(selectIsCasting);

  useEffect(() => {
    const state = store.getState();
    const recording = target.kind === 'recording' ? selectRecording(state, target.uuid) : undefined;
    const engineId = selectVideoEngine({
      platform: Platform.OS,
      fileExtension: recording?.fileExtension,
      setting: selectSettings(state).videoEngine,
      fallbackEngineId: selectPreferences(state).videoEngine,
    });
    const isStillRecording = recording?.status === 'recording';
    store.dispatch(
      playbackActions.playbackStarted({
        target,
        engineId,
        isStillRecording,
        positionSeconds: startSeconds,
      }),
    );
    return () => {
      store.dispatch(playbackActions.playbackClosed());
    };
  }, [store, target, startSeconds]);

  useEffect(() => {
    store.dispatch(
      isCasting ? playbackActions.releaseRequested() : playbackActions.resumeRequested(),
    );
  }, [store, isCasting]);
}
