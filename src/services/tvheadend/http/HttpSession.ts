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

/**
 * Each idle connection repeats the expired nonce once, and a phone keeps up to six. A login counts
 * as wrong only after enough retries to close them all.
 */
const MAX_LOGIN_CHECK_RETRY_COUNT = 4;

/** The server rejects a Digest header whose `uri` exceeds 1,019 bytes. */
const MAX_GET_URI_LENGTH = 1_000;

/** A slower failure means that the host is unreachable, and a second request would only add to it. */
const DEAD_CONNECTION_FAILURE_MS = 2_000;

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface SessionRequest extends HttpRequest {
  isRepeatable: boolean;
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
    const isTooLongForGet = this.login.webRoot.length + pathWithQuery.length > MAX_GET_URI_LENGTH;
    return this.requestBody(
      isTooLongForGet
        ? { ...createPostRequest(path, parameters, options), isRepeatable: true }
        : createGetRequest(pathWithQuery, options),
    );
  }

  /** Resolves with the body of a request that changes the server's state. */
  write(path: string, parameters: RequestParameters, options: RequestOptions): Promise<string> {
    return this.requestBody(createPostRequest(path, parameters, options));
  }

  /** Reads a path that needs only the web interface right, so a rejection means a wrong login. */
  async readWithLoginCheck(path: string, signal?: AbortSignal): Promise<string> {
    const request = createGetRequest(path, { signal });
    const { response } = await this.sendWithRetries(request, MAX_LOGIN_CHECK_RETRY_COUNT);
    return extractBody(request, response, 'auth');
  }

  /** Keeps the challenge of the response for later requests, without answering it. */
  async requestChallenge(path: string, signal?: AbortSignal): Promise<HttpResponse> {
    const response = await this.sendAttempt(createGetRequest(path, { signal }));
    this.authenticator.adoptChallenge(response.challenge);
    return response;
  }

  /** Leaves the authenticator with a nonce that the server has just accepted. */
  async renewNonce(signal?: AbortSignal): Promise<void> {
    if (this.authenticator.state.scheme === 'digest') {
      await this.requestBody(createGetRequest(SERVER_INFO_PATH, { signal }));
    }
  }

  private async requestBody(request: SessionRequest): Promise<string> {
    let { response, usedState } = await this.sendWithRetries(request, MAX_AUTH_RETRY_COUNT);
    if (isRejection(response)) {
      // The status does not tell a wrong login from a missing right on every version.
      await this.readWithLoginCheck(ACCESS_PATH, request.signal);
      // The check can have renewed a nonce that the retries did not.
      if (usedState !== this.authenticator.state) {
        response = await this.sendAttempt(request);
      }
    }
    return extractBody(request, response, 'forbidden');
  }

  private async sendWithRetries(request: SessionRequest, maxRetryCount: number): Promise<Attempt> {
    for (let retryCount = 0; ; retryCount++) {
      const usedState = this.authenticator.state;
      const response = await this.sendAttempt(request);
      if (!isRejection(response)) {
        this.authenticator.recordAcceptance(usedState);
        return { response, usedState };
      }
      const canRetry = this.authenticator.recordRejection(usedState, response.challenge);
      if (!canRetry || retryCount === maxRetryCount) {
        return { response, usedState };
      }
    }
  }

  /**
   * A pooled connection can be dead: the server closes it on a restart, and after some rejections
   * although it announced keep-alive. A read that fails at once is therefore sent a second time.
   */
  private async sendAttempt(request: SessionRequest): Promise<HttpResponse> {
    const baseUrl = buildBaseUrl(this.login);
    const headers = this.authenticator.buildHeaders(
      request.method,
      this.login.webRoot + request.path,
    );
    const startMs = Date.now();
    try {
      return await sendRequest(this.http, baseUrl, request, headers);
    } catch (error) {
      const isImmediate = Date.now() - startMs < DEAD_CONNECTION_FAILURE_MS;
      if (request.isRepeatable && isImmediate && isServerError(error, 'unreachable')) {
        return sendRequest(this.http, baseUrl, request, headers);
      }
      throw error;
    }
  }
}

export function isRejection({ status }: HttpResponse): boolean {
  return status === 401 || status === 403;
}

function createGetRequest(path: string, options: RequestOptions): SessionRequest {
  const { signal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  return { method: 'GET', path, signal, timeoutMs, isRepeatable: true };
}

function createPostRequest(
  path: string,
  parameters: RequestParameters,
  options: RequestOptions,
): SessionRequest {
  const formBody = encodeParameters(parameters);
  return { ...createGetRequest(path, options), method: 'POST', formBody, isRepeatable: false };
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
