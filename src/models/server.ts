export type ServerProtocol = 'http' | 'https';

/** The port of a URL that names none. */
export const PROTOCOL_PORTS: Record<ServerProtocol, number> = { http: 80, https: 443 };

export type ConnectionStatus = 'ok' | 'unreachable' | 'auth' | 'unknown';

export interface ServerAddress {
  protocol: ServerProtocol;
  /** Lower-case host name or IP address. An IPv6 address includes its brackets. */
  host: string;
  port: number;
  /** Empty, or a path with a leading slash and no trailing slash. */
  webRoot: string;
}

/** What a client needs to sign in. An empty `username` means anonymous access. */
export interface ServerLogin extends ServerAddress {
  username: string;
  password: string;
}

/** A saved server. Its password is in the secret store, under `id`. */
export interface Server extends ServerAddress {
  id: string;
  name: string;
  username: string;
  hasPassword: boolean;
  streamPort: number;
  /** Name of the stream profile. Absent means the server's own default. */
  defaultProfile?: string;
  lastStatus: ConnectionStatus;
  /** From the last successful connection. */
  info?: ServerInfo;
  /** ISO 8601. */
  createdAt: string;
}

export interface ServerInfo {
  /** For display, such as `4.3` or `4.2.8`. */
  version: string;
  /** Absent on 3.x. */
  apiLevel?: number;
  capabilities: ServerCapabilities;
  rights: UserRights;
}

export interface UserRights {
  isAdmin: boolean;
  canRecord: boolean;
}

/** What the server version offers, regardless of the user's rights. */
export interface ServerCapabilities {
  descriptionSearch: boolean;
  manualRecording: boolean;
  recordingPadding: boolean;
  /** The server stores resume positions and play counts. */
  watchState: boolean;
  streamProfiles: boolean;
  /** A URL can be authorized without the password. */
  streamTickets: boolean;
  /** The same, for the stream of a mux. */
  muxTickets: boolean;
  muxes: boolean;
  subscriptions: boolean;
  /** The server sends log lines to users who are not administrators. */
  logForAllUsers: boolean;
}

export function buildBaseUrl({ protocol, host, port, webRoot }: ServerAddress): string {
  return `${protocol}://${host}:${port}${webRoot}`;
}
