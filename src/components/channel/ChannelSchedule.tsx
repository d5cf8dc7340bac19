import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useGuideWindow } from '@/hooks/useGuideWindow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppSelector } from '@/hooks/useStore';
import { useListPadding } from '@/layouts/Screen';
import type { Channel } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import {
  selectChannelGuide,
  selectCurrentBlockStart,
  selectGuideStop,
  selectNextEvent,
} from '@/store/guide/selectors';
import { guideRefreshRequested } from '@/store/guide/slice';
import { spacing } from '@/themes';
import { insertHeadings } from '@/utils/insertHeadings';

import { ConnectionBanner } from '../ConnectionBanner';
import { EmptyState } from '../EmptyState';
import { FailureState } from '../FailureState';
import { SectionLabel } from '../SectionLabel';
import { SkeletonRows } from '../SkeletonRows';
import { ChannelHero } from './ChannelHero';
import { SCHEDULE_ROW_HEIGHT, ScheduleRow } from './ScheduleRow';

interface ChannelScheduleProps {
  channel: Channel;
  /** In a split view, whose list already shows the connection banner. */
  isPane?: boolean;
}

/** The current programme of a channel, and its upcoming events by day. */
export function ChannelSchedule({ channel, isPane = false }: ChannelScheduleProps): ReactNode {
  const { t } = useTranslation('channels');
  const { formatDay } = useFormatters();
  const hasHeroColumn = useBreakpoint().isWide && !isPane;
  const listPadding = useListPadding();
  const start = useAppSelector(selectCurrentBlockStart);
  const stop = useAppSelector(selectGuideStop);
  const areas = useMemo(
    () => [{ channelUuids: [channel.uuid], start, stop }],
    [channel.uuid, start, stop],
  );
  const { isLoading, failure } = useGuideWindow(areas);
  const { refresh, refreshControl } = useRefreshControl(isLoading, [guideRefreshRequested]);
  const guide = useAppSelector(state => selectChannelGuide(state, channel.uuid));
  const nextStart = useAppSelector(
    state => selectNextEvent(state, channel.uuid)?.start ?? Infinity,
  );

  const items = useMemo(() => {
    const upcomingEvents = guide.events.filter(event => event.start >= nextStart);
    return insertHeadings(upcomingEvents, event => formatDay(event.start));
  }, [formatDay, guide.events, nextStart]);

  function renderEmptySchedule(): ReactNode {
    if (failure) {
      return <FailureState failure={failure} onRetry={refresh} />;
    }
    if (isLoading) {
      return (
        <SkeletonRows rowHeight={SCHEDULE_ROW_HEIGHT} leadingSize={{ width: 48, height: 14 }} />
      );
    }
    return (
      <EmptyState
        icon="calendar-off"
        title={t('noSchedule.title')}
        message={t('noSchedule.message')}
      />
    );
  }

  const hero = <ChannelHero channel={channel} isPane={isPane} />;
  const rowInset = isPane && styles.paneInset;
  return (
    <>
      {!isPane && (
        <ConnectionBanner
          fetchTime={guide.blockFetchTimes[start]}
          refreshFailure={items.length > 0 ? failure : undefined}
          onRetry={refresh}
        />
      )}
      <View style={styles.columns}>
        {hasHeroColumn && (
          <ScrollView
            style={styles.column}
            contentContainerStyle={[styles.heroColumn, listPadding]}
          >
            {hero}
          </ScrollView>
        )}
        <View style={styles.column}>
          <FlashList
            data={items}
            keyExtractor={getItemKey}
            getItemType={item => typeof item}
            renderItem={({ item }) => (
              <View style={rowInset}>
                {typeof item === 'string' ? (
                  <SectionLabel title={item} />
                ) : (
                  <ScheduleRow event={item} />
                )}
              </View>
            )}
            ListHeaderComponent={hasHeroColumn ? undefined : hero}
            ListEmptyComponent={<View style={rowInset}>{renderEmptySchedule()}</View>}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={listPadding}
          />
        </View>
      </View>
    </>
  );
}

function getItemKey(item: string | EpgEvent): string {
  return typeof item === 'string' ? item : String(item.eventId);
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  heroColumn: { paddingTop: spacing.lg },
  paneInset: { paddingHorizontal: spacing.lg },
});
