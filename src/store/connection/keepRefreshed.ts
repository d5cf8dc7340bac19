import { cancel, fork, type SagaGenerator, take } from 'typed-redux-saga';

import { serverConnected } from './slice';

/**
 * Runs `refresh` now, after each connection and on each of the `triggers` actions. A new run
 * cancels the one in progress. It never returns.
 */
export function* keepRefreshed(
  refresh: () => SagaGenerator<void>,
  triggers: { type: string }[] = [],
): SagaGenerator<void> {
  const actionTypes = [serverConnected, ...triggers].map(action => action.type);
  while (true) {
    const task = yield* fork(refresh);
    yield* take(actionTypes);
    yield* cancel(task);
  }
}
