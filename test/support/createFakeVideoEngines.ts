import { useEffect, useImperativeHandle, useState } from 'react';

import type { VideoEngineId } from '@/models/video';
import type {
  VideoEngine,
  VideoEngines,
  VideoSurfaceProps,
} from '@/services/videoEngines/VideoEngine';

/** One mounted surface. It requests nothing and reports only the events that a test emits. */
export interface FakeStream {
  engineId: VideoEngineId;
  props: VideoSurfaceProps;
  seekPositions: number[];
  isOpen: boolean;
}

export interface FakeVideoEngines extends VideoEngines {
  /** Every stream that was opened, oldest first. */
  streams: FakeStream[];
}

export function createFakeVideoEngines(): FakeVideoEngines {
  const streams: FakeStream[] = [];
  return {
    streams,
    system: createFakeEngine('system', streams),
    vlc: createFakeEngine('vlc', streams),
  };
}

/** Has the capabilities of the device engine with the same id. */
function createFakeEngine(engineId: VideoEngineId, streams: FakeStream[]): VideoEngine {
  function FakeSurface(props: VideoSurfaceProps): null {
    const [stream] = useState<FakeStream>({ engineId, props, seekPositions: [], isOpen: true });
    useEffect(() => {
      Object.assign(stream, { props });
    });
    useEffect(() => {
      streams.push(stream);
      return () => {
        Object.assign(stream, { isOpen: false });
      };
    }, [stream]);
    useImperativeHandle(props.ref, () => ({
      seekTo: positionSeconds => stream.seekPositions.push(positionSeconds),
      startPictureInPicture: async () => undefined,
    }));
    return null;
  }

  const isSystem = engineId === 'system';
  return {
    canSendHeaders: isSystem,
    canFill: isSystem,
    canShowPictureInPicture: isSystem,
    Surface: FakeSurface,
  };
}
