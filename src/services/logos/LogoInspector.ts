import type { ImageSource } from 'expo-image';

/** Below this mean of the red, green and blue channels, a logo is illegible on the dark theme. */
export const MIN_LOGO_BRIGHTNESS = 0.25;

/** Resolves with true for a dark logo on a transparent background. */
export type InspectLogo = (source: ImageSource) => Promise<boolean>;

/** Inspects each image once, however many rows show it. */
export function memoizeByCacheKey(inspectLogo: InspectLogo): InspectLogo {
  const results = new Map<string | undefined, Promise<boolean>>();
  return source => {
    const result = results.get(source.cacheKey) ?? inspectLogo(source);
    results.set(source.cacheKey, result);
    return result;
  };
}
