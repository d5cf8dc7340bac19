import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { useAppDispatch } from '@/hooks/useStore';
import { TabHeader } from '@/layouts/TabHeader';
import { RECORDING_GROUPINGS, type RecordingGrouping } from '@/models/recordingSections';
import { settingsChanged } from '@/store/settings/slice';

const GROUPING_ICONS = { date: 'calendar-days', series: 'layers' } as const;

interface RecordingsHeaderProps {
  isRefreshing: boolean;
  filterText: string;
  onFilterChange: (text: string) => void;
  /** Absent where the grouping cannot be changed. */
  grouping: RecordingGrouping | undefined;
}

export function RecordingsHeader({
  isRefreshing,
  filterText,
  onFilterChange,
  grouping,
}: RecordingsHeaderProps): ReactNode {
  const { t } = useTranslation(['recordings', 'navigation']);
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  function toggleFilter(): void {
    onFilterChange('');
    setIsFilterOpen(!isFilterOpen);
  }

  async function chooseGrouping(): Promise<void> {
    const chosen = await dialogs.choose({
      title: t('grouping.title'),
      options: RECORDING_GROUPINGS.map(value => ({
        value,
        title: t(`grouping.${value}`),
        icon: GROUPING_ICONS[value],
        isChecked: value === grouping,
      })),
    });
    if (chosen) {
      dispatch(settingsChanged({ recordingGrouping: chosen }));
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
          onClose={toggleFilter}
        />
      )}
    </>
  );
}
