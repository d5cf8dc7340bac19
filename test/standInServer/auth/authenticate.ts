import { unescape } from 'node:querystring';

import type { ServerContext } from '../context';
import type { RecordedRequest } from '../http/recordRequests';
import type { Right } from '../types';
import { isAtLeast } from '../versions';
import { isDigestResponseValid, parseDigestFields, renewNonce } from './digest';
import { ALL_RIGHTS, findUser, resolveAuthMode, type User } from './users';

export interface Access {
  result: 'anonymous' | 'valid' | 'wrongPassword' | 'staleNonce' | 'unsupportedScheme';
  username?: string;
  rights: Right[];
}

function grantUser({ username, rights }: User): Access {
  return { result: 'valid', username, rights };
}

function decodeUrlText(text: string): string {
  return unescape(text.replaceAll('+', ' '));
}

function authenticateBasic({ settings }: ServerContext, credentials: string): Access {
  const [username = '', ...passwordParts] = Buffer.from(credentials, 'base64')
    .toString('utf8')
    .split(':');
  // From 4.2 the server URL-decodes Basic credentials.
  const decodeText = (text: string): string =>
    isAtLeast(settings.version, '4.2') ? decodeUrlText(text) : text;
  const user = findUser(settings, decodeText(username));
  return user?.password === decodeText(passwordParts.join(':'))
    ? grantUser(user)
    : { result: 'wrongPassword', rights: [] };
}

function authenticateDigest(context: ServerContext, credentials: string, method: string): Access {
  const fields = parseDigestFields(credentials);
  if (!renewNonce(context, fields.nonce ?? '')) {
    return { result: 'staleNonce', rights: [] };
  }
  const username = decodeUrlText(fields.username ?? '');
  const user = findUser(context.settings, username);
  return user && isDigestResponseValid(context, { ...fields, username }, method, user.password)
    ? grantUser(user)
    : { result: 'wrongPassword', rights: [] };
}

function authenticateHeader(context: ServerContext, request: RecordedRequest): Access {
  const authMode = resolveAuthMode(context.settings);
  const [, scheme, credentials = ''] =
    /^(\S+) (.*)$/.exec(request.headers.authorization ?? '') ?? [];
  if (authMode === 'none') {
    return { result: 'anonymous', rights: ALL_RIGHTS };
  }
  if (scheme === undefined) {
    return { result: 'anonymous', rights: context.settings.anonymousRights };
  }
  if (scheme === 'Basic' && authMode !== 'digest') {
    return authenticateBasic(context, credentials);
  }
  if (scheme === 'Digest' && authMode !== 'basic') {
    return authenticateDigest(context, credentials, request.method);
  }
  return { result: 'unsupportedScheme', rights: [] };
}

function authenticateTicket(context: ServerContext, request: RecordedRequest): Access | undefined {
  const { settings, tickets } = context;
  const ticket = tickets.get(request.params.ticket ?? '');
  // 3.4 compares the ticket's path with the path that includes the web root.
  const isBrokenByWebRoot = !isAtLeast(settings.version, '4.0') && settings.webRoot !== '';
  if (ticket?.path !== request.path || isBrokenByWebRoot) {
    return undefined;
  }
  const user = findUser(settings, ticket.username ?? '');
  return user ? grantUser(user) : { result: 'valid', rights: settings.anonymousRights };
}

export function authenticateRequest(context: ServerContext, request: RecordedRequest): Access {
  const access = authenticateHeader(context, request);
  // A rejected scheme or nonce ends the request before the server reads its ticket.
  const isFinal =
    access.result === 'unsupportedScheme' ||
    access.result === 'staleNonce' ||
    resolveAuthMode(context.settings) === 'none';
  return isFinal ? access : (authenticateTicket(context, request) ?? access);
}
