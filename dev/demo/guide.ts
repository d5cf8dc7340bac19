import { deriveUuid } from '@test/standInServer/builders';
import { addDays, addHours, getUnixTime, parse } from 'date-fns';

import type { StandInEvent, StandInProgramme } from '@test/standInServer/types';

import { DEMO_CHANNELS, type DemoChannel } from './channels';
import { getImageUrl } from './mediaFiles';
import { GENRE_CODES, type DemoProgramme } from './programmes/types';

/** The past days supply the finished recordings. The last day only ends the day before it. */
const FIRST_DAY_OFFSET = -9;
const LAST_DAY_OFFSET = 8;
const TODAY_EPISODE_INDEX = 3;
const EVENT_ID_PERIOD_MINUTES = 1_000_000;

interface Slot {
  start: number;
  dayOffset: number;
  programme: DemoProgramme;
}

/** Returns past and future events, ordered by channel and then by start. */
export function createDemoEvents(now: Date): StandInEvent[] {
  return DEMO_CHANNELS.flatMap((channel, channelIndex) => {
    const slots = listSlots(channel, now);
    return slots.flatMap(({ start, dayOffset, programme }, slotIndex) => {
      const nextSlot = slots[slotIndex + 1];
      // A slot in the hour that daylight saving time skips has no duration.
      if (!nextSlot || nextSlot.start <= start) {
        return [];
      }
      return {
        ...describeProgramme(programme, dayOffset),
        eventId: ((start / 60) % EVENT_ID_PERIOD_MINUTES) * DEMO_CHANNELS.length + channelIndex,
        channelUuid: deriveUuid(channel.name),
        isHd: channel.tags.includes('HD'),
        isSubtitled: programme.genre !== undefined && !channel.tags.includes('Radio'),
        start,
        stop: nextSlot.start,
      };
    });
  });
}

function listSlots({ schedule = {}, delayHours = 0 }: DemoChannel, now: Date): Slot[] {
  const slots: Slot[] = [];
  for (const [time, entry] of Object.entries(schedule)) {
    const startToday = parse(time, 'HH:mm', now);
    const programmes = [entry].flat();
    for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset += 1) {
      const start = getUnixTime(addHours(addDays(startToday, dayOffset), delayHours));
      const programme = programmes.at(dayOffset % programmes.length);
      if (programme) {
        slots.push({ start, dayOffset, programme });
      }
    }
  }
  return slots.sort((first, second) => first.start - second.start);
}

function describeProgramme(programme: DemoProgramme, dayOffset: number): StandInProgramme {
  const { genre, artwork, series, ...commonFields } = programme;
  return {
    ...commonFields,
    ...(series && describeEpisode(series, programme.isRepeat ? dayOffset - 1 : dayOffset)),
    genres: genre && [GENRE_CODES[genre]],
    image: getImageUrl(artwork),
    isNew: series !== undefined && !programme.isRepeat,
  };
}

function describeEpisode(
  { seasonNumber, episodeTitles }: NonNullable<DemoProgramme['series']>,
  dayOffset: number,
): Partial<StandInProgramme> {
  const position = TODAY_EPISODE_INDEX + dayOffset;
  const seasonOffset = Math.floor(position / episodeTitles.length);
  const episodeIndex = position - seasonOffset * episodeTitles.length;
  return {
    subtitle: episodeTitles[episodeIndex],
    seasonNumber: Math.max(seasonNumber + seasonOffset, 1),
    episodeNumber: episodeIndex + 1,
  };
}
