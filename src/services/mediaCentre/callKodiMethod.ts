import { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { MediaCentreLogin } from '@/models/mediaCentre';

import { MediaCentreError } from './MediaCentreError';

interface KodiRequest<Result> {
  method: string;
  params?: object;
  resultSchema: z.ZodType<Result>;
  timeoutMs: number;
}

const HTTP_UNAUTHORIZED = 401;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const errorResponseSchema = z.object({ error: z.object({ code: z.number() }) });

async function postRequest(
  http: AxiosInstance,
  { host, port, username, password }: MediaCentreLogin,
  { method, params, timeoutMs }: KodiRequest<unknown>,
): Promise<AxiosResponse<unknown>> {
  try {
    // Kodi closes the connection without a response when `id` is absent.
    const body = { jsonrpc: '2.0', id: 1, method, params };
    return await http.post(`http://${host}:${port}/jsonrpc`, body, {
      auth: username || password ? { username, password } : undefined,
      responseType: 'json',
      timeout: timeoutMs,
      validateStatus: null,
    });
  } catch (error) {
    // An axios error holds the request configuration with the password, so it is not the `cause`.
    const isTimeout = isAxiosError(error) && TIMEOUT_ERROR_CODES.includes(error.code ?? '');
    throw new MediaCentreError(
      isTimeout ? 'timeout' : 'unreachable',
      `No response to ${method} from ${host}:${port}`,
    );
  }
}

export async function callKodiMethod<Result>(
  http: AxiosInstance,
  login: MediaCentreLogin,
  request: KodiRequest<Result>,
): Promise<Result> {
  const { status, data } = await postRequest(http, login, request);
  if (status === HTTP_UNAUTHORIZED) {
    throw new MediaCentreError('auth', `${request.method} returned HTTP ${status}`);
  }

  const errorResponse = errorResponseSchema.safeParse(data);
  if (errorResponse.success) {
    const { code } = errorResponse.data.error;
    throw new MediaCentreError('rejected', `${request.method} returned JSON-RPC error ${code}`);
  }

  const response = z.object({ result: request.resultSchema }).safeParse(data);
  if (!response.success) {
    throw new MediaCentreError(
      'notMediaCentre',
      `${request.method} returned HTTP ${status} without a valid JSON-RPC result`,
    );
  }
  return response.data.result;
}
