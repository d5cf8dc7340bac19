import { createAction } from '@reduxjs/toolkit';

import { createCachedList } from '../cachedList';

export const muxesOpened = createAction('muxes/opened');
export const muxesClosed = createAction('muxes/closed');
export const muxesRefreshRequested = createAction('muxes/refreshRequested');

export const muxList = createCachedList('muxes', (client, signal) =>
  client.status.getMuxes(signal),
);
