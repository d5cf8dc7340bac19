interface MediaCentreAddress {
  /** Lower-case host name or IP address. An IPv6 address includes its brackets. */
  host: string;
  port: number;
}

/** What a client needs to sign in. An empty `username` and `password` mean no authentication. */
export interface MediaCentreLogin extends MediaCentreAddress {
  username: string;
  password: string;
}

export interface MediaCentreDraft extends MediaCentreLogin {
  name: string;
}

/** A saved media centre. Its password is in the secret store, under `id`. */
export interface MediaCentre extends MediaCentreAddress {
  id: string;
  name: string;
  username: string;
  hasPassword: boolean;
}

export interface MediaCentreInfo {
  productName: string;
  /** For display, such as `20.1`. */
  version: string;
}

export type MediaCentreFailureKind =
  /** Refused by the app, because the stream URL would need the TV server's password. */
  | 'serverHasPassword'
  | 'unreachable'
  | 'timeout'
  | 'auth'
  /** The address answers, but not with JSON-RPC. */
  | 'notMediaCentre'
  /** The response is a JSON-RPC error. */
  | 'rejected'
  /** The media centre accepted the URL, but did not start to play it. */
  | 'notPlaying';

/** A media centre's failure is returned and not thrown, because it is not a TV server failure. */
export type MediaCentreResult<Value> =
  { isSuccess: true; value: Value } | { isSuccess: false; failureKind: MediaCentreFailureKind };
