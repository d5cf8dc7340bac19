import type { ImageSource } from 'expo-image';

import { MIN_LOGO_BRIGHTNESS } from '@/services/logos/LogoInspector';

const SAMPLE_SIZE = 32;
const MAX_CHANNEL_VALUE = 255;

/** expo-image computes no ThumbHash in a browser, so the pixels come from a canvas. */
export async function inspectBrowserLogo({ uri = '', headers }: ImageSource): Promise<boolean> {
  const response = await fetch(uri, { headers, credentials: 'omit' });
  const context = new OffscreenCanvas(SAMPLE_SIZE, SAMPLE_SIZE).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.drawImage(await createImageBitmap(await response.blob()), 0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  const { data } = context.getImageData(0, 0, SAMPLE_SIZE, SAMPLE_SIZE);

  let brightnessSum = 0;
  let opacitySum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = data.subarray(offset, offset + 4);
    const opacity = alpha / MAX_CHANNEL_VALUE;
    brightnessSum += (opacity * (red + green + blue)) / (3 * MAX_CHANNEL_VALUE);
    opacitySum += opacity;
  }
  return opacitySum < SAMPLE_SIZE ** 2 && brightnessSum / opacitySum < MIN_LOGO_BRIGHTNESS;
}
