import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { type RefreshControlProps, StyleSheet } from 'react-native';

import { SEARCHABLE_LIST_PROPS } from '@/components/searchableListProps';
import { useListPadding } from '@/layouts/Screen';
import type { MuxListItem } from '@/models/muxNetwork';

import { MuxRow } from './MuxRow';
import { NetworkRow } from './NetworkRow';

interface MuxListProps {
  items: MuxListItem[];
  selectedUuid: string | undefined;
  emptyState: ReactElement;
  /** Keeps `emptyState` at the top, because the keyboard covers the centre. */
  isSearching: boolean;
  refreshControl: ReactElement<RefreshControlProps>;
  onSetExpanded: (networkUuid: string, isExpanded: boolean) => void;
  onSelectMux: ((uuid: string) => void) | undefined;
  onPlayMux: (uuid: string) => void;
}

export function MuxList({
  items,
  selectedUuid,
  emptyState,
  isSearching,
  refreshControl,
  onSetExpanded,
  onSelectMux,
  onPlayMux,
}: MuxListProps): ReactNode {
  const listPadding = useListPadding();
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<MuxListItem>) =>
      item.kind === 'network' ? (
        <NetworkRow
          network={item.network}
          isExpanded={item.isExpanded}
          onSetExpanded={onSetExpanded}
        />
      ) : (
        <MuxRow
          mux={item.mux}
          isSelected={item.mux.uuid === selectedUuid}
          onSelect={onSelectMux}
          onPlay={onPlayMux}
        />
      ),
    [onPlayMux, onSelectMux, onSetExpanded, selectedUuid],
  );
  return (
    <FlashList
      {...SEARCHABLE_LIST_PROPS}
      data={items}
      keyExtractor={getItemKey}
      getItemType={item => item.kind}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerStyle={[listPadding, !isSearching && styles.flexGrow]}
    />
  );
}

function getItemKey(item: MuxListItem): string {
  return item.kind === 'network' ? `network/${item.network.uuid}` : item.mux.uuid;
}

const styles = StyleSheet.create({
  flexGrow: { flexGrow: 1 },
});
