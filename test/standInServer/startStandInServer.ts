import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { emitInputStatus } from './api/status';
import { createContext } from './context';
import { createApp } from './http/createApp';
import { addFault, removeFault, type Fault } from './http/faults';
import type { RecordedRequest } from './http/recordRequests';
import { emitLogLine } from './model/notifications';
import type { StandInData, StandInInput, StandInOptions, StandInSettings } from './types';

const LOOPBACK_HOST = '127.0.0.1';

export interface StandInServer {
  /** The origin, without the web root and without a trailing slash. */
  readonly url: string;
  readonly host: string;
  readonly port: number;
  /** The data being served. A change applies to the next request. */
  readonly state: StandInData;
  /** Oldest first. */
  readonly requests: RecordedRequest[];
  /** The requests that would have crashed a real server. */
  readonly crashRequests: RecordedRequest[];
  /** The number of live streams being sent. */
  readonly openStreamCount: number;
  configure(settings: Partial<StandInSettings>): void;
  /** Closes the port and every connection, and drops nonces, tickets and mailboxes. */
  stop(): Promise<void>;
  /** Listens again on the same port. */
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Sends `text`, prefixed with a timestamp, to the existing comet mailboxes. */
  emitLogLine(text: string): void;
  /** Sends the `input_status` message that a real 4.x server sends each second for a tuned input. */
  emitInputStatus(input: StandInInput): void;
  expireNonces(): void;
  expireTickets(): void;
  closeStreams(): void;
  clearRequests(): void;
  /** Returns a function that removes the fault. */
  injectFault(fault: Fault): () => void;
  clearFaults(): void;
}

/** Starts an HTTP server that behaves like the selected Tvheadend version. */
export async function startStandInServer(options: StandInOptions = {}): Promise<StandInServer> {
  const context = createContext(options);
  const httpServer = createServer(createApp(context));
  // An idle timeout would race with clients that reuse a connection.
  httpServer.keepAliveTimeout = 0;

  const listenHost = options.host ?? LOOPBACK_HOST;
  await once(httpServer.listen(options.port ?? 0, listenHost), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const host = listenHost === '0.0.0.0' ? LOOPBACK_HOST : listenHost;

  async function start(): Promise<void> {
    if (!httpServer.listening) {
      await once(httpServer.listen(port, listenHost), 'listening');
    }
  }

  async function stop(): Promise<void> {
    context.nonces.clear();
    context.tickets.clear();
    context.mailboxes.clear();
    if (httpServer.listening) {
      const closed = once(httpServer.close(), 'close');
      httpServer.closeAllConnections();
      await closed;
      // An in-process client notices its closed connections in the I/O phase between two turns.
      await waitForNextTurn();
      await waitForNextTurn();
    }
  }

  return {
    url: `http://${host}:${port}`,
    host,
    port,
    state: context.data,
    requests: context.requests,
    get crashRequests() {
      return context.requests.filter(request => request.isCrash);
    },
    get openStreamCount() {
      return context.openStreams.size;
    },
    configure(settings) {
      Object.assign(context.settings, settings);
      if (settings.isOff) {
        httpServer.closeAllConnections();
      }
    },
    start,
    stop,
    async restart() {
      await stop();
      await start();
    },
    emitLogLine: text => emitLogLine(context, text),
    emitInputStatus: input => emitInputStatus(context, input),
    expireNonces: () => context.nonces.clear(),
    expireTickets: () => context.tickets.clear(),
    closeStreams: () => context.openStreams.forEach(stream => stream.close()),
    clearRequests() {
      context.requests.length = 0;
    },
    injectFault(fault) {
      const activeFault = addFault(context, fault);
      return () => removeFault(context, activeFault);
    },
    clearFaults: () => context.faults.forEach(fault => removeFault(context, fault)),
  };
}
