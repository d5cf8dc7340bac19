import { useEffect, useImperativeHandle, useState } from 'react';

import type { VideoEngineId, VideoEvent } from '@/models/video';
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
  emit: (...events: VideoEvent[]) => void;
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
    const [stream] = useState(() => createFakeStream(engineId, props));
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

function createFakeStream(engineId: VideoEngineId, props: VideoSurfaceProps): FakeStream {
  const stream: FakeStream = {
    engineId,
    props,
    seekPositions: [],
    isOpen: true,
    emit(...events) {
      // A static import would load React Native in the Node tests that only create the engines.
      const { act } = jest.requireActual('@testing-library/react-native');
      events.forEach(event => act(() => stream.props.onEvent(event)));
    },
  };
  return stream;
}
