import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, StyleSheet } from 'react-native';

import { SEARCHABLE_LIST_PROPS } from '@/components/searchableListProps';
import { SectionLabel } from '@/components/SectionLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useListPadding } from '@/layouts/Screen';
import type { Recording } from '@/models/recording';
import {
  groupByDay,
  groupBySeries,
  type RecordingGrouping,
  type RecordingListItem,
  type RecordingSegment,
} from '@/models/recordingSections';

import { ContinueWatchingRail } from './ContinueWatchingRail';
import { EmptySegment } from './EmptySegment';
import { RecordingRow } from './RecordingRow';
import { SeriesRow } from './SeriesRow';
import { SeriesRules } from './SeriesRules';
import { useColumnCount } from './useColumnCount';

interface RecordingListProps {
  segment: RecordingSegment;
  recordings: Recording[];
  grouping: RecordingGrouping;
  filterText: string;
  onClearFilter: () => void;
  selectedUuid: string | undefined;
  /** Present beside a detail pane. */
  onSelect: ((uuid: string) => void) | undefined;
  refreshControl: ReactElement<RefreshControlProps>;
}

export function RecordingList({
  segment,
  recordings,
  grouping,
  filterText,
  onClearFilter,
  selectedUuid,
  onSelect,
  refreshControl,
}: RecordingListProps): ReactNode {
  const { t } = useTranslation('recordings');
  const { formatDay } = useFormatters();
  const columnCount = useColumnCount(grouping);
  const listPadding = useListPadding();
  const listRef = useRef<FlashListRef<RecordingListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterText, grouping]);

  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const items = useMemo(
    () =>
      grouping === 'series' ? groupBySeries(recordings, expandedKeys) : groupByDay(recordings),
    [grouping, recordings, expandedKeys],
  );
  const toggleSeries = useCallback((key: string) => {
    setExpandedKeys(keys =>
      keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key],
    );
  }, []);

  const renderItem = useCallback<ListRenderItem<RecordingListItem>>(
    ({ item }) => {
      switch (item.kind) {
        case 'runningHeading':
          return <SectionLabel title={t('recordingNow')} />;
        case 'dayHeading':
          return <SectionLabel title={formatDay(item.dayStart)} />;
        case 'series':
          return (
            <SeriesRow
              recordings={item.recordings}
              isExpanded={item.isExpanded}
              onPress={() => toggleSeries(item.key)}
            />
          );
        case 'recording':
          return (
            <RecordingRow
              recording={item.recording}
              context={item.context}
              isSelected={item.key === selectedUuid}
              onSelect={onSelect}
            />
          );
      }
    },
    [t, formatDay, toggleSeries, selectedUuid, onSelect],
  );

  // The no-match message stays at the top, where the keyboard does not cover it.
  const isMessageCentred = items.length === 0 && filterText === '';
  return (
    <FlashList
      {...SEARCHABLE_LIST_PROPS}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      numColumns={columnCount}
      overrideItemLayout={setItemSpan}
      ListHeaderComponent={
        <>
          {segment === 'upcoming' && <SeriesRules filterText={filterText} />}
          {segment === 'finished' && filterText === '' && <ContinueWatchingRail />}
          {grouping === 'series' && items.length > 0 && (
            <SectionLabel title={t('grouping.seriesHeading')} />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptySegment segment={segment} filterText={filterText} onClearFilter={onClearFilter} />
      }
      refreshControl={refreshControl}
      contentContainerStyle={[listPadding, isMessageCentred && styles.filling]}
    />
  );
}

function getItemKey(item: RecordingListItem): string {
  return item.key;
}

function getItemType(item: RecordingListItem): string {
  return item.kind;
}

function setItemSpan(
  layout: { span?: number },
  item: RecordingListItem,
  _index: number,
  columnCount: number,
): void {
  layout.span = item.kind === 'recording' ? 1 : columnCount;
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
});
