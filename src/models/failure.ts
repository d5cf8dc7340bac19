export type ServerFailureKind =
  /** No connection, or the connection closed before the response ended. */
  | 'unreachable'
  | 'timeout'
  /** Wrong login, or a user without the web interface right. */
  | 'auth'
  /** The login is valid but lacks the right for this request. */
  | 'forbidden'
  | 'unsupportedVersion'
  | 'notTvheadend'
  /** Any other 4xx or 5xx status. */
  | 'http'
  | 'invalidResponse'
  | 'tooLarge'
  /** The event on the server is no longer the one that the user saw. */
  | 'guideChanged'
  | 'eventEnded'
  /** The recording is no longer in the state that the operation applies to. */
  | 'stateChanged'
  /** The server accepted the request, but its state did not change. */
  | 'notConfirmed';

/** The serializable description of an error. `unexpected` did not come from the server. */
export interface Failure {
  kind: ServerFailureKind | 'unexpected';
  httpStatus?: number;
}

export function isConnectionFailure({ kind }: Failure): boolean {
  return kind === 'unreachable' || kind === 'timeout';
}

/** The server answered, but with an error that can be temporary. */
export function isResponseFailure({ kind }: Failure): boolean {
  return kind === 'http' || kind === 'invalidResponse';
}
