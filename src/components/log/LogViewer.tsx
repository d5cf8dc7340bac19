import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { LogList } from './LogList';
import { LogNotices } from './LogNotices';

/** The whole log with its filter. It scrolls by itself, so it needs a parent of fixed height. */
export function LogViewer(): ReactNode {
  const { t } = useTranslation('status');
  const [filterText, setFilterText] = useState('');
  const emptyState =
    filterText.trim() === '' ? (
      <EmptyState icon="scroll-text" title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
    ) : (
      <EmptyState
        icon="search-x"
        title={t('log.noMatchTitle')}
        message={t('log.noMatchMessage')}
        action={{ title: t('log.clearFilter'), onPress: () => setFilterText('') }}
      />
    );
  return (
    <>
      <SearchField label={t('log.filter')} value={filterText} onChangeText={setFilterText} />
      <LogNotices />
      {/* The key starts the results of each filter at their newest line. */}
      <LogList key={filterText} filterText={filterText} emptyState={emptyState} />
    </>
  );
}
