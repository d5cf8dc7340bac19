import { call, put, type SagaGenerator } from 'typed-redux-saga';

import type {
  MediaCentre,
  MediaCentreDraft,
  MediaCentreInfo,
  MediaCentreLogin,
  MediaCentreResult,
} from '@/models/mediaCentre';
import type { StreamTarget } from '@/models/stream';
import type { MediaCentreClient } from '@/services/mediaCentre/MediaCentreClient';
import { MediaCentreError } from '@/services/mediaCentre/MediaCentreError';

import { getServices } from '../context';
import { callDatabase } from '../effects';
import { readPassword, saveWithPassword } from '../passwords';
import { createExternalUrl } from '../playTargets/createExternalUrl';
import { getActiveServer } from '../servers/getActiveServer';
import { mediaCentreDeleted, mediaCentreSaved } from './slice';

/** Without `existingId`, adds a media centre. */
export function* saveMediaCentre(
  { password, ...fields }: MediaCentreDraft,
  existingId?: string,
): SagaGenerator<void> {
  const { createUuid } = yield* getServices();
  const mediaCentre = { ...fields, id: existingId ?? createUuid(), hasPassword: password !== '' };
  yield* saveWithPassword(mediaCentre.id, password, database =>
    database.mediaCentres.save(mediaCentre),
  );
  yield* put(mediaCentreSaved(mediaCentre));
}

export function* deleteMediaCentre(id: string): SagaGenerator<void> {
  const { secrets } = yield* getServices();
  yield* callDatabase(database => database.mediaCentres.delete(id));
  yield* put(mediaCentreDeleted(id));
  yield* call(() => secrets.setPassword(id, ''));
}

export function* testMediaCentre(
  login: MediaCentreLogin,
): SagaGenerator<MediaCentreResult<MediaCentreInfo>> {
  return yield* callMediaCentre(client => client.getInfo(login));
}

export function* testSavedMediaCentre(
  mediaCentre: MediaCentre,
): SagaGenerator<MediaCentreResult<MediaCentreInfo>> {
  return yield* testMediaCentre(yield* getLogin(mediaCentre));
}

/** Sends no request when the TV server has a password. */
export function* playOnMediaCentre(
  mediaCentre: MediaCentre,
  target: StreamTarget,
): SagaGenerator<MediaCentreResult<void>> {
  if ((yield* getActiveServer()).hasPassword) {
    return { isSuccess: false, failureKind: 'serverHasPassword' };
  }
  const url = yield* createExternalUrl(target);
  const login = yield* getLogin(mediaCentre);
  return yield* callMediaCentre(client => client.playStream(login, url));
}

function* getLogin({ id, host, port, username }: MediaCentre): SagaGenerator<MediaCentreLogin> {
  return { host, port, username, password: yield* readPassword(id) };
}

function* callMediaCentre<Value>(
  operation: (client: MediaCentreClient) => Promise<Value>,
): SagaGenerator<MediaCentreResult<Value>> {
  const { mediaCentreClient } = yield* getServices();
  try {
    return { isSuccess: true, value: (yield* call(operation, mediaCentreClient)) as Value };
  } catch (error) {
    if (error instanceof MediaCentreError) {
      return { isSuccess: false, failureKind: error.kind };
    }
    throw error;
  }
}
