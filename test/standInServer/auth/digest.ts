import { createHash, randomBytes } from 'node:crypto';

import type { ServerContext } from '../context';
import { isAtLeast } from '../versions';

const REALM = 'tvheadend';
const UNUSED_NONCE_LIFETIME_MS = 30_000;
const USED_NONCE_LIFETIME_MS = 120_000;
/** The server truncates a longer `uri` before hashing, so the response does not match. */
const MAX_URI_BYTES = 1019;
const HASH_NAMES: Record<string, string> = {
  MD5: 'md5',
  'SHA-256': 'sha256',
  'SHA-512-256': 'sha512-256',
};

export const BASIC_CHALLENGE = `Basic realm="${REALM}"`;

export type DigestFields = Partial<Record<string, string>>;

function createToken({ settings }: ServerContext): string {
  return isAtLeast(settings.version, '4.3')
    ? randomBytes(32).toString('base64')
    : randomBytes(16).toString('hex');
}

export function issueNonce(context: ServerContext): string {
  const nonce = createToken(context);
  context.nonces.set(nonce, true, UNUSED_NONCE_LIFETIME_MS);
  return nonce;
}

/** Returns false when `nonce` is unknown or has expired. */
export function renewNonce(context: ServerContext, nonce: string): boolean {
  if (!context.nonces.get(nonce)) {
    return false;
  }
  context.nonces.set(nonce, true, USED_NONCE_LIFETIME_MS);
  return true;
}

export function formatDigestChallenges(
  context: ServerContext,
  nonce: string,
  isStale: boolean,
): string[] {
  const { version, digestAlgorithm } = context.settings;
  const opaque = `opaque="${createToken(context)}"`;
  if (!isAtLeast(version, '4.3')) {
    return [`Digest realm="${REALM}", qop="auth", nonce="${nonce}", ${opaque}`];
  }
  const prefix = `Digest realm="${REALM}", qop=auth`;
  const suffix = `nonce="${nonce}", ${isStale ? 'stale=true, ' : ''}${opaque}`;
  const md5Challenge = `${prefix}, ${suffix}`;
  return digestAlgorithm === 'MD5'
    ? [md5Challenge]
    : [`${prefix}, algorithm=${digestAlgorithm}, ${suffix}`, md5Challenge];
}

export function parseDigestFields(credentials: string): DigestFields {
  // Node decodes header bytes as Latin-1, and the server reads them as UTF-8.
  const text = Buffer.from(credentials, 'latin1').toString('utf8');
  const matches = [...text.matchAll(/(\w+)=(?:"([^"]*)"|([^,\s]*))/g)];
  return Object.fromEntries(matches.map(([, name, quoted, bare]) => [name, quoted ?? bare]));
}

/** Like the real server, this checks neither `nc` nor that `uri` is the requested path. */
export function isDigestResponseValid(
  context: ServerContext,
  fields: DigestFields,
  method: string,
  password: string,
): boolean {
  const { username, nonce, nc, cnonce, qop, uri = '', algorithm = 'MD5' } = fields;
  const hashName = isAtLeast(context.settings.version, '4.3') ? HASH_NAMES[algorithm] : 'md5';
  if (!hashName || qop !== 'auth' || Buffer.byteLength(uri) > MAX_URI_BYTES) {
    return false;
  }
  const hashText = (text: string): string => createHash(hashName).update(text).digest('hex');
  const secretHash = hashText(`${username}:${REALM}:${password}`);
  const requestHash = hashText(`${method}:${uri}`);
  const expected = hashText(`${secretHash}:${nonce}:${nc}:${cnonce}:${qop}:${requestHash}`);
  return fields.response === expected;
}
