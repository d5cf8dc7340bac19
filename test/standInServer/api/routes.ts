import { ADMIN, DVR, WEB } from '../auth/routeRights';
import { resolveAuthMode } from '../auth/users';
import { HttpError, type Call, type Route } from '../http/route';
import { redirectToRoot, redirectToVersionPage, sendVersionPage } from '../http/webInterface';
import { getProfiles } from '../model/profiles';
import { createRuleBySeries, getSeriesRuleGrid } from './autorec';
import { getChannelGrid, getTagGrid } from './channels';
import { pollMailbox } from './comet';
import {
  cancelEntry,
  createEntryByEvent,
  createManualEntry,
  getConfigGrid,
  getRecordingGrid,
  removeEntry,
  stopEntry,
} from './dvr';
import { getEventGrid } from './epg';
import { createKeyValueList } from './grid';
import { deleteNodes, loadNodes, saveNodes } from './idnode';
import { MEDIA_ROUTES } from './mediaRoutes';
import { getMuxGrid } from './muxes';
import { getInputs, getServerInfo, getSubscriptionList } from './status';

/** Sends a challenge even where the `*` entry would admit the request. */
function handleLogin(call: Call): void {
  if (call.access.result !== 'valid' && resolveAuthMode(call.context.settings) !== 'none') {
    throw new HttpError(401);
  }
  redirectToRoot(call);
}

function rejectUnknownPath(): void {
  throw new HttpError(404);
}

/** The routes of 4.0, 4.2 and 4.3. */
export const API_ROUTES: Route[] = [
  { path: '/', rights: [], minVersion: '4.2', handle: redirectToVersionPage },
  { path: '/', rights: WEB, handle: redirectToVersionPage },
  { path: '/extjs.html', rights: WEB, handle: sendVersionPage },
  { path: '/login', rights: [], handle: handleLogin },
  { path: '/comet/poll', rights: WEB, handle: pollMailbox },
  { path: '/api/serverinfo', rights: WEB, handle: getServerInfo },
  {
    path: '/api/profile/list',
    rights: WEB,
    handle: ({ context }) => createKeyValueList(getProfiles(context)),
  },

  { path: '/api/channel/grid', rights: WEB, handle: getChannelGrid },
  { path: '/api/channeltag/grid', rights: WEB, handle: getTagGrid },

  { path: '/api/epg/events/grid', rights: WEB, handle: getEventGrid },

  { path: '/api/dvr/entry/grid', rights: DVR, handle: getRecordingGrid },
  ...(['upcoming', 'finished', 'failed', 'removed'] as const).map((grid): Route => ({
    path: `/api/dvr/entry/grid_${grid}`,
    rights: DVR,
    minVersion: grid === 'removed' ? '4.2' : '4.0',
    handle: call => getRecordingGrid(call, grid),
  })),
  { path: '/api/dvr/entry/create', rights: DVR, handle: createManualEntry },
  { path: '/api/dvr/entry/create_by_event', rights: DVR, handle: createEntryByEvent },
  { path: '/api/dvr/entry/cancel', rights: DVR, handle: cancelEntry },
  { path: '/api/dvr/entry/stop', rights: DVR, minVersion: '4.2', handle: stopEntry },
  { path: '/api/dvr/entry/remove', rights: DVR, minVersion: '4.2', handle: removeEntry },
  { path: '/api/dvr/autorec/grid', rights: DVR, handle: getSeriesRuleGrid },
  { path: '/api/dvr/autorec/create_by_series', rights: DVR, handle: createRuleBySeries },
  { path: '/api/dvr/config/grid', rights: DVR, handle: getConfigGrid },

  { path: '/api/idnode/load', rights: WEB, handle: loadNodes },
  { path: '/api/idnode/save', rights: WEB, handle: saveNodes },
  { path: '/api/idnode/delete', rights: WEB, handle: deleteNodes },

  { path: '/api/status/inputs', rights: ADMIN, handle: getInputs },
  { path: '/api/status/subscriptions', rights: ADMIN, handle: getSubscriptionList },
  { path: '/api/mpegts/mux/grid', rights: ADMIN, handle: getMuxGrid },

  ...MEDIA_ROUTES,
  { path: '/*path', rights: WEB, handle: rejectUnknownPath },
];
