import { deriveUuid } from '@test/standInServer/builders';
import type { StandInEvent, StandInRecording, StandInSeriesRule } from '@test/standInServer/types';

import { getClipPath } from './mediaFiles';

const BYTES_PER_SECOND = 590_000;

/** The first airings of a title on a channel. */
interface Airings {
  channelName: string;
  title: string;
}

interface PastRecording extends Airings {
  /** 1 is the latest airing that has ended. */
  airingsAgo: number;
  overrides?: Partial<StandInRecording>;
}

const KEEPERS_LIGHT = { channelName: 'Meridian One', title: 'The Keeper’s Light' };
const SPIN_TO_WIN = { channelName: 'Meridian One', title: 'Spin to Win' };
const HARBOUR_STREET = { channelName: 'Meridian Two', title: 'Harbour Street' };
const RAILWAYS = { channelName: 'Meridian Two', title: 'Great Mountain Railways' };
const OPEN_WATER = { channelName: 'Meridian Two', title: 'Open Water' };
const EVENING_NEWS = { channelName: 'North News', title: 'Evening News' };
const CUP_NIGHT = { channelName: 'Arena', title: 'Cup Night Live' };
const OLD_FOREST = { channelName: 'Terra', title: 'The Old Forest' };
const NORTHERN_SKIES = { channelName: 'Terra', title: 'Under Northern Skies' };
const LONG_DRY_ROAD = { channelName: 'Picturehall', title: 'The Long Dry Road' };
const NIGHT_MAIL = { channelName: 'Picturehall', title: 'Night Mail to Vienna' };
const UP_AND_AWAY = { channelName: 'Kite', title: 'Up, Up and Away' };
const FOUNDRY = { channelName: 'Encore', title: 'Live at the Foundry' };
const RINGS = { channelName: 'Orbit', title: 'Rings of Saturn' };
const INSPECTOR_VALE = { channelName: 'Casebook', title: 'Inspector Vale' };

const WATCHED = { playCount: 1 };

const PAST_RECORDINGS: PastRecording[] = [
  { ...HARBOUR_STREET, airingsAgo: 1, overrides: { playPositionSeconds: 2520 } },
  { ...HARBOUR_STREET, airingsAgo: 2, overrides: WATCHED },
  { ...HARBOUR_STREET, airingsAgo: 3, overrides: WATCHED },
  { ...LONG_DRY_ROAD, airingsAgo: 1, overrides: { playPositionSeconds: 1680 } },
  { ...RAILWAYS, airingsAgo: 3, overrides: { playPositionSeconds: 840 } },
  { ...OLD_FOREST, airingsAgo: 1 },
  { ...OLD_FOREST, airingsAgo: 2, overrides: WATCHED },
  { ...EVENING_NEWS, airingsAgo: 1, overrides: WATCHED },
  { ...KEEPERS_LIGHT, airingsAgo: 2 },
  { ...KEEPERS_LIGHT, airingsAgo: 3, overrides: WATCHED },
  { ...OPEN_WATER, airingsAgo: 3 },
  { ...SPIN_TO_WIN, airingsAgo: 3 },
  { ...NORTHERN_SKIES, airingsAgo: 3 },
  { ...UP_AND_AWAY, airingsAgo: 4, overrides: { playCount: 6 } },
  { ...FOUNDRY, airingsAgo: 5 },
  { ...INSPECTOR_VALE, airingsAgo: 6 },
  { ...NIGHT_MAIL, airingsAgo: 12, overrides: WATCHED },
  { ...CUP_NIGHT, airingsAgo: 2, overrides: { state: 'noFreeTuner' } },
  { ...RINGS, airingsAgo: 3, overrides: { state: 'badSignal' } },
  { ...RAILWAYS, airingsAgo: 5, overrides: { state: 'missed' } },
  { ...FOUNDRY, airingsAgo: 7, overrides: { state: 'noSpace' } },
  { ...OPEN_WATER, airingsAgo: 8, overrides: { state: 'fileMissing' } },
];

const SERIES_RULES: Airings[] = [HARBOUR_STREET, OLD_FOREST];
const SINGLE_SCHEDULED_RECORDINGS: Airings[] = [EVENING_NEWS, LONG_DRY_ROAD, NORTHERN_SKIES];

export function createDemoSeriesRules(): StandInSeriesRule[] {
  return SERIES_RULES.map(({ channelName, title }) => ({
    uuid: deriveUuid(title),
    name: title,
    title: `^${title}$`,
    channelUuid: deriveUuid(channelName),
  }));
}

/** `events` includes the past events, in order of start within a channel. */
export function createDemoRecordings(
  events: StandInEvent[],
  nowSeconds: number,
): StandInRecording[] {
  const pastEvents = events.filter(event => event.stop <= nowSeconds);
  const futureEvents = events.filter(event => event.start > nowSeconds);
  const runningEvents = events.filter(
    ({ channelUuid, start, stop }) =>
      channelUuid === deriveUuid('Meridian One') && start <= nowSeconds && nowSeconds < stop,
  );
  return [
    ...PAST_RECORDINGS.flatMap(recording => createPastRecording(pastEvents, recording)),
    ...runningEvents.map(createRecording),
    ...SINGLE_SCHEDULED_RECORDINGS.flatMap(airings =>
      filterAirings(futureEvents, airings).slice(0, 1).map(createRecording),
    ),
    ...SERIES_RULES.flatMap(airings =>
      filterAirings(futureEvents, airings)
        .slice(0, 3)
        .map(event => ({ ...createRecording(event), seriesRuleUuid: deriveUuid(airings.title) })),
    ),
  ];
}

function filterAirings(events: StandInEvent[], { channelName, title }: Airings): StandInEvent[] {
  const channelUuid = deriveUuid(channelName);
  return events.filter(
    event => event.channelUuid === channelUuid && event.title === title && !event.isRepeat,
  );
}

function createPastRecording(
  pastEvents: StandInEvent[],
  recording: PastRecording,
): StandInRecording[] {
  const event = filterAirings(pastEvents, recording).at(-recording.airingsAgo);
  if (!event) {
    return [];
  }
  const fileSizeBytes = (event.stop - event.start) * BYTES_PER_SECOND;
  return [{ ...createRecording(event), eventId: undefined, fileSizeBytes, ...recording.overrides }];
}

function createRecording(event: StandInEvent): StandInRecording {
  const isTerra = event.channelUuid === deriveUuid('Terra');
  return {
    ...event,
    uuid: deriveUuid(`recording ${event.eventId}`),
    clipPath: getClipPath(isTerra ? 'forest-mist.mp4' : 'harbour-moon.mp4'),
  };
}
