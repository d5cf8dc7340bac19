import { useCallback, useRef, useState } from 'react';
import type { SagaGenerator } from 'typed-redux-saga';

import { showFailureToast } from '@/components/Toast';
import type { CommandResult, CommandScope } from '@/store/commands';

import { useRuntime } from './useRuntime';

interface SagaCommandOptions {
  scope?: CommandScope;
  /** Set it to false when the caller shows the failure itself. */
  showsFailureToast?: boolean;
}

interface SagaCommand<Args extends unknown[], Value> {
  /** Never rejects. A call while the previous one is pending is `cancelled`. */
  run(...args: Args): Promise<CommandResult<Value>>;
  isPending: boolean;
}

/** Runs a saga whose progress and result concern only the control that started it. */
export function useSagaCommand<Args extends unknown[], Value>(
  saga: (...args: Args) => SagaGenerator<Value>,
  { scope = 'server', showsFailureToast = true }: SagaCommandOptions = {},
): SagaCommand<Args, Value> {
  const runtime = useRuntime();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  const run = useCallback(
    async (...args: Args): Promise<CommandResult<Value>> => {
      if (isPendingRef.current) {
        return { status: 'cancelled' };
      }
      isPendingRef.current = true;
      setIsPending(true);
      const result = await runtime.runCommand(() => saga(...args), scope);
      isPendingRef.current = false;
      setIsPending(false);
      if (result.status === 'failed' && showsFailureToast) {
        showFailureToast(result.failure);
      }
      return result;
    },
    [runtime, saga, scope, showsFailureToast],
  );

  return { run, isPending };
}
