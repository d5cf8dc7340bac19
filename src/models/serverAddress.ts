import { PROTOCOL_PORTS, type ServerProtocol } from './server';

const MAX_PORT = 65_535;
const MAX_ADDRESS_LENGTH = 2000;

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?(?:([^/]*)@)?(\[[\da-f:.]+\]|[\w.-]+)(?::(\d+))?(\/[^?#]*)?(?:[?#].*)?$/i;
const BARE_IPV6_PATTERN = /^[\da-f]*:[\da-f]*:[\da-f:.]*$/i;
const HOST_NAME_PATTERN = /^\w[\w-]*(\.\w[\w-]*)*\.?$/;
const IPV4_PATTERN = /^((25[0-5]|2[0-4]\d|1?\d?\d)(\.(?!$)|$)){4}$/;

/** The page of Tvheadend's web interface that follows the web root in a browser's address bar. */
const PAGE_PATTERN = /\/([^/]+\.html|login|gui(\/.*)?)$/i;

/** Only the parts that the text contained are present. */
interface ParsedAddress {
  host: string;
  protocol?: ServerProtocol;
  port?: number;
  webRoot?: string;
  username?: string;
  password?: string;
}

/** Reads a host name, `host:port` or a whole URL. Returns undefined for anything else. */
export function parseAddress(text: string): ParsedAddress | undefined {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_ADDRESS_LENGTH) {
    return undefined;
  }
  const address = BARE_IPV6_PATTERN.test(trimmedText) ? `[${trimmedText}]` : trimmedText;
  const [, scheme, userInfo, host, portText, path] = ADDRESS_PATTERN.exec(address) ?? [];
  const port = portText ? parsePort(portText) : undefined;
  if (!host || !isValidHost(host) || (portText && !port)) {
    return undefined;
  }
  const protocol = scheme?.toLowerCase() as ServerProtocol | undefined;
  // A browser omits the default port but always copies a path. `http://host` was typed by hand.
  const hasDefaultPort = protocol === 'https' || (protocol === 'http' && path !== undefined);
  return {
    host: host.toLowerCase(),
    protocol,
    port: port ?? (hasDefaultPort ? PROTOCOL_PORTS[protocol] : undefined),
    webRoot: path === undefined ? undefined : normalizeWebRoot(path),
    ...(userInfo ? parseUserInfo(userInfo) : {}),
  };
}

export function parsePort(text: string): number | undefined {
  const port = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return port >= 1 && port <= MAX_PORT ? port : undefined;
}

/** `tvh`, `/tvh/` and `/tvh/extjs.html` all give `/tvh`. Each segment is percent-encoded once. */
export function normalizeWebRoot(text: string): string {
  return text
    .trim()
    .split('/')
    .filter(segment => segment !== '')
    .map(segment => `/${encodeURIComponent(decodeOrKeep(segment))}`)
    .join('')
    .replace(PAGE_PATTERN, '');
}

function isValidHost(host: string): boolean {
  if (host.startsWith('[')) {
    return BARE_IPV6_PATTERN.test(host.slice(1, -1));
  }
  return /^[\d.]+$/.test(host) ? IPV4_PATTERN.test(host) : HOST_NAME_PATTERN.test(host);
}

function parseUserInfo(userInfo: string): Pick<ParsedAddress, 'username' | 'password'> {
  const [username = '', ...passwordParts] = userInfo.split(':').map(decodeOrKeep);
  return { username, password: passwordParts.length > 0 ? passwordParts.join(':') : undefined };
}

/** A `%` that does not start a valid escape is a literal character. */
function decodeOrKeep(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
