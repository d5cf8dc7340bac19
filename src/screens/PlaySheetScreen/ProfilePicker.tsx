import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppSelector } from '@/hooks/useStore';
import { selectStreamProfiles } from '@/store/playTargets/selectors';
import { sizes, spacing } from '@/themes';

interface ProfilePickerProps {
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

/** Nothing is drawn for a server without stream profiles. */
export function ProfilePicker({ selectedName, onSelect }: ProfilePickerProps): ReactNode {
  const { t } = useTranslation('playSheet');
  const profiles = useAppSelector(selectStreamProfiles);
  if (profiles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('streamProfile')} />
      <View style={styles.chips}>
        {profiles.map(({ uuid, name }) => (
          <Chip
            key={uuid}
            title={name}
            isOnSurface
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
});
