import { z } from 'zod';

import type { Channel, ChannelNumber, ChannelTag } from '@/models/channel';
import type { ServerAddress } from '@/models/server';
import { compareTexts } from '@/utils/text';

import {
  makeLenient,
  optionalNumber,
  optionalText,
  parseRows,
  ROW_LIMIT,
} from '../common/responses';
import type { HttpSession } from '../http/HttpSession';
import { resolveImageUrl } from '../http/urls';

const channelRowSchema = z.object({
  uuid: z.string().min(1),
  // Not trimmed, because the guide is filtered by this exact name.
  name: z.string().default(''),
  number: makeLenient(z.union([z.number(), z.string()])),
  icon_public_url: optionalText,
  tags: makeLenient(z.array(z.string())),
});

const tagRowSchema = z.object({ uuid: z.string().min(1), name: z.string(), index: optionalNumber });

/** `namePattern` limits the result to the channels whose name matches it. */
export async function requestChannels(
  session: HttpSession,
  signal?: AbortSignal,
  namePattern?: string,
): Promise<Channel[]> {
  const parameters = {
    limit: ROW_LIMIT,
    list: Object.keys(channelRowSchema.shape).join(','),
    filter: namePattern && [{ field: 'name', type: 'string', value: namePattern }],
  };
  const body = await session.read('/api/channel/grid', parameters, { signal });
  return parseChannels(body, session.login);
}

export async function requestTags(
  session: HttpSession,
  signal?: AbortSignal,
): Promise<ChannelTag[]> {
  return parseTags(await session.read('/api/channeltag/grid', { limit: ROW_LIMIT }, { signal }));
}

export function parseChannels(body: string, address: ServerAddress): Channel[] {
  return parseRows(body, channelRowSchema).map(row => ({
    uuid: row.uuid,
    name: row.name,
    number: parseChannelNumber(row.number),
    iconUrl: resolveImageUrl(address, row.icon_public_url),
    tagUuids: row.tags ?? [],
  }));
}

/** Sorted by the administrator's index, then by name. */
export function parseTags(body: string): ChannelTag[] {
  return parseRows(body, tagRowSchema)
    .sort(
      (first, second) =>
        (first.index ?? 0) - (second.index ?? 0) || compareTexts(first.name, second.name),
    )
    .map(({ uuid, name }) => ({ uuid, name }));
}

function parseChannelNumber(value: number | string | undefined): ChannelNumber | undefined {
  const [, major = 0, minor = 0] = /^(\d+)(?:\.(\d+))?$/.exec(String(value)) ?? [];
  const number = { major: Number(major), minor: Number(minor) };
  return number.major === 0 && number.minor === 0 ? undefined : number;
}
