import { put, type SagaGenerator, select } from 'typed-redux-saga';

import type { VideoSource } from '@/models/video';

import { callServer } from '../connection/callServer';
import { reconnectRequested } from '../connection/slice';
import { getServices } from '../context';
import { selectDefaultProfileName } from '../playTargets/selectors';
import { isLiveTarget, type PlaybackState } from './playbackState';

/** Returns the source to its caller, because it can contain the password. */
export function* createVideoSource(playback: PlaybackState): SagaGenerator<VideoSource> {
  const { videoEngines } = yield* getServices();
  const defaultProfile = yield* select(selectDefaultProfileName);
  const target = { ...playback.target, profile: playback.target.profile ?? defaultProfile };
  yield* put(reconnectRequested());
  const request = yield* callServer(async ({ streams }, signal) =>
    videoEngines[playback.engineId].canSendHeaders
      ? streams.createHeaderRequest(target, signal)
      : { url: await streams.createHeaderlessUrl(target, signal), headers: {} },
  );
  return {
    ...request,
    isLive: isLiveTarget(target),
    startPositionSeconds: playback.startPositionSeconds,
  };
}
