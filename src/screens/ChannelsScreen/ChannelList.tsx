import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';

import { ChannelFilterChips } from '@/components/ChannelFilterChips';
import { SEARCHABLE_LIST_PROPS } from '@/components/searchableListProps';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useNowAndNextWindow } from '@/hooks/useGuideWindow';
import { useVisibleChannels } from '@/hooks/useVisibleChannels';
import { useListPadding } from '@/layouts/Screen';
import type { Channel } from '@/models/channel';
import type { Failure } from '@/models/failure';
import { spacing } from '@/themes';

import { ChannelRow } from './ChannelRow';
import { RecentChannelsRail } from './RecentChannelsRail';

interface ChannelListProps {
  channels: Channel[];
  selectedUuid: string | undefined;
  /** `guideFailure` is that of the request for the programmes on the visible rows. */
  renderBanner: (guideFailure: Failure | undefined) => ReactNode;
  /** Shows the rail and the filter chips above the rows. */
  hasFilters: boolean;
  emptyState: ReactElement;
  /** Keeps `emptyState` at the top, because the keyboard covers the centre. */
  isSearching: boolean;
  refreshControl: ReactElement<RefreshControlProps>;
  onOpenChannel: (channelUuid: string) => void;
}

export function ChannelList({
  channels,
  selectedUuid,
  renderBanner,
  hasFilters,
  emptyState,
  isSearching,
  refreshControl,
  onOpenChannel,
}: ChannelListProps): ReactNode {
  const { isWide, isShort } = useBreakpoint();
  const columnCount = useColumnCount();
  const listPadding = useListPadding();
  const listRef = useRef<FlashListRef<Channel>>(null);
  useScrollToTop(listRef);
  const { visibleUuids, neighbourUuids, setVisibleRows } = useVisibleChannels(channels);
  const guideFailure = useNowAndNextWindow(visibleUuids, neighbourUuids).failure;
  const hasGuideFailed = guideFailure !== undefined;

  // New search results start at the top. The chips are only reachable there anyway.
  const firstUuid = channels[0]?.uuid;
  useEffect(() => {
    if (!hasFilters) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [firstUuid, hasFilters]);

  const trackVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Channel>[] }) => {
      const indices = viewableItems.flatMap(({ index }) => index ?? []);
      if (indices.length > 0) {
        setVisibleRows(Math.min(...indices), Math.max(...indices));
      }
    },
    [setVisibleRows],
  );

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Channel>) => (
      <ChannelRow
        channel={item}
        isSelected={item.uuid === selectedUuid}
        hasGuideFailed={hasGuideFailed}
        onOpen={onOpenChannel}
      />
    ),
    [hasGuideFailed, onOpenChannel, selectedUuid],
  );

  const header = (
    <View style={styles.header}>
      {!isWide && !isShort && <RecentChannelsRail />}
      <ChannelFilterChips />
    </View>
  );

  return (
    <>
      {renderBanner(guideFailure)}
      <FlashList
        {...SEARCHABLE_LIST_PROPS}
        ref={listRef}
        data={channels}
        numColumns={columnCount}
        keyExtractor={channel => channel.uuid}
        renderItem={renderRow}
        onViewableItemsChanged={trackVisibleRows}
        ListHeaderComponent={hasFilters ? header : undefined}
        ListEmptyComponent={emptyState}
        refreshControl={refreshControl}
        contentContainerStyle={[listPadding, !isSearching && styles.flexGrow]}
      />
    </>
  );
}

export function useColumnCount(): number {
  const { isCompact, isWide, hasLargeText } = useBreakpoint();
  return isCompact || isWide || hasLargeText ? 1 : 2;
}

const styles = StyleSheet.create({
  flexGrow: { flexGrow: 1 },
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
});
