import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

export interface CorsProxy {
  port: number;
  stop(): Promise<void>;
}

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const PREFLIGHT_MAX_AGE_SECONDS = 600;

/**
 * Makes `targetOrigin` readable from the browser preview, on an ephemeral port of `listenHost`.
 * Paths pass unchanged, because a Digest response covers the path. The proxy's origin differs from
 * the preview's, so a 401 never opens the browser's own login dialog.
 */
export async function startCorsProxy(targetOrigin: string, listenHost: string): Promise<CorsProxy> {
  const app = express();
  app.use(
    cors({
      origin: LOOPBACK_ORIGIN_PATTERN,
      exposedHeaders: '*',
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(
    createProxyMiddleware({
      target: targetOrigin,
      changeOrigin: true,
      autoRewrite: true,
      // A closed connection is passed on in both directions: it frees a tuner or reports a failure.
      on: {
        proxyReq: (proxyRequest, _request, response) =>
          response.on('close', () => proxyRequest.destroy()),
        proxyRes: (proxyResponse, _request, response) =>
          proxyResponse.on('error', () => response.destroy()),
        error: (_error, request) => request.socket.destroy(),
      },
    }),
  );
  const server = app.listen(0, listenHost);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
