import { buildDigestHeader } from './authorization';

const DIGEST_STATE = {
  scheme: 'digest',
  algorithm: 'MD5',
  realm: 'tvheadend',
  nonce: 'server-nonce',
  clientNonce: 'client-nonce',
} as const;

it.each([
  ['jörg', 'j%C3%B6rg'],
  ['anna+tv', 'anna%2Btv'],
  ['anna@home', 'anna@home'],
])('writes the username %s as %s in a Digest header', (username, expectedValue) => {
  const header = buildDigestHeader({ username, password: '' }, DIGEST_STATE, 'GET', '/');

  expect(header).toContain(`username="${expectedValue}"`);
});
