import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppSelector } from '@/hooks/useStore';
import { selectProfilesDefaultFirst } from '@/store/playTargets/selectors';

interface ProfilePickerProps {
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

/** Nothing is drawn for a server without stream profiles. */
export function ProfilePicker({ selectedName, onSelect }: ProfilePickerProps): ReactNode {
  const { t } = useTranslation('playSheet');
  const profiles = useAppSelector(selectProfilesDefaultFirst);
  if (profiles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('streamProfile')} />
      <ChipRow>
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
