import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';

import type { AppServices } from '@/services/AppServices';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDatabase } from '@/services/database';

import type { DemoSetup } from '../demoSetup';
import { createFakeCastService } from '../fakeCastService';
import { saveDemoSetup } from '../saveDemoSetup';

/** The real services and the fake cast receiver. The production entry's database is not used. */
export async function prepareDeviceServices(setup: DemoSetup): Promise<AppServices> {
  const services = {
    ...createDeviceServices(),
    database: createDatabase(() => openDatabaseAsync('yagi-dev.db')),
    cast: createFakeCastService(),
  };
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  await saveDemoSetup(services, setup, metroHost);
  return services;
}
