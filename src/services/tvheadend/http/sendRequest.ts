import { CanceledError, isAxiosError, type AxiosInstance } from 'axios';

import { MAX_RESPONSE_BYTES } from '@/configs/network';

import { ServerError } from '../ServerError';
import { parseChallenge, type Challenge } from './challenge';

export interface HttpRequest {
  method: 'GET' | 'POST';
  /** Relative to the web root, with the query string. */
  path: string;
  formBody?: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
  challenge?: Challenge;
}

/**
 * Sends one request and resolves with any status. Rejects with a `CanceledError` when the caller
 * aborts, and otherwise with a `ServerError`: an axios error would carry the credentials.
 */
export async function sendRequest(
  http: AxiosInstance,
  baseUrl: string,
  request: HttpRequest,
  headers: Record<string, string>,
): Promise<HttpResponse> {
  const { method, path, formBody, timeoutMs, signal } = request;
  if (signal?.aborted) {
    throw new CanceledError();
  }

  // The `timeout` option of axios ends at the response headers in some adapters.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await http.request<string>({
      method,
      url: baseUrl + path,
      data: formBody,
      headers:
        formBody === undefined
          ? headers
          : { ...headers, 'Content-Type': 'application/x-www-form-urlencoded' },
      signal: controller.signal,
      responseType: 'text',
      validateStatus: null,
      maxContentLength: MAX_RESPONSE_BYTES,
      // The HTTP stacks of Android and iOS also drop it on a redirect to another origin.
      sensitiveHeaders: ['Authorization'],
    });
    const body = response.data ?? '';
    // XMLHttpRequest ignores `maxContentLength`.
    if (body.length > MAX_RESPONSE_BYTES) {
      throw createTooLargeError(request);
    }
    const challenge = parseChallenge(String(response.headers['www-authenticate'] ?? ''));
    return { status: response.status, body, challenge };
  } catch (error) {
    if (signal?.aborted) {
      throw new CanceledError();
    }
    if (controller.signal.aborted) {
      throw new ServerError('timeout', `${describeRequest(request)} exceeded ${timeoutMs} ms`);
    }
    throw convertTransportError(error, request);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function describeRequest({ method, path }: HttpRequest): string {
  return `${method} ${path.split('?')[0]}`;
}

function convertTransportError(error: unknown, request: HttpRequest): ServerError {
  if (error instanceof ServerError) {
    return error;
  }
  const axiosError = isAxiosError(error) ? error : undefined;
  if (axiosError?.message.startsWith('maxContentLength')) {
    return createTooLargeError(request);
  }
  const code = axiosError?.code ?? 'a transport error';
  return new ServerError('unreachable', `${describeRequest(request)} failed with ${code}`);
}

function createTooLargeError(request: HttpRequest): ServerError {
  return new ServerError(
    'tooLarge',
    `The response to ${describeRequest(request)} exceeds ${MAX_RESPONSE_BYTES} bytes`,
  );
}
