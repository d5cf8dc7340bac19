import { call, race, type SagaGenerator, take } from 'typed-redux-saga';

import type { Failure } from '@/models/failure';

import { convertError } from './connection/callServer';
import { activeServerChanged } from './servers/slice';

export type CommandResult<Value> =
  | { status: 'succeeded'; value: Value }
  | { status: 'failed'; failure: Failure }
  | { status: 'cancelled' };

/** A `server` command is cancelled when the active server changes; a `device` command is not. */
export type CommandScope = 'server' | 'device';

export function* runCommand<Value>(
  command: () => SagaGenerator<Value>,
  scope: CommandScope,
): SagaGenerator<CommandResult<Value>> {
  if (scope === 'device') {
    return yield* settleCommand(command);
  }
  const { result } = yield* race({
    result: call(settleCommand<Value>, command),
    serverChange: take(activeServerChanged),
  });
  return result ?? { status: 'cancelled' };
}

function* settleCommand<Value>(
  command: () => SagaGenerator<Value>,
): SagaGenerator<CommandResult<Value>> {
  try {
    return { status: 'succeeded', value: yield* command() };
  } catch (error) {
    return { status: 'failed', failure: yield* convertError(error) };
  }
}
