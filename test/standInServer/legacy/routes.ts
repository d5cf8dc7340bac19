import type { Call, Route } from '../http/route';
import { redirectToRoot, redirectToVersionPage, sendVersionPage } from '../http/webInterface';
import type { Right } from '../types';

const WEB: Right[] = ['webInterface'];

/** 3.4 answers an unknown path with status code 1, which HTTP clients cannot parse. */
function rejectUnknownPath(call: Call): void {
  if (call.context.settings.webRoot) {
    redirectToRoot(call);
  } else {
    call.request.socket.end('HTTP/1.1 1 Unknown returncode\r\nContent-Type: text/html\r\n\r\n');
  }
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
  { path: '/*path', rights: WEB, minVersion: '3.4', handle: rejectUnknownPath },
];
