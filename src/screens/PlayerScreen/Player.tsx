import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showToast } from '@/components/Toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { VideoSurfaceHandle } from '@/services/videoEngines/VideoEngine';
import {
  canSeekInOpenStream,
  hasPicture,
  isIdle,
  isStreamOpen,
  type PlaybackState,
} from '@/store/playback/playbackState';
import { selectIsCasting } from '@/store/playback/selectors';
import { playbackActions } from '@/store/playback/slice';

import { Backdrop } from './Backdrop';
import { FullScreenControls } from './FullScreenControls';
import { PlayerContext, type PlayerController } from './PlayerContext';
import { PortraitControls, PortraitDetails } from './PortraitLayout';
import { StreamSurface } from './StreamSurface';
import { TopBar } from './TopBar';
import { useControlsVisibility } from './useControlsVisibility';
import { usePlayerLayout } from './usePlayerLayout';
import { usePlayerSubject } from './usePlayerSubject';
import { useRotationLock } from './useRotationLock';

/** The surface has the same position in the tree in both layouts, so rotation keeps the stream. */
export function Player({ playback }: { playback: PlaybackState }): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { isPortrait, portraitPictureHeight } = usePlayerLayout();
  const surfaceRef = useRef<VideoSurfaceHandle>(null);
  const [isFilling, setIsFilling] = useState(false);
  const isCasting = useAppSelector(selectIsCasting);
  const subject = usePlayerSubject(playback.target);
  const { status, attemptId } = playback;
  const visibility = useControlsVisibility(hasPicture(playback) && status !== 'paused');
  const rotationLock = useRotationLock();

  function seekTo(positionSeconds: number): void {
    if (canSeekInOpenStream(playback)) {
      surfaceRef.current?.seekTo(positionSeconds);
    }
    dispatch(playbackActions.seekRequested(positionSeconds));
  }

  function reportPictureInPicture(isActive: boolean): void {
    const event = { type: 'pictureInPictureChanged', isActive } as const;
    dispatch(playbackActions.videoEventReceived({ attemptId, event }));
  }

  function startPictureInPicture(): void {
    // Android reports the background state, which releases the stream, before the engine's event.
    reportPictureInPicture(true);
    surfaceRef.current?.startPictureInPicture?.().catch(() => {
      reportPictureInPicture(false);
      showToast({ tone: 'warning', ...t('pictureInPictureFailed', { returnObjects: true }) });
    });
  }

  const controller: PlayerController = {
    playback,
    subject,
    isCasting,
    isFilling,
    visibility,
    rotationLock,
    seekTo,
    startPictureInPicture,
    toggleFill: () => setIsFilling(!isFilling),
  };

  return (
    <PlayerContext value={controller}>
      {!isIdle(status) && <KeepAwake />}
      {isPortrait && (
        <View style={{ paddingTop: insets.top }}>
          <TopBar />
        </View>
      )}
      <View style={[styles.stage, isPortrait ? { minHeight: portraitPictureHeight } : styles.fill]}>
        {isStreamOpen(status) && (
          <StreamSurface
            key={attemptId}
            ref={surfaceRef}
            playback={playback}
            isFilling={isFilling && !isPortrait}
          />
        )}
        {!hasPicture(playback) && <Backdrop programme={subject.programme} />}
        {isPortrait ? <PortraitControls /> : <FullScreenControls />}
      </View>
      {isPortrait && <PortraitDetails />}
    </PlayerContext>
  );
}

function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  fill: { flex: 1 },
});
