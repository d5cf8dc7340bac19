import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/AppText';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { Rail } from '@/components/Rail';
import { useEventQuery } from '@/hooks/useEventQuery';
import { useAppSelector } from '@/hooks/useStore';
import { useListPadding } from '@/layouts/Screen';
import type { EpgEvent } from '@/models/epgEvent';
import type { EventQuery } from '@/models/eventQuery';
import { type GenreGroup, groupByGenre, sortByChannel } from '@/models/onNow';
import { selectChannels } from '@/store/channels/selectors';
import { selectUnendedEvents } from '@/store/search/selectors';
import { sizes, spacing } from '@/themes';

import { OnNowCard } from './OnNowCard';
import { SkeletonRails } from './SkeletonRails';

const RUNNING_QUERY: EventQuery = { kind: 'running' };

interface OnNowProps {
  /** Scrolls with the rails. */
  header?: ReactNode;
  /** False when the pane beside it already has the connection banner. */
  hasBanner?: boolean;
}

/** Rails of the running events, by genre. */
export function OnNow({ header, hasBanner = true }: OnNowProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const listPadding = useListPadding();
  const listRef = useRef<FlatList<GenreGroup>>(null);
  useScrollToTop(listRef);
  const { result, failure, isLoading, refresh, refreshControl, revalidate } =
    useEventQuery(RUNNING_QUERY);
  const events = useAppSelector(state => selectUnendedEvents(state, result), shallowEqual);
  const channels = useAppSelector(selectChannels);
  const groups = useMemo(() => groupByGenre(sortByChannel(events, channels)), [events, channels]);

  const endedCount = (result?.events.length ?? 0) - events.length;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (endedCount > 0 && isFocused) {
      revalidate();
    }
  }, [endedCount, isFocused, revalidate]);

  function renderEmptyState(): ReactNode {
    if (!result) {
      return failure ? <FailureState failure={failure} onRetry={refresh} /> : <SkeletonRails />;
    }
    const message = t(result.isFromCache ? 'onNow.emptyCache' : 'onNow.emptyGuide');
    return (
      <EmptyState
        icon="tv"
        title={t('onNow.emptyTitle')}
        message={message}
        action={{
          title: t('common:refresh'),
          icon: 'rotate-cw',
          isPending: isLoading,
          onPress: refresh,
        }}
      />
    );
  }

  const otherTitle = t(groups.length > 1 ? 'onNow.otherGenres' : 'onNow.allChannels');
  return (
    <>
      {hasBanner && (
        <ConnectionBanner
          fetchTime={result?.fetchTime}
          refreshFailure={result && failure}
          onRetry={refresh}
        />
      )}
      <FlatList
        ref={listRef}
        data={groups}
        keyExtractor={({ genre }) => genre ?? 'none'}
        renderItem={({ item }) => (
          <Rail
            title={item.genre ? t(`common:genres.${item.genre}`) : otherTitle}
            items={item.events}
            getKey={getEventKey}
            renderCard={event => <OnNowCard event={event} />}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            <AppText role="heading" variant="heading" style={styles.heading}>
              {t('onNow.title')}
            </AppText>
          </>
        }
        ListEmptyComponent={<View style={styles.content}>{renderEmptyState()}</View>}
        initialNumToRender={4}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, listPadding]}
      />
    </>
  );
}

function getEventKey({ eventId }: EpgEvent): string {
  return String(eventId);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { paddingHorizontal: sizes.gutter, paddingTop: spacing.lg },
});
