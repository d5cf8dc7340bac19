import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectDefaultProfileName,
  selectProfilesDefaultFirst,
} from '@/store/playTargets/selectors';

interface ProfilePickerProps {
  selectedName: string | undefined;
  onSelect: (name: string | undefined) => void;
}

/** Nothing is drawn for a server without stream profiles. */
export function ProfilePicker({ selectedName, onSelect }: ProfilePickerProps): ReactNode {
  const { t } = useTranslation(['playSheet', 'servers']);
  const profiles = useAppSelector(selectProfilesDefaultFirst);
  const hasSavedDefault = useAppSelector(selectDefaultProfileName) !== undefined;
  if (profiles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('streamProfile')} />
      <ChipRow>
        {/* The server does not reveal which profile is its default. */}
        {!hasSavedDefault && (
          <Chip
            title={t('servers:form.serverDefault')}
            isOnSurface
            isSelected={selectedName === undefined}
            onPress={() => onSelect(undefined)}
          />
        )}
        {profiles.map(({ uuid, name }) => (
          <Chip
            key={uuid}
            title={name}
            isOnSurface
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipRow>
    </>
  );
}
