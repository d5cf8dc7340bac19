import { buildBaseUrl, PROTOCOL_PORTS, type ServerAddress } from '@/models/server';

/** Arrays and objects are sent as JSON, and undefined values are omitted. */
export type RequestParameters = Record<string, string | number | object | undefined>;

/** Captures the protocol, host, port and path with query. A URL with user info does not match. */
const HTTP_URL_PATTERN = /^(https?):\/\/(\[[\da-f:.]+\]|[^/?#@:\\]+)(?::(\d+))?(\/[^#]*)?(?:#|$)/i;

/** `encodeURIComponent` throws on half of a surrogate pair. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

export function encodeParameters(parameters: RequestParameters): string {
  return Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
      return `${name}=${encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'))}`;
    })
    .join('&');
}

export function appendQuery(path: string, parameters: RequestParameters): string {
  const query = encodeParameters(parameters);
  return query === '' ? path : `${path}${path.includes('?') ? '&' : '?'}${query}`;
}

/** Returns the path and query of `url`, or undefined when `url` has another origin. */
export function getSameOriginUri(address: ServerAddress, url: string): string | undefined {
  const [, protocol, host, port, uri = '/'] = HTTP_URL_PATTERN.exec(url) ?? [];
  const isSameOrigin =
    protocol?.toLowerCase() === address.protocol &&
    host?.toLowerCase() === address.host.toLowerCase() &&
    Number(port ?? PROTOCOL_PORTS[address.protocol]) === address.port;
  return isSameOrigin ? uri : undefined;
}

/** Returns an absolute URL, or undefined for a reference that only the server can open. */
export function resolveImageUrl(address: ServerAddress, reference?: string): string | undefined {
  if (!reference) {
    return undefined;
  }
  if (/^[a-z][a-z\d+.-]*:/i.test(reference)) {
    return /^https?:\/\//i.test(reference) ? reference : undefined;
  }
  if (reference.startsWith('//')) {
    return `${address.protocol}:${reference}`;
  }
  const rootPrefix = `${address.webRoot}/`;
  const relativePath = reference.startsWith(rootPrefix)
    ? reference.slice(rootPrefix.length)
    : reference.replace(/^\//, '');
  return `${buildBaseUrl(address)}/${relativePath}`;
}
