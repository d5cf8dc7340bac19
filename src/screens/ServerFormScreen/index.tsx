import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureState } from '@/components/EmptyState';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useAppSelector } from '@/hooks/useStore';
import { FormScreen } from '@/layouts/FormScreen';
import type { ScreenProps } from '@/navigation/routes';
import type { CommandResult } from '@/store/commands';
import { readServerPassword } from '@/store/servers/commands';
import { selectServer } from '@/store/servers/selectors';

import { ServerForm } from './ServerForm';

export function ServerFormScreen({ route }: ScreenProps<'ServerForm'>): ReactNode {
  const serverId = route.params?.serverId;
  return serverId ? <SavedServerForm serverId={serverId} /> : <ServerForm password="" />;
}

/** Waits for the stored password, so that Save can never replace it with an empty one. */
function SavedServerForm({ serverId }: { serverId: string }): ReactNode {
  const { t } = useTranslation('servers');
  const server = useAppSelector(state => selectServer(state, serverId));
  const { run } = useSagaCommand(readServerPassword, { scope: 'device', showsFailureToast: false });
  const [password, setPassword] = useState<CommandResult<string>>();
  const loadPassword = useCallback(() => void run(serverId).then(setPassword), [run, serverId]);
  useEffect(loadPassword, [loadPassword]);

  if (password?.status === 'succeeded') {
    return <ServerForm server={server} password={password.value} />;
  }
  return (
    <FormScreen title={t('form.editTitle')} footer={null}>
      {password?.status === 'failed' ? (
        <FailureState failure={password.failure} onRetry={loadPassword} />
      ) : (
        <SkeletonRows rowCount={5} />
      )}
    </FormScreen>
  );
}
