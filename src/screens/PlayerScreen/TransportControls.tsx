import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { SKIP_BACK_SECONDS, SKIP_FORWARD_SECONDS } from '@/configs/playback';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { isIdle } from '@/store/playback/playbackState';
import { selectAdjacentChannel, selectDurationSeconds } from '@/store/playback/selectors';
import { playbackActions } from '@/store/playback/slice';
import { colors } from '@/themes';
import { clampValue } from '@/utils/clampValue';

import { usePlayer } from './PlayerContext';
import { usePlayerLayout } from './usePlayerLayout';

const SIDE_BUTTON_SIZE = 56;

export function TransportControls(): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const { status, target } = usePlayer().playback;
  const { isPortrait, isTablet } = usePlayerLayout();
  const isPaused = isIdle(status);
  const size = isTablet ? 88 : isPortrait ? 56 : 68;
  return (
    <View style={[styles.row, { gap: size * 0.75 }]}>
      {target.kind === 'channel' && <ChannelButton step={-1} />}
      {target.kind === 'recording' && <SkipButton offsetSeconds={-SKIP_BACK_SECONDS} />}
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'play' : 'pause')}
        color="textOnInverse"
        size={size * 0.44}
        style={[styles.playButton, { width: size, height: size, borderRadius: size / 2 }]}
        onPress={() =>
          dispatch(isPaused ? playbackActions.resumeRequested() : playbackActions.pauseRequested())
        }
      />
      {target.kind === 'channel' && <ChannelButton step={1} />}
      {target.kind === 'recording' && <SkipButton offsetSeconds={SKIP_FORWARD_SECONDS} />}
    </View>
  );
}

function ChannelButton({ step }: { step: 1 | -1 }): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const channel = useAppSelector(state => selectAdjacentChannel(state, step));
  return (
    <IconButton
      icon={step === 1 ? 'chevron-up' : 'chevron-down'}
      label={t(step === 1 ? 'nextChannel' : 'previousChannel')}
      accessibilityHint={channel?.name}
      size={34}
      disabled={!channel}
      style={styles.sideButton}
      onPress={() => channel && dispatch(playbackActions.channelChanged(channel.uuid))}
    />
  );
}

function SkipButton({ offsetSeconds }: { offsetSeconds: number }): ReactNode {
  const { t } = useTranslation('player');
  const { playback, seekTo } = usePlayer();
  const durationSeconds = useAppSelector(selectDurationSeconds);
  const isForward = offsetSeconds > 0;
  const seconds = Math.abs(offsetSeconds);
  const positionSeconds = playback.positionSeconds + offsetSeconds;
  return (
    <Touchable
      label={t(isForward ? 'skipForward' : 'skipBack', { seconds })}
      style={styles.sideButton}
      onPress={() => seekTo(clampValue(positionSeconds, 0, durationSeconds))}
    >
      <Icon name={isForward ? 'rotate-cw' : 'rotate-ccw'} size={30} />
      <AppText allowFontScaling={false} variant="tabLabel" style={styles.skipSeconds}>
        {t('skipSeconds', { seconds })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  playButton: { backgroundColor: colors.inverse },
  sideButton: {
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipSeconds: { position: 'absolute', bottom: -4 },
});
