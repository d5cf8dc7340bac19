import { isUpcoming } from '@/models/recording';

import type { ChannelDirectory } from '../common/ChannelDirectory';
import type { DvrGateway } from '../common/DvrGateway';
import { escapePattern } from '../common/patterns';
import { isAtLeast, type Version } from '../common/version';
import type { HttpSession } from '../http/HttpSession';
import { ServerError } from '../ServerError';
import { requestChannelEvents } from './createGuideClient';
import { DvrLists } from './DvrLists';
import { UNKNOWN_PADDING } from './rows';

const FIRST_VERSION_WITH_SPLIT_LISTS = { major: 3, minor: 3, patch: 195 };

/** 3.2 deletes a rule but never completes the response, so the next read has to confirm it. */
const RULE_DELETION_TIMEOUT_MS = 2_000;

export function createDvrGateway(
  session: HttpSession,
  directory: ChannelDirectory,
  version: Version,
): DvrGateway {
  const hasSplitLists = isAtLeast(version, FIRST_VERSION_WITH_SPLIT_LISTS);
  const lists = new DvrLists(session, directory, hasSplitLists);

  /** The server crashes when an operation lacks one of its parameters. */
  function sendOperation(
    op: string,
    parameters: Record<string, string | number>,
    signal?: AbortSignal,
  ): Promise<string> {
    return session.write('/dvr', { op, ...parameters }, { signal });
  }

  return {
    getRecordings: signal => lists.getRecordings(signal),
    getUpcomingRecordings: async signal => (await lists.getRecordings(signal)).filter(isUpcoming),
    getRecording: async (uuid, signal) =>
      (await lists.getRecordings(signal)).find(recording => recording.uuid === uuid),
    getSeriesRules: signal => lists.getSeriesRules(signal),
    getDefaultPadding: async () => UNKNOWN_PADDING,
    getEventsAt: (event, signal) =>
      requestChannelEvents(session, directory, event.channelUuid, event, signal),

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
      session.write(
        '/tablemgr',
        { table: 'autorec', op: 'delete', entries: [uuid] },
        { signal, timeoutMs: hasSplitLists ? undefined : RULE_DELETION_TIMEOUT_MS },
      ),

    createEventEntry: ({ eventId }, signal) => sendOperation('recordEvent', { eventId }, signal),
    cancelEntry: (entryId, signal) => sendOperation('cancelEntry', { entryId }, signal),
    deleteEntry: ({ uuid }, signal) => sendOperation('deleteEntry', { entryId: uuid }, signal),
  };
}
