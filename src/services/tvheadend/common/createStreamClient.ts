import { buildBaseUrl } from '@/models/server';
import type { StreamTarget } from '@/models/stream';

import { encodeCredentials } from '../http/Authenticator';
import type { HttpSession } from '../http/HttpSession';
import { appendQuery } from '../http/urls';
import { ServerError } from '../ServerError';
import type { StreamClient } from '../TvServerClient';

/** What differs between the protocols. Paths are relative to the web root. */
export interface StreamRoutes {
  getProfiles: StreamClient['getProfiles'];
  buildStreamPath(target: StreamTarget): string;
  /** The playlists that can contain a ticket for `target`, the most likely one first. */
  listPlaylistPaths(target: StreamTarget): string[];
  /** How to authorize an in-app player that cannot send headers. */
  headerlessAuthorization: 'ticket' | 'userInfo';
  ticketLifetimeSeconds: number;
}

export function createStreamClient(session: HttpSession, routes: StreamRoutes): StreamClient {
  const { login, authenticator } = session;

  function buildPlainUrl(target: StreamTarget): string {
    return buildBaseUrl(login) + routes.buildStreamPath(target);
  }

  function buildUserInfoUrl(target: StreamTarget): string {
    const { username, password } = encodeCredentials(login);
    return buildPlainUrl(target).replace('://', () => `://${username}:${password}@`);
  }

  /** The URL in the playlist is wrong behind some proxies, so only its ticket is used. */
  async function createTicketUrl(target: StreamTarget, signal?: AbortSignal): Promise<string> {
    for (const playlistPath of routes.listPlaylistPaths(target)) {
      const ticket = parseTicket(await session.read(playlistPath, {}, { signal }));
      if (ticket) {
        return appendQuery(buildPlainUrl(target), { ticket });
      }
    }
    throw new ServerError('invalidResponse', `The server gave no ticket for a ${target.kind}`);
  }

  async function createExternalUrl(target: StreamTarget, signal?: AbortSignal): Promise<string> {
    const { state } = authenticator;
    if (state.scheme === 'none') {
      return buildPlainUrl(target);
    }
    const isUserInfoAccepted = state.scheme === 'basic' && !state.isPercentEncoded;
    return isUserInfoAccepted ? buildUserInfoUrl(target) : createTicketUrl(target, signal);
  }

  return {
    getProfiles: routes.getProfiles,
    createExternalUrl,

    async createHeaderRequest(target, signal) {
      await session.renewNonce(signal);
      const uri = login.webRoot + routes.buildStreamPath(target);
      return { url: buildPlainUrl(target), headers: authenticator.buildHeaders('GET', uri) };
    },

    createHeaderlessUrl(target, signal) {
      const needsTicket =
        authenticator.state.scheme !== 'none' && routes.headerlessAuthorization === 'ticket';
      return needsTicket ? createTicketUrl(target, signal) : createExternalUrl(target, signal);
    },

    async createShareLink(target, signal) {
      const { scheme } = authenticator.state;
      if (scheme === 'none' || (scheme === 'basic' && login.password === '')) {
        return { url: await createExternalUrl(target, signal) };
      }
      const url = await createTicketUrl(target, signal);
      return { url, lifetimeSeconds: routes.ticketLifetimeSeconds };
    },
  };
}

/** A server without the `/play/ticket` route issues a ticket for a `/ticket/` path, which fails. */
export function parseTicket(playlist: string): string | undefined {
  const url = playlist.split(/\r?\n/).find(line => /^https?:\/\//.test(line)) ?? '';
  return /\/ticket\/(stream|dvrfile)\//.test(url) ? undefined : /[?&]ticket=(\w+)/.exec(url)?.[1];
}
