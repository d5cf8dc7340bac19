import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LiveProgressBar } from '@/components/ProgressBar';
import { RecordingIndicator } from '@/components/RecordingIndicator';
import { SelectableRow } from '@/components/SelectableRow';
import { SkeletonBlock } from '@/components/SkeletonRows';
import { Touchable } from '@/components/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { type Channel, formatChannelLabel } from '@/models/channel';
import {
  selectCurrentEvent,
  selectIsCurrentBlockLoaded,
  selectNextEvent,
} from '@/store/guide/selectors';
import { selectIsFavourite } from '@/store/preferences/selectors';
import { selectEventRecording } from '@/store/recordings/selectors';
import { sizes, spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { usePlayChannel } from './usePlayChannel';

export const CHANNEL_ROW_HEIGHT = 82;

interface ChannelRowProps {
  channel: Channel;
  isSelected: boolean;
  hasGuideFailed: boolean;
  onOpen: (channelUuid: string) => void;
}

export const ChannelRow = memo(function ChannelRow({
  channel,
  isSelected,
  hasGuideFailed,
  onOpen,
}: ChannelRowProps): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const { formatTime } = useFormatters();
  const { hasLargeText } = useBreakpoint();
  const { uuid } = channel;
  const playback = usePlayChannel(uuid);
  const event = useAppSelector(state => selectCurrentEvent(state, uuid));
  const nextEvent = useAppSelector(state => selectNextEvent(state, uuid));
  const isGuideLoaded = useAppSelector(state => selectIsCurrentBlockLoaded(state, uuid));
  const isFavourite = useAppSelector(state => selectIsFavourite(state, uuid));
  const status = useAppSelector(state => event && selectEventRecording(state, event)?.status);
  const channelLabel = formatChannelLabel(channel);
  const title = event ? formatTitle(event) : t('common:noGuide');
  const caption = nextEvent
    ? `${formatTime(nextEvent.start)} ${formatTitle(nextEvent)}`
    : event && t('common:until', { time: formatTime(event.stop) });

  return (
    <SelectableRow isSelected={isSelected}>
      <Touchable
        label={joinDetails(channelLabel, event && title, status && t('common:recording'))}
        accessibilityHint={caption}
        aria-selected={isSelected}
        accessibilityActions={[{ name: 'longpress', label: t('playOptions') }]}
        onAccessibilityAction={playback.openPlaySheet}
        feedback="highlight"
        onPress={() => onOpen(uuid)}
        onLongPress={playback.openPlaySheet}
        style={styles.main}
      >
        <ChannelLogo channel={channel} />
        <View style={styles.details}>
          <View style={styles.line}>
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.shrinking}>
              {channelLabel}
            </AppText>
            {isFavourite && <Icon name="star" size={11} color="warning" />}
          </View>
          {!isGuideLoaded && !hasGuideFailed ? (
            <View style={styles.skeleton}>
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="45%" height={10} />
            </View>
          ) : (
            <View style={styles.line}>
              <AppText
                variant={event ? 'rowTitle' : 'body'}
                color={event ? 'text' : 'textMuted'}
                numberOfLines={hasLargeText ? 2 : 1}
                style={styles.shrinking}
              >
                {title}
              </AppText>
              <RecordingIndicator status={status} />
            </View>
          )}
          {caption && (
            <View style={styles.line}>
              {event && <LiveProgressBar range={event} style={styles.progress} />}
              <AppText
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                style={styles.shrinking}
              >
                {caption}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="play"
        size={20}
        label={t('play', { name: channel.name })}
        disabled={playback.isDisabled}
        onPress={playback.play}
        style={styles.playButton}
      />
    </SelectableRow>
  );
});

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: CHANNEL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.xs },
  progress: { width: 56, marginRight: 2 },
  playButton: { width: 56, height: 64 },
});
