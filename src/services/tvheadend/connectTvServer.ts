import type { AxiosInstance } from 'axios';

import type { ServerLogin } from '@/models/server';

import { createApiClient } from './api/createApiClient';
import { MIN_API_LEVEL, parseServerInfo } from './api/serverInfo';
import { getAccess } from './common/comet';
import { HttpSession, isRejection, SERVER_INFO_PATH } from './http/HttpSession';
import { createLegacyClient } from './legacy/createLegacyClient';
import { parseLegacyVersion } from './legacy/pageTitle';
import { isServerError, ServerError } from './ServerError';
import type { TvServerClient } from './TvServerClient';

export async function connectTvServer(
  http: AxiosInstance,
  login: ServerLogin,
  signal?: AbortSignal,
): Promise<TvServerClient> {
  const session = new HttpSession(http, login);
  try {
    return await connectApiServer(http, session, signal);
  } catch (error) {
    // 3.2 answers an `/api` path with 404, and 3.4 with an invalid status line or a redirect.
    if (!isServerError(error, 'http', 'unreachable', 'invalidResponse')) {
      throw error;
    }
    const client = await connectLegacyServer(session, signal);
    if (client) {
      return client;
    }
    throw isOutage(error)
      ? error
      : new ServerError('notTvheadend', `${SERVER_INFO_PATH} is not served by Tvheadend`);
  }
}

/** Takes two round trips: one for the challenge, and one for the version and the rights. */
async function connectApiServer(
  http: AxiosInstance,
  session: HttpSession,
  signal?: AbortSignal,
): Promise<TvServerClient> {
  const { login } = session;
  if (login.username !== '') {
    const response = await session.requestChallenge(SERVER_INFO_PATH, signal);
    // A server with an anonymous entry challenges only here, and would otherwise ignore the login.
    if (!isRejection(response)) {
      await session.requestChallenge('/login', signal);
    }
  }

  const [infoResult, accessResult] = await Promise.allSettled([
    session.readWithLoginCheck(SERVER_INFO_PATH, signal).then(parseServerInfo),
    getAccess(session, signal),
  ]);
  if (infoResult.status === 'rejected') {
    throw infoResult.reason;
  }
  const info = infoResult.value;
  if (info.apiLevel < MIN_API_LEVEL) {
    throw new ServerError('unsupportedVersion', `Unsupported api_version: ${info.apiLevel}`);
  }
  // The server redirects a path without its web root, and a redirected POST loses its parameters.
  if (info.webRoot && login.webRoot === '') {
    const rootedSession = new HttpSession(http, { ...login, webRoot: info.webRoot });
    return connectApiServer(http, rootedSession, signal);
  }
  if (accessResult.status === 'rejected') {
    throw accessResult.reason;
  }
  return createApiClient(session, info, accessResult.value);
}

/** Resolves with undefined when the server is not a 3.x Tvheadend. */
async function connectLegacyServer(
  session: HttpSession,
  signal?: AbortSignal,
): Promise<TvServerClient | undefined> {
  const page = await session.readWithLoginCheck('/extjs.html', signal).catch((error: unknown) => {
    if (isServerError(error, 'http', 'unreachable')) {
      return '';
    }
    throw error;
  });
  const version = parseLegacyVersion(page);
  if (!version) {
    return undefined;
  }
  // 3.x knows only Basic, and does not challenge when it has an anonymous entry.
  session.authenticator.adoptChallenge({ scheme: 'basic' });
  return createLegacyClient(session, version, await getAccess(session, signal));
}

function isOutage({ kind, httpStatus = 0 }: ServerError): boolean {
  return kind === 'unreachable' || httpStatus >= 500;
}
