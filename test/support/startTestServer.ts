import { type StandInOptions, type StandInServer, startStandInServer } from '@test/standInServer';

import { addCleanup } from './addCleanup';

/** Starts a stand-in that stops after the current test. */
export async function startTestServer(options: StandInOptions = {}): Promise<StandInServer> {
  const server = await startStandInServer(options);
  addCleanup(() => server.stop());
  return server;
}
