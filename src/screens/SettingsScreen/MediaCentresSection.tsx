import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useAppSelector } from '@/hooks/useStore';
import { selectMediaCentres } from '@/store/mediaCentres/selectors';
import { selectActiveServer } from '@/store/servers/selectors';

import { SavedMediaCentreRow } from './SavedMediaCentreRow';
import { SectionNote } from './SectionNote';

export function MediaCentresSection(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const mediaCentres = useAppSelector(selectMediaCentres);
  const server = useAppSelector(selectActiveServer);

  return (
    <>
      {mediaCentres.map(mediaCentre => (
        <SavedMediaCentreRow key={mediaCentre.id} mediaCentre={mediaCentre} />
      ))}
      <ListRow
        icon="plus"
        title={t('mediaCentres.add')}
        caption={mediaCentres.length === 0 ? t('mediaCentres.empty') : undefined}
        onPress={() => navigation.navigate('MediaCentreForm')}
      />
      {server?.hasPassword && (
        <SectionNote text={t('mediaCentres.passwordNote', { serverName: server.name })} />
      )}
    </>
  );
}
