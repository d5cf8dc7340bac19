import { createChannel, createEvent, getNowSeconds } from '@test/standInServer';
import { launchApp, press, pullToRefresh, renderApp } from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { screen, waitFor } from '@testing-library/react-native';

const BANNER = 'Can’t reach Living room';

async function cacheChannels() {
  const channel = createChannel({ name: 'Terra' });
  const events = [
    createEvent({ channelUuid: channel.uuid, title: 'Weather', start: getNowSeconds() - 60 }),
  ];
  const server = await startTestServer({ data: { channels: [channel], events } });
  const app = await renderApp({ server });
  await waitFor(() => expect(app.sqlite.exec('SELECT 1 FROM guide_events')).toHaveLength(1));
  return { server, app };
}

async function refreshWhileStopped() {
  const { server } = await cacheChannels();
  server.configure({ isOff: true });
  pullToRefresh();
  await screen.findByText(BANNER);
  return server;
}

describe('a refresh while the server is stopped', () => {
  it('keeps the cached list under a banner with its age', async () => {
    await refreshWhileStopped();

    expect(screen.getByText('Weather')).toBeVisible();
    expect(screen.getByText(/^Showing the list from .* ago$/)).toBeVisible();
  });

  it('disables Play', async () => {
    await refreshWhileStopped();

    expect(screen.getByRole('button', { name: 'Play Terra' })).toBeDisabled();
  });

  it('disables Watch and Record in Channel detail', async () => {
    await refreshWhileStopped();

    await press(/Terra · Weather/);

    expect(await screen.findByRole('button', { name: 'Watch' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Record/ })).toBeDisabled();
  });

  it('recovers by itself when the server returns', async () => {
    const server = await refreshWhileStopped();
    server.state.channels.push(createChannel({ number: 2, name: 'Kite' }));

    server.configure({ isOff: false });

    expect(await screen.findByRole('button', { name: 'Play Kite' })).toBeEnabled();
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});

it('shows the cached rows on a later start without waiting for the server', async () => {
  const { server, app } = await cacheChannels();
  app.quit();
  server.injectFault({ kind: 'hang' });

  await launchApp(app);

  expect(await screen.findByText('Weather')).toBeVisible();
  expect(screen.getByLabelText('Refreshing')).toBeVisible();
});

it('keeps the list and names the error when a refresh gets a 500', async () => {
  const { server } = await cacheChannels();
  server.injectFault({ kind: 'serverError', path: '/api/channel/grid' });

  pullToRefresh();

  expect(await screen.findByText('The server reported an error')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play Terra' })).toBeEnabled();
});

it('names the error when only the programmes get a 500', async () => {
  const { server } = await cacheChannels();
  server.injectFault({ kind: 'serverError', path: '/api/epg' });

  pullToRefresh();

  expect(await screen.findByText('The server reported an error')).toBeVisible();
});

it('drops a channel that the server has deleted', async () => {
  const { server } = await cacheChannels();
  server.state.channels = [];

  pullToRefresh();

  expect(await screen.findByText('No channels yet')).toBeVisible();
});
