import { createChannel } from '@test/standInServer';
import { renderApp } from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { colors } from '@/themes';

const HIDDEN = { includeHiddenElements: true };

async function renderLogo(icon, services = {}) {
  const server = await startTestServer({
    data: { channels: [createChannel({ name: 'North News', icon })] },
  });
  await renderApp({ server, services });
  await screen.findByRole('button', { name: 'Play North News' });
  return server;
}

function getLogo() {
  return screen.UNSAFE_getByType(Image);
}

it('shows initials for a channel without an icon', async () => {
  await renderLogo(undefined);

  expect(screen.getByText('NN', HIDDEN)).toBeOnTheScreen();
});

it('authorizes an icon on the server', async () => {
  await renderLogo('imagecache/1');

  expect(getLogo().props.source.headers.Authorization).toMatch(/^Digest /);
});

it('sends no header for an icon on another host', async () => {
  await renderLogo('https://logos.example/north.png');

  expect(getLogo().props.source.headers).toBeUndefined();
});

it('retries an icon with a new nonce', async () => {
  const server = await renderLogo('imagecache/1');
  const readNonce = () => /\bnonce="([^"]+)"/.exec(getLogo().props.source.headers.Authorization)[1];
  const expiredNonce = readNonce();
  server.expireNonces();

  act(() => getLogo().props.onError());

  await waitFor(() => expect(readNonce()).not.toBe(expiredNonce));
});

it('shows initials when the retry also fails', async () => {
  await renderLogo('imagecache/1');
  const firstKey = getLogo().props.recyclingKey;
  act(() => getLogo().props.onError());
  await waitFor(() => expect(getLogo().props.recyclingKey).not.toBe(firstKey));

  act(() => getLogo().props.onError());

  expect(screen.getByText('NN', HIDDEN)).toBeOnTheScreen();
});

it.each([
  ['black', true, colors.logoBackdrop],
  ['white', false, colors.surfaceRaised],
])('gives a %s logo a contrasting tile', async (_color, isDark, backgroundColor) => {
  await renderLogo('imagecache/1', { inspectLogo: async () => isDark });

  await act(() => getLogo().props.onLoad());

  expect(getLogo().parent.parent.props.style).toContainEqual({ backgroundColor });
});
