import { MAX_ROW_COUNT } from '@/configs/network';
import {
  compareByStart,
  isOverlapping,
  isRunning,
  type EpgEvent,
  type TimeRange,
} from '@/models/epgEvent';
import { getNowSeconds } from '@/utils/time';

import { collectRows } from '../common/batches';
import type { ChannelDirectory } from '../common/ChannelDirectory';
import { buildSearchPattern } from '../common/patterns';
import { parseEntries } from '../common/responses';
import type { HttpSession } from '../http/HttpSession';
import { ServerError } from '../ServerError';
import type { GuideClient } from '../TvServerClient';
import { parseEvents } from './rows';

const EPG_PATH = '/epg';

/** Covers the next hours of a channel. Each further page is larger by PAGE_GROWTH_FACTOR. */
const FIRST_PAGE_SIZE = 25;
const PAGE_GROWTH_FACTOR = 4;

export function createGuideClient(session: HttpSession, directory: ChannelDirectory): GuideClient {
  return {
    async getEvents(channels, range, signal) {
      await directory.getKnownChannels(signal);
      const events = await collectRows(channels, ({ uuid }) =>
        requestChannelEvents(session, directory, uuid, range, signal),
      );
      return events.sort(compareByStart);
    },

    async getRunningEvents(limit, signal) {
      // Rows are sorted by start and omit ended events, so the running ones come first.
      const events = parseEvents(await session.read(EPG_PATH, { limit }, { signal }));
      const nowSeconds = getNowSeconds();
      return events.filter(event => isRunning(event, nowSeconds));
    },

    async searchEvents(search, signal) {
      const parameters = { title: buildSearchPattern(search), limit: search.limit };
      return parseEvents(await session.read(EPG_PATH, parameters, { signal }));
    },
  };
}

export async function requestChannelEvents(
  session: HttpSession,
  directory: ChannelDirectory,
  channelUuid: string,
  range: TimeRange,
  signal?: AbortSignal,
): Promise<EpgEvent[]> {
  const events = await requestPages(session, directory, channelUuid, range, signal);
  if (events) {
    return events;
  }
  await directory.loadChannels(signal);
  return (await requestPages(session, directory, channelUuid, range, signal)) ?? [];
}

/**
 * The server has no time filter, so pages are read until one passes `range`. Resolves with
 * undefined when the directory lacks the channel's current name.
 */
async function requestPages(
  session: HttpSession,
  directory: ChannelDirectory,
  channelUuid: string,
  range: TimeRange,
  signal?: AbortSignal,
): Promise<EpgEvent[] | undefined> {
  const channel = directory.findChannel(channelUuid);
  if (!channel) {
    return undefined;
  }
  // Each page starts at row 0, because an offset skips a row when an event ends between requests.
  for (let limit = FIRST_PAGE_SIZE; limit <= MAX_ROW_COUNT; limit *= PAGE_GROWTH_FACTOR) {
    const body = await session.read(EPG_PATH, { channel: channel.name, limit }, { signal });
    const events = parseEvents(body);
    // The server answers an unknown name with the events of every channel.
    if (events.some(event => event.channelUuid !== channelUuid)) {
      return undefined;
    }
    if (events.some(event => event.start >= range.stop) || parseEntries(body).length < limit) {
      return events.filter(event => isOverlapping(event, range));
    }
  }
  throw new ServerError(
    'tooLarge',
    `Channel ${channelUuid} has too many events before ${range.stop}`,
  );
}
