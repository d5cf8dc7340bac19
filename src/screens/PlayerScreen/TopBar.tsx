import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { canUseSystemEngine } from '@/services/videoEngines/selectVideoEngine';
import { selectCastReceiver } from '@/store/cast/selectors';
import { castRequested } from '@/store/cast/slice';
import { hasPicture } from '@/store/playback/playbackState';
import { selectCastStatus } from '@/store/playback/selectors';
import { playbackActions } from '@/store/playback/slice';
import { colors, sizes, spacing } from '@/themes';

import { Heading } from './Heading';
import { usePlayer } from './PlayerContext';
import { MAX_OVERLAY_FONT_SCALE, usePlayerLayout } from './usePlayerLayout';

export function TopBar(): ReactNode {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const { isPortrait } = usePlayerLayout();
  const { playback, subject, isFilling, rotationLock, toggleFill, startPictureInPicture } =
    usePlayer();
  const engine = useServices().videoEngines[playback.engineId];
  return (
    <View style={[styles.bar, isPortrait && styles.portraitBar]}>
      <IconButton icon="x" label={t('closePlayer')} size={24} onPress={navigation.goBack} />
      <View style={styles.heading}>{!isPortrait && <Heading subject={subject} />}</View>
      <EngineSwitch />
      {engine.canFill && hasPicture(playback) && !isPortrait && (
        <IconButton
          icon={isFilling ? 'shrink' : 'expand'}
          label={t(isFilling ? 'fit' : 'fill')}
          size={20}
          onPress={toggleFill}
        />
      )}
      {rotationLock.isLandscapeLocked && !isPortrait && (
        <IconButton icon="minimize" label={t('exitFullScreen')} onPress={rotationLock.toggle} />
      )}
      {engine.canShowPictureInPicture && hasPicture(playback) && (
        <IconButton
          icon="picture-in-picture-2"
          label={t('pictureInPicture')}
          onPress={startPictureInPicture}
        />
      )}
      <CastButton />
    </View>
  );
}

/** No engine reports an audio track that it cannot decode, so the user has to. */
function EngineSwitch(): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const { playback, subject, isCasting } = usePlayer();
  const media = { platform: Platform.OS, fileExtension: subject.recording?.fileExtension };
  if (isCasting || playback.status === 'ended' || !canUseSystemEngine(media)) {
    return null;
  }

  function switchEngine(): void {
    const engineId = playback.engineId === 'system' ? 'vlc' : 'system';
    dispatch(playbackActions.engineChanged(engineId));
    showToast({ tone: 'success', title: t(`engine.switched.${engineId}`) });
  }

  return (
    <Touchable label={t('engine.switch')} onPress={switchEngine} style={styles.engineSwitch}>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {t('engine.switch')}
      </AppText>
    </Touchable>
  );
}

function CastButton(): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const { playback, subject } = usePlayer();
  const receiverName = useAppSelector(selectCastReceiver)?.name;
  const castStatus = useAppSelector(selectCastStatus);
  // The channel name stays valid when the programme changes.
  const title = subject.channel?.name ?? subject.title;
  if (receiverName === undefined || castStatus === 'playing') {
    return null;
  }
  if (castStatus === 'connecting') {
    const label = t('cast.connecting', { receiverName });
    return <ActivityIndicator aria-label={label} color={colors.text} style={styles.spinner} />;
  }
  return (
    <IconButton
      icon="cast"
      label={t('cast.start', { receiverName })}
      onPress={() => dispatch(castRequested({ target: playback.target, title }))}
    />
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  portraitBar: { minHeight: sizes.control, paddingHorizontal: spacing.xs },
  heading: { flex: 1, paddingHorizontal: spacing.md, pointerEvents: 'none' },
  engineSwitch: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
