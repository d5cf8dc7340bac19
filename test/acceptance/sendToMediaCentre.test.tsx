import { ANONYMOUS_LOGIN, MEDIA_CENTRE_LOGIN, WRONG_PASSWORD } from '@dev/credentials';
import { createChannel } from '@test/standInServer';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { openPlaySheet } from '@test/support/openPlaySheet';
import { launchApp, press } from '@test/support/renderApp';
import { saveTestMediaCentre, startTestMediaCentre } from '@test/support/startTestMediaCentre';
import { startTestServer } from '@test/support/startTestServer';
import { screen } from '@testing-library/react-native';

const channel = createChannel();

async function openSheetWithKodi(savedLogin = MEDIA_CENTRE_LOGIN) {
  const server = await startTestServer({ authMode: 'none', data: { channels: [channel] } });
  const kodi = await startTestMediaCentre({ login: MEDIA_CENTRE_LOGIN });
  const device = await createTestDevice();
  await saveActiveServer(device, server, { login: ANONYMOUS_LOGIN });
  await saveTestMediaCentre(device, kodi, savedLogin);
  await launchApp(device);
  await openPlaySheet(channel);
  return { server, kodi };
}

it('plays the channel with the chosen profile and confirms it', async () => {
  const { server, kodi } = await openSheetWithKodi();
  await press('matroska');

  await press('Bedroom Kodi');

  expect(await screen.findByText('Playing on Bedroom Kodi')).toBeOnTheScreen();
  expect(kodi.state.playingUrl).toBe(
    `${server.url}/stream/channel/${channel.uuid}?profile=matroska`,
  );
});

it('names a rejected login', async () => {
  await openSheetWithKodi({ ...MEDIA_CENTRE_LOGIN, password: WRONG_PASSWORD });

  await press('Bedroom Kodi');

  expect(await screen.findByText('Bedroom Kodi refused the login')).toBeOnTheScreen();
});

it('keeps the other targets enabled when the media centre is unreachable', async () => {
  const { kodi } = await openSheetWithKodi();
  await kodi.stop();

  await press('Bedroom Kodi');

  expect(await screen.findByText('Can’t reach Bedroom Kodi')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Watch here' })).toBeEnabled();
});

it('shows a failure that arrives after the sheet has closed', async () => {
  await openSheetWithKodi({ ...MEDIA_CENTRE_LOGIN, password: WRONG_PASSWORD });

  await press('Bedroom Kodi');
  await press('Close');

  expect(await screen.findByText('Bedroom Kodi refused the login')).toBeOnTheScreen();
});
