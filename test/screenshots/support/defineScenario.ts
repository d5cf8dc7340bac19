import path from 'node:path';

import type { Page } from '@playwright/test';

import { removeImages } from '@dev/demo/createDemoData';
import { test, type AppEnvironment, type AppOptions } from '@test/e2e/support/fixtures';

import { createResizer, PHONE_SIZE, SCREEN_SIZES, type ScreenSize } from './screenSizes';
import { waitForStableLayout } from './waitForStableLayout';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

/** The phone size, on a server without artwork and logos. */
const NO_IMAGES_SIZE: ScreenSize = { ...PHONE_SIZE, name: 'no-images' };

interface ScenarioOptions extends AppOptions {
  /**
   * Runs the steps once for each size, instead of once with a resize before each capture. For steps
   * whose result depends on the layout, and for states that expire, such as a toast.
   */
  isRunPerSize?: boolean;
}

/** Brings the app into the state to capture, and waits until that state is visible. */
type ScenarioSteps = (context: AppEnvironment & { page: Page; size: ScreenSize }) => Promise<void>;

/** Captures a state at each size, as screenshots/<spec file>/<name>.<size>.png. */
export function defineScenario(name: string, options: ScenarioOptions, steps: ScenarioSteps): void {
  const sizeGroups = options.isRunPerSize ? SCREEN_SIZES.map(size => [size]) : [SCREEN_SIZES];
  for (const sizes of sizeGroups) {
    defineCaptureTest(name, options, steps, sizes);
  }
  const selectData: AppOptions['selectData'] = demoData => {
    const data = removeImages(demoData);
    return options.selectData?.(data) ?? data;
  };
  defineCaptureTest(name, { ...options, selectData }, steps, [NO_IMAGES_SIZE]);
}

/** SIZES is a comma-separated list of size names. Without it, every size is selected. */
function isSizeSelected({ name }: ScreenSize): boolean {
  return process.env.SIZES?.split(',').includes(name) ?? true;
}

function defineCaptureTest(
  name: string,
  options: AppOptions,
  steps: ScenarioSteps,
  sizes: ScreenSize[],
): void {
  const selectedSizes = sizes.filter(isSizeSelected);
  const [initialSize] = sizes;
  if (!initialSize || selectedSizes.length === 0) {
    return;
  }
  const title = `${name} (${selectedSizes.map(size => size.name).join(', ')})`;
  test(title, async ({ page, openApp }, testInfo) => {
    const resizePage = await createResizer(page);
    await resizePage(initialSize);
    await steps({ ...(await openApp(options)), page, size: initialSize });

    const areaName = path.basename(testInfo.titlePath[0] ?? '', '.spec.ts');
    for (const size of selectedSizes) {
      await resizePage(size);
      await waitForStableLayout(page);
      const fileName = `${name.replace(/\W+/g, '-')}.${size.name}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, areaName, fileName) });
    }
  });
}
