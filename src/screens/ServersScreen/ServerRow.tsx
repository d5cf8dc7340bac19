import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ConnectionDot } from '@/components/ConnectionDot';
import { useDialogs } from '@/components/dialogs/DialogProvider';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { type RowAction, SwipeableRow } from '@/components/SwipeableRow';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import type { Server } from '@/models/server';
import { deleteServer } from '@/store/servers/commands';
import { colors, sizes, spacing } from '@/themes';
import { joinDetails } from '@/utils/text';

interface ServerRowProps {
  server: Server;
  isActive: boolean;
  onOpen: () => void;
  onEdit: () => void;
}

export function ServerRow({ server, isActive, onOpen, onEdit }: ServerRowProps): ReactNode {
  const { t } = useTranslation(['servers', 'common', 'navigation']);
  const dialogs = useDialogs();
  const deletion = useSagaCommand(deleteServer, { scope: 'device' });
  const { name, info } = server;
  const address = `${server.host}:${server.port}${server.webRoot}`;
  const status = t(`navigation:connectionStatus.${server.lastStatus}`);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.run(server.id)).status === 'succeeded') {
      showToast({ tone: 'success', title: t('deleted', { name }) });
      // expo-image cannot remove single entries. The other servers' icons are downloaded again.
      await Image.clearDiskCache();
    }
  }

  const actions: RowAction[] = [
    { title: t('common:edit'), icon: 'pencil', onPress: onEdit },
    { title: t('common:delete'), icon: 'trash-2', isDestructive: true, onPress: confirmDeletion },
  ];

  async function openMenu(): Promise<void> {
    const options = actions.map(({ onPress, ...option }) => ({ ...option, value: onPress }));
    const runAction = await dialogs.choose({ title: name, options });
    runAction?.();
  }

  return (
    <SwipeableRow actions={actions}>
      <View style={styles.row}>
        <Touchable
          label={t('rowLabel', { name, address, status })}
          aria-selected={isActive}
          feedback="highlight"
          onPress={onOpen}
          style={styles.main}
        >
          <View style={[styles.tile, isActive && styles.activeTile]}>
            <Icon name="server" color={isActive ? 'textOnInverse' : 'textMuted'} />
          </View>
          <View style={styles.details}>
            <View style={[styles.line, styles.wrapping]}>
              <AppText variant="rowTitle" numberOfLines={2} style={styles.shrinking}>
                {name}
              </AppText>
              {isActive && <Badge title={t('active')} />}
            </View>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {address}
            </AppText>
            <View style={styles.line}>
              <ConnectionDot status={server.lastStatus} />
              <AppText variant="caption" color="textMuted" style={styles.shrinking}>
                {joinDetails(status, info && t('common:serverVersion', { version: info.version }))}
              </AppText>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          label={t('options', { name })}
          color="textMuted"
          onPress={openMenu}
        />
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  activeTile: { backgroundColor: colors.inverse },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: 2 },
  shrinking: { flexShrink: 1 },
});
