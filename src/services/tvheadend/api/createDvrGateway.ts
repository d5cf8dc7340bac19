import type { Recording } from '@/models/recording';

import type { DvrGateway } from '../common/DvrGateway';
import { ROW_LIMIT } from '../common/responses';
import type { HttpSession } from '../http/HttpSession';
import type { RequestParameters } from '../http/urls';
import { requestRowsOfChannel } from './eventQueries';
import { convertEventRow } from './eventRows';
import {
  ENTRY_FIELD_LIST,
  findDisabledEntryUuid,
  parseDefaultPadding,
  parseLoadedRecording,
  parseRecordings,
  parseSeriesRules,
  parseStoredPadding,
} from './recordingRows';
import { API_LEVEL_4_2 } from './serverInfo';

/** Selects the default DVR profile, or the first one that the user may use. */
const DEFAULT_CONFIG_UUID = '';

export function createDvrGateway(session: HttpSession, apiLevel: number): DvrGateway {
  function readGrid(path: string, signal?: AbortSignal, list?: string): Promise<string> {
    return session.read(`/api/dvr/${path}`, { limit: ROW_LIMIT, list }, { signal });
  }

  async function getEntries(path: string, signal?: AbortSignal): Promise<Recording[]> {
    return parseRecordings(await readGrid(path, signal, ENTRY_FIELD_LIST), session.login);
  }

  /** With an array, 4.0 also answers an unknown uuid with no rows instead of 404. */
  function loadEntry(uuid: string, signal?: AbortSignal): Promise<string> {
    const parameters = { uuid: [uuid], grid: 1, list: ENTRY_FIELD_LIST };
    return session.read('/api/idnode/load', parameters, { signal });
  }

  function postChange(
    path: string,
    parameters: RequestParameters,
    signal?: AbortSignal,
  ): Promise<string> {
    return session.write(`/api/${path}`, parameters, { signal });
  }

  const gateway: DvrGateway = {
    // One grid is one consistent state, and includes the failures that only `grid_removed` has.
    getRecordings: signal => getEntries('entry/grid', signal),
    getUpcomingRecordings: signal => getEntries('entry/grid_upcoming', signal),
    getDefaultPadding: async signal => parseDefaultPadding(await readGrid('config/grid', signal)),
    getSeriesRules: async signal => parseSeriesRules(await readGrid('autorec/grid', signal)),
    getRecording: async (uuid, signal) =>
      parseLoadedRecording(await loadEntry(uuid, signal), session.login),
    getStoredPadding: async (uuid, signal) => parseStoredPadding(await loadEntry(uuid, signal)),

    async getEventsAt(event, signal) {
      const rows = await requestRowsOfChannel(session, event.channelUuid, event, signal);
      return rows.map(row => ({
        ...convertEventRow(row, session.login),
        seriesLink: row.serieslinkUri,
      }));
    },

    createEventEntry: ({ eventId }, signal) =>
      postChange(
        'dvr/entry/create_by_event',
        { event_id: eventId, config_uuid: DEFAULT_CONFIG_UUID },
        signal,
      ),
    createSeriesRule: ({ eventId }, signal) =>
      postChange(
        'dvr/autorec/create_by_series',
        { event_id: eventId, config_uuid: DEFAULT_CONFIG_UUID },
        signal,
      ),

    createManualEntry({ channelUuid, title, start, stop }, signal) {
      const conf = {
        channel: channelUuid,
        title: { eng: title },
        start: Math.floor(start),
        stop: Math.ceil(stop),
      };
      return postChange('dvr/entry/create', { conf }, signal);
    },

    savePadding(uuid, { startEarlyMinutes, endLateMinutes }, signal) {
      const node = { uuid, start_extra: startEarlyMinutes, stop_extra: endLateMinutes };
      return postChange('idnode/save', { node }, signal);
    },

    cancelEntry: (uuid, signal) => postChange('dvr/entry/cancel', { uuid }, signal),
    deleteEntry: ({ uuid }, signal) => postChange('idnode/delete', { uuid }, signal),
    deleteSeriesRule: (uuid, signal) => postChange('idnode/delete', { uuid }, signal),
  };

  if (apiLevel < API_LEVEL_4_2) {
    return gateway;
  }

  return {
    ...gateway,

    // The server refuses a second entry for an event, even when the first one is disabled.
    async createEventEntry(event, signal) {
      const body = await readGrid('entry/grid_upcoming', signal, ENTRY_FIELD_LIST);
      const uuid = findDisabledEntryUuid(body, event.eventId);
      return uuid
        ? postChange('idnode/save', { node: { uuid, enabled: true } }, signal)
        : gateway.createEventEntry(event, signal);
    },

    stopEntry: (uuid, signal) => postChange('dvr/entry/stop', { uuid }, signal),

    // `remove` keeps the history that stops a series rule from recording the episode again.
    deleteEntry: (recording, signal) =>
      recording.status === 'completed'
        ? postChange('dvr/entry/remove', { uuid: recording.uuid }, signal)
        : gateway.deleteEntry(recording, signal),

    saveWatchState({ uuid, watchState }, { positionSeconds, isWatched }, signal) {
      // An unchanged flag is not sent, which keeps a play count above 1.
      const playcount = isWatched === watchState?.isWatched ? undefined : Number(isWatched);
      return postChange(
        'idnode/save',
        { node: { uuid, playposition: positionSeconds, playcount } },
        signal,
      );
    },
  };
}
