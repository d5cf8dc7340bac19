import { TEST_LOGINS, WRONG_PASSWORD } from '@dev/credentials';
import { createChannel } from '@test/standInServer';
import { launchApp, press, renderApp, typeText } from '@test/support/renderApp';
import { fillFirstServer, openServers } from '@test/support/serverSteps';
import { startHttpServer } from '@test/support/startHttpServer';
import { startTestServer } from '@test/support/startTestServer';
import { screen } from '@testing-library/react-native';

const data = { channels: [createChannel({ name: 'Terra' })] };

async function addServer(options = {}, login = TEST_LOGINS.viewer) {
  const server = await startTestServer({ data, ...options });
  const app = await renderApp();
  await fillFirstServer(server.url, login);
  await press('Save');
  await screen.findByRole('button', { name: 'Play Terra' });
  return app;
}

async function startStoppedServer() {
  const server = await startTestServer({ data });
  await server.stop();
  return server;
}

describe('adding a reachable server', () => {
  it.each(['3.2', '4.3'])('shows version %s after Test', async version => {
    const server = await startTestServer({ version, data });
    await renderApp();
    await fillFirstServer(server.url);

    await press('Test');

    expect(
      await screen.findByText(new RegExp(`^Tvheadend ${version}.* · 1 channel$`)),
    ).toBeVisible();
  });

  it('opens Channels after Save', async () => {
    await addServer();

    expect(screen.getByRole('tab', { name: 'Channels' })).toBeSelected();
  });

  it('lists the server in Servers', async () => {
    await addServer();

    await openServers();

    expect(
      await screen.findByRole('button', { name: /^Living room, 127.*Connected$/ }),
    ).toBeSelected();
  });

  it('opens Channels on the next start', async () => {
    const app = await addServer();
    app.quit();

    await launchApp(app);

    expect(await screen.findByRole('button', { name: 'Play Terra' })).toBeVisible();
  });

  it('keeps the password out of the database and the store', async () => {
    const { sqlite, runtime } = await addServer();

    const storedText =
      Buffer.from(sqlite.export()).toString() + JSON.stringify(runtime.store.getState());

    expect(storedText).not.toContain(TEST_LOGINS.viewer.password);
  });

  it.each(['symbols', 'plus', 'umlaut'])('signs in with the %s password', async loginName => {
    const { passwords } = await addServer({}, TEST_LOGINS[loginName]);

    expect([...passwords.values()]).toEqual([TEST_LOGINS[loginName].password]);
  });

  it.each(['tvh', '/tvh/'])('accepts the web root %s', async webRoot => {
    const server = await startTestServer({ webRoot: '/tvh', data });
    await renderApp();
    await fillFirstServer(server.url);
    await press('Advanced');
    await typeText('Web root', webRoot);

    await press('Save');

    expect(await screen.findByRole('button', { name: 'Play Terra' })).toBeVisible();
  });
});

describe('the server form', () => {
  it('fills in the other fields from a pasted address', async () => {
    await renderApp();

    await fillFirstServer('https://example.org/tvheadend/extjs.html');

    expect(screen.getByRole('radio', { name: 'https' })).toBeChecked();
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('example.org');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('443');
    expect(screen.getByLabelText('Web root')).toHaveDisplayValue('/tvheadend');
  });

  it('shows an error beside each missing field instead of saving', async () => {
    await renderApp();
    await press('Add your TV server');

    await press('Save');

    expect(await screen.findByText('Enter a name.')).toBeVisible();
    expect(screen.getByText('Enter a host name or IP address.')).toBeVisible();
  });

  it('asks before discarding typed text', async () => {
    await renderApp();
    await fillFirstServer('tv.local');

    await press('Back');
    await press('Keep editing');

    expect(await screen.findByLabelText('Host')).toHaveDisplayValue('tv.local');
  });
});

describe('a failed test', () => {
  it('names both causes of a rejected login', async () => {
    const server = await startTestServer();
    await renderApp();
    await fillFirstServer(server.url, { ...TEST_LOGINS.viewer, password: WRONG_PASSWORD });

    await press('Test');

    expect(await screen.findByText(/password is wrong.*web interface right/)).toBeVisible();
  });

  it('names the likely causes of a closed port', async () => {
    const server = await startStoppedServer();
    await renderApp();
    await fillFirstServer(server.url);

    await press('Test');

    expect(await screen.findByText(/^Check the host and port/)).toBeVisible();
  });

  it('names the certificate when https fails', async () => {
    const server = await startTestServer();
    await renderApp();
    await fillFirstServer(`https://${server.host}:${server.port}`);

    await press('Test');

    expect(await screen.findByText(/trusts its certificate/)).toBeVisible();
  });

  it('asks for the web port when the port is the streaming port', async () => {
    const server = await startStoppedServer();
    await renderApp();
    await fillFirstServer(server.url);
    await press('Advanced');
    await typeText('Streaming port', String(server.port));

    await press('Test');

    expect(await screen.findByText(/needs the port of the web interface/)).toBeVisible();
  });

  it('recognises a web server that is not Tvheadend', async () => {
    const webServer = await startHttpServer((_request, response) =>
      response.end('<title>Router</title>'),
    );
    await renderApp();
    await fillFirstServer(`${webServer.host}:${webServer.port}`);

    await press('Test');

    expect(await screen.findByText('This isn’t a Tvheadend server')).toBeVisible();
  });

  it('lets an unreachable server be saved after a confirmation', async () => {
    const server = await startTestServer({ isOff: true });
    await renderApp();
    await fillFirstServer(server.url);

    await press('Save');
    await press('Save anyway');

    expect(await screen.findByRole('button', { name: /^Living room, Unreachable/ })).toBeVisible();
  });
});
