import { performance } from 'node:perf_hooks';
import { clearInterval, setInterval } from 'node:timers';

import type { Response } from 'express';

import { createSubscription } from '../builders';
import { getServerSeconds } from '../context';
import { requireValue, type Call } from '../http/route';
import { emitLogLine, emitNotification } from '../model/notifications';
import type { StandInChannel, StandInSubscription } from '../types';
import { ClipLoop, DEFAULT_CLIP_PATH } from './transportStream';

const WRITE_INTERVAL_MS = 100;
/** Sent ahead of real time, so that a player can fill its buffer at once. */
const LEAD_MS = 2000;

export interface OpenStream {
  subscription: StandInSubscription;
  close: () => void;
}

/** The body is always MPEG-TS. Only the header and the subscription follow the format. */
interface StreamFormat {
  contentType: string;
  profileName?: string;
}

interface StreamSource extends StreamFormat {
  name: string;
  channelName?: string;
  clipPath?: string;
}

function writeInRealTime(response: Response, clipLoop: ClipLoop): void {
  let positionMs = LEAD_MS;
  let lastWriteMs = performance.now();
  response.write(clipLoop.readUntil(positionMs));
  const timer = setInterval(() => {
    const nowMs = performance.now();
    // The position stands still while the client does not read, which bounds the buffer.
    if (!response.writableNeedDrain) {
      positionMs += nowMs - lastWriteMs;
      response.write(clipLoop.readUntil(positionMs));
    }
    lastWriteMs = nowMs;
  }, WRITE_INTERVAL_MS);
  response.once('close', () => clearInterval(timer));
}

function registerStream(call: Call, source: StreamSource, bytesPerSecond: number): void {
  const { context, request, response, access } = call;
  const stream: OpenStream = {
    subscription: createSubscription({
      start: getServerSeconds(context),
      channelName: source.channelName,
      service: source.name,
      username: access.username,
      hostname: request.ip,
      client: request.get('User-Agent'),
      profile: source.profileName,
      bytesPerSecond,
    }),
    close: () => response.destroy(),
  };
  const announceChange = (text: string): void => {
    emitLogLine(context, `subscription: "HTTP" ${text} "${source.name}"`);
    emitNotification(context, { notificationClass: 'subscriptions', reload: 1 });
  };
  context.openStreams.add(stream);
  announceChange('subscribing on');
  response.once('close', () => {
    context.openStreams.delete(stream);
    announceChange('unsubscribing from');
  });
}

function sendLiveStream(call: Call, source: StreamSource): void {
  const { context, request, response } = call;
  if (context.settings.hasNoFreeTuner || response.destroyed) {
    emitLogLine(context, `subscription: No free adapter for "${source.name}"`);
    response.destroy();
    return;
  }
  const clipLoop = new ClipLoop(source.clipPath ?? DEFAULT_CLIP_PATH);
  response.writeHead(200, { 'Content-Type': source.contentType, Connection: 'Close' });
  if (request.method === 'HEAD') {
    response.end();
    return;
  }
  registerStream(call, source, clipLoop.bytesPerSecond);
  writeInRealTime(response, clipLoop);
}

export function sendChannelStream(call: Call, channel: StandInChannel, format: StreamFormat): void {
  const { name, clipPath } = channel;
  sendLiveStream(call, { ...format, name, channelName: name, clipPath });
}

export function sendMuxStream(call: Call): void {
  const mux = call.context.data.muxes.find(({ uuid }) => uuid === call.params.uuid);
  const { name, clipPath } = requireValue(mux, 400);
  sendLiveStream(call, { contentType: 'application/octet-stream', name, clipPath });
}
