import { Router, type Request, type Response } from 'express';

import { authenticateRequest, type Access } from '../auth/authenticate';
import { denyAccess, rememberNonce } from '../auth/denyAccess';
import type { ServerContext } from '../context';
import type { Right, StandInVersion } from '../types';
import { isAtLeast } from '../versions';
import { takeFault } from './faults';
import { getRecordedRequest, type Params } from './recordRequests';
import { sendErrorPage, sendJson } from './responses';

/** One authenticated request. */
export interface Call {
  context: ServerContext;
  version: StandInVersion;
  request: Request;
  response: Response;
  /** The form or query parameters, and those of the route's path. */
  params: Params;
  access: Access;
}

export interface Route {
  path: string;
  rights: Right[];
  minVersion?: StandInVersion;
  maxVersion?: StandInVersion;
  /** Returns the JSON body, or nothing when it writes the response itself. */
  handle: (call: Call) => object | void | Promise<object | void>;
}

/** Ends a handler with an error page. Status 401 becomes the version's form of denial. */
export class HttpError extends Error {
  constructor(readonly status: number) {
    super(`HTTP status ${status}`);
  }
}

export function requireValue<Value>(value: Value | undefined, status: number): Value {
  if (value === undefined) {
    throw new HttpError(status);
  }
  return value;
}

export function hasRight({ access }: Call, right: Right): boolean {
  return access.rights.includes(right);
}

export function requireRight(call: Call, right: Right): void {
  if (!hasRight(call, right)) {
    throw new HttpError(401);
  }
}

/** Returns undefined for a missing or malformed parameter, which the server ignores. */
export function parseJsonParam<Value>(text: string | undefined): Value | undefined {
  try {
    return JSON.parse(text ?? '') as Value;
  } catch {
    return undefined;
  }
}

/** Reads a required parameter that holds one value or a JSON array of values. */
export function parseListParam(text: string | undefined): string[] {
  const value = requireValue(text, 400);
  const values = value.startsWith('[') ? parseJsonParam<unknown[]>(value) : [value];
  return requireValue(values, 400).map(String);
}

function createCall(context: ServerContext, request: Request, response: Response): Call {
  const recordedRequest = getRecordedRequest(response);
  const access = authenticateRequest(context, recordedRequest);
  recordedRequest.username = access.username;
  const params = { ...recordedRequest.params, ...(request.params as Params) };
  return { context, version: context.settings.version, request, response, params, access };
}

async function runRoute(route: Route, call: Call): Promise<void> {
  const { context, response, version } = call;
  rememberNonce(call);
  try {
    route.rights.forEach(right => requireRight(call, right));
    const body = await route.handle(call);
    if (takeFault(context, getRecordedRequest(response), 'afterHandler')) {
      response.destroy();
    } else if (body) {
      sendJson(response, version, body);
    }
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    if (error.status === 401) {
      denyAccess(call);
    } else {
      sendErrorPage(response, error.status);
    }
  }
}

/** The first route that matches the path and exists in the selected version handles a request. */
export function createRouter(context: ServerContext, routes: Route[]): Router {
  const router = Router({ caseSensitive: true });
  for (const route of routes) {
    router.all(route.path, async (request, response, next) => {
      const { version } = context.settings;
      const { minVersion = version, maxVersion = version } = route;
      if (isAtLeast(version, minVersion) && isAtLeast(maxVersion, version)) {
        await runRoute(route, createCall(context, request, response));
      } else {
        next();
      }
    });
  }
  return router;
}
