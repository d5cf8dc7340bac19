import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { StoredPasswordLoader } from '@/layouts/StoredPasswordLoader';
import type { ScreenProps } from '@/navigation/routes';
import { selectServer } from '@/store/servers/selectors';

import { ServerForm } from './ServerForm';

export function ServerFormScreen({ route }: ScreenProps<'ServerForm'>): ReactNode {
  const { t } = useTranslation('servers');
  const serverId = route.params?.serverId;
  const server = useAppSelector(state => selectServer(state, serverId));
  if (!serverId) {
    return <ServerForm password="" />;
  }
  return (
    <StoredPasswordLoader
      ownerId={serverId}
      title={t('form.editTitle')}
      renderForm={password => <ServerForm server={server} password={password} />}
    />
  );
}
