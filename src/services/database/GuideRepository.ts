import type { EpgEvent } from '@/models/epgEvent';
import {
  getBlockStart,
  type GuideArea,
  type GuideByChannel,
  listBlockStarts,
} from '@/models/guide';
import { normalizeSearchText } from '@/utils/text';

import type { SqlDatabase, SqlValue } from './SqlDatabase';

// Lists are bound as one JSON parameter, so that each write is a single native call.
const AREA_CHANNELS = 'server_id = ? AND channel_uuid IN (SELECT value FROM json_each(?))';
const AREA_EVENTS = `${AREA_CHANNELS} AND stop > ? AND start < ?`;
const AREA_BLOCKS = `${AREA_CHANNELS} AND start >= ? AND start < ?`;

interface BlockRow {
  channel_uuid: string;
  start: number;
  fetch_time: number;
}

/** Every `area` must be aligned to guide blocks. */
export class GuideRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Omits the channels that have no cached block in `area`. */
  getArea(serverId: string, area: GuideArea): Promise<GuideByChannel> {
    const params = listAreaParams(serverId, area);
    return this.database.runExclusive(async connection => {
      const blocks = await connection.getAllAsync<BlockRow>(
        `SELECT channel_uuid, start, fetch_time FROM guide_blocks WHERE ${AREA_BLOCKS}`,
        params,
      );
      if (blocks.length === 0) {
        return {};
      }
      const events = await connection.getAllAsync<{ channel_uuid: string; data: string }>(
        `SELECT channel_uuid, data FROM guide_events WHERE ${AREA_EVENTS} ORDER BY start`,
        params,
      );
      const guides: GuideByChannel = {};
      for (const block of blocks) {
        const guide = (guides[block.channel_uuid] ??= { events: [], blockFetchTimes: {} });
        guide.blockFetchTimes[block.start] = block.fetch_time;
      }
      for (const event of events) {
        guides[event.channel_uuid]?.events.push(JSON.parse(event.data));
      }
      return guides;
    });
  }

  replaceArea(
    serverId: string,
    area: GuideArea,
    events: EpgEvent[],
    fetchTime: number,
  ): Promise<void> {
    const eventRows = events.map(event => [normalizeSearchText(event.title), event]);
    return this.database.runTransaction(async connection => {
      await connection.runAsync(
        `DELETE FROM guide_events WHERE ${AREA_EVENTS}`,
        listAreaParams(serverId, area),
      );
      await connection.runAsync(
        `REPLACE INTO guide_events (server_id, channel_uuid, event_id, start, stop, search_title, data)
         SELECT ?, value ->> '$[1].channelUuid', value ->> '$[1].eventId', value ->> '$[1].start',
                value ->> '$[1].stop', value ->> 0, value -> 1
         FROM json_each(?)`,
        [serverId, JSON.stringify(eventRows)],
      );
      await connection.runAsync(
        `REPLACE INTO guide_blocks (server_id, channel_uuid, start, fetch_time)
         SELECT ?, channel.value, block.value, ? FROM json_each(?) channel, json_each(?) block`,
        [
          serverId,
          fetchTime,
          JSON.stringify(area.channelUuids),
          JSON.stringify(listBlockStarts(area)),
        ],
      );
    });
  }

  /** Returns the cached events that have not ended and whose title contains `text`, by start. */
  searchTitles(
    serverId: string,
    text: string,
    nowSeconds: number,
    limit: number,
  ): Promise<EpgEvent[]> {
    return this.database.queryDocuments(
      `SELECT data FROM guide_events
       WHERE server_id = ? AND stop > ? AND instr(search_title, ?) ORDER BY start LIMIT ?`,
      [serverId, nowSeconds, normalizeSearchText(text), limit],
    );
  }

  /** Like `searchTitles`, for the events whose whole title is `title`. */
  getEventsByTitle(
    serverId: string,
    title: string,
    nowSeconds: number,
    limit: number,
  ): Promise<EpgEvent[]> {
    return this.database.queryDocuments(
      `SELECT data FROM guide_events
       WHERE server_id = ? AND stop > ? AND search_title = ? ORDER BY start LIMIT ?`,
      [serverId, nowSeconds, normalizeSearchText(title), limit],
    );
  }

  getRunningEvents(serverId: string, nowSeconds: number, limit: number): Promise<EpgEvent[]> {
    return this.database.queryDocuments(
      `SELECT data FROM guide_events
       WHERE server_id = ? AND stop > ? AND start <= ? ORDER BY start LIMIT ?`,
      [serverId, nowSeconds, nowSeconds, limit],
    );
  }

  /** Returns the epoch milliseconds of the newest cached block, or undefined without one. */
  async getLastFetchTime(serverId: string): Promise<number | undefined> {
    const [row] = await this.database.query<{ fetch_time: number | null }>(
      'SELECT max(fetch_time) AS fetch_time FROM guide_blocks WHERE server_id = ?',
      [serverId],
    );
    return row?.fetch_time ?? undefined;
  }

  /** Removes ended events, and everything on channels other than `channelUuids`. */
  prune(serverId: string, channelUuids: string[], nowSeconds: number): Promise<void> {
    const isUnknownChannel = 'channel_uuid NOT IN (SELECT value FROM json_each(?))';
    const channelList = JSON.stringify(channelUuids);
    return this.database.runTransaction(async connection => {
      await connection.runAsync(
        `DELETE FROM guide_events WHERE server_id = ? AND (stop <= ? OR ${isUnknownChannel})`,
        [serverId, nowSeconds, channelList],
      );
      await connection.runAsync(
        `DELETE FROM guide_blocks WHERE server_id = ? AND (start < ? OR ${isUnknownChannel})`,
        [serverId, getBlockStart(nowSeconds), channelList],
      );
    });
  }
}

function listAreaParams(serverId: string, area: GuideArea): SqlValue[] {
  return [serverId, JSON.stringify(area.channelUuids), area.start, area.stop];
}
