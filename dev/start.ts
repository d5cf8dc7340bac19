import { parseArgs } from 'node:util';

import { startFakeMediaCentre } from '@test/fakeMediaCentre';
import { startStandInServer } from '@test/standInServer';

import { TEST_LOGINS } from './credentials';
import { createDemoData } from './demo/createDemoData';
import { startDemoLog } from './demo/log';
import { DEMO_SERVER } from './demo/savedServer';
import type { DemoServerSetup, DemoSetup } from './demoSetup';
import { spawnExpo } from './host/spawnExpo';
import { startCorsProxy } from './host/startCorsProxy';

const PARENT_POLL_INTERVAL_MS = 1000;
const METRO_EXIT_TIMEOUT_MS = 5000;

async function serveDemoServer(listenHost: string): Promise<DemoServerSetup> {
  const standIn = await startStandInServer({ version: '4.3', data: createDemoData(new Date()) });
  startDemoLog(text => standIn.emitLogLine(text));
  const { port } = await startCorsProxy(standIn.url, listenHost);
  const { username, password } = TEST_LOGINS.admin;
  console.log(`Demo TV server:  localhost:${port} (${username} / ${password})`);
  return { ...DEMO_SERVER, port };
}

async function serveRealServer(address: string, listenHost: string): Promise<DemoServerSetup> {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url?.protocol.startsWith('http')) {
    throw new Error('TVH_URL must be an http or https URL, such as http://192.168.1.20:9981');
  }
  const { port } = await startCorsProxy(url.origin, listenHost);
  const webRoot = url.pathname.replace(/\/+$/, '');
  console.log(`TV server:       localhost:${port}${webRoot} (proxy for ${url.origin})`);
  return { id: `${url.host}${webRoot}`.replace(/\W/g, '-'), name: url.hostname, port, webRoot };
}

async function serveMediaCentre(listenHost: string): Promise<number> {
  const mediaCentre = await startFakeMediaCentre();
  const { port } = await startCorsProxy(
    `http://${mediaCentre.host}:${mediaCentre.port}`,
    listenHost,
  );
  console.log(`Media centre:    localhost:${port}`);
  return port;
}

function listenForShutdown(onShutdown: () => void): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, onShutdown);
  }
  // npm forwards a signal only to the shell that runs the script, which exits without its child.
  const parentProcessId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentProcessId) {
      onShutdown();
    }
  }, PARENT_POLL_INTERVAL_MS);
}

async function startDevEnvironment(): Promise<void> {
  const { values: options } = parseArgs({
    options: { port: { type: 'string', default: '8081' }, lan: { type: 'boolean' } },
  });
  const listenHost = options.lan ? '0.0.0.0' : '127.0.0.1';
  const realServerUrl = process.env.TVH_URL;
  const setup: DemoSetup = {
    server: realServerUrl
      ? await serveRealServer(realServerUrl, listenHost)
      : await serveDemoServer(listenHost),
    mediaCentrePort: await serveMediaCentre(listenHost),
  };
  console.log(
    `Browser preview: http://localhost:${options.port} (add ?empty for a fresh install)\n`,
  );

  const metro = spawnExpo(
    ['start', '--dev-client', '--port', `${options.port}`, options.lan ? '--lan' : '--localhost'],
    { EXPO_PUBLIC_DEMO_SETUP: JSON.stringify(setup) },
  );
  // The other servers run in this process and end with it.
  metro.on('exit', exitCode => process.exit(exitCode ?? 0));
  listenForShutdown(() => {
    metro.kill('SIGTERM');
    // Metro does not handle the signal while it crawls the file system.
    setTimeout(() => metro.kill('SIGKILL'), METRO_EXIT_TIMEOUT_MS);
  });
}

startDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
