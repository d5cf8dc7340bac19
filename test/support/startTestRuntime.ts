import { type AppRuntime, startRuntime } from '@/store';
import type { RootState } from '@/store/rootReducer';

import { addCleanup } from './addCleanup';
import type { TestDevice } from './createTestDevice';

/** Starts the store and sagas without a user interface. They stop after the current test. */
export async function startTestRuntime({ services }: TestDevice): Promise<AppRuntime> {
  const runtime = startRuntime(services);
  addCleanup(runtime.stop);
  await waitForState(runtime, state => state.lifecycle.startup !== 'loading');
  return runtime;
}

export function waitForState(
  { store }: AppRuntime,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}
