import { toByteArray } from 'base64-js';
import { Image, type ImageSource } from 'expo-image';

import { MIN_LOGO_BRIGHTNESS } from './LogoInspector';

const SAMPLE_SIZE = 32;

// A ThumbHash starts with a 24-bit little-endian header.
const BRIGHTNESS_MASK = 0b11_1111;
const HAS_ALPHA_MASK = 0b1000_0000;

/** A ThumbHash holds the mean colour of the opaque pixels, which expo-image computes natively. */
export async function inspectDeviceLogo(source: ImageSource): Promise<boolean> {
  const image = await Image.loadAsync(source, { maxWidth: SAMPLE_SIZE, maxHeight: SAMPLE_SIZE });
  try {
    const [firstByte = 0, , thirdByte = 0] = toByteArray(await Image.generateThumbhashAsync(image));
    const brightness = (firstByte & BRIGHTNESS_MASK) / BRIGHTNESS_MASK;
    return (thirdByte & HAS_ALPHA_MASK) !== 0 && brightness < MIN_LOGO_BRIGHTNESS;
  } finally {
    image.release();
  }
}
