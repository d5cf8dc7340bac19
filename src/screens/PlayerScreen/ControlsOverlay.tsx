import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { useReduceMotion } from '@/hooks/useReduceMotion';
import { hasPicture } from '@/store/playback/playbackState';
import { colors } from '@/themes';

import { usePlayer } from './PlayerContext';
import { StatusLabel } from './StatusLabel';

const FADE_DURATION_MS = 180;

/** TalkBack sends a double tap as this action. VoiceOver sends it to `onAccessibilityTap`. */
const SCREEN_READER_ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : [];

/** Darkens the picture under its children, and fades out with them. A tap on it toggles both. */
export function ControlsOverlay({
  style,
  children,
}: PropsWithChildren<{ style?: ViewStyle }>): ReactNode {
  const { t } = useTranslation('player');
  const { playback, visibility } = usePlayer();
  const isMotionReduced = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  const { isVisible, show, hide, showIndefinitely } = visibility;

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, isVisible, isMotionReduced]);

  function restartHideDelay(): boolean {
    show();
    return false;
  }

  return (
    <>
      <Animated.View style={[styles.scrim, { opacity }]} />
      {hasPicture(playback) && (
        <Pressable
          role="button"
          aria-label={t(isVisible ? 'hideControls' : 'showControls')}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={isVisible ? hide : showIndefinitely}
          onAccessibilityTap={isVisible ? hide : showIndefinitely}
          onPress={isVisible ? hide : show}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View
        aria-hidden={!isVisible}
        onStartShouldSetResponderCapture={restartHideDelay}
        style={[styles.controls, !isVisible && styles.inert, style, { opacity }]}
      >
        {children}
      </Animated.View>
      {!isVisible && (
        <View style={styles.centre}>
          <StatusLabel />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.videoScrim },
  controls: { flexGrow: 1, flexShrink: 1, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
