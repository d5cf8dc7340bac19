import { getContext, type SagaGenerator } from 'typed-redux-saga';

import type { AppServices } from '@/services/AppServices';
import type { TvServerClient } from '@/services/tvheadend/TvServerClient';

/** The signed-in client holds the password, so it stays outside the Redux state. */
interface ActiveClient {
  current?: TvServerClient;
}

export interface SagaContext {
  services: AppServices;
  activeClient: ActiveClient;
}

export function* getServices(): SagaGenerator<AppServices> {
  return yield* getContext<AppServices>('services');
}

export function* getActiveClient(): SagaGenerator<ActiveClient> {
  return yield* getContext<ActiveClient>('activeClient');
}
