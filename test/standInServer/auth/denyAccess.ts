import type { Socket } from 'node:net';

import { sendErrorPage } from '../http/responses';
import type { Call } from '../http/route';
import { isAtLeast } from '../versions';
import { BASIC_CHALLENGE, formatDigestChallenges, issueNonce, parseDigestFields } from './digest';
import { resolveAuthMode } from './users';

const lastNonceBySocket = new WeakMap<Socket, string>();

/** A connection also keeps the nonce of each request that it accepted. */
export function rememberNonce({ request, access }: Call): void {
  if (access.result === 'valid') {
    const { nonce } = parseDigestFields(request.headers.authorization ?? '');
    if (nonce) {
      lastNonceBySocket.set(request.socket, nonce);
    }
  }
}

/** After a stale nonce, a keep-alive connection repeats the last nonce that it saw. */
function selectNonce({ context, request, access }: Call): string {
  const repeatedNonce =
    access.result === 'staleNonce' ? lastNonceBySocket.get(request.socket) : undefined;
  const nonce = repeatedNonce ?? issueNonce(context);
  lastNonceBySocket.set(request.socket, nonce);
  return nonce;
}

function createChallenges(call: Call): string[] {
  const { context, access } = call;
  return resolveAuthMode(context.settings) === 'basic'
    ? [BASIC_CHALLENGE]
    : formatDigestChallenges(context, selectNonce(call), access.result === 'staleNonce');
}

export function denyAccess(call: Call): void {
  const { context, request, response, access } = call;
  const isIdentified = access.result === 'valid' || access.result === 'wrongPassword';
  if (isIdentified && isAtLeast(context.settings.version, '4.3')) {
    sendErrorPage(response, 403);
    return;
  }
  if (access.result === 'staleNonce' || access.result === 'unsupportedScheme') {
    // The server closes the socket although the response says `Connection: keep-alive`.
    response.once('finish', () => request.socket.end());
  }
  response.setHeader('WWW-Authenticate', createChallenges(call));
  sendErrorPage(response, 401);
}
