import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BUFFERING_INDICATOR_DELAY_MS } from '@/configs/playback';
import { isLiveTarget, type PlaybackState } from '@/store/playback/playbackState';
import { colors, sizes, spacing } from '@/themes';

import { usePlayer } from './PlayerContext';
import { MAX_OVERLAY_FONT_SCALE } from './usePlayerLayout';

type StatusKey =
  'tuning' | 'loading' | 'buffering' | 'reconnecting' | 'awaitingData' | 'pausedLive';

/** Says why nothing is playing. */
export function StatusLabel(): ReactNode {
  const statusKey = getStatusKey(usePlayer().playback);
  if (statusKey === 'buffering') {
    return <DelayedBufferingLabel />;
  }
  return statusKey && <Label statusKey={statusKey} />;
}

function getStatusKey({ status, target, reconnectCount }: PlaybackState): StatusKey | undefined {
  switch (status) {
    case 'opening':
    case 'changingChannel':
    case 'interrupted':
      if (reconnectCount > 0) {
        return 'reconnecting';
      }
      return isLiveTarget(target) ? 'tuning' : 'loading';
    case 'buffering':
    case 'awaitingData':
      return status;
    case 'stopped':
      return isLiveTarget(target) ? 'pausedLive' : undefined;
    default:
      return undefined;
  }
}

function DelayedBufferingLabel(): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), BUFFERING_INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue && <Label statusKey="buffering" />;
}

function Label({ statusKey }: { statusKey: StatusKey }): ReactNode {
  const { t } = useTranslation('player');
  return (
    <View aria-live="polite" style={styles.label}>
      {statusKey !== 'pausedLive' && <ActivityIndicator size="small" color={colors.text} />}
      <AppText variant="label" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} style={styles.text}>
        {t(`status.${statusKey}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.scrim,
  },
  text: { flexShrink: 1 },
});
