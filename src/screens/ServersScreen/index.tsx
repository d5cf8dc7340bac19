import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useAppSelector } from '@/hooks/useStore';
import { DetailHeader } from '@/layouts/DetailHeader';
import { Screen, useListPadding } from '@/layouts/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { activateServer } from '@/store/servers/commands';
import { selectActiveServerId, selectServers } from '@/store/servers/selectors';
import { sizes, spacing } from '@/themes';

import { ServerRow } from './ServerRow';
import { Welcome } from './Welcome';

export function ServersScreen({ navigation }: ScreenProps<'Servers'>): ReactNode {
  const { t } = useTranslation('servers');
  const servers = useAppSelector(selectServers);
  const activeId = useAppSelector(selectActiveServerId);
  const activation = useSagaCommand(activateServer, { scope: 'device' });
  const listPadding = useListPadding();

  async function openServer(serverId: string): Promise<void> {
    if (serverId === activeId || (await activation.run(serverId)).status === 'succeeded') {
      navigation.reset({ routes: [{ name: 'Main' }] });
    }
  }

  if (servers.length === 0) {
    return <Welcome onAddServer={() => navigation.navigate('ServerForm')} />;
  }
  return (
    <Screen>
      <View style={styles.column}>
        <DetailHeader title={t('title')} />
      </View>
      <ScrollView contentContainerStyle={[styles.column, listPadding]}>
        {servers.map(server => (
          <ServerRow
            key={server.id}
            server={server}
            isActive={server.id === activeId}
            onOpen={() => openServer(server.id)}
            onEdit={() => navigation.navigate('ServerForm', { serverId: server.id })}
          />
        ))}
        <Button
          title={t('add')}
          icon="plus"
          onPress={() => navigation.navigate('ServerForm')}
          style={styles.addButton}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
  addButton: { marginHorizontal: sizes.gutter, marginTop: spacing.xl },
});
