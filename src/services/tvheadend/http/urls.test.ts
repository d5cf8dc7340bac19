import type { ServerAddress } from '@/models/server';

import { encodeParameters, getSameOriginUri, resolveImageUrl } from './urls';

const ADDRESS: ServerAddress = { protocol: 'http', host: 'tv.example', port: 80, webRoot: '/tvh' };

describe('encodeParameters', () => {
  it('encodes text, writes arrays as JSON and omits undefined', () => {
    const query = encodeParameters({ title: 'a+b &c', uuid: ['1'], limit: undefined });

    expect(query).toBe('title=a%2Bb%20%26c&uuid=%5B%221%22%5D');
  });

  it('replaces half of a surrogate pair', () => {
    expect(encodeParameters({ title: '📺📺'.slice(0, 3) })).toBe('title=%F0%9F%93%BA%EF%BF%BD');
  });
});

describe('getSameOriginUri', () => {
  it.each(['http://tv.example/a?b', 'http://tv.example:80/a?b', 'HTTP://TV.example/a?b#c'])(
    'accepts %s',
    url => {
      expect(getSameOriginUri(ADDRESS, url)).toBe('/a?b');
    },
  );

  it('accepts an IPv6 address', () => {
    expect(getSameOriginUri({ ...ADDRESS, host: '[::1]' }, 'http://[::1]/a')).toBe('/a');
  });

  it.each([
    'https://tv.example/a',
    'https://tv.example:80/a',
    'http://tv.example:8080/a',
    'http://tv.example.other.example/a',
    'http://tv.example:80@other.example/a',
    'http://tv.example\\@other.example/a',
    'http://other.example/http://tv.example/a',
    'imagecache/1',
  ])('rejects %s', url => {
    expect(getSameOriginUri(ADDRESS, url)).toBeUndefined();
  });
});

describe('resolveImageUrl', () => {
  it.each(['imagecache/1', '/imagecache/1', '/tvh/imagecache/1'])(
    'gives %s the web root exactly once',
    reference => {
      expect(resolveImageUrl(ADDRESS, reference)).toBe('http://tv.example:80/tvh/imagecache/1');
    },
  );

  it('keeps an absolute URL', () => {
    expect(resolveImageUrl(ADDRESS, 'https://cdn.example/a.png')).toBe('https://cdn.example/a.png');
  });

  it("gives a URL without a protocol the server's protocol", () => {
    expect(resolveImageUrl(ADDRESS, '//cdn.example/a.png')).toBe('http://cdn.example/a.png');
  });

  it.each(['file:///icons/a.png', 'picon://1_0_1.png', ''])('drops "%s"', reference => {
    expect(resolveImageUrl(ADDRESS, reference)).toBeUndefined();
  });
});
