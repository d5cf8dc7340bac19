import type { HttpSession } from '../http/HttpSession';
import { getSameOriginUri } from '../http/urls';
import type { ImageClient } from '../TvServerClient';

export function createImageClient(session: HttpSession): ImageClient {
  let pendingRenewal: Promise<void> | undefined;

  return {
    getHeaders(url) {
      const uri = getSameOriginUri(session.login, url);
      return uri === undefined ? {} : session.authenticator.buildHeaders('GET', uri);
    },

    renewAuthorization() {
      pendingRenewal ??= session.renewNonce().finally(() => {
        pendingRenewal = undefined;
      });
      return pendingRenewal;
    },
  };
}
