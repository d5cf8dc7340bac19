import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useAppSelector } from '@/hooks/useStore';
import { shareStream } from '@/store/playTargets/sagas';
import { selectActiveServer } from '@/store/servers/selectors';
import { formatDuration } from '@/utils/formatters';

import type { TargetRowProps } from './TargetRowProps';

export function ShareRow({ stream, disabled, onSent }: TargetRowProps): ReactNode {
  const { t } = useTranslation('playSheet');
  const hasPassword = useAppSelector(state => selectActiveServer(state)?.hasPassword);
  const { run, isPending } = useSagaCommand(shareStream);

  async function shareLink(): Promise<void> {
    const result = await run(stream);
    if (result.status !== 'succeeded' || !result.value) {
      return;
    }
    const { lifetimeSeconds } = result.value;
    if (lifetimeSeconds) {
      const duration = formatDuration(lifetimeSeconds);
      showToast({ tone: 'info', title: t('share.expiry', { duration }) });
    }
    onSent();
  }

  return (
    <ListRow
      icon="share-2"
      title={t('share.title')}
      caption={hasPassword ? t('share.temporary') : undefined}
      isPending={isPending}
      disabled={disabled}
      onPress={shareLink}
    />
  );
}
