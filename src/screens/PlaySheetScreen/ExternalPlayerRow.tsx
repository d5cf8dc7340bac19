import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useAppSelector } from '@/hooks/useStore';
import type { ExternalPlayer } from '@/services/externalPlayers/ExternalPlayers';
import { openInExternalPlayer } from '@/store/playTargets/sagas';
import { selectPreferredPlayer } from '@/store/playTargets/selectors';

import type { TargetRowProps } from './TargetRowProps';

export function ExternalPlayerRow({
  player: { id, name },
  stream,
  disabled,
  onSent,
}: TargetRowProps & { player: ExternalPlayer }): ReactNode {
  const { t } = useTranslation('playSheet');
  const isPreferred = useAppSelector(state => selectPreferredPlayer(state)?.id === id);
  const { run, isPending } = useSagaCommand(openInExternalPlayer);

  async function openPlayer(): Promise<void> {
    const result = await run(id, stream);
    if (result.status !== 'succeeded') {
      return;
    }
    if (result.value.isLaunched) {
      onSent();
    } else {
      showToast({
        tone: 'error',
        title: t('externalPlayer.failedTitle', { name }),
        message: t('externalPlayer.failedMessage'),
      });
    }
  }

  return (
    <ListRow
      icon="external-link"
      title={t('externalPlayer.title', { name })}
      caption={isPreferred ? t('externalPlayer.preferred') : undefined}
      isPending={isPending}
      disabled={disabled}
      onPress={openPlayer}
    />
  );
}
