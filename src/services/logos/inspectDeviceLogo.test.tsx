import { Image } from 'expo-image';

import { inspectDeviceLogo } from './inspectDeviceLogo';

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), generateThumbhashAsync: jest.fn() },
}));

/** The header layout of expo-image's Kotlin and Swift ThumbHash encoders. */
function createThumbhash(brightness, hasAlpha) {
  const header = Math.round(63 * brightness) | (32 << 6) | (32 << 12) | (Number(hasAlpha) << 23);
  return Buffer.from([header, header >> 8, header >> 16, 0, 0, 0]).toString('base64');
}

it.each([
  ['a black logo on transparency', true, createThumbhash(0, true)],
  ['a white logo on transparency', false, createThumbhash(1, true)],
  ['an opaque dark logo', false, createThumbhash(0.1, false)],
])('resolves for %s with %s', async (_description, expected, thumbhash) => {
  Image.loadAsync.mockResolvedValue({ release: jest.fn() });
  Image.generateThumbhashAsync.mockResolvedValue(thumbhash);

  await expect(inspectDeviceLogo({ uri: 'http://tv.example/imagecache/1' })).resolves.toBe(
    expected,
  );
});
