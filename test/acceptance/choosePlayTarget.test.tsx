import { createFakeCastService } from '@dev/fakeCastService';
import { createFakeExternalPlayers } from '@dev/fakeExternalPlayers';
import {
  createChannel,
  createEvent,
  getNowSeconds,
  type StandInOptions,
} from '@test/standInServer';
import { openPlaySheet } from '@test/support/openPlaySheet';
import { press, renderApp } from '@test/support/renderApp';
import { waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';
import { screen, waitFor } from '@testing-library/react-native';

import { settingsChanged } from '@/store/settings/slice';

const channel = createChannel();
const otherChannel = createChannel({ number: 2, name: 'Aurora Two' });

async function renderPlaySheet(
  appOptions: Parameters<typeof renderApp>[0] = {},
  serverOptions: StandInOptions = {},
) {
  const server = await startTestServer({
    data: { channels: [channel, otherChannel] },
    ...serverOptions,
  });
  const app = await renderApp({ server, ...appOptions });
  await openPlaySheet(channel);
  return { ...app, server };
}

it('shows the current programme', async () => {
  const event = createEvent({ channelUuid: channel.uuid, start: getNowSeconds() - 600 });

  await renderPlaySheet({}, { data: { channels: [channel], events: [event] } });

  expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
});

describe('stream profiles', () => {
  it('selects the default of the server', async () => {
    await renderPlaySheet();

    expect(await screen.findByRole('button', { name: 'Server default' })).toBeSelected();
  });

  it('selects the profile saved with the server', async () => {
    await renderPlaySheet({ defaultProfile: 'matroska' });

    expect(await screen.findByRole('button', { name: 'matroska' })).toBeSelected();
  });

  it('selects the default when the saved profile no longer exists', async () => {
    await renderPlaySheet({ defaultProfile: 'deleted' });

    expect(await screen.findByRole('button', { name: 'Server default' })).toBeSelected();
  });

  it('passes the chosen profile to the in-app player', async () => {
    const { videoEngines } = await renderPlaySheet();

    await press('matroska');
    await press('Watch here');

    await waitFor(() =>
      expect(videoEngines.streams[0]?.props.source.url).toContain('profile=matroska'),
    );
  });

  it('has no picker on 3.x', async () => {
    const { runtime } = await renderPlaySheet({}, { version: '3.4' });
    await waitForState(runtime, state => state.streamProfiles.fetchTime !== undefined);

    expect(screen.queryByText('Stream profile')).not.toBeOnTheScreen();
  });
});

describe('external players', () => {
  it('lists the preferred player first', async () => {
    const { runtime } = await renderPlaySheet();

    runtime.store.dispatch(settingsChanged({ preferredPlayerId: 'infuse' }));

    await screen.findByText('Your preferred player');
    const titles = screen.getAllByText(/^Open in/).map(text => text.props.children);
    expect(titles).toEqual(['Open in Infuse', 'Open in VLC']);
  });

  it('lists none when none is installed', async () => {
    await renderPlaySheet({ services: { externalPlayers: createFakeExternalPlayers([]) } });

    expect(screen.queryByText(/^Open in/)).not.toBeOnTheScreen();
  });

  it('launches the player and closes the sheet', async () => {
    const { externalPlayers } = await renderPlaySheet();

    await press('Open in VLC');

    await waitFor(() => expect(screen.queryByText('Watch here')).not.toBeOnTheScreen());
    expect(externalPlayers.openedStreams).toMatchObject([{ playerId: 'vlc', title: channel.name }]);
  });

  it('names the player that failed to launch', async () => {
    const { externalPlayers } = await renderPlaySheet();
    externalPlayers.installedPlayers = [];

    await press('Open in VLC');

    expect(await screen.findByText('Couldn’t open VLC')).toBeOnTheScreen();
  });
});

describe('cast', () => {
  async function startCast() {
    const cast = createFakeCastService();
    await renderPlaySheet({ services: { cast } });
    await press('Kitchen display');
    await screen.findByText('Playing on Kitchen display');
    return cast;
  }

  it('lists no receiver until one is found', async () => {
    await renderPlaySheet({ services: { cast: createFakeCastService({ hasReceiver: false }) } });

    expect(screen.queryByText('Kitchen display')).not.toBeOnTheScreen();
  });

  it('stops a running cast from the sheet of another channel', async () => {
    const cast = await startCast();
    await press('Close');
    await openPlaySheet(otherChannel);

    await press('Stop casting');

    expect(cast.activeUrl).toBeUndefined();
  });

  it('shows a failure and offers the receiver again', async () => {
    const cast = await startCast();

    cast.failSession();

    expect(await screen.findByText('Cast failed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Kitchen display' })).toBeEnabled();
  });
});

it('says how long a shared link works', async () => {
  await renderPlaySheet();

  await press('Share link');

  expect(await screen.findByText('The link works for 5 min')).toBeOnTheScreen();
});

it('disables every target and gives the reason when the server is unreachable', async () => {
  const { server } = await renderPlaySheet({ services: { cast: createFakeCastService() } });
  server.configure({ isOff: true });

  await press('Open in VLC');

  expect(await screen.findByText('Can’t reach Living room')).toBeOnTheScreen();
  for (const name of ['Watch here', 'Open in VLC', 'Kitchen display', 'Share link']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
