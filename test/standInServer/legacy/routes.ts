import { pollMailbox } from '../api/comet';
import { ADMIN, DVR, STREAMING, WEB } from '../auth/routeRights';
import { HttpError, type Call, type Route } from '../http/route';
import { redirectToRoot, redirectToVersionPage, sendVersionPage } from '../http/webInterface';
import { sendMuxStream } from '../media/liveStream';
import { getChannels, getTags } from './channels';
import { getRecordingList } from './dvrLists';
import { applyDvrOperation, manageTable } from './dvrOperations';
import { getEvents } from './epg';
import { getAdapters, getMuxes, getSubscriptionList } from './status';
import {
  sendChannelPlaylist,
  sendRecordingPlaylist,
  streamChannel,
  streamRecording,
} from './streams';

/** 3.4 answers an unknown path with status code 1, which HTTP clients cannot parse. */
function rejectUnknownPath(call: Call): void {
  if (call.context.settings.webRoot) {
    redirectToRoot(call);
  } else {
    call.request.socket.end('HTTP/1.1 1 Unknown returncode\r\nContent-Type: text/html\r\n\r\n');
  }
}

function rejectUnknownStream(): void {
  throw new HttpError(400);
}

/** The routes of 3.0, 3.2 and 3.4. */
export const LEGACY_ROUTES: Route[] = [
  { path: '/', rights: WEB, handle: redirectToVersionPage },
  { path: '/extjs.html', rights: WEB, handle: sendVersionPage },
  { path: '/about.html', rights: WEB, handle: sendVersionPage },
  {
    path: '/capabilities',
    rights: WEB,
    minVersion: '3.4',
    handle: () => ['cwc', 'linuxdvb', 'timeshift'],
  },
  { path: '/comet/poll', rights: WEB, handle: pollMailbox },
  { path: '/channels', rights: WEB, handle: getChannels },
  { path: '/channeltags', rights: WEB, handle: getTags },
  { path: '/epg', rights: WEB, handle: getEvents },

  { path: '/dvr', rights: DVR, handle: applyDvrOperation },
  { path: '/tablemgr', rights: DVR, handle: manageTable },
  { path: '/dvrlist', rights: DVR, maxVersion: '3.2', handle: getRecordingList },
  ...(['upcoming', 'finished', 'failed'] as const).map((grid): Route => ({
    path: `/dvrlist_${grid}`,
    rights: DVR,
    minVersion: '3.4',
    handle: call => getRecordingList(call, grid),
  })),

  { path: '/tv/adapter', rights: ADMIN, handle: getAdapters },
  { path: '/dvb/muxes/:adapterId', rights: ADMIN, handle: getMuxes },
  { path: '/subscriptions', rights: ADMIN, minVersion: '3.4', handle: getSubscriptionList },

  { path: '/stream/channelid/:id', rights: STREAMING, handle: streamChannel },
  { path: '/stream/channel/:name', rights: STREAMING, handle: streamChannel },
  { path: '/stream/mux/:uuid', rights: STREAMING, minVersion: '3.4', handle: sendMuxStream },
  { path: '/stream/*target', rights: STREAMING, handle: rejectUnknownStream },
  { path: '/dvrfile/:id', rights: WEB, handle: streamRecording },
  { path: '/playlist/channelid/:id', rights: WEB, handle: sendChannelPlaylist },
  { path: '/playlist/dvrid/:id', rights: WEB, handle: sendRecordingPlaylist },

  { path: '/*path', rights: WEB, minVersion: '3.4', handle: rejectUnknownPath },
];
