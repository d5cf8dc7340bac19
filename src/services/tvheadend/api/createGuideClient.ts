import type { Channel } from '@/models/channel';
import { compareByStart, isRunning, type EpgEvent, type TimeRange } from '@/models/epgEvent';
import { getNowSeconds } from '@/utils/time';

import { collectRows, splitIntoBatches } from '../common/batches';
import type { ChannelDirectory } from '../common/ChannelDirectory';
import { buildExactPattern, buildSearchPattern } from '../common/patterns';
import type { HttpSession } from '../http/HttpSession';
import type { GuideClient } from '../TvServerClient';
import { requestChannels } from './channels';
import {
  buildRangeFilter,
  requestEventRows,
  requestRowsOfChannel,
  requestRowsOfChannelNames,
} from './eventQueries';
import { convertEventRow, type EventRow } from './eventRows';

/** Keeps the name pattern far below the size that the server can compile. */
const MAX_CHANNELS_PER_REQUEST = 100;

export function createGuideClient(session: HttpSession, directory: ChannelDirectory): GuideClient {
  function convertRows(rows: EventRow[]): EpgEvent[] {
    return rows.map(row => convertEventRow(row, session.login)).sort(compareByStart);
  }

  function getCurrentName(channel: Channel): string {
    return (directory.findChannel(channel.uuid) ?? channel).name;
  }

  async function requestRowsByName(
    channels: Channel[],
    range: TimeRange,
    signal?: AbortSignal,
  ): Promise<EventRow[]> {
    const uuids = new Set(channels.map(channel => channel.uuid));
    const rows = await requestRowsOfChannelNames(
      session,
      channels.map(getCurrentName),
      range,
      signal,
    );
    return rows.filter(row => uuids.has(row.channelUuid));
  }

  async function hasRenamedChannel(channels: Channel[], signal?: AbortSignal): Promise<boolean> {
    if (channels.length === 0 || directory.isRecent()) {
      return false;
    }
    const namePattern = buildExactPattern(channels.map(getCurrentName));
    const matches = await requestChannels(session, signal, namePattern);
    return channels.some(channel => matches.every(match => match.uuid !== channel.uuid));
  }

  /** A channel without rows has either no guide data or a new name. */
  async function requestRowsOfBatch(
    channels: Channel[],
    range: TimeRange,
    signal?: AbortSignal,
  ): Promise<EventRow[]> {
    const rows = await requestRowsByName(channels, range, signal);
    const uuidsWithRows = new Set(rows.map(row => row.channelUuid));
    const channelsWithoutRows = channels.filter(channel => !uuidsWithRows.has(channel.uuid));
    if (!(await hasRenamedChannel(channelsWithoutRows, signal))) {
      return rows;
    }
    await directory.loadChannels(signal);
    return [...rows, ...(await requestRowsByName(channelsWithoutRows, range, signal))];
  }

  return {
    async getEvents(channels, range, signal) {
      const [firstChannel] = channels;
      if (firstChannel && channels.length === 1) {
        return convertRows(await requestRowsOfChannel(session, firstChannel.uuid, range, signal));
      }
      const batches = splitIntoBatches(channels, MAX_CHANNELS_PER_REQUEST);
      return convertRows(
        await collectRows(batches, batch => requestRowsOfBatch(batch, range, signal)),
      );
    },

    async getRunningEvents(limit, signal) {
      // `mode=now` needs 4.2.4. The descending order prefers the events that have just started.
      const nowSeconds = getNowSeconds();
      const filter = buildRangeFilter({ start: nowSeconds, stop: nowSeconds });
      const rows = await requestEventRows(
        session,
        { filter, limit, sort: 'start', dir: 'DESC' },
        signal,
      );
      return convertRows(rows.filter(row => isRunning(row, nowSeconds)));
    },

    async searchEvents(search, signal) {
      const parameters = {
        title: buildSearchPattern(search),
        fulltext: search.scope === 'titleAndDescription' ? 1 : undefined,
        limit: search.limit,
      };
      return convertRows(await requestEventRows(session, parameters, signal));
    },
  };
}
