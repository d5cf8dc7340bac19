import { TEST_LOGINS } from '@dev/credentials';
import { createChannel } from '@test/standInServer';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { openPlaySheet } from '@test/support/openPlaySheet';
import { launchApp, press } from '@test/support/renderApp';
import { saveTestMediaCentre, startTestMediaCentre } from '@test/support/startTestMediaCentre';
import { startTestServer } from '@test/support/startTestServer';
import { screen } from '@testing-library/react-native';

it('explains the refusal and sends no request when the server has a password', async () => {
  const channel = createChannel();
  const server = await startTestServer({ data: { channels: [channel] } });
  const kodi = await startTestMediaCentre();
  const device = await createTestDevice();
  await saveActiveServer(device, server, { login: TEST_LOGINS.viewer });
  await saveTestMediaCentre(device, kodi);
  await launchApp(device);
  await openPlaySheet(channel);

  await press('Bedroom Kodi');

  expect(await screen.findByText('Can’t send this to Bedroom Kodi')).toBeOnTheScreen();
  expect(screen.getByText(/TV server that needs a password/)).toBeOnTheScreen();
  expect(kodi.requestCount).toBe(0);
});
