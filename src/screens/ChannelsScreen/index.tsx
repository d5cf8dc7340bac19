import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelSchedule } from '@/components/channel/ChannelSchedule';
import { EmptyChannelList } from '@/components/channel/EmptyChannelList';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { IconButton } from '@/components/IconButton';
import { PaneSkeleton } from '@/components/programme/PaneSkeleton';
import { SearchField } from '@/components/SearchField';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppSelector } from '@/hooks/useStore';
import { useTextSearch } from '@/hooks/useTextSearch';
import { SplitView } from '@/layouts/SplitView';
import { TabHeader } from '@/layouts/TabHeader';
import { createChannelSearch } from '@/models/channel';
import {
  selectChannel,
  selectChannelList,
  selectFilteredChannels,
  selectIsLoadingChannels,
} from '@/store/channels/selectors';
import { channelsRefreshRequested } from '@/store/channels/slice';
import { guideRefreshRequested } from '@/store/guide/slice';
import { recordingsRefreshRequested } from '@/store/recordings/slice';

import { ChannelList } from './ChannelList';
import { ChannelListSkeleton } from './ChannelListSkeleton';

const REFRESH_ACTIONS = [
  channelsRefreshRequested,
  guideRefreshRequested,
  recordingsRefreshRequested,
];

export function ChannelsScreen(): ReactNode {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { isWide } = useBreakpoint();
  const {
    items: allChannels,
    fetchTime,
    isRefreshing,
    failure,
  } = useAppSelector(selectChannelList);
  const isLoading = useAppSelector(selectIsLoadingChannels);
  const { refresh, refreshControl } = useRefreshControl(isRefreshing, REFRESH_ACTIONS);

  // Undefined while the search field is closed. A search covers every channel, whatever the filter.
  const [searchText, setSearchText] = useState<string>();
  const isSearching = searchText !== undefined;
  const deferredText = useDeferredValue(searchText ?? '');
  const query = isSearching ? deferredText : undefined;
  const filteredChannels = useAppSelector(selectFilteredChannels);
  const channels = useTextSearch(createChannelSearch, allChannels, query) ?? filteredChannels;

  const [selectedUuid, setSelectedUuid] = useState('');
  const selectedChannel =
    useAppSelector(state => selectChannel(state, selectedUuid)) ?? channels[0];
  const openChannel = useCallback(
    (channelUuid: string) => {
      setSelectedUuid(channelUuid);
      if (!isWide) {
        navigation.navigate('ChannelDetail', { channelUuid });
      }
    },
    [isWide, navigation],
  );

  const schedule = selectedChannel && (
    <ChannelSchedule key={selectedChannel.uuid} channel={selectedChannel} isPane />
  );
  const hasData = fetchTime !== undefined;
  return (
    <SplitView
      detail={isLoading ? <PaneSkeleton /> : schedule}
      isSinglePane={!isLoading && allChannels.length === 0}
    >
      <TabHeader title={t('title')} isRefreshing={isRefreshing && hasData}>
        {allChannels.length > 0 && (
          <IconButton
            icon={isSearching ? 'x' : 'search'}
            label={t(isSearching ? 'closeSearch' : 'search')}
            onPress={() => setSearchText(isSearching ? undefined : '')}
          />
        )}
      </TabHeader>
      {isSearching && (
        <SearchField
          label={t('searchField')}
          value={searchText}
          onChangeText={setSearchText}
          onClose={() => setSearchText(undefined)}
          autoFocus
        />
      )}
      <ChannelList
        channels={channels}
        selectedUuid={isWide ? selectedChannel?.uuid : undefined}
        renderBanner={guideFailure =>
          hasData && (
            <ConnectionBanner
              fetchTime={fetchTime}
              refreshFailure={failure ?? guideFailure}
              onRetry={refresh}
            />
          )
        }
        hasFilters={!isSearching && allChannels.length > 0}
        emptyState={
          <EmptyChannelList
            skeleton={<ChannelListSkeleton />}
            isSearching={isSearching}
            onClearSearch={() => setSearchText('')}
            onRefresh={refresh}
          />
        }
        isSearching={isSearching}
        refreshControl={refreshControl}
        onOpenChannel={openChannel}
      />
    </SplitView>
  );
}
