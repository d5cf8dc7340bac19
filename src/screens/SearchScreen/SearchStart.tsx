import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@/configs/search';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppSelector } from '@/hooks/useStore';
import { selectPreferences } from '@/store/preferences/selectors';
import { sizes, spacing } from '@/themes';

import { OnNow } from './OnNow';
import { RecentSearches } from './RecentSearches';
import type { SearchInput } from './useSearchInput';

/** What stands below the field until it holds a valid search. */
export function SearchStart({ input }: { input: SearchInput }): ReactNode {
  const { t } = useTranslation('search');
  const { isWide } = useBreakpoint();
  const searches = useAppSelector(state => selectPreferences(state).recentSearches);
  const recentSearches = searches.length > 0 && (
    <RecentSearches searches={searches} onSelect={input.submitValue} />
  );
  return (
    <>
      {input.status === 'tooShort' && (
        <AppText aria-live="polite" variant="caption" color="textMuted" style={styles.message}>
          {t('tooShort', { minLength: MIN_SEARCH_LENGTH })}
        </AppText>
      )}
      {input.status === 'tooLong' && (
        <Notice
          tone="warning"
          title={t('tooLong.title')}
          message={t('tooLong.message', { maxLength: MAX_SEARCH_LENGTH })}
          style={styles.message}
        />
      )}
      {isWide ? (
        <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
          {recentSearches || (
            <EmptyState icon="search" title={t('start.title')} message={t('start.message')} />
          )}
        </ScrollView>
      ) : (
        <OnNow header={recentSearches} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: sizes.gutter, marginBottom: spacing.sm },
});
