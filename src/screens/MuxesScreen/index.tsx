import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { NoPermissionState } from '@/components/NoPermissionState';
import { PaneSkeleton } from '@/components/programme/PaneSkeleton';
import { SearchField } from '@/components/SearchField';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { DetailHeader } from '@/layouts/DetailHeader';
import { Screen } from '@/layouts/Screen';
import { ScrollingContent } from '@/layouts/ScrollingContent';
import { SplitView } from '@/layouts/SplitView';
import { isFirstLoadPending } from '@/store/cachedList';
import { selectCanBrowseMuxes, selectMux, selectMuxList } from '@/store/muxes/selectors';
import { muxesClosed, muxesOpened, muxesRefreshRequested } from '@/store/muxes/slice';
import { colors, spacing } from '@/themes';

import { EmptyMuxList } from './EmptyMuxList';
import { MuxDetail } from './MuxDetail';
import { MuxList } from './MuxList';
import { useMuxItems } from './useMuxItems';

const REFRESH_ACTIONS = [muxesRefreshRequested];

export function MuxesScreen(): ReactNode {
  const { t } = useTranslation('muxes');
  const dispatch = useAppDispatch();
  const canBrowseMuxes = useAppSelector(selectCanBrowseMuxes);

  useEffect(() => {
    dispatch(muxesOpened());
    return () => {
      dispatch(muxesClosed());
    };
  }, [dispatch]);

  if (canBrowseMuxes) {
    return <MuxBrowser />;
  }
  return (
    <Screen>
      <DetailHeader title={t('title')} />
      <ScrollingContent>
        <NoPermissionState title={t('noPermission.title')} message={t('noPermission.message')} />
      </ScrollingContent>
    </Screen>
  );
}

function MuxBrowser(): ReactNode {
  const { t } = useTranslation(['muxes', 'common']);
  const navigation = useNavigation();
  const { isWide } = useBreakpoint();
  const { items: allMuxes, fetchTime, isRefreshing, failure } = useAppSelector(selectMuxList);
  const { refresh, refreshControl } = useRefreshControl(isRefreshing, REFRESH_ACTIONS);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText).trim();
  const { items, firstMux, setNetworkExpanded } = useMuxItems(query);
  const [selectedUuid, setSelectedUuid] = useState('');
  const selectedMux = useAppSelector(state => selectMux(state, selectedUuid)) ?? firstMux;

  const playMux = useCallback(
    (uuid: string) => {
      setSelectedUuid(uuid);
      navigation.navigate('PlaySheet', { target: { kind: 'mux', uuid } });
    },
    [navigation],
  );

  const hasData = fetchTime !== undefined;
  const isLoading = useAppSelector(state => isFirstLoadPending(selectMuxList(state)));
  const detail = selectedMux && <MuxDetail mux={selectedMux} onPlay={playMux} />;
  return (
    <SplitView
      detail={isLoading ? <PaneSkeleton /> : detail}
      isSinglePane={!isLoading && allMuxes.length === 0}
    >
      <DetailHeader title={t('title')}>
        {isRefreshing && hasData && (
          <ActivityIndicator
            color={colors.textMuted}
            aria-label={t('common:refreshing')}
            style={styles.spinner}
          />
        )}
      </DetailHeader>
      {hasData && (
        <ConnectionBanner fetchTime={fetchTime} refreshFailure={failure} onRetry={refresh} />
      )}
      {(isLoading || allMuxes.length > 0) && (
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
      {/* The key starts the results of each search at the top. */}
      <MuxList
        key={query}
        items={items}
        selectedUuid={isWide ? selectedMux?.uuid : undefined}
        emptyState={<EmptyMuxList onClearSearch={() => setSearchText('')} onRefresh={refresh} />}
        isSearching={query !== ''}
        refreshControl={refreshControl}
        onSetExpanded={setNetworkExpanded}
        onSelectMux={isWide ? setSelectedUuid : undefined}
        onPlayMux={playMux}
      />
    </SplitView>
  );
}

const styles = StyleSheet.create({
  spinner: { marginRight: spacing.md },
});
