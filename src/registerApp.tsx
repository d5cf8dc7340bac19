import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { initializeTranslations } from './locales';
import type { AppServices } from './services/AppServices';
import { startRuntime } from './store';

/** Starts the runtime before the first render, so that the cache is read while the fonts load. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  initializeTranslations();
  const runtime = startRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
}
