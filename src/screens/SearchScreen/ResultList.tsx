import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { SEARCHABLE_LIST_PROPS } from '@/components/searchableListProps';
import { SectionLabel } from '@/components/SectionLabel';
import { MAX_RESULT_COUNT } from '@/configs/search';
import { useFormatters } from '@/hooks/useFormatters';
import type { Refresh } from '@/hooks/useRefreshControl';
import { useAppSelector } from '@/hooks/useStore';
import { useListPadding } from '@/layouts/Screen';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import type { EventQueryResult } from '@/models/eventQuery';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { sizes, spacing } from '@/themes';
import { insertHeadings } from '@/utils/insertHeadings';

import { ResultRow } from './ResultRow';

/** A string is the heading of the events that follow it. */
type ResultItem = string | EpgEvent;

interface ResultListProps extends Pick<Refresh, 'refreshControl'> {
  header: ReactNode;
  result: EventQueryResult;
  /** Sorted by start, without ended events. */
  events: EpgEvent[];
  resultText: string;
  selectedId?: number;
  onOpen: (event: EpgEvent) => void;
}

export function ResultList({
  header,
  result,
  events,
  resultText,
  selectedId,
  refreshControl,
  onOpen,
}: ResultListProps): ReactNode {
  const { t } = useTranslation('search');
  const listPadding = useListPadding();
  const items = useResultItems(events);
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [result.query]);

  const summaryKey = result.isFromCache ? 'cachedCount' : result.isTruncated ? 'cap' : 'count';
  return (
    <FlashList
      {...SEARCHABLE_LIST_PROPS}
      ref={listRef}
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : String(item.eventId))}
      getItemType={item => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel title={item} />
        ) : (
          <ResultRow
            event={item}
            searchText={resultText}
            isSelected={item.eventId === selectedId}
            onPress={onOpen}
          />
        )
      }
      ListHeaderComponent={
        <>
          {header}
          <AppText aria-live="polite" variant="caption" color="textMuted" style={styles.block}>
            {t(`summary.${summaryKey}`, { count: events.length })}
          </AppText>
        </>
      }
      ListFooterComponent={
        result.isTruncated ? (
          <Notice
            tone="info"
            title={t('cap.title', { maxCount: MAX_RESULT_COUNT })}
            message={t('cap.message')}
            style={styles.block}
          />
        ) : null
      }
      refreshControl={refreshControl}
      contentContainerStyle={listPadding}
    />
  );
}

/** Puts the running events under one heading, and the others under their day. */
function useResultItems(events: EpgEvent[]): ResultItem[] {
  const { t } = useTranslation('search');
  const { formatDay } = useFormatters();
  const runningCount = useAppSelector(
    state => events.filter(event => isRunning(event, selectNowSeconds(state))).length,
  );
  return useMemo(
    () =>
      insertHeadings(events, (event, index) =>
        index < runningCount ? t('onNow.title') : formatDay(event.start),
      ),
    [events, formatDay, runningCount, t],
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: sizes.gutter, marginTop: spacing.sm },
});
