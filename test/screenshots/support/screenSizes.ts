import type { Page } from '@playwright/test';

export interface ScreenSize {
  name: string;
  width: number;
  height: number;
  /** The safe-area insets of a typical device of this size. */
  insets: { top: number; right: number; bottom: number; left: number };
}

const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

export const PHONE_SIZE: ScreenSize = {
  name: 'phone',
  width: 390,
  height: 844,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const SCREEN_SIZES: ScreenSize[] = [
  PHONE_SIZE,
  { name: 'small', width: 360, height: 740, insets: { top: 24, right: 0, bottom: 24, left: 0 } },
  {
    name: 'landscape',
    width: 844,
    height: 390,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  { name: 'tablet', width: 834, height: 1194, insets: TABLET_INSETS },
  { name: 'wide', width: 1194, height: 834, insets: TABLET_INSETS },
];

/** Returns a function that sets the window size and the safe-area insets of `page`. */
export async function createResizer(page: Page): Promise<(size: ScreenSize) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({ width, height, insets }) => {
    await page.setViewportSize({ width, height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  };
}
