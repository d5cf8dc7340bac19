import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha512_256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

import type { DigestChallenge } from './challenge';

export interface Credentials {
  username: string;
  password: string;
}

export interface DigestState extends DigestChallenge {
  clientNonce: string;
}

const HASH_FUNCTIONS = { MD5: md5, 'SHA-256': sha256, 'SHA-512-256': sha512_256 };

/**
 * Tvheadend does not check the count. A constant one keeps the header of a URL stable, so that an
 * image or a player does not reload on every render.
 */
const NONCE_COUNT = '00000001';

export function buildBasicHeader({ username, password }: Credentials): string {
  return `Basic ${fromByteArray(utf8ToBytes(`${username}:${password}`))}`;
}

/** Implements RFC 7616 with `qop=auth`. */
export function buildDigestHeader(
  { username, password }: Credentials,
  { algorithm, realm, nonce, opaque, clientNonce }: DigestState,
  method: string,
  uri: string,
): string {
  function hashParts(...parts: string[]): string {
    return bytesToHex(HASH_FUNCTIONS[algorithm](utf8ToBytes(parts.join(':'))));
  }

  const secret = hashParts(username, realm, password);
  const response = hashParts(
    secret,
    nonce,
    NONCE_COUNT,
    clientNonce,
    'auth',
    hashParts(method, uri),
  );
  const parameters = [
    `username=${quoteValue(encodeUsername(username))}`,
    `realm=${quoteValue(realm)}`,
    `nonce=${quoteValue(nonce)}`,
    `uri=${quoteValue(uri)}`,
    ...(algorithm === 'MD5' ? [] : [`algorithm=${algorithm}`]),
    'qop=auth',
    `nc=${NONCE_COUNT}`,
    `cnonce="${clientNonce}"`,
    `response="${response}"`,
    ...(opaque === undefined ? [] : [`opaque=${quoteValue(opaque)}`]),
  ];
  return `Digest ${parameters.join(', ')}`;
}

/** The client nonce is sent in clear text, so it has to be unique but not secret. */
export function createClientNonce(): string {
  return bytesToHex(md5(utf8ToBytes(`${Date.now()}:${Math.random()}`)));
}

/**
 * The server percent-decodes the name. It is not sent as raw bytes, because Android encodes a header
 * as UTF-8 a second time, and its image loader and video player reject one that is not ASCII.
 */
function encodeUsername(username: string): string {
  return username.replace(/[^ -~]+|[%+]/g, encodeURIComponent);
}

function quoteValue(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}
