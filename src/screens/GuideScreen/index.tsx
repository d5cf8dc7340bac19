import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyChannelList } from '@/components/channel/EmptyChannelList';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppSelector } from '@/hooks/useStore';
import { Screen } from '@/layouts/Screen';
import { TabHeader } from '@/layouts/TabHeader';
import type { EpgEvent } from '@/models/epgEvent';
import {
  selectChannelList,
  selectIsLoadingChannels,
  selectFilteredChannels,
} from '@/store/channels/selectors';
import { channelsRefreshRequested } from '@/store/channels/slice';
import { selectCurrentEvent } from '@/store/guide/selectors';

import { FilterButton } from './FilterButton';
import { GuidePreview, GuidePreviewSkeleton } from './GuidePreview';
import { GuideSkeleton } from './GuideSkeleton';
import { GuideTimeline } from './GuideTimeline';
import { useGuideNavigation } from './useGuideNavigation';

export function GuideScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const { isWide, isShort } = useBreakpoint();
  const { openEvent } = useGuideNavigation();
  const channels = useAppSelector(selectFilteredChannels);
  const { items, fetchTime, isRefreshing } = useAppSelector(selectChannelList);
  const isLoading = useAppSelector(selectIsLoadingChannels);
  const { refresh } = useRefreshControl(isRefreshing, [channelsRefreshRequested]);

  // Until the user picks a cell, the preview shows what is on the first channel.
  const [pressedEvent, setPressedEvent] = useState<EpgEvent>();
  const pressedChannel = channels.find(channel => channel.uuid === pressedEvent?.channelUuid);
  const hasPreview = isWide && !isShort;
  const previewChannel = hasPreview ? (pressedChannel ?? channels[0]) : undefined;
  const previewEvent = useAppSelector(
    state =>
      previewChannel &&
      (pressedChannel ? pressedEvent : selectCurrentEvent(state, previewChannel.uuid)),
  );

  const hasChannels = channels.length > 0;
  // The preview replaces the header, and a short window needs the height for rows.
  const hasHeader = !(hasChannels || isLoading) || !(isWide || isShort);
  return (
    <Screen>
      {hasHeader && (
        <TabHeader title={t('Guide')} isRefreshing={isRefreshing && fetchTime !== undefined}>
          {items.length > 0 && <FilterButton />}
        </TabHeader>
      )}
      {hasPreview && isLoading && <GuidePreviewSkeleton />}
      {previewChannel && <GuidePreview channel={previewChannel} event={previewEvent} />}
      {hasChannels ? (
        <GuideTimeline
          channels={channels}
          selectedEvent={previewEvent}
          onEventPress={previewChannel ? setPressedEvent : openEvent}
          toolbarAction={!hasHeader && <FilterButton />}
        />
      ) : (
        <>
          {fetchTime !== undefined && <ConnectionBanner fetchTime={fetchTime} />}
          <EmptyChannelList skeleton={<GuideSkeleton />} onRefresh={refresh} />
        </>
      )}
    </Screen>
  );
}
