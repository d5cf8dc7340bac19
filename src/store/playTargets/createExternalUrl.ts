import type { SagaGenerator } from 'typed-redux-saga';

import type { StreamTarget } from '@/models/stream';

import { callServer } from '../connection/callServer';

/** The URL can contain the password, so it must not reach the store or a log. */
export function* createExternalUrl(target: StreamTarget): SagaGenerator<string> {
  return yield* callServer((client, signal) => client.streams.createExternalUrl(target, signal));
}
