import mpegts from 'mpegts.js';

import type { VideoSource } from '@/models/video';

const TS_PACKET_BYTES = 188;
const TS_SYNC_BYTE = 0x47;

/** A browser decodes MP4 and Matroska itself, and needs mpegts.js for MPEG-TS. */
export async function attachStream(
  video: HTMLVideoElement,
  source: VideoSource,
  signal: AbortSignal,
  onError: (cause: 'format' | 'connection') => void,
): Promise<void> {
  const isTransportStream = await detectTransportStream(source.url, signal);
  signal.throwIfAborted();
  if (!isTransportStream) {
    video.src = source.url;
    signal.addEventListener('abort', () => {
      video.removeAttribute('src');
      video.load();
    });
    return;
  }
  const player = mpegts.createPlayer(
    { type: 'mpegts', url: source.url, isLive: source.isLive },
    { enableStashBuffer: !source.isLive, lazyLoad: false },
  );
  player.on(mpegts.Events.ERROR, errorType =>
    onError(errorType === mpegts.ErrorTypes.NETWORK_ERROR ? 'connection' : 'format'),
  );
  player.attachMediaElement(video);
  player.load();
  signal.addEventListener('abort', () => player.destroy());
}

/** Reads the first bytes, because Tvheadend labels some MPEG-TS `application/octet-stream`. */
async function detectTransportStream(url: string, signal: AbortSignal): Promise<boolean> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (!response.ok || !response.body) {
    throw new Error(`Stream request failed with status ${response.status}`);
  }
  const reader = response.body.getReader();
  const { value: bytes } = await reader.read();
  await reader.cancel();
  return bytes?.[0] === TS_SYNC_BYTE && (bytes[TS_PACKET_BYTES] ?? TS_SYNC_BYTE) === TS_SYNC_BYTE;
}

mpegts.LoggingControl.enableAll = false;
