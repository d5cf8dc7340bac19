import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { LiveProgressBar } from '@/components/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { isLiveTarget } from '@/store/playback/playbackState';
import { selectDurationSeconds } from '@/store/playback/selectors';
import { colors, sizes, spacing } from '@/themes';
import { formatPosition } from '@/utils/formatPosition';

import { usePlayer } from './PlayerContext';

export function Timeline(): ReactNode {
  return isLiveTarget(usePlayer().playback.target) ? <LiveTimeline /> : <SeekBar />;
}

function LiveTimeline(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { programme } = usePlayer().subject;
  return (
    <View style={styles.row}>
      <Badge title={t('live')} tone="live" />
      {programme && (
        <>
          <TimeText text={formatTime(programme.start)} />
          <LiveProgressBar range={programme} style={styles.progress} />
          <TimeText text={formatTime(programme.stop)} />
        </>
      )}
    </View>
  );
}

function SeekBar(): ReactNode {
  const { t } = useTranslation('player');
  const { playback, isCasting, visibility, seekTo } = usePlayer();
  const durationSeconds = useAppSelector(selectDurationSeconds);
  const [drag, setDrag] = useState<{ startSeconds: number; positionSeconds: number }>();
  const positionSeconds = drag?.positionSeconds ?? playback.positionSeconds;

  function startDrag(startSeconds: number): void {
    visibility.showIndefinitely();
    setDrag({ startSeconds, positionSeconds: startSeconds });
  }

  function completeDrag(seconds: number): void {
    visibility.show();
    setDrag(undefined);
    seekTo(Math.floor(seconds));
  }

  return (
    <View style={styles.row}>
      <TimeText text={formatPosition(positionSeconds)} />
      <Slider
        accessibilityLabel={t('position')}
        aria-valuetext={formatPosition(positionSeconds)}
        disabled={isCasting}
        // A change of `value` during a drag would move the thumb away from the finger.
        value={drag?.startSeconds ?? positionSeconds}
        maximumValue={durationSeconds}
        tapToSeek
        thumbSize={16}
        thumbTintColor={colors.inverse}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        onSlidingStart={startDrag}
        onValueChange={seconds =>
          setDrag(current => current && { ...current, positionSeconds: seconds })
        }
        onSlidingComplete={completeDrag}
        style={styles.slider}
      />
      <TimeText text={formatPosition(durationSeconds)} />
    </View>
  );
}

function TimeText({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" isTabular>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
  slider: { flex: 1, height: sizes.touchTarget },
});
