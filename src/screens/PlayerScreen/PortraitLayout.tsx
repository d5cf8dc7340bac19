import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useActionButtonStyle } from '@/components/programme/ActionRow';
import { hasPicture } from '@/store/playback/playbackState';
import { colors, sizes, spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { ChannelList } from './ChannelList';
import { ControlsOverlay } from './ControlsOverlay';
import { Heading } from './Heading';
import { PlayerActions } from './PlayerActions';
import { usePlayer } from './PlayerContext';
import { StageContent } from './StageContent';
import { Timeline } from './Timeline';
import { usePlayerLayout } from './usePlayerLayout';

/** What covers the picture in portrait. */
export function PortraitControls(): ReactNode {
  const { t } = useTranslation('player');
  const { playback, rotationLock } = usePlayer();
  // A tablet ignores an orientation request while it allows multitasking.
  const { isTablet } = usePlayerLayout();
  return (
    <ControlsOverlay>
      <StageContent />
      {hasPicture(playback) && !isTablet && (
        <IconButton
          icon="maximize"
          label={t('enterFullScreen')}
          onPress={rotationLock.toggle}
          style={styles.fullScreenButton}
        />
      )}
    </ControlsOverlay>
  );
}

/** What is below the picture in portrait. */
export function PortraitDetails(): ReactNode {
  const { t } = useTranslation('player');
  const insets = useSafeAreaInsets();
  const actionStyle = useActionButtonStyle();
  const { subject } = usePlayer();
  const { channel, recording, nextEvent } = subject;
  const episodeDetails = joinDetails(recording?.episode, recording?.subtitle);
  return (
    <>
      <ScrollView
        bounces={false}
        style={channel && styles.aboveList}
        contentContainerStyle={[
          styles.details,
          !channel && { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Heading subject={subject} />
        <Timeline />
        {nextEvent && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {t('next', { title: formatTitle(nextEvent) })}
          </AppText>
        )}
        <View style={styles.actions}>
          <PlayerActions style={actionStyle} />
        </View>
        {episodeDetails ? (
          <AppText variant="rowTitle" style={styles.episode}>
            {episodeDetails}
          </AppText>
        ) : null}
        {recording?.description ? (
          <AppText color="textBody">{recording.description}</AppText>
        ) : null}
      </ScrollView>
      {channel && <ChannelList playingUuid={channel.uuid} />}
    </>
  );
}

const styles = StyleSheet.create({
  fullScreenButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  aboveList: {
    flexGrow: 0,
    maxHeight: '40%',
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  details: { gap: spacing.xs, padding: sizes.gutter },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  episode: { marginTop: spacing.lg },
});
