import { isOverlapping, type TimeRange } from '@/models/epgEvent';

import { buildExactPattern } from '../common/patterns';
import { ROW_LIMIT } from '../common/responses';
import type { HttpSession } from '../http/HttpSession';
import type { RequestParameters } from '../http/urls';
import { ServerError } from '../ServerError';
import { parseEventRows, type EventRow } from './eventRows';

/**
 * Two weeks of 4-minute events. It is lower than ROW_LIMIT because the server answers a request
 * for a deleted channel with the events of every channel.
 */
const MAX_CHANNEL_EVENT_COUNT = 5_000;

export async function requestEventRows(
  session: HttpSession,
  parameters: RequestParameters,
  signal?: AbortSignal,
): Promise<EventRow[]> {
  return parseEventRows(await session.read('/api/epg/events/grid', parameters, { signal }));
}

export async function requestRowsOfChannel(
  session: HttpSession,
  channelUuid: string,
  range: TimeRange,
  signal?: AbortSignal,
): Promise<EventRow[]> {
  const parameters = {
    channel: channelUuid,
    filter: buildRangeFilter(range),
    limit: MAX_CHANNEL_EVENT_COUNT + 1,
  };
  const rows = (await requestEventRows(session, parameters, signal)).filter(
    row => row.channelUuid === channelUuid,
  );
  if (rows.length > MAX_CHANNEL_EVENT_COUNT) {
    throw new ServerError('tooLarge', `A channel has more than ${MAX_CHANNEL_EVENT_COUNT} events`);
  }
  return rows.filter(row => isOverlapping(row, range));
}

/** The grid has no filter for several channel uuids. Names are not unique. */
export async function requestRowsOfChannelNames(
  session: HttpSession,
  channelNames: string[],
  range: TimeRange,
  signal?: AbortSignal,
): Promise<EventRow[]> {
  const filter = [
    { field: 'channelName', type: 'string', value: buildExactPattern(channelNames) },
    ...buildRangeFilter(range),
  ];
  const rows = await requestEventRows(session, { filter, limit: ROW_LIMIT }, signal);
  return rows.filter(row => isOverlapping(row, range));
}

/** The server's comparisons include the bound, so the result can have adjacent events. */
export function buildRangeFilter({ start, stop }: TimeRange): object[] {
  return [
    { field: 'stop', type: 'numeric', comparison: 'gt', value: Math.floor(start) },
    { field: 'start', type: 'numeric', comparison: 'lt', value: Math.ceil(stop) },
  ];
}
