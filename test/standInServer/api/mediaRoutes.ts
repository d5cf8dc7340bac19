import { readFile } from 'node:fs/promises';

import { STREAMING, WEB } from '../auth/routeRights';
import { issueTicket } from '../auth/tickets';
import { HttpError, requireRight, requireValue, type Call, type Route } from '../http/route';
import { sendChannelStream, sendMuxStream } from '../media/liveStream';
import { sendPlaylist } from '../media/playlist';
import { sendRecordingFile } from '../media/recordingFile';
import { findChannel } from '../model/channels';
import { DEFAULT_PROFILE_NAME, getProfiles } from '../model/profiles';
import { getRecordings } from '../model/recordingState';
import { isAtLeast } from '../versions';
import { requireAccessible } from './dvr';

/** `/play` gives these clients the media in place of a playlist. */
const MEDIA_USER_AGENTS = /^(curl\/|Lavf\/|wget\/|MPlayer |TVHeadend\/|$)/i;

function streamChannel(call: Call): void {
  const { context, params } = call;
  const channel = requireValue(findChannel(context, params.uuid), 400);
  if (channel.isDisabled) {
    throw new HttpError(401);
  }
  const profile = getProfiles(context).find(
    ({ uuid, name }) => uuid === params.profile || name === params.profile,
  );
  const profileName = profile?.name ?? DEFAULT_PROFILE_NAME;
  const contentType = profileName.endsWith('matroska') ? 'video/x-matroska' : 'video/mp2t';
  sendChannelStream(call, channel, { contentType, profileName });
}

function streamRecording(call: Call): Promise<void> {
  const recording = requireAccessible(call, getRecordings(call.context), call.params.uuid);
  return sendRecordingFile(call, recording);
}

/** The real server sends no Content-Type for images. */
async function sendImage({ context, params, response }: Call): Promise<void> {
  const image = requireValue(context.data.images[Number(params.id)], 404);
  response.setHeader('Cache-Control', 'max-age=10');
  response.end(typeof image === 'string' ? await readFile(image) : image);
}

/** 4.3 adds a ticket only under `/play/ticket`. Older versions keep `/ticket` in the URL. */
function sendPlayPlaylist(call: Call): void {
  const { context, params, request, version } = call;
  const isTicketRoute = request.path.startsWith('/play/ticket/') && isAtLeast(version, '4.3');
  const path = request.path.slice(isTicketRoute ? '/play/ticket'.length : '/play'.length);
  const hasTicket = isTicketRoute || !isAtLeast(version, '4.3');
  const query = [
    params.profile && `profile=${params.profile}`,
    hasTicket && `ticket=${issueTicket(call, path)}`,
  ]
    .filter(Boolean)
    .join('&');
  const target = `${context.settings.webRoot}${path}${query && `?${query}`}`;
  sendPlaylist(call, [`#EXTINF:-1,${params.title ?? 'Tvheadend Stream'}`], target);
}

/** A playlist needs only the streaming right, even when the media in it needs more. */
function createPlayRoute(route: Route): Route {
  return {
    path: `/play{/ticket}${route.path}`,
    rights: STREAMING,
    handle: call => {
      if (!MEDIA_USER_AGENTS.test(call.request.get('User-Agent') ?? '')) {
        return sendPlayPlaylist(call);
      }
      route.rights.forEach(right => requireRight(call, right));
      return route.handle(call);
    },
  };
}

const DIRECT_ROUTES: Route[] = [
  { path: '/stream/channel/:uuid', rights: STREAMING, handle: streamChannel },
  { path: '/stream/mux/:uuid', rights: ['advancedStreaming'], handle: sendMuxStream },
  { path: '/dvrfile/:uuid', rights: STREAMING, handle: streamRecording },
  { path: '/imagecache/:id', rights: WEB, handle: sendImage },
];

export const MEDIA_ROUTES = [...DIRECT_ROUTES, ...DIRECT_ROUTES.map(createPlayRoute)];
