import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { ChannelFilterChips } from '@/components/ChannelFilterChips';
import { ChannelLogo } from '@/components/ChannelLogo';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LiveProgressBar } from '@/components/ProgressBar';
import { SelectableRow } from '@/components/SelectableRow';
import { Touchable } from '@/components/Touchable';
import { useNowAndNextWindow } from '@/hooks/useGuideWindow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useVisibleChannels } from '@/hooks/useVisibleChannels';
import { type Channel, formatChannelLabel, formatChannelNumber } from '@/models/channel';
import { selectChannelFilter, selectFilteredChannels } from '@/store/channels/selectors';
import { selectCurrentEvent } from '@/store/guide/selectors';
import { playbackActions } from '@/store/playback/slice';
import { sizes, spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';

interface ChannelListProps {
  playingUuid: string;
  onChoose?: () => void;
}

/** The channels of the current filter. It opens at the one that is playing. */
export function ChannelList({ playingUuid, onChoose }: ChannelListProps): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const filter = useAppSelector(selectChannelFilter);
  const channels = useAppSelector(selectFilteredChannels);
  const { visibleUuids, neighbourUuids, setVisibleRows } = useVisibleChannels(channels);
  useNowAndNextWindow(visibleUuids, neighbourUuids);
  const playingIndex = channels.findIndex(({ uuid }) => uuid === playingUuid);

  function chooseChannel({ uuid }: Channel): void {
    if (uuid !== playingUuid) {
      dispatch(playbackActions.channelChanged(uuid));
    }
    onChoose?.();
  }

  return (
    <View style={styles.container}>
      <ChannelFilterChips />
      <FlashList
        key={filter.kind === 'tag' ? filter.uuid : filter.kind}
        data={channels}
        keyExtractor={({ uuid }) => uuid}
        initialScrollIndex={playingIndex > 1 ? playingIndex - 1 : undefined}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleRows(viewableItems[0]?.index ?? 0, viewableItems.at(-1)?.index ?? 0)
        }
        renderItem={({ item }) => (
          <ChannelRow
            channel={item}
            isPlaying={item.uuid === playingUuid}
            onPress={chooseChannel}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="tv" title={t('noChannels')} message={t('noChannelsHint')} />
        }
      />
    </View>
  );
}

interface ChannelRowProps {
  channel: Channel;
  isPlaying: boolean;
  onPress: (channel: Channel) => void;
}

function ChannelRow({ channel, isPlaying, onPress }: ChannelRowProps): ReactNode {
  const { t } = useTranslation('player');
  const event = useAppSelector(state => selectCurrentEvent(state, channel.uuid));
  const number = formatChannelNumber(channel.number);
  return (
    <SelectableRow isSelected={isPlaying}>
      <Touchable
        label={t('watchChannel', { name: channel.name })}
        accessibilityHint={event && formatTitle(event)}
        aria-selected={isPlaying}
        feedback="highlight"
        onPress={() => onPress(channel)}
        style={styles.row}
      >
        <ChannelLogo channel={channel} width={56} />
        <View style={styles.text}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {event ? formatChannelLabel(channel) : number}
          </AppText>
          <AppText variant="rowTitle" numberOfLines={1}>
            {event ? formatTitle(event) : channel.name}
          </AppText>
          {event && <LiveProgressBar range={event} style={styles.progress} />}
        </View>
        <View style={styles.indicator}>{isPlaying && <Icon name="audio-lines" size={20} />}</View>
      </Touchable>
    </SelectableRow>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xs },
  row: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  progress: { maxWidth: 280, marginTop: 6 },
  indicator: { width: 20 },
});
