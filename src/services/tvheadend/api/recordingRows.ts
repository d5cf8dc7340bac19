import { z } from 'zod';

import { SECONDS_PER_MINUTE } from '@/configs/time';
import type { Recording, RecordingFailureCause, RecordingPadding } from '@/models/recording';
import type { ServerAddress } from '@/models/server';

import { convertInBatches } from '../common/batches';
import type { LinkedSeriesRule } from '../common/DvrGateway';
import { normalizeEpisode } from '../common/episodes';
import { getGenreOfCategory } from '../common/genres';
import { unescapePattern } from '../common/patterns';
import { determineOutcome } from '../common/recordingOutcome';
import {
  optionalFlag,
  optionalNumber,
  optionalPositiveNumber,
  optionalText,
  parseEntries,
  parseRows,
  selectValidRows,
} from '../common/responses';
import { resolveImageUrl } from '../http/urls';

const entryRowSchema = z.object({
  uuid: z.string().min(1),
  start: z.number(),
  stop: z.number(),
  sched_status: z.string(),
  enabled: optionalFlag,
  start_real: optionalPositiveNumber,
  stop_real: optionalPositiveNumber,
  start_extra: optionalPositiveNumber,
  stop_extra: optionalPositiveNumber,
  channel: optionalText,
  channelname: optionalText,
  broadcast: optionalPositiveNumber,
  autorec: optionalText,
  disp_title: optionalText,
  disp_subtitle: optionalText,
  disp_summary: optionalText,
  disp_description: optionalText,
  episode: optionalText,
  episode_disp: optionalText,
  content_type: optionalPositiveNumber,
  image: optionalText,
  status: optionalText,
  errorcode: optionalNumber,
  url: optionalText,
  filename: optionalText,
  filesize: optionalPositiveNumber,
  fileremoved: optionalPositiveNumber,
  playposition: optionalNumber,
  playcount: optionalNumber,
});

type EntryRow = z.infer<typeof entryRowSchema>;

/** The value of the `list` parameter, which halves the size of a response. */
export const ENTRY_FIELD_LIST = Object.keys(entryRowSchema.shape).join(',');

/** 4.0 ignores the `grid` parameter of `idnode/load`, and lists the fields of a node. */
const nodeSchema = z.object({
  uuid: z.string(),
  params: z.array(z.object({ id: z.string(), value: z.unknown().optional() })),
});

const ruleRowSchema = z.object({
  uuid: z.string().min(1),
  enabled: optionalFlag,
  name: optionalText,
  title: optionalText,
  channel: optionalText,
  serieslink: optionalText,
});

const configRowSchema = z.object({
  name: optionalText,
  'pre-extra-time': optionalPositiveNumber,
  'post-extra-time': optionalPositiveNumber,
});

export async function parseRecordings(body: string, address: ServerAddress): Promise<Recording[]> {
  return convertInBatches(parseEntries(body), rows =>
    convertEntryRows(selectValidRows(rows, entryRowSchema), address),
  );
}

/** Parses the response of `idnode/load`. */
export function parseLoadedRecording(body: string, address: ServerAddress): Recording | undefined {
  return convertEntryRows(parseLoadedRows(body), address)[0];
}

/** Parses the response of `idnode/load`. */
export function parseStoredPadding(body: string): RecordingPadding | undefined {
  const [row] = parseLoadedRows(body);
  return row && { startEarlyMinutes: row.start_extra ?? 0, endLateMinutes: row.stop_extra ?? 0 };
}

export function findDisabledEntryUuid(body: string, eventId: number): string | undefined {
  return parseRows(body, entryRowSchema).find(row => isDisabled(row) && row.broadcast === eventId)
    ?.uuid;
}

export function parseSeriesRules(body: string): LinkedSeriesRule[] {
  return parseRows(body, ruleRowSchema).map(row => ({
    uuid: row.uuid,
    title: row.title === undefined ? (row.name ?? '') : unescapePattern(row.title),
    channelUuid: row.channel,
    isEnabled: row.enabled ?? true,
    seriesLink: row.serieslink,
  }));
}

/** The default profile has no name. A restricted user gets the first permitted profile. */
export function parseDefaultPadding(body: string): RecordingPadding {
  const profiles = parseRows(body, configRowSchema);
  const profile = profiles.find(({ name }) => name === undefined) ?? profiles[0];
  return {
    startEarlyMinutes: profile?.['pre-extra-time'] ?? 0,
    endLateMinutes: profile?.['post-extra-time'] ?? 0,
  };
}

function parseLoadedRows(body: string): EntryRow[] {
  return selectValidRows(parseEntries(body).map(flattenNode), entryRowSchema);
}

function flattenNode(entry: unknown): unknown {
  const node = nodeSchema.safeParse(entry).data;
  return node
    ? { ...Object.fromEntries(node.params.map(({ id, value }) => [id, value])), uuid: node.uuid }
    : entry;
}

/** Omits deleted recordings, and disabled entries, which the server lists but never records. */
function convertEntryRows(rows: EntryRow[], address: ServerAddress): Recording[] {
  return rows
    .filter(row => !row.fileremoved && !isDisabled(row))
    .map(row => convertEntryRow(row, address));
}

function isDisabled(row: EntryRow): boolean {
  return row.enabled === false && row.sched_status === 'scheduled';
}

function convertEntryRow(row: EntryRow, address: ServerAddress): Recording {
  const description = row.disp_description ?? row.disp_summary;
  const paddedRange = { start: row.start_real ?? row.start, stop: row.stop_real ?? row.stop };
  const entryState = {
    scheduleState: row.sched_status,
    statusText: row.status,
    errorCode: row.errorcode,
    hasFile: row.filesize !== undefined,
  };
  return {
    uuid: row.uuid,
    start: row.start,
    stop: row.stop,
    channelUuid: row.channel ?? '',
    channelName: row.channelname ?? '',
    eventId: row.broadcast,
    seriesRuleUuid: row.autorec,
    title: row.disp_title ?? '',
    subtitle: row.disp_subtitle === description ? undefined : row.disp_subtitle,
    description,
    episode: normalizeEpisode(row.episode_disp ?? row.episode),
    genre: getGenreOfCategory(row.content_type),
    imageUrl: resolveImageUrl(address, row.image),
    // An entry without its own padding inherits it, which only the real times show.
    padding: {
      startEarlyMinutes: row.start_extra ?? countWholeMinutes(row.start - paddedRange.start),
      endLateMinutes: row.stop_extra ?? countWholeMinutes(paddedRange.stop - row.stop),
    },
    paddedRange,
    ...determineOutcome(entryState, inferFailureCause(row)),
    filesize: row.filesize,
    fileExtension: /\.(\w+)$/.exec(row.filename ?? '')?.[1]?.toLowerCase(),
    watchState:
      row.playposition === undefined
        ? undefined
        : { positionSeconds: row.playposition, isWatched: (row.playcount ?? 0) > 0 },
  };
}

/** For a status text in another language. An entry gets its `url` when it starts. */
function inferFailureCause(row: EntryRow): RecordingFailureCause {
  if (row.errorcode || row.filesize) {
    return 'other';
  }
  return row.url === undefined ? 'missed' : 'fileMissing';
}

function countWholeMinutes(seconds: number): number {
  return Math.max(Math.floor(seconds / SECONDS_PER_MINUTE), 0);
}
