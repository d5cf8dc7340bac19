import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChannelLogo } from '@/components/ChannelLogo';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectCastReceiver } from '@/store/cast/selectors';
import { castStopRequested } from '@/store/cast/slice';
import { isAudioOnly, isLiveTarget, type PlaybackFailure } from '@/store/playback/playbackState';
import { playbackActions } from '@/store/playback/slice';
import { spacing } from '@/themes';
import { describeFailure, type FailureDescription } from '@/utils/describeFailure';

import { usePlayer } from './PlayerContext';
import { StageMessage } from './StageMessage';
import { StatusLabel } from './StatusLabel';
import { TransportControls } from './TransportControls';
import { usePlayerLayout } from './usePlayerLayout';

/** The middle of the picture: the transport controls, or a message that replaces them. */
export function StageContent(): ReactNode {
  const { playback, subject, isCasting, visibility } = usePlayer();
  const { isTablet } = usePlayerLayout();
  if (isCasting) {
    return <CastMessage />;
  }
  if (playback.failure) {
    return <FailureMessage failure={playback.failure} />;
  }
  if (playback.status === 'ended') {
    return <EndMessage />;
  }
  return (
    <View style={styles.content}>
      {isAudioOnly(playback) && subject.channel ? (
        <View style={styles.logo}>
          <ChannelLogo channel={subject.channel} width={isTablet ? 240 : 112} hasTile={false} />
        </View>
      ) : (
        <View style={styles.spacer} />
      )}
      <TransportControls />
      <View style={styles.spacer}>{visibility.isVisible && <StatusLabel />}</View>
    </View>
  );
}

function CastMessage(): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const receiverName = useAppSelector(selectCastReceiver)?.name;
  const stopAction = {
    title: t('cast.stop'),
    label: t('cast.stopLabel'),
    icon: 'square',
    onPress: () => dispatch(castStopRequested()),
  } as const;
  return (
    <StageMessage icon="cast" title={t('cast.playing', { receiverName })} actions={[stopAction]} />
  );
}

function FailureMessage({ failure }: { failure: PlaybackFailure }): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const { target } = usePlayer().playback;

  function describeCause(): FailureDescription {
    if (failure.cause === 'server') {
      return describeFailure(failure.serverFailure);
    }
    const startKey = isLiveTarget(target) ? 'liveNotStarted' : 'recordingNotStarted';
    const key = failure.cause === 'notStarted' ? startKey : failure.cause;
    return t(`failure.${key}`, { returnObjects: true });
  }

  return (
    <StageMessage
      icon="circle-alert"
      {...describeCause()}
      actions={[
        {
          title: t('common:retry'),
          icon: 'rotate-cw',
          onPress: () => dispatch(playbackActions.resumeRequested()),
        },
        { title: t('openElsewhere'), onPress: () => navigation.replace('PlaySheet', { target }) },
      ]}
    />
  );
}

function EndMessage(): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <StageMessage
      icon="circle-check"
      title={t('ended.title')}
      actions={[
        { title: t('ended.done'), onPress: navigation.goBack },
        {
          title: t('ended.watchAgain'),
          icon: 'rotate-ccw',
          onPress: () => dispatch(playbackActions.resumeRequested()),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', gap: spacing.md, pointerEvents: 'box-none' },
  logo: { flexGrow: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  spacer: { flex: 1, minHeight: 32, pointerEvents: 'none' },
});
