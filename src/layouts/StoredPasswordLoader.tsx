import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { FailureState } from '@/components/FailureState';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import type { CommandResult } from '@/store/commands';
import { readPassword } from '@/store/passwords';

import { FormScreen } from './FormScreen';

interface StoredPasswordLoaderProps {
  /** The id of a server or a media centre. */
  ownerId: string;
  title: string;
  renderForm: (password: string) => ReactNode;
}

/** Waits for the stored password, so that Save can never replace it with an empty one. */
export function StoredPasswordLoader({
  ownerId,
  title,
  renderForm,
}: StoredPasswordLoaderProps): ReactNode {
  const { run } = useSagaCommand(readPassword, { scope: 'device', showsFailureToast: false });
  const [password, setPassword] = useState<CommandResult<string>>();
  const loadPassword = useCallback(() => void run(ownerId).then(setPassword), [run, ownerId]);
  useEffect(loadPassword, [loadPassword]);

  if (password?.status === 'succeeded') {
    return renderForm(password.value);
  }
  return (
    <FormScreen title={title}>
      {password?.status === 'failed' ? (
        <FailureState failure={password.failure} onRetry={loadPassword} />
      ) : (
        <SkeletonRows rowCount={5} />
      )}
    </FormScreen>
  );
}
