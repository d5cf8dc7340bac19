import { assertProperty } from '@test/support/assertProperty';
import fc from 'fast-check';

import { buildBaseUrl } from './server';
import { normalizeWebRoot, parseAddress, parsePort } from './serverAddress';

describe('parseAddress', () => {
  it.each([
    ['http://tv.local:9981/', { protocol: 'http', host: 'tv.local', port: 9981, webRoot: '' }],
    [
      'https://example.org/tvheadend/extjs.html',
      { protocol: 'https', host: 'example.org', port: 443, webRoot: '/tvheadend' },
    ],
    [' TV.local ', { host: 'tv.local' }],
    ['tv.local:9981', { host: 'tv.local', port: 9981 }],
    ['HTTP://tv.local', { protocol: 'http', host: 'tv.local' }],
    ['http://tv.local/', { protocol: 'http', host: 'tv.local', port: 80, webRoot: '' }],
    ['tv.local/tvh/gui/epg?day=1#top', { host: 'tv.local', webRoot: '/tvh' }],
    ['2001:db8::7', { host: '[2001:db8::7]' }],
    ['[2001:db8::7]:9981', { host: '[2001:db8::7]', port: 9981 }],
    ['a%40b:c%2Fd:e@192.0.2.7', { host: '192.0.2.7', username: 'a@b', password: 'c/d:e' }],
  ])('reads %j', (text, expected) => {
    expect(parseAddress(text)).toEqual(expected);
  });

  it.each([
    '',
    'tv local',
    'ftp://tv.local',
    'tv.local:99999',
    'tv..local',
    '192.0.2',
    '192.0.2.256',
    '192,0,2,7',
  ])('rejects %j', text => {
    expect(parseAddress(text)).toBeUndefined();
  });

  it('reads back every base URL that the app builds', () => {
    const addresses = fc.record({
      protocol: fc.constantFrom('http', 'https'),
      host: fc.oneof(fc.domain(), fc.ipV4()),
      port: fc.integer({ min: 1, max: 65_535 }),
      webRoot: fc.string().map(normalizeWebRoot),
    });

    assertProperty(
      fc.property(addresses, address => {
        expect(parseAddress(`${buildBaseUrl(address)}/`)).toEqual({ ...address });
      }),
    );
  });

  it('never returns a host that contains URL syntax', () => {
    assertProperty(
      fc.property(fc.string({ unit: fc.constantFrom(...'ab1.:/@?#[]% \\') }), text => {
        expect(parseAddress(text)?.host ?? '').not.toMatch(/[/@?#%\s\\]/);
      }),
      2000,
    );
  });
});

describe('normalizeWebRoot', () => {
  it.each(['tvh', '/tvh', '/tvh/', ' //tvh/extjs.html '])('turns %j into /tvh', text => {
    expect(normalizeWebRoot(text)).toBe('/tvh');
  });

  it('encodes characters that would end the path', () => {
    expect(normalizeWebRoot('my tv?#')).toBe('/my%20tv%3F%23');
  });
});

describe('parsePort', () => {
  it('ignores surrounding spaces', () => {
    expect(parsePort(' 9981 ')).toBe(9981);
  });

  it.each(['', '0', '65536', '99.81', '1e3', '-1'])('rejects %j', text => {
    expect(parsePort(text)).toBeUndefined();
  });
});
