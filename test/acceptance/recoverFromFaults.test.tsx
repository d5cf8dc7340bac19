import { createChannel } from '@test/standInServer';
import { addCleanup } from '@test/support/addCleanup';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { launchApp, press, pullToRefresh, renderApp, TABLET_WINDOW } from '@test/support/renderApp';
import { openServers } from '@test/support/serverSteps';
import { startTestServer } from '@test/support/startTestServer';
import { screen, waitFor } from '@testing-library/react-native';

function startServer(options = {}) {
  return startTestServer({ data: { channels: [createChannel({ name: 'Terra' })] }, ...options });
}

function findPlayButton(name = 'Terra') {
  return screen.findByRole('button', { name: `Play ${name}` });
}

describe.each([
  ['cutBody', 'Can’t reach Living room'],
  ['serverError', 'The server reported an error'],
  ['html', 'Can’t read the server’s answer'],
])('a %s fault during a refresh', (kind, expectedMessage) => {
  async function failRefresh() {
    const server = await startServer();
    await renderApp({ server });
    await findPlayButton();
    server.injectFault({ kind, path: '/api/channel/grid' });
    pullToRefresh();
    await screen.findByText(expectedMessage);
    return server;
  }

  it('keeps the cached list', async () => {
    await failRefresh();

    expect(await findPlayButton()).toBeVisible();
  });

  it('ends without any action by the user', async () => {
    const server = await failRefresh();
    server.state.channels.push(createChannel({ number: 2, name: 'Kite' }));

    server.clearFaults();

    await findPlayButton('Kite');
    expect(screen.queryByText(expectedMessage)).toBeNull();
  });
});

it('continues after a server restart', async () => {
  const server = await startServer();
  await renderApp({ server });
  await findPlayButton();
  await server.restart();
  server.state.channels.push(createChannel({ number: 2, name: 'Kite' }));

  pullToRefresh();

  expect(await findPlayButton('Kite')).toBeEnabled();
});

it('detects a server that was upgraded between two launches', async () => {
  const server = await startServer({ version: '3.4' });
  const app = await renderApp({ server });
  await findPlayButton();
  app.quit();
  server.configure({ version: '4.3' });

  await launchApp(app);

  await openServers();
  expect(await screen.findByText('Connected · Tvheadend 4.3')).toBeVisible();
});

it('keeps the saved server when the database cannot be read at first', async () => {
  const device = await createTestDevice({ reportError: jest.fn() });
  await saveActiveServer(device, await startServer());
  jest.spyOn(device.services.database.servers, 'getAll').mockRejectedValueOnce(new Error('locked'));
  await launchApp(device);
  await screen.findByText('Can’t open your saved data');

  await press('Retry');

  expect(await findPlayButton()).toBeVisible();
});

describe('with a database that cannot be written', () => {
  async function launchWithFullDisk() {
    const device = await createTestDevice({ reportError: jest.fn() });
    await saveActiveServer(device, await startServer());
    device.sqlite.exec('PRAGMA query_only = ON');
    await launchApp(device, TABLET_WINDOW);
  }

  it('still lists the channels', async () => {
    await launchWithFullDisk();

    expect(await findPlayButton()).toBeEnabled();
  });

  it('says that a favourite was not saved', async () => {
    await launchWithFullDisk();

    await press('Add to favourites');

    expect(await screen.findByText('Your change wasn’t saved')).toBeOnTheScreen();
  });
});

it('offers a way back after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  addCleanup(() => consoleError.mockRestore());
  const { videoEngines } = await renderApp({
    server: await startServer(),
    services: { reportError: jest.fn() },
  });
  videoEngines.system.Surface = videoEngines.vlc.Surface = () => {
    throw new Error('native view failed');
  };
  await press('Play Terra');
  await screen.findByText(/couldn’t show this screen/);

  await press('Retry');

  await waitFor(async () => expect(await findPlayButton()).toBeVisible());
});
