import { setTimeout as sleep } from 'node:timers/promises';

import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';

import { API_ROUTES } from '../api/routes';
import { WEB } from '../auth/routeRights';
import type { ServerContext } from '../context';
import { LEGACY_ROUTES } from '../legacy/routes';
import { isAtLeast } from '../versions';
import { simulateCrash } from './crash';
import { applyFaults } from './faults';
import { hasWebRoot, recordRequests } from './recordRequests';
import { sendErrorPage, sendRedirect } from './responses';
import { createRouter, type Route } from './route';

/** Matches a query such as `?name`, without an equals sign, which crashes 4.2. */
const API_PARAM_WITHOUT_VALUE = /\/api\/[^?]*\?(.*&)?[^=&]+(&|$)/;

const REDIRECT_TO_WEB_ROOT: Route = {
  path: '/{*path}',
  rights: WEB,
  minVersion: '4.2',
  handle: ({ context, request, response }) =>
    sendRedirect(response, context.settings.webRoot + request.url),
};

function applySwitches({ settings }: ServerContext): RequestHandler {
  return async (_request, response, next) => {
    if (settings.delayMs > 0) {
      await sleep(settings.delayMs, undefined, { ref: false });
    }
    if (settings.isOff || response.destroyed) {
      response.destroy();
      return;
    }
    response.set({ Server: 'HTS/tvheadend', 'Cache-Control': 'no-cache' });
    next();
  };
}

function compressJson({ settings }: ServerContext): RequestHandler {
  const compressResponse = compression({
    threshold: 0,
    filter: (_request, response) => String(response.getHeader('Content-Type')).includes('json'),
  });
  return (request, response, next) => {
    if (isAtLeast(settings.version, '4.0') && request.get('Accept-Encoding')?.includes('gzip')) {
      // The middleware would otherwise prefer Brotli, which the real server lacks.
      request.headers['accept-encoding'] = 'gzip';
      compressResponse(request, response, next);
    } else {
      next();
    }
  };
}

function routeRequests(context: ServerContext): RequestHandler {
  const apiRouter = createRouter(context, API_ROUTES);
  const legacyRouter = createRouter(context, LEGACY_ROUTES);
  const outsideWebRootRouter = createRouter(context, [REDIRECT_TO_WEB_ROOT]);
  return (request, response, next) => {
    const { version, webRoot } = context.settings;
    if (request.method === 'OPTIONS') {
      sendErrorPage(response, isAtLeast(version, '4.2') ? 200 : 400);
    } else if (version === '4.2' && API_PARAM_WITHOUT_VALUE.test(request.url)) {
      simulateCrash(response);
    } else if (hasWebRoot(request.url, webRoot)) {
      request.url = request.url.slice(webRoot.length);
      const router = isAtLeast(version, '4.0') ? apiRouter : legacyRouter;
      router(request, response, next);
    } else {
      outsideWebRootRouter(request, response, next);
    }
  };
}

export function createApp(context: ServerContext): Express {
  return express()
    .disable('x-powered-by')
    .use(express.text({ type: 'application/x-www-form-urlencoded', limit: '16mb' }))
    .use(recordRequests(context))
    .use(applySwitches(context))
    .use(applyFaults(context))
    .use(compressJson(context))
    .use(routeRequests(context))
    .use((_request, response) => sendErrorPage(response, 404));
}
