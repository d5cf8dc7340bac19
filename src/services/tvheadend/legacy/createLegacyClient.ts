import type { ServerCapabilities } from '@/models/server';

import { collectRows } from '../common/batches';
import { ChannelDirectory } from '../common/ChannelDirectory';
import { pollNotifications, type Access } from '../common/comet';
import { createImageClient } from '../common/createImageClient';
import { createRecordingClient } from '../common/createRecordingClient';
import { createStreamClient, type StreamRoutes } from '../common/createStreamClient';
import { parseSubscriptions } from '../common/subscriptions';
import { formatVersion, isAtLeast, type Version } from '../common/version';
import type { HttpSession } from '../http/HttpSession';
import type { StatusClient, TvServerClient } from '../TvServerClient';
import { createDvrGateway } from './createDvrGateway';
import { createGuideClient } from './createGuideClient';
import { parseChannels, parseTags } from './rows';
import { convertAdapterRow, parseAdapters, parseMuxes, type AdapterRow } from './statusRows';

const FIRST_VERSION_WITH_SUBSCRIPTIONS = { major: 3, minor: 3, patch: 65 };
const FIRST_VERSION_WITH_MUX_STREAMS = { major: 3, minor: 4 };

const STREAM_DIRECTORIES = {
  channel: '/stream/channelid',
  recording: '/dvrfile',
  mux: '/stream/mux',
};
const PLAYLIST_DIRECTORIES = { channel: '/playlist/channelid', recording: '/playlist/dvrid' };

/** The client for 3.2 to 3.6, which have only the routes of their web interface. */
export function createLegacyClient(
  session: HttpSession,
  version: Version,
  { rights, ticketLifetimeSeconds }: Access,
): TvServerClient {
  const capabilities = listCapabilities(version, session.login.webRoot);
  const directory = new ChannelDirectory(async signal =>
    parseChannels(await session.read('/channels', { op: 'list' }, { signal }), session.login),
  );
  return {
    info: { version: formatVersion(version), capabilities, rights },
    channels: {
      getChannels: signal => directory.loadChannels(signal),
      getTags: async signal =>
        parseTags(await session.read('/channeltags', { op: 'listTags' }, { signal })),
    },
    guide: createGuideClient(session, directory),
    recordings: createRecordingClient(createDvrGateway(session, directory, version)),
    streams: createStreamClient(session, createStreamRoutes(capabilities, ticketLifetimeSeconds)),
    images: createImageClient(session),
    status: createStatusClient(session, capabilities),
  };
}

function listCapabilities(version: Version, webRoot: string): ServerCapabilities {
  return {
    descriptionSearch: false,
    // The request takes local times, and the server does not report its time zone.
    manualRecording: false,
    recordingPadding: false,
    watchState: false,
    streamProfiles: false,
    // Under a web root the server rejects its own tickets.
    streamTickets: webRoot === '',
    muxTickets: false,
    muxes: isAtLeast(version, FIRST_VERSION_WITH_MUX_STREAMS),
    subscriptions: isAtLeast(version, FIRST_VERSION_WITH_SUBSCRIPTIONS),
    logForAllUsers: true,
  };
}

function createStreamRoutes(
  capabilities: ServerCapabilities,
  ticketLifetimeSeconds: number,
): StreamRoutes {
  return {
    ticketLifetimeSeconds,
    headerlessAuthorization: 'userInfo',
    getProfiles: async () => [],
    // The container is left to the server: 3.2 crashes on `mux=pass` when a channel cannot start.
    buildStreamPath: ({ kind, uuid }) => `${STREAM_DIRECTORIES[kind]}/${encodeURIComponent(uuid)}`,
    listPlaylistPaths: ({ kind, uuid }) =>
      capabilities.streamTickets && kind !== 'mux'
        ? [`${PLAYLIST_DIRECTORIES[kind]}/${encodeURIComponent(uuid)}`]
        : [],
  };
}

function createStatusClient(session: HttpSession, capabilities: ServerCapabilities): StatusClient {
  async function getAdapters(signal?: AbortSignal): Promise<AdapterRow[]> {
    return parseAdapters(await session.read('/tv/adapter', {}, { signal }));
  }

  return {
    getInputs: async signal => (await getAdapters(signal)).map(convertAdapterRow),
    getSubscriptions: async signal =>
      capabilities.subscriptions
        ? parseSubscriptions(await session.read('/subscriptions', {}, { signal }))
        : [],
    async getMuxes(signal) {
      const dvbAdapters = (await getAdapters(signal)).filter(({ type }) => type === 'dvb');
      return collectRows(dvbAdapters, async adapter => {
        const path = `/dvb/muxes/${encodeURIComponent(adapter.identifier)}`;
        // The server crashes without `op`.
        return parseMuxes(await session.read(path, { op: 'get' }, { signal }), adapter);
      });
    },
    pollNotifications: (mailboxId, signal) => pollNotifications(session, mailboxId, signal),
  };
}
