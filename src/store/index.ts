import { configureStore, type Store, Tuple } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type { SagaGenerator } from 'typed-redux-saga';

import type { AppServices } from '@/services/AppServices';

import { type CommandResult, type CommandScope, runCommand } from './commands';
import type { SagaContext } from './context';
import { rootReducer, type RootState } from './rootReducer';
import { rootSaga } from './rootSaga';

/** The running app below the user interface. */
export interface AppRuntime extends SagaContext {
  store: Store<RootState>;
  runCommand<Value>(
    command: () => SagaGenerator<Value>,
    scope: CommandScope,
  ): Promise<CommandResult<Value>>;
  /** Cancels every background saga, with its timers and requests. */
  stop(): void;
}

export function startRuntime(services: AppServices): AppRuntime {
  const context: SagaContext = { services, activeClient: {} };
  const sagaMiddleware = createSagaMiddleware({ context });
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => new Tuple(sagaMiddleware),
  });
  const rootTask = sagaMiddleware.run(rootSaga);
  return {
    ...context,
    store,
    runCommand: (command, scope) => sagaMiddleware.run(runCommand, command, scope).toPromise(),
    stop: () => rootTask.cancel(),
  };
}
