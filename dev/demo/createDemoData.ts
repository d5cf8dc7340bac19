import { getUnixTime } from 'date-fns';

import type { StandInData } from '@test/standInServer/types';

import { createDemoChannels, createDemoTags } from './channels';
import { createDemoEvents } from './guide';
import { listImagePaths } from './mediaFiles';
import {
  createDemoInputs,
  createDemoMuxes,
  createDemoNetworks,
  createDemoSubscriptions,
} from './reception';
import { createDemoRecordings, createDemoSeriesRules } from './recordings';

/**
 * The schedules follow the local time of day, and the same `now` gives the same guide. Each uuid
 * derives from a name, so that favourites and history survive a restart of the demo.
 */
export function createDemoData(now: Date): StandInData {
  const nowSeconds = getUnixTime(now);
  const events = createDemoEvents(now);
  return {
    channels: createDemoChannels(),
    tags: createDemoTags(),
    events: events.filter(event => event.stop > nowSeconds),
    recordings: createDemoRecordings(events, nowSeconds),
    seriesRules: createDemoSeriesRules(),
    networks: createDemoNetworks(),
    muxes: createDemoMuxes(),
    inputs: createDemoInputs(),
    subscriptions: createDemoSubscriptions(nowSeconds),
    images: listImagePaths(),
    diskSpace: { freeBytes: 1.2e12, totalBytes: 4e12 },
  };
}

/** Returns `data` as a server without channel logos and programme artwork reports it. */
export function removeImages(data: StandInData): StandInData {
  return {
    ...data,
    channels: data.channels.map(channel => ({ ...channel, icon: undefined })),
    events: data.events.map(event => ({ ...event, image: undefined })),
    recordings: data.recordings.map(recording => ({ ...recording, image: undefined })),
    images: {},
  };
}
