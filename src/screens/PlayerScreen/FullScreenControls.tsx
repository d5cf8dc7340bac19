import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { ChannelPanel } from './ChannelPanel';
import { ControlsOverlay } from './ControlsOverlay';
import { PlayerActions } from './PlayerActions';
import { usePlayer } from './PlayerContext';
import { StageContent } from './StageContent';
import { Timeline } from './Timeline';
import { TopBar } from './TopBar';
import { usePlayerLayout } from './usePlayerLayout';

export function FullScreenControls(): ReactNode {
  const { t } = useTranslation('player');
  const { overlayPadding, isDense } = usePlayerLayout();
  const { playback, subject } = usePlayer();
  const [isChannelPanelOpen, setIsChannelPanelOpen] = useState(false);
  const { channel, recording, nextEvent } = subject;

  if (isChannelPanelOpen && channel) {
    return <ChannelPanel playingUuid={channel.uuid} onClose={() => setIsChannelPanelOpen(false)} />;
  }
  return (
    <ControlsOverlay style={overlayPadding}>
      <TopBar />
      <StageContent />
      {!(isDense && playback.failure) && (
        <View style={styles.timeline}>
          <Timeline />
        </View>
      )}
      <View style={styles.actions}>
        {!isDense && (
          <AppText variant="caption" numberOfLines={1} style={styles.details}>
            {nextEvent
              ? t('next', { title: formatTitle(nextEvent) })
              : joinDetails(recording?.episode, recording?.subtitle)}
          </AppText>
        )}
        <PlayerActions variant="plain" />
        {channel && (
          <Button
            title={t('channels')}
            icon="list"
            variant="plain"
            isSmall
            onPress={() => setIsChannelPanelOpen(true)}
          />
        )}
      </View>
    </ControlsOverlay>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  details: { flex: 1, paddingHorizontal: spacing.md },
});
