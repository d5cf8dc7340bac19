import {
  buildBasicHeader,
  buildDigestHeader,
  createClientNonce,
  type Credentials,
  type DigestState,
} from './authorization';
import type { Challenge } from './challenge';

/** Immutable, so that a request can tell whether another one has replaced the state it used. */
export type AuthState =
  { scheme: 'none' } | { scheme: 'basic'; isPercentEncoded: boolean } | DigestState;

/** Keeps the server's last challenge and answers it. */
export class Authenticator {
  private currentState: AuthState = { scheme: 'none' };
  private acceptedState?: AuthState;

  constructor(private readonly credentials: Credentials) {}

  get state(): AuthState {
    return this.currentState;
  }

  buildHeaders(method: string, uri: string): Record<string, string> {
    const { state, credentials } = this;
    switch (state.scheme) {
      case 'none':
        return {};
      case 'digest':
        return { Authorization: buildDigestHeader(credentials, state, method, uri) };
      case 'basic':
        return {
          Authorization: buildBasicHeader(
            state.isPercentEncoded ? encodeCredentials(credentials) : credentials,
          ),
        };
    }
  }

  /** Returns whether the next request can answer `challenge` with a new attempt. */
  adoptChallenge(challenge: Challenge | undefined): boolean {
    if (!challenge || this.credentials.username === '') {
      return false;
    }
    const { state } = this;
    if (challenge.scheme === 'digest') {
      // A kept-alive connection repeats its expired nonce and closes, so the next attempt differs.
      if (state.scheme !== 'digest' || state.nonce !== challenge.nonce) {
        this.currentState = { ...challenge, clientNonce: createClientNonce() };
      }
      return true;
    }
    // Basic reveals the password, so it never replaces Digest.
    if (state.scheme === 'none') {
      this.currentState = { scheme: 'basic', isPercentEncoded: false };
      return true;
    }
    return false;
  }

  recordAcceptance(usedState: AuthState): void {
    this.acceptedState = usedState;
  }

  /** Returns whether a request that was rejected with `usedState` is worth repeating. */
  recordRejection(usedState: AuthState, challenge: Challenge | undefined): boolean {
    const isAlreadyRenewed = usedState !== this.state;
    return isAlreadyRenewed || this.adoptChallenge(challenge) || this.enablePercentEncoding();
  }

  /** From 4.2 the server percent-decodes Basic credentials, which changes `+` and `%`. */
  private enablePercentEncoding(): boolean {
    const { state, credentials } = this;
    const isUntried =
      state.scheme === 'basic' && !state.isPercentEncoded && state !== this.acceptedState;
    if (!isUntried || !/[+%]/.test(credentials.username + credentials.password)) {
      return false;
    }
    this.currentState = { scheme: 'basic', isPercentEncoded: true };
    return true;
  }
}

export function encodeCredentials({ username, password }: Credentials): Credentials {
  return { username: encodeURIComponent(username), password: encodeURIComponent(password) };
}
