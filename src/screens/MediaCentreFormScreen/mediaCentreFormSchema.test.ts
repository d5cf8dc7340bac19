import { MEDIA_CENTRE_LOGIN } from '@dev/credentials';

import { initializeTranslations } from '@/locales';

import {
  createFormValues,
  distributeAddress,
  mediaCentreFormSchema,
} from './mediaCentreFormSchema';

beforeAll(initializeTranslations);

function parseHost(host: string) {
  const values = { ...createFormValues(undefined, ''), name: 'Bedroom Kodi', host };
  return mediaCentreFormSchema.safeParse(distributeAddress(values));
}

it.each([
  [' Kodi.local ', 'kodi.local', 8080],
  ['kodi.local:8081', 'kodi.local', 8081],
  ['http://192.168.1.20:9090/jsonrpc', '192.168.1.20', 9090],
  ['http://kodi.local:8080/#movies', 'kodi.local', 8080],
  ['http://kodi.local/', 'kodi.local', 80],
  ['fd00::20', '[fd00::20]', 8080],
])('reads the address "%s"', (text, host, port) => {
  expect(parseHost(text).data).toMatchObject({ host, port });
});

it('reads the login from a pasted address', () => {
  const { username, password } = MEDIA_CENTRE_LOGIN;

  expect(parseHost(`http://${username}:${password}@kodi.local:8080`).data).toMatchObject({
    username,
    password,
  });
});

it('rejects an https address instead of sending its login over http', () => {
  expect(parseHost('https://kodi.local').error?.issues).toMatchObject([
    { path: ['host'], message: expect.stringContaining('not https') },
  ]);
});
