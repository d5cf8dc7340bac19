import type { AxiosInstance } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/configs/network';
import { buildBaseUrl, type ServerLogin } from '@/models/server';

import { isServerError, ServerError } from '../ServerError';
import { Authenticator, type AuthState } from './Authenticator';
import { describeRequest, sendRequest, type HttpRequest, type HttpResponse } from './sendRequest';
import { appendQuery, encodeParameters, type RequestParameters } from './urls';

/** Every version answers it at once, for any user with the web interface right. */
export const ACCESS_PATH = '/comet/poll?immediate=1';

export const SERVER_INFO_PATH = '/api/serverinfo';

const MAX_AUTH_RETRY_COUNT = 2;

/** The server rejects a Digest header whose `uri` exceeds 1,019 bytes. */
const MAX_GET_URI_LENGTH = 1_000;

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface Attempt {
  response: HttpResponse;
  usedState: AuthState;
}

/** Sends authenticated requests to one server. Paths are relative to its web root. */
export class HttpSession {
  readonly authenticator: Authenticator;

  constructor(
    private readonly http: AxiosInstance,
    readonly login: ServerLogin,
  ) {
    this.authenticator = new Authenticator(login);
  }

  /** Resolves with the body of a request that changes nothing. */
  read(path: string, parameters: RequestParameters, options: RequestOptions): Promise<string> {
    const pathWithQuery = appendQuery(path, parameters);
    return this.login.webRoot.length + pathWithQuery.length > MAX_GET_URI_LENGTH
      ? this.post(path, parameters, options)
      : this.requestBody(createGetRequest(pathWithQuery, options));
  }

  post(path: string, parameters: RequestParameters, options: RequestOptions): Promise<string> {
    return this.requestBody({
      ...createGetRequest(path, options),
      method: 'POST',
      formBody: encodeParameters(parameters),
    });
  }

  /** Reads a path that needs only the web interface right, so a rejection means a wrong login. */
  async readWithLoginCheck(path: string, signal?: AbortSignal): Promise<string> {
    const request = createGetRequest(path, { signal });
    const { response } = await this.sendWithRetries(request);
    return extractBody(request, response, 'auth');
  }

  /** Sends one request without retries, and keeps its challenge for later requests. */
  async requestChallenge(path: string, signal?: AbortSignal): Promise<HttpResponse> {
    const response = await this.sendOnce(createGetRequest(path, { signal }));
    this.authenticator.adoptChallenge(response.challenge);
    return response;
  }

  /** Leaves the authenticator with a nonce that the server has just accepted. */
  async renewNonce(signal?: AbortSignal): Promise<void> {
    if (this.authenticator.state.scheme === 'digest') {
      await this.requestBody(createGetRequest(SERVER_INFO_PATH, { signal }));
    }
  }

  private async requestBody(request: HttpRequest): Promise<string> {
    let { response, usedState } = await this.sendWithRetries(request);
    if (isRejection(response)) {
      // The status does not tell a wrong login from a missing right on every version.
      await this.readWithLoginCheck(ACCESS_PATH, request.signal);
      // Each pooled connection repeats the expired nonce once, which can use up the retries.
      if (usedState !== this.authenticator.state) {
        response = await this.sendOnce(request);
      }
    }
    return extractBody(request, response, 'forbidden');
  }

  private async sendWithRetries(request: HttpRequest): Promise<Attempt> {
    for (let retryCount = 0; ; retryCount++) {
      const usedState = this.authenticator.state;
      const response = await (retryCount === 0 ? this.sendOnce(request) : this.resend(request));
      if (!isRejection(response)) {
        this.authenticator.recordAcceptance(usedState);
        return { response, usedState };
      }
      const canRetry = this.authenticator.recordRejection(usedState, response.challenge);
      if (!canRetry || retryCount === MAX_AUTH_RETRY_COUNT) {
        return { response, usedState };
      }
    }
  }

  /** The server can close a connection after a rejection, although it announced keep-alive. */
  private async resend(request: HttpRequest): Promise<HttpResponse> {
    try {
      return await this.sendOnce(request);
    } catch (error) {
      if (isServerError(error, 'unreachable') && request.method === 'GET') {
        return this.sendOnce(request);
      }
      throw error;
    }
  }

  private sendOnce(request: HttpRequest): Promise<HttpResponse> {
    const uri = this.login.webRoot + request.path;
    const headers = this.authenticator.buildHeaders(request.method, uri);
    return sendRequest(this.http, buildBaseUrl(this.login), request, headers);
  }
}

export function isRejection({ status }: HttpResponse): boolean {
  return status === 401 || status === 403;
}

function createGetRequest(path: string, options: RequestOptions): HttpRequest {
  const { signal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  return { method: 'GET', path, signal, timeoutMs };
}

function extractBody(
  request: HttpRequest,
  response: HttpResponse,
  rejectionKind: 'auth' | 'forbidden',
): string {
  const { status, body } = response;
  if (status >= 200 && status < 300) {
    return body;
  }
  const kind = isRejection(response) ? rejectionKind : 'http';
  throw new ServerError(kind, `${describeRequest(request)} returned status ${status}`, status);
}
