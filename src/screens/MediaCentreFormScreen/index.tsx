import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { StoredPasswordLoader } from '@/layouts/StoredPasswordLoader';
import type { ScreenProps } from '@/navigation/routes';
import { selectMediaCentre } from '@/store/mediaCentres/selectors';

import { MediaCentreForm } from './MediaCentreForm';

export function MediaCentreFormScreen({ route }: ScreenProps<'MediaCentreForm'>): ReactNode {
  const { t } = useTranslation('settings');
  const mediaCentre = useAppSelector(
    state => route.params && selectMediaCentre(state, route.params.mediaCentreId),
  );
  if (!mediaCentre) {
    return <MediaCentreForm password="" />;
  }
  return (
    <StoredPasswordLoader
      ownerId={mediaCentre.id}
      title={t('mediaCentreForm.editTitle')}
      renderForm={password => <MediaCentreForm mediaCentre={mediaCentre} password={password} />}
    />
  );
}
