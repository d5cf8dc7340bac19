import { deriveUuid } from '@test/standInServer/builders';

import type { DemoServerSetup } from '../demoSetup';

/** The demo server as the app has saved it after some days of use. */
export const DEMO_SERVER: Omit<DemoServerSetup, 'port'> = {
  id: 'demo',
  name: 'Living room',
  webRoot: '',
  loginName: 'admin',
  preferences: {
    favouriteChannelUuids: ['Meridian One', 'North News', 'Terra', 'Picturehall'].map(deriveUuid),
    recentChannelUuids: ['Meridian One', 'Terra', 'Arena', 'North News'].map(deriveUuid),
    recentSearches: ['railways', 'news'],
  },
};
