import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';

import { DEV_DIRECTORY, spawnExpo } from '@dev/host/spawnExpo';

/**
 * Playwright's global setup: exports the browser preview, serves it and sets PREVIEW_URL for the
 * workers. Does nothing when PREVIEW_URL already names a running preview.
 */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const [exitCode] = await once(spawnExpo(['export', '--platform', 'web', '--no-minify']), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export failed with exit code ${exitCode}`);
  }
  const server = express()
    .use(express.static(path.join(DEV_DIRECTORY, 'dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
