import type { ServerCapabilities } from '@/models/server';

import { ChannelDirectory } from '../common/ChannelDirectory';
import { pollNotifications, type Access } from '../common/comet';
import { createImageClient } from '../common/createImageClient';
import { createRecordingClient } from '../common/createRecordingClient';
import { createStreamClient } from '../common/createStreamClient';
import { ROW_LIMIT } from '../common/responses';
import { parseSubscriptions } from '../common/subscriptions';
import { formatVersion, type Version } from '../common/version';
import type { HttpSession } from '../http/HttpSession';
import type { StatusClient, TvServerClient } from '../TvServerClient';
import { requestChannels, requestTags } from './channels';
import { createDvrGateway } from './createDvrGateway';
import { createGuideClient } from './createGuideClient';
import { API_LEVEL_4_2, type ApiServerInfo } from './serverInfo';
import { MUX_FIELD_LIST, parseInputs, parseMuxes } from './statusRows';
import { createStreamRoutes } from './streamRoutes';

/** The client for 4.0 and later, which have the `/api` routes. */
export function createApiClient(
  session: HttpSession,
  { version, apiLevel }: ApiServerInfo,
  { rights, ticketLifetimeSeconds }: Access,
): TvServerClient {
  const directory = new ChannelDirectory(signal => requestChannels(session, signal));
  return {
    info: {
      version: formatVersion(version),
      apiLevel,
      rights,
      capabilities: listCapabilities(apiLevel),
    },
    channels: {
      getChannels: signal => directory.loadChannels(signal),
      getTags: signal => requestTags(session, signal),
    },
    guide: createGuideClient(session, directory),
    recordings: createRecordingClient(createDvrGateway(session, apiLevel)),
    streams: createStreamClient(
      session,
      createStreamRoutes(session, version, ticketLifetimeSeconds),
    ),
    images: createImageClient(session),
    status: createStatusClient(session, version),
  };
}

function listCapabilities(apiLevel: number): ServerCapabilities {
  return {
    descriptionSearch: true,
    manualRecording: true,
    recordingPadding: true,
    watchState: apiLevel >= API_LEVEL_4_2,
    streamProfiles: true,
    streamTickets: true,
    muxTickets: true,
    muxes: true,
    subscriptions: true,
    logForAllUsers: apiLevel < API_LEVEL_4_2,
  };
}

function createStatusClient(session: HttpSession, version: Version): StatusClient {
  return {
    getInputs: async signal =>
      parseInputs(await session.read('/api/status/inputs', {}, { signal })),
    getSubscriptions: async signal =>
      parseSubscriptions(await session.read('/api/status/subscriptions', {}, { signal })),
    async getMuxes(signal) {
      const parameters = { limit: ROW_LIMIT, list: MUX_FIELD_LIST };
      return parseMuxes(
        await session.read('/api/mpegts/mux/grid', parameters, { signal }),
        version,
      );
    },
    pollNotifications: (mailboxId, signal) => pollNotifications(session, mailboxId, signal),
  };
}
