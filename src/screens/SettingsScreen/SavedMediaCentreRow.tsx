import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import type { MediaCentre } from '@/models/mediaCentre';
import { deleteMediaCentre, testSavedMediaCentre } from '@/store/mediaCentres/sagas';
import { spacing } from '@/themes';
import { describeMediaCentreTest } from '@/utils/describeMediaCentreResult';

export function SavedMediaCentreRow({ mediaCentre }: { mediaCentre: MediaCentre }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const testCommand = useSagaCommand(testSavedMediaCentre, { scope: 'device' });
  const deleteCommand = useSagaCommand(deleteMediaCentre, { scope: 'device' });
  const { id, name } = mediaCentre;
  const address = `${mediaCentre.host}:${mediaCentre.port}`;

  function openForm(): void {
    navigation.navigate('MediaCentreForm', { mediaCentreId: id });
  }

  async function testConnection(): Promise<void> {
    const result = await testCommand.run(mediaCentre);
    if (result.status === 'succeeded') {
      showToast(describeMediaCentreTest(result.value, name));
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('mediaCentres.deleteTitle', { name }),
      message: t('mediaCentres.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteCommand.run(id)).status === 'succeeded') {
      showToast({ tone: 'success', title: t('mediaCentres.deleted', { name }) });
    }
  }

  async function openMenu(): Promise<void> {
    const runAction = await dialogs.choose<() => unknown>({
      title: name,
      message: address,
      options: [
        { value: testConnection, icon: 'plug-zap', title: t('common:test') },
        { value: openForm, icon: 'pencil', title: t('common:edit') },
        { value: confirmDelete, icon: 'trash-2', title: t('common:delete'), isDestructive: true },
      ],
    });
    runAction?.();
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon="monitor-play"
        title={name}
        caption={address}
        isPending={testCommand.isPending || deleteCommand.isPending}
        onPress={openForm}
        style={styles.main}
      />
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        color="textMuted"
        label={t('mediaCentres.options', { name })}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  main: { flex: 1 },
});
