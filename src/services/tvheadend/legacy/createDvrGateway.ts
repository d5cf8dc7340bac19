import { isUpcoming, type Recording } from '@/models/recording';

import type { ChannelDirectory } from '../common/ChannelDirectory';
import type { DvrGateway } from '../common/DvrGateway';
import { escapePattern } from '../common/patterns';
import { ROW_LIMIT } from '../common/responses';
import { isAtLeast, type Version } from '../common/version';
import type { HttpSession } from '../http/HttpSession';
import type { RequestParameters } from '../http/urls';
import { ServerError } from '../ServerError';
import { requestChannelEvents } from './createGuideClient';
import { parseRecordings, parseSeriesRules, UNKNOWN_PADDING } from './rows';

const FIRST_VERSION_WITH_SPLIT_LISTS = { major: 3, minor: 3, patch: 195 };

/** 3.2 deletes a rule but never completes the response, so the next read has to confirm it. */
const RULE_DELETION_TIMEOUT_MS = 2_000;

export function createDvrGateway(
  session: HttpSession,
  directory: ChannelDirectory,
  version: Version,
): DvrGateway {
  const hasSplitLists = isAtLeast(version, FIRST_VERSION_WITH_SPLIT_LISTS);
  const upcomingPath = hasSplitLists ? '/dvrlist_upcoming' : '/dvrlist';
  const endedPaths = hasSplitLists ? ['/dvrlist_finished', '/dvrlist_failed'] : [];

  /** Names are unique on 3.x. An unknown name can be a renamed channel or a deleted one. */
  async function mapNamesToUuids(
    names: string[],
    signal?: AbortSignal,
  ): Promise<Map<string, string>> {
    const knownChannels = await directory.getKnownChannels(signal);
    const knownNames = new Set(knownChannels.map(({ name }) => name));
    const isCurrent = directory.isRecent() || names.every(name => knownNames.has(name));
    const channels = isCurrent ? knownChannels : await directory.loadChannels(signal);
    return new Map(channels.map(({ name, uuid }) => [name, uuid]));
  }

  async function getList(path: string, signal?: AbortSignal): Promise<Recording[]> {
    const recordings = parseRecordings(await session.read(path, { limit: ROW_LIMIT }, { signal }));
    const uuidsByName = await mapNamesToUuids(
      recordings.map(({ channelName }) => channelName),
      signal,
    );
    return recordings.map(recording => ({
      ...recording,
      channelUuid: uuidsByName.get(recording.channelName) ?? '',
    }));
  }

  /** Upcoming is read first, so an entry that ends meanwhile is read twice instead of never. */
  async function getRecordings(signal?: AbortSignal): Promise<Recording[]> {
    const firstList = await getList(upcomingPath, signal);
    const laterLists = await Promise.all(endedPaths.map(path => getList(path, signal)));
    const recordings = [firstList, ...laterLists].flat();
    return [...new Map(recordings.map(recording => [recording.uuid, recording])).values()];
  }

  /** The server crashes when an operation lacks one of its parameters. */
  function sendOperation(
    op: string,
    parameters: Record<string, NonNullable<RequestParameters[string]>>,
    signal?: AbortSignal,
  ): Promise<string> {
    return session.post('/dvr', { op, ...parameters }, { signal });
  }

  return {
    getRecordings,
    getUpcomingRecordings: async signal => (await getList(upcomingPath, signal)).filter(isUpcoming),
    getRecording: async (uuid, signal) =>
      (await getRecordings(signal)).find(recording => recording.uuid === uuid),
    getDefaultPadding: async () => UNKNOWN_PADDING,
    getEventsAt: (event, signal) =>
      requestChannelEvents(session, directory, event.channelUuid, event, signal),

    async getSeriesRules(signal) {
      const body = await session.read('/tablemgr', { table: 'autorec', op: 'get' }, { signal });
      const rules = parseSeriesRules(body);
      const uuidsByName = await mapNamesToUuids(
        rules.flatMap(rule => rule.channelName ?? []),
        signal,
      );
      return rules.map(({ channelName, ...rule }) => ({
        ...rule,
        channelUuid: channelName && uuidsByName.get(channelName),
      }));
    },

    // `recordSeries` would use the title as a pattern without escaping it.
    async createSeriesRule({ channelUuid, title }, signal) {
      const channel = directory.findChannel(channelUuid);
      if (!channel) {
        throw new ServerError('guideChanged', `Channel ${channelUuid} no longer exists`);
      }
      const parameters = { title: `^${escapePattern(title)}$`, channel: channel.name };
      return sendOperation('createAutoRec', parameters, signal);
    },

    deleteSeriesRule: (uuid, signal) =>
      session.post(
        '/tablemgr',
        { table: 'autorec', op: 'delete', entries: [uuid] },
        { signal, timeoutMs: hasSplitLists ? undefined : RULE_DELETION_TIMEOUT_MS },
      ),

    createEventEntry: ({ eventId }, signal) => sendOperation('recordEvent', { eventId }, signal),
    cancelEntry: (entryId, signal) => sendOperation('cancelEntry', { entryId }, signal),
    deleteEntry: ({ uuid }, signal) => sendOperation('deleteEntry', { entryId: uuid }, signal),
  };
}
