import { z } from 'zod';

import type { Channel, ChannelTag } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import type { Recording, SeriesRule } from '@/models/recording';
import type { ServerAddress } from '@/models/server';
import { compareTexts } from '@/utils/text';

import { normalizeEpisode } from '../common/episodes';
import { getGenreOfCodes } from '../common/genres';
import { unescapePattern } from '../common/patterns';
import { determineOutcome } from '../common/recordingOutcome';
import { optionalFlag, optionalPositiveNumber, optionalText, parseRows } from '../common/responses';
import { resolveImageUrl } from '../http/urls';

/** 3.x does not report the padding of an entry. */
export const UNKNOWN_PADDING = { startEarlyMinutes: 0, endLateMinutes: 0 };

/** An entry names its channel, and does not say which rule created it. */
export type LegacyRecording = Omit<Recording, 'channelUuid'> & { isCreatedByRule: boolean };

/** Ids are integers. The models use them as uuids. */
const idSchema = z.union([z.number(), z.string().min(1)]).transform(String);

const channelRowSchema = z.object({
  chid: idSchema,
  name: z.string(),
  number: optionalPositiveNumber,
  ch_icon: optionalText,
  tags: optionalText,
});

const tagRowSchema = z.object({ identifier: idSchema, name: z.string() });

const programmeFields = {
  start: z.number(),
  end: z.number(),
  title: optionalText,
  subtitle: optionalText,
  description: optionalText,
  episode: optionalText,
};

const eventRowSchema = z
  .object({
    ...programmeFields,
    id: z.number(),
    channelid: idSchema,
    contenttype: optionalPositiveNumber,
  })
  .refine(({ start, end }) => start < end);

const entryRowSchema = z.object({
  ...programmeFields,
  id: idSchema,
  channel: z.string().default(''),
  schedstate: z.string(),
  status: optionalText,
  creator: optionalText,
  filesize: optionalPositiveNumber,
});

const ruleRowSchema = z.object({
  id: idSchema,
  enabled: optionalFlag,
  title: optionalText,
  channel: z.string().optional(),
});

export function parseChannels(body: string, address: ServerAddress): Channel[] {
  return parseRows(body, channelRowSchema).map(row => ({
    uuid: row.chid,
    name: row.name,
    number: row.number === undefined ? undefined : { major: row.number, minor: 0 },
    iconUrl: resolveImageUrl(address, row.ch_icon),
    tagUuids: row.tags?.split(',') ?? [],
  }));
}

export function parseTags(body: string): ChannelTag[] {
  return parseRows(body, tagRowSchema)
    .map(({ identifier, name }) => ({ uuid: identifier, name }))
    .sort((first, second) => compareTexts(first.name, second.name));
}

export function parseEvents(body: string): EpgEvent[] {
  return parseRows(body, eventRowSchema).map(row => ({
    ...convertProgrammeFields(row),
    eventId: row.id,
    channelUuid: row.channelid,
    genre: getGenreOfCodes([row.contenttype ?? 0]),
  }));
}

export function parseRecordings(body: string): LegacyRecording[] {
  return parseRows(body, entryRowSchema).map(row => {
    const entryState = {
      scheduleState: row.schedstate,
      statusText: row.status,
      hasFile: row.filesize !== undefined,
    };
    return {
      ...convertProgrammeFields(row),
      ...determineOutcome(entryState, 'other'),
      uuid: row.id,
      isCreatedByRule: row.creator?.startsWith('Auto recording') ?? false,
      channelName: row.channel,
      padding: UNKNOWN_PADDING,
      paddedRange: { start: row.start, stop: row.end },
      filesize: row.filesize,
    };
  });
}

export function parseSeriesRules(body: string): (SeriesRule & { channelName?: string })[] {
  return parseRows(body, ruleRowSchema).map(row => ({
    uuid: row.id,
    title: unescapePattern(row.title ?? ''),
    channelName: row.channel || undefined,
    isEnabled: row.enabled ?? true,
  }));
}

function convertProgrammeFields(
  row: z.infer<z.ZodObject<typeof programmeFields>>,
): Pick<EpgEvent, 'start' | 'stop' | 'title' | 'subtitle' | 'description' | 'episode'> {
  return {
    start: row.start,
    stop: row.end,
    title: row.title ?? '',
    subtitle: row.subtitle,
    description: row.description,
    episode: normalizeEpisode(row.episode),
  };
}
