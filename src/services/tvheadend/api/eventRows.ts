import { z } from 'zod';

import type { EpgEvent, EventFlag } from '@/models/epgEvent';
import type { ServerAddress } from '@/models/server';

import { formatEpisode, normalizeEpisode } from '../common/episodes';
import { getGenreOfCodes } from '../common/genres';
import {
  makeLenient,
  optionalFlag,
  optionalPositiveNumber,
  optionalText,
  parseRows,
} from '../common/responses';
import { resolveImageUrl } from '../http/urls';

const eventRowSchema = z
  .object({
    eventId: z.number(),
    channelUuid: z.string().min(1),
    start: z.number(),
    stop: z.number(),
    title: optionalText,
    subtitle: optionalText,
    summary: optionalText,
    description: optionalText,
    image: optionalText,
    genre: makeLenient(z.array(z.number())),
    seasonNumber: optionalPositiveNumber,
    episodeNumber: optionalPositiveNumber,
    episodeOnscreen: optionalText,
    serieslinkUri: optionalText,
    starRating: optionalPositiveNumber,
    ageRating: optionalPositiveNumber,
    copyright_year: optionalPositiveNumber,
    new: optionalFlag,
    repeat: optionalFlag,
    hd: optionalPositiveNumber,
    subtitled: optionalFlag,
    audiodesc: optionalFlag,
  })
  .refine(({ start, stop }) => start < stop);

export type EventRow = z.infer<typeof eventRowSchema>;

export function parseEventRows(body: string): EventRow[] {
  return parseRows(body, eventRowSchema);
}

export function convertEventRow(row: EventRow, address: ServerAddress): EpgEvent {
  const description = row.description ?? row.summary;
  return {
    eventId: row.eventId,
    channelUuid: row.channelUuid,
    start: row.start,
    stop: row.stop,
    title: row.title ?? '',
    // Broadcast guides often repeat the description as the subtitle.
    subtitle: row.subtitle === description ? undefined : row.subtitle,
    description,
    episode:
      formatEpisode(row.seasonNumber, row.episodeNumber) ?? normalizeEpisode(row.episodeOnscreen),
    genre: getGenreOfCodes(row.genre),
    imageUrl: resolveImageUrl(address, row.image),
    starRatingPercent: row.starRating,
    minimumAge: row.ageRating,
    year: row.copyright_year,
    flags: listFlags(row),
  };
}

function listFlags(row: EventRow): EventFlag[] | undefined {
  const candidates: [EventFlag, unknown][] = [
    ['new', row.new],
    ['repeat', row.repeat],
    ['hd', row.hd],
    ['subtitled', row.subtitled],
    ['audioDescribed', row.audiodesc],
  ];
  const flags = candidates.filter(([, value]) => value).map(([flag]) => flag);
  return flags.length > 0 ? flags : undefined;
}
