import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { EventQueryStatus } from '@/hooks/useEventQuery';
import { useAppSelector } from '@/hooks/useStore';
import type { EpgEvent } from '@/models/epgEvent';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectHasCapability } from '@/store/servers/selectors';
import { THUMBNAIL_SIZE } from '@/themes';

import { ResultList } from './ResultList';
import { RESULT_ROW_HEIGHT } from './ResultRow';
import type { SearchInput } from './useSearchInput';

interface SearchResultsProps {
  input: SearchInput;
  search: EventQueryStatus;
  /** The events of `search.result` that have not ended. */
  events: EpgEvent[];
  /** The text that `events` match. It differs from `input.text` while a search is loading. */
  resultText: string;
  selectedId?: number;
  onOpen: (event: EpgEvent) => void;
}

/** Everything below the field while it holds a valid search. */
export function SearchResults({ input, search, ...listProps }: SearchResultsProps): ReactNode {
  const { t } = useTranslation('search');
  const { result, failure, isLoading, refresh, refreshControl } = search;
  const canSearchDescriptions = useAppSelector(
    state => selectHasCapability(state, 'descriptionSearch') && !selectIsOffline(state),
  );
  const scopeChips = canSearchDescriptions && <ScopeChips input={input} />;

  function renderEmptyState(): ReactNode {
    if (isLoading) {
      return <SkeletonRows rowHeight={RESULT_ROW_HEIGHT} leadingSize={THUMBNAIL_SIZE} />;
    }
    if (failure && !result) {
      return <FailureState failure={failure} onRetry={refresh} />;
    }
    const widenAction = {
      title: t('noMatch.searchDescriptions'),
      onPress: () => input.setIncludesDescriptions(true),
    };
    return (
      <EmptyState
        icon="search-x"
        title={t('noMatch.title', { text: listProps.resultText })}
        message={t(result?.isFromCache ? 'noMatch.cacheMessage' : 'noMatch.message')}
        action={canSearchDescriptions && !input.includesDescriptions ? widenAction : undefined}
      />
    );
  }

  return (
    <>
      <ConnectionBanner
        fetchTime={result?.fetchTime}
        refreshFailure={result && failure}
        onRetry={refresh}
      />
      {result && listProps.events.length > 0 ? (
        <ResultList
          {...listProps}
          header={scopeChips}
          result={result}
          refreshControl={refreshControl}
        />
      ) : (
        // The empty state stays at the top, because the keyboard covers the centre.
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          {scopeChips}
          {renderEmptyState()}
        </ScrollView>
      )}
    </>
  );
}

function ScopeChips({ input }: { input: SearchInput }): ReactNode {
  const { t } = useTranslation('search');
  return (
    <ChipRow>
      <Chip
        title={t('scope.titles')}
        isSelected={!input.includesDescriptions}
        onPress={() => input.setIncludesDescriptions(false)}
      />
      <Chip
        title={t('scope.descriptions')}
        isSelected={input.includesDescriptions}
        onPress={() => input.setIncludesDescriptions(true)}
      />
    </ChipRow>
  );
}
