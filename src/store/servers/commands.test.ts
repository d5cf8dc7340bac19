import { TEST_LOGINS, WRONG_PASSWORD } from '@dev/credentials';
import { createChannel } from '@test/standInServer';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { startTestRuntime, waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';

import { selectChannels } from '../channels/selectors';
import { channelsRefreshRequested } from '../channels/slice';
import { activateServer, saveServer } from './commands';

function startServerWithChannel(name) {
  return startTestServer({ data: { channels: [createChannel({ name })] } });
}

function getChannelNames({ store }) {
  return selectChannels(store.getState()).map(channel => channel.name);
}

function waitForChannel(runtime, name) {
  return waitForState(runtime, () => getChannelNames(runtime).includes(name));
}

async function startWithTerra(device) {
  const standIn = await startServerWithChannel('Terra');
  const server = await saveActiveServer(device, standIn);
  const runtime = await startTestRuntime(device);
  await waitForChannel(runtime, 'Terra');
  return { standIn, server, runtime };
}

function editServer(runtime, server, changes) {
  const draft = { ...server, ...TEST_LOGINS.admin, ...changes };
  return runtime.runCommand(() => saveServer(draft, undefined, server.id), 'device');
}

it('never shows a late response under the next server', async () => {
  const device = await createTestDevice();
  const cabin = await saveActiveServer(device, await startServerWithChannel('Kite'));
  const { runtime } = await startWithTerra(device);
  let sendLateResponse;
  const lateResponse = new Promise(resolve => (sendLateResponse = resolve));
  jest.spyOn(runtime.activeClient.current.channels, 'getChannels').mockReturnValue(lateResponse);
  runtime.store.dispatch(channelsRefreshRequested());
  await runtime.runCommand(() => activateServer(cabin.id), 'device');
  await waitForChannel(runtime, 'Kite');

  sendLateResponse([{ uuid: 'late', name: 'Late', tagUuids: [] }]);
  await lateResponse;

  expect(getChannelNames(runtime)).toEqual(['Kite']);
});

it('clears the cache when a server gets another address', async () => {
  const device = await createTestDevice();
  const { server, runtime } = await startWithTerra(device);
  const otherServer = await startTestServer({ isOff: true });

  await editServer(runtime, server, { port: otherServer.port });

  expect(await device.services.database.lists.get(server.id, 'channels')).toBeUndefined();
});

it('keeps the cache when a server is only renamed', async () => {
  const device = await createTestDevice();
  const { standIn, server, runtime } = await startWithTerra(device);
  standIn.configure({ isOff: true });

  await editServer(runtime, server, { name: 'Attic' });

  await waitForChannel(runtime, 'Terra');
  expect(runtime.store.getState().servers.items).toMatchObject([{ name: 'Attic' }]);
});

it('keeps the saved server and its password when the database cannot be written', async () => {
  const device = await createTestDevice();
  const { server, runtime } = await startWithTerra(device);
  device.sqlite.exec('PRAGMA query_only = ON');

  const result = await editServer(runtime, server, { name: 'Attic', password: WRONG_PASSWORD });

  expect(result.status).toBe('failed');
  expect(await device.services.database.servers.getAll()).toMatchObject([{ name: 'Living room' }]);
  expect(device.passwords.get(server.id)).toBe(TEST_LOGINS.admin.password);
});
