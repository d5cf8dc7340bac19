import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { useAppSelector } from '@/hooks/useStore';
import type { StreamTarget } from '@/models/stream';
import { selectChannel } from '@/store/channels/selectors';
import { selectRecordedSeconds } from '@/store/recordings/selectors';
import { colors, spacing } from '@/themes';
import { formatPosition } from '@/utils/formatPosition';
import { joinDetails } from '@/utils/text';

import { Backdrop } from './Backdrop';
import { usePlayerLayout } from './usePlayerLayout';
import { usePlayerSubject } from './usePlayerSubject';

interface ResumePromptProps {
  target: StreamTarget;
  resumeSeconds: number;
  onChoose: (startSeconds: number) => void;
}

export function ResumePrompt({ target, resumeSeconds, onChoose }: ResumePromptProps): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const navigation = useNavigation();
  const { overlayPadding, isPortrait, isTablet, isDense } = usePlayerLayout();
  const { title, origin, recording } = usePlayerSubject(target);
  const channel = useAppSelector(state => recording && selectChannel(state, recording.channelUuid));
  const recordedSeconds = useAppSelector(
    state => recording && selectRecordedSeconds(state, recording),
  );
  const episodeDetails = joinDetails(recording?.episode, recording?.subtitle);
  return (
    <View style={styles.screen}>
      {!isPortrait && <Backdrop programme={recording} />}
      <View style={[styles.overlay, overlayPadding]}>
        <IconButton icon="x" label={t('closePlayer')} size={24} onPress={navigation.goBack} />
        <ScrollView
          bounces={false}
          contentContainerStyle={[
            styles.content,
            isPortrait ? styles.portrait : styles.landscape,
            !isPortrait && !isDense && styles.narrow,
          ]}
        >
          {isPortrait && !isDense && (
            <Artwork programme={recording} channel={channel} style={styles.artwork} />
          )}
          <AppText color="textBody">{origin}</AppText>
          <AppText role="heading" variant={isTablet ? 'display' : 'title'} numberOfLines={3}>
            {title}
          </AppText>
          {episodeDetails ? <AppText color="textBody">{episodeDetails}</AppText> : null}
          {recordedSeconds !== undefined && (
            <ProgressBar
              fraction={Math.min(resumeSeconds / recordedSeconds, 1)}
              style={styles.progress}
            />
          )}
          <View style={styles.actions}>
            <Button
              title={t('common:resumeFrom', { position: formatPosition(resumeSeconds) })}
              icon="play"
              variant="primary"
              onPress={() => onChoose(resumeSeconds)}
              style={styles.action}
            />
            <Button
              title={t('common:startOver')}
              icon="rotate-ccw"
              onPress={() => onChoose(0)}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, backgroundColor: colors.videoScrim },
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
  },
  portrait: { justifyContent: 'center' },
  landscape: { justifyContent: 'flex-end' },
  narrow: { maxWidth: 480 },
  artwork: { marginBottom: spacing.lg },
  progress: { marginVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
