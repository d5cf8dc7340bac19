import { randomUUID } from 'node:crypto';

import { ANONYMOUS_LOGIN } from '@dev/credentials';
import {
  type FakeMediaCentre,
  type FakeMediaCentreOptions,
  startFakeMediaCentre,
} from '@test/fakeMediaCentre';

import { addCleanup } from './addCleanup';
import type { TestDevice } from './createTestDevice';

/** Starts a fake media centre that stops after the current test. */
export async function startTestMediaCentre(
  options?: FakeMediaCentreOptions,
): Promise<FakeMediaCentre> {
  const kodi = await startFakeMediaCentre(options);
  addCleanup(kodi.stop);
  return kodi;
}

/** Stores `kodi` as "Bedroom Kodi", as if it had been added in an earlier launch. */
export async function saveTestMediaCentre(
  { services }: TestDevice,
  { host, port }: FakeMediaCentre,
  { username, password } = ANONYMOUS_LOGIN,
): Promise<void> {
  const id = randomUUID();
  const hasPassword = password !== '';
  await services.secrets.setPassword(id, password);
  await services.database.mediaCentres.save({
    id,
    name: 'Bedroom Kodi',
    host,
    port,
    username,
    hasPassword,
  });
}
