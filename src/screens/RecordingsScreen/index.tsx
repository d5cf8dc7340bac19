import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { FailureState } from '@/components/FailureState';
import { NoPermissionState } from '@/components/NoPermissionState';
import { PaneSkeleton } from '@/components/programme/PaneSkeleton';
import { RecordingDetails } from '@/components/recording/RecordingDetails';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFocusActions } from '@/hooks/useFocusActions';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppSelector } from '@/hooks/useStore';
import { useTextSearch } from '@/hooks/useTextSearch';
import { Screen, useListPadding } from '@/layouts/Screen';
import { ScrollingContent } from '@/layouts/ScrollingContent';
import { SplitView } from '@/layouts/SplitView';
import { TabHeader } from '@/layouts/TabHeader';
import { createRecordingSearch } from '@/models/recordingSearch';
import type { RecordingSegment } from '@/models/recordingSections';
import { isFirstLoadPending } from '@/store/cachedList';
import {
  selectRecordingList,
  selectRecordingSegments,
  selectSeriesRuleList,
} from '@/store/recordings/selectors';
import {
  recordingsRefreshRequested,
  recordingsScreenBlurred,
  recordingsScreenFocused,
} from '@/store/recordings/slice';
import type { RootState } from '@/store/rootReducer';
import { selectActiveServer } from '@/store/servers/selectors';
import { selectSettings } from '@/store/settings/selectors';

import { RecordingList } from './RecordingList';
import { RecordingListSkeleton } from './RecordingListSkeleton';
import { RecordingsHeader } from './RecordingsHeader';
import { SegmentTabs } from './SegmentTabs';

export function RecordingsScreen(): ReactNode {
  const { t } = useTranslation(['recordings', 'navigation']);
  // The rights are unknown until the first connection.
  const isForbidden = useAppSelector(
    state => selectActiveServer(state)?.info?.rights.canRecord === false,
  );

  useFocusActions(recordingsScreenFocused, recordingsScreenBlurred);

  if (!isForbidden) {
    return <RecordingBrowser />;
  }
  return (
    <Screen>
      <TabHeader title={t('navigation:Recordings')} />
      <ConnectionBanner />
      <ScrollingContent>
        <NoPermissionState
          title={t('empty.noPermission.title')}
          message={t('empty.noPermission.message')}
        />
      </ScrollingContent>
    </Screen>
  );
}

function RecordingBrowser(): ReactNode {
  const { isWide } = useBreakpoint();
  const listPadding = useListPadding();
  const { items, fetchTime, failure, isRefreshing } = useAppSelector(selectRecordingList);
  const { refresh, refreshControl } = useRefreshControl(isRefreshing, [recordingsRefreshRequested]);
  const ruleFailure = useAppSelector(state => selectSeriesRuleList(state).failure);
  const isLoaded = fetchTime !== undefined;
  const isLoading = useAppSelector(state => isFirstLoadPending(selectRecordingList(state)));

  const defaultSegment = useAppSelector(selectDefaultSegment);
  const [segment, setSegment] = useState<RecordingSegment>();
  if (isLoaded && segment === undefined) {
    setSegment(defaultSegment);
  }
  const activeSegment = segment ?? defaultSegment;
  const grouping = useAppSelector(state => selectSettings(state).recordingGrouping ?? 'date');
  const [filterText, setFilterText] = useState('');
  const query = useDeferredValue(filterText).trim();
  const allSegments = useAppSelector(selectRecordingSegments);
  const segments =
    useTextSearch(createRecordingSearch, allSegments, query || undefined) ?? allSegments;
  const recordings = segments[activeSegment];

  const [selectedUuid, setSelectedUuid] = useState<string>();
  const selected = recordings.find(({ uuid }) => uuid === selectedUuid) ?? recordings[0];

  const details = selected && (
    <ScrollView key={selected.uuid} contentContainerStyle={listPadding}>
      <RecordingDetails recording={selected} layout="stack" onMoved={setSelectedUuid} />
    </ScrollView>
  );
  return (
    <SplitView
      detail={isLoading ? <PaneSkeleton /> : details}
      isSinglePane={!isLoading && items.length === 0}
    >
      <RecordingsHeader
        isRefreshing={isRefreshing && isLoaded}
        filterText={filterText}
        onFilterChange={setFilterText}
        grouping={activeSegment === 'finished' && recordings.length > 0 ? grouping : undefined}
      />
      {isLoaded && (
        <ConnectionBanner
          fetchTime={fetchTime}
          refreshFailure={failure ?? (activeSegment === 'upcoming' ? ruleFailure : undefined)}
          onRetry={refresh}
        />
      )}
      <SegmentTabs
        activeSegment={activeSegment}
        segments={isLoaded ? segments : undefined}
        onSelect={setSegment}
      />
      {isLoaded && (
        <RecordingList
          key={activeSegment}
          segment={activeSegment}
          recordings={recordings}
          grouping={activeSegment === 'finished' ? grouping : 'date'}
          filterText={filterText.trim()}
          onClearFilter={() => setFilterText('')}
          selectedUuid={isWide ? selected?.uuid : undefined}
          onSelect={isWide ? setSelectedUuid : undefined}
          refreshControl={refreshControl}
        />
      )}
      {!isLoaded && failure && (
        <ScrollingContent>
          <FailureState failure={failure} isRetrying={isRefreshing} onRetry={refresh} />
        </ScrollingContent>
      )}
      {isLoading && <RecordingListSkeleton grouping={grouping} />}
    </SplitView>
  );
}

function selectDefaultSegment(state: RootState): RecordingSegment {
  const { finished, upcoming } = selectRecordingSegments(state);
  return finished.length === 0 && upcoming.length > 0 ? 'upcoming' : 'finished';
}
