import { createFakeExternalPlayers } from '@dev/fakeExternalPlayers';
import {
  launchApp,
  openTab,
  PHONE_WINDOW,
  press,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
} from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { screen, waitFor } from '@testing-library/react-native';

import { settingsChanged } from '@/store/settings/slice';

async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ server: await startTestServer(), ...options });
  await (options.window ? openTab('Settings') : press('Settings'));
  return app;
}

it('starts with 3 guide days and 500 log lines', async () => {
  await renderSettings();

  expect(await screen.findByText('3 days')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '500' })).toBeChecked();
});

it('keeps the settings after a restart', async () => {
  const app = await renderSettings();
  await press('More days');
  await press('1000', 'radio');
  await press('In-app engine');
  await press('VLC engine', 'radio');
  await press('Preferred external player');
  await press('Infuse', 'radio');
  await screen.findByText('Infuse');

  app.quit();
  const { runtime } = await launchApp(app);

  expect(runtime.store.getState().settings).toEqual({
    epgDays: 4,
    logCap: 1000,
    videoEngine: 'vlc',
    preferredPlayerId: 'infuse',
  });
});

it.each([
  [1, 'Fewer days'],
  [14, 'More days'],
])('stops the guide days at %i', async (epgDays, name) => {
  const { runtime } = await renderSettings();

  runtime.store.dispatch(settingsChanged({ epgDays }));

  await waitFor(() => expect(screen.getByRole('button', { name })).toBeDisabled());
});

it('clears the preferred player', async () => {
  const { runtime } = await renderSettings();
  runtime.store.dispatch(settingsChanged({ preferredPlayerId: 'vlc' }));

  await press('Preferred external player');
  await press('No preference', 'radio');

  await waitFor(() => expect(runtime.store.getState().settings.preferredPlayerId).toBeUndefined());
});

it('says when no external player is installed', async () => {
  await renderSettings({ services: { externalPlayers: createFakeExternalPlayers([]) } });

  expect(await screen.findByText(/No player app was found/)).toBeOnTheScreen();
});

it('shows the full licence of libVLC', async () => {
  await renderSettings();

  await press('libVLC');

  expect(
    await screen.findByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version 2.1/),
  ).toBeOnTheScreen();
});

describe('in a wide window', () => {
  it('shows only the selected section', async () => {
    await renderSettings({ window: TABLET_WINDOW });

    await press('Guide and log');

    expect(screen.getByText('Guide days to load')).toBeOnTheScreen();
    expect(screen.queryByText('In-app engine')).not.toBeOnTheScreen();
  });

  it('keeps the selected section through a resize', async () => {
    await renderSettings({ window: TABLET_WINDOW });
    await press('About');

    resizeWindow(PHONE_WINDOW);
    resizeWindow(TABLET_WINDOW);

    expect(screen.getByRole('button', { name: 'About' })).toBeSelected();
  });
});
