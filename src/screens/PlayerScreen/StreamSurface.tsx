import { type ReactNode, type Ref, useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import type { VideoSource } from '@/models/video';
import type { VideoSurfaceHandle } from '@/services/videoEngines/VideoEngine';
import { createVideoSource } from '@/store/playback/createVideoSource';
import type { PlaybackState } from '@/store/playback/playbackState';
import { selectTrackSelection } from '@/store/playback/selectors';
import { playbackActions } from '@/store/playback/slice';

interface StreamSurfaceProps {
  ref: Ref<VideoSurfaceHandle>;
  playback: PlaybackState;
  isFilling: boolean;
}

/** One attempt to play the stream. Its `key` must be the attempt id. */
export function StreamSurface({ ref, playback, isFilling }: StreamSurfaceProps): ReactNode {
  const { store, services, runCommand } = useRuntime();
  const trackSelection = useAppSelector(selectTrackSelection);
  const [attempt] = useState(playback);
  const [source, setSource] = useState<VideoSource>();
  const { attemptId, engineId } = attempt;
  const { Surface } = services.videoEngines[engineId];

  useEffect(() => {
    void runCommand(() => createVideoSource(attempt), 'server').then(result => {
      if (result.status === 'succeeded') {
        setSource(result.value);
      } else if (result.status === 'failed') {
        store.dispatch(playbackActions.sourceFailed({ attemptId, failure: result.failure }));
      }
    });
  }, [attempt, attemptId, runCommand, store]);

  return (
    source && (
      <Surface
        ref={ref}
        source={source}
        isPaused={playback.status === 'paused'}
        isFilling={isFilling}
        trackSelection={trackSelection}
        onEvent={event => store.dispatch(playbackActions.videoEventReceived({ attemptId, event }))}
      />
    )
  );
}
