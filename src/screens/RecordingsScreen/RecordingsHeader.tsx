import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/layouts/TabHeader';

import type { Grouping } from './RecordingList';

const GROUPING_ICONS = { date: 'calendar-days', series: 'layers' } as const;

interface RecordingsHeaderProps {
  isRefreshing: boolean;
  filterText: string;
  onFilterChange: (text: string) => void;
  /** Absent where the grouping cannot be changed. */
  grouping: Grouping | undefined;
  onGroupingChange: (grouping: Grouping) => void;
}

export function RecordingsHeader({
  isRefreshing,
  filterText,
  onFilterChange,
  grouping,
  onGroupingChange,
}: RecordingsHeaderProps): ReactNode {
  const { t } = useTranslation(['recordings', 'navigation']);
  const dialogs = useDialogs();
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  function toggleFilter(): void {
    onFilterChange('');
    setIsFilterOpen(!isFilterOpen);
  }

  async function chooseGrouping(): Promise<void> {
    const chosen = await dialogs.choose({
      title: t('grouping.title'),
      options: (['date', 'series'] as const).map(value => ({
        value,
        title: t(`grouping.${value}`),
        icon: GROUPING_ICONS[value],
        isChecked: value === grouping,
      })),
    });
    if (chosen) {
      onGroupingChange(chosen);
    }
  }

  return (
    <>
      <TabHeader title={t('navigation:Recordings')} isRefreshing={isRefreshing}>
        {grouping && (
          <IconButton icon="layers" label={t('grouping.title')} onPress={chooseGrouping} />
        )}
        <IconButton
          icon={isFilterOpen ? 'x' : 'search'}
          label={t(isFilterOpen ? 'filter.close' : 'filter.open')}
          onPress={toggleFilter}
        />
      </TabHeader>
      {isFilterOpen && (
        <SearchField
          autoFocus
          label={t('filter.label')}
          value={filterText}
          onChangeText={onFilterChange}
        />
      )}
    </>
  );
}
