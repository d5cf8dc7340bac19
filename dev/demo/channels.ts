import { deriveUuid } from '@test/standInServer/builders';
import type { StandInChannel, StandInTag } from '@test/standInServer/types';

import { getClipPath, getImageUrl } from './mediaFiles';
import type { DailySchedule } from './schedules/dailySchedule';
import { MAIN_SCHEDULES } from './schedules/mainChannels';
import { SPECIALIST_SCHEDULES } from './schedules/specialistChannels';

const TAG_NAMES = [
  'HD',
  'News',
  'Sport',
  'Films',
  'Factual',
  'Children',
  'Music',
  'Radio',
] as const;

export interface DemoChannel {
  name: string;
  /** 0 for none. */
  number: number | string;
  tags: (typeof TAG_NAMES)[number][];
  /** A file name in media/logos/. */
  logo?: string;
  /** A file name in media/clips/. */
  clip: string;
  /** Absent for a channel without guide data. */
  schedule?: DailySchedule;
  /** Shifts `schedule`, as a +1 channel does. */
  delayHours?: number;
}

export const DEMO_CHANNELS: DemoChannel[] = [
  {
    name: 'Meridian One',
    number: 1,
    tags: ['HD'],
    logo: 'meridian-one.png',
    clip: 'lighthouse.mpegts',
    schedule: MAIN_SCHEDULES.meridianOne,
  },
  {
    name: 'Meridian Two',
    number: 2,
    tags: ['HD'],
    logo: 'meridian-two.png',
    clip: 'viaduct.mpegts',
    schedule: MAIN_SCHEDULES.meridianTwo,
  },
  {
    name: 'North News',
    number: 3,
    tags: ['HD', 'News'],
    logo: 'north-news.png',
    clip: 'newsroom.mpegts',
    schedule: MAIN_SCHEDULES.northNews,
  },
  {
    name: 'Arena',
    number: 4,
    tags: ['HD', 'Sport'],
    logo: 'arena.png',
    clip: 'stadium.mpegts',
    schedule: MAIN_SCHEDULES.arena,
  },
  {
    name: 'Terra',
    number: 5,
    tags: ['HD', 'Factual'],
    logo: 'terra.png',
    clip: 'aurora.mpegts',
    schedule: MAIN_SCHEDULES.terra,
  },
  {
    name: 'Picturehall',
    number: 6,
    tags: ['HD', 'Films'],
    logo: 'picturehall.png',
    clip: 'city-night.mpegts',
    schedule: MAIN_SCHEDULES.picturehall,
  },
  {
    name: 'Kite',
    number: 7,
    tags: ['Children'],
    logo: 'kite.png',
    clip: 'balloons.mpegts',
    schedule: MAIN_SCHEDULES.kite,
  },
  {
    name: 'Encore',
    number: 8,
    tags: ['Music'],
    logo: 'encore.png',
    clip: 'concert.mpegts',
    schedule: MAIN_SCHEDULES.encore,
  },
  {
    name: 'Orbit',
    number: 9,
    tags: ['HD', 'Factual'],
    logo: 'orbit.png',
    clip: 'planet.mpegts',
    schedule: SPECIALIST_SCHEDULES.orbit,
  },
  {
    name: 'Pantry',
    number: 10,
    tags: [],
    logo: 'pantry.png',
    clip: 'viaduct.mpegts',
    schedule: SPECIALIST_SCHEDULES.pantry,
  },
  {
    name: 'Heritage',
    number: 11,
    tags: ['Factual'],
    logo: 'heritage.png',
    clip: 'viaduct.mpegts',
    schedule: SPECIALIST_SCHEDULES.heritage,
  },
  {
    name: 'Coast',
    number: 12,
    tags: ['Factual'],
    logo: 'coast.png',
    clip: 'lighthouse.mpegts',
    schedule: SPECIALIST_SCHEDULES.coast,
  },
  {
    name: 'Chuckle',
    number: 14,
    tags: [],
    clip: 'viaduct.mpegts',
    schedule: SPECIALIST_SCHEDULES.comedy,
  },
  {
    name: 'Casebook',
    number: 15,
    tags: ['Films'],
    clip: 'lighthouse.mpegts',
    schedule: SPECIALIST_SCHEDULES.crime,
  },
  {
    name: 'Meridian One +1',
    number: 21,
    tags: [],
    logo: 'meridian-one.png',
    clip: 'lighthouse.mpegts',
    schedule: MAIN_SCHEDULES.meridianOne,
    delayHours: 1,
  },
  {
    name: 'Terra +1',
    number: 25,
    tags: ['Factual'],
    logo: 'terra.png',
    clip: 'aurora.mpegts',
    schedule: MAIN_SCHEDULES.terra,
    delayHours: 1,
  },
  {
    name: 'Picturehall +2',
    number: 26,
    tags: ['Films'],
    logo: 'picturehall.png',
    clip: 'city-night.mpegts',
    schedule: MAIN_SCHEDULES.picturehall,
    delayHours: 2,
  },
  {
    name: 'Arena Extra',
    number: '40.1',
    tags: ['Sport'],
    logo: 'arena.png',
    clip: 'stadium.mpegts',
    schedule: SPECIALIST_SCHEDULES.arenaTwo,
  },
  { name: 'Arena Events', number: '40.2', tags: ['Sport'], clip: 'stadium.mpegts' },
  {
    name: 'Assembly and Committees Live',
    number: 80,
    tags: ['News'],
    clip: 'newsroom.mpegts',
    schedule: SPECIALIST_SCHEDULES.parliament,
  },
  {
    name: 'Bazaar',
    number: 90,
    tags: [],
    clip: 'newsroom.mpegts',
    schedule: SPECIALIST_SCHEDULES.shopping,
  },
  {
    name: 'Meridian Radio',
    number: 701,
    tags: ['Radio', 'Music'],
    logo: 'meridian-one.png',
    clip: 'radio.mpegts',
    schedule: SPECIALIST_SCHEDULES.radio,
  },
  {
    name: 'Cadenza FM',
    number: 702,
    tags: ['Radio', 'Music'],
    clip: 'radio.mpegts',
    schedule: SPECIALIST_SCHEDULES.classicalRadio,
  },
  { name: 'Harbour Webcam', number: 0, tags: [], clip: 'lighthouse.mpegts' },
];

export function createDemoTags(): StandInTag[] {
  return TAG_NAMES.map(name => ({ uuid: deriveUuid(name), name }));
}

export function createDemoChannels(): StandInChannel[] {
  return DEMO_CHANNELS.map(({ name, number, tags, logo, clip }) => ({
    uuid: deriveUuid(name),
    name,
    number,
    tagUuids: tags.map(deriveUuid),
    icon: getImageUrl(logo),
    clipPath: getClipPath(clip),
  }));
}
