import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { initializeTranslations } from '@/locales';
import type { AppServices } from '@/services/AppServices';
import { startRuntime } from '@/store';

import type { DemoSetup } from './demoSetup';

/** The imports are dynamic because libVLC throws in a browser, and mpegts.js on a device. */
async function prepareServices(setup: DemoSetup): Promise<AppServices> {
  if (Platform.OS === 'web') {
    const { prepareBrowserServices } = await import('./browser/prepareBrowserServices');
    return prepareBrowserServices(setup);
  }
  const { prepareDeviceServices } = await import('./device/prepareDeviceServices');
  return prepareDeviceServices(setup);
}

// A device needs the root component at once, so the component waits for the services.
const DevApp = lazy(async () => {
  const services = await prepareServices(JSON.parse(process.env.EXPO_PUBLIC_DEMO_SETUP ?? '{}'));
  initializeTranslations();
  const runtime = startRuntime(services);
  return { default: () => <App runtime={runtime} /> };
});

registerRootComponent(DevApp);
