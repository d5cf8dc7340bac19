import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveServer, selectServers } from '@/store/servers/selectors';
import { joinDetails } from '@/utils/text';

import { RowChevron } from './RowChevron';

export function ServersSection(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const server = useAppSelector(selectActiveServer);
  const serverCount = useAppSelector(state => selectServers(state).length);

  return (
    <>
      {server && (
        <ListRow
          icon="server"
          title={server.name}
          caption={joinDetails(
            `${server.host}:${server.port}`,
            server.info && t('common:serverVersion', { version: server.info.version }),
          )}
          trailing={<RowChevron />}
          onPress={() => navigation.navigate('ServerForm', { serverId: server.id })}
        />
      )}
      <ListRow
        icon="arrow-left-right"
        title={t('servers.manage')}
        caption={t('servers.count', { count: serverCount })}
        trailing={<RowChevron />}
        onPress={() => navigation.navigate('Servers')}
      />
    </>
  );
}
