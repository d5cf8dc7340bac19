import type { IncomingHttpHeaders } from 'node:http';
import { performance } from 'node:perf_hooks';
import { parse } from 'node:querystring';

import type { Request, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';

/** Bounds the memory of a server that runs for hours under `npm run dev`. */
const MAX_RECORDED_REQUEST_COUNT = 10_000;

export type Params = Partial<Record<string, string>>;

export interface RecordedRequest {
  method: string;
  /** Without the web root and the query. */
  path: string;
  /** As received, with the web root and the query. */
  url: string;
  /** The parameters that the server reads: the form body of a POST, otherwise the query. */
  params: Params;
  headers: IncomingHttpHeaders;
  /** Absent until a response is sent. */
  readonly status?: number;
  /** Present when the credentials or the ticket were valid. */
  username?: string;
  /** From the parsed request to the last byte, including gzip and `delayMs`. */
  processingMs?: number;
  /** True when this request would have crashed a real server of the selected version. */
  isCrash?: boolean;
}

function parseParams(request: Request): Params {
  const body: unknown = request.body;
  const formBody = typeof body === 'string' ? body : '';
  const query = /\?(.*)$/.exec(request.url)?.[1] ?? '';
  const entries = Object.entries(parse(request.method === 'POST' ? formBody : query));
  return Object.fromEntries(entries.map(([name, value]) => [name, [value].flat()[0]]));
}

export function hasWebRoot(url: string, webRoot: string): boolean {
  return url.startsWith(`${webRoot}/`);
}

export function getRecordedRequest(response: Response): RecordedRequest {
  return response.locals.recordedRequest as RecordedRequest;
}

export function recordRequests({ requests, settings }: ServerContext): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    const { method, path, url } = request;
    const recordedRequest: RecordedRequest = {
      method,
      path: hasWebRoot(path, settings.webRoot) ? path.slice(settings.webRoot.length) : path,
      url,
      params: parseParams(request),
      headers: { ...request.headers },
      // A getter, because a client can receive the response before the `close` event.
      get status() {
        return response.headersSent ? response.statusCode : undefined;
      },
    };
    response.once('close', () => {
      recordedRequest.processingMs = performance.now() - startMs;
    });
    response.locals.recordedRequest = recordedRequest;
    requests.push(recordedRequest);
    requests.splice(0, requests.length - MAX_RECORDED_REQUEST_COUNT);
    next();
  };
}
