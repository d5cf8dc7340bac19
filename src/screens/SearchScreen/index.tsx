import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SearchField } from '@/components/SearchField';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useEventQuery } from '@/hooks/useEventQuery';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { SplitView } from '@/layouts/SplitView';
import { TabHeader } from '@/layouts/TabHeader';
import type { EpgEvent } from '@/models/epgEvent';
import { recentSearchAdded } from '@/store/preferences/slice';
import { selectUnendedEvents } from '@/store/search/selectors';

import { EventPane } from './EventPane';
import { OnNow } from './OnNow';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useSearchInput } from './useSearchInput';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(['search', 'navigation']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isWide } = useBreakpoint();
  const input = useSearchInput();
  const search = useEventQuery(input.query, input.debounceMs);
  const events = useAppSelector(state => selectUnendedEvents(state, search.result), shallowEqual);
  const [selectedId, setSelectedId] = useState<number>();
  const selectedEvent = events.find(event => event.eventId === selectedId) ?? events[0];
  const resultQuery = search.result?.query;
  const resultText = resultQuery?.kind === 'search' ? resultQuery.text : '';

  const openEvent = useCallback(
    (event: EpgEvent) => {
      Keyboard.dismiss();
      dispatch(recentSearchAdded(resultText));
      setSelectedId(event.eventId);
      if (!isWide) {
        navigation.navigate('EventDetail', { event });
      }
    },
    [dispatch, isWide, navigation, resultText],
  );

  function submitSearch(): void {
    input.submitValue(input.value);
    if (input.query) {
      dispatch(recentSearchAdded(input.text));
    }
  }

  // On now uses the same endpoint, so it would repeat the failure.
  const hasSearchFailed = search.failure !== undefined && !search.result;
  const detail = selectedEvent ? (
    <EventPane key={selectedEvent.eventId} event={selectedEvent} />
  ) : (
    !hasSearchFailed && <OnNow hasBanner={!input.query} />
  );
  return (
    <SplitView detail={detail}>
      <TabHeader title={t('navigation:Search')} isRefreshing={search.isLoading} />
      <SearchField
        label={t('field')}
        value={input.value}
        onChangeText={input.typeValue}
        onSubmitEditing={submitSearch}
      />
      {input.query ? (
        <SearchResults
          input={input}
          search={search}
          events={events}
          resultText={resultText}
          selectedId={isWide ? selectedEvent?.eventId : undefined}
          onOpen={openEvent}
        />
      ) : (
        <SearchStart input={input} />
      )}
    </SplitView>
  );
}
