import { sendText } from '../http/responses';
import type { Call } from '../http/route';
import { isAtLeast } from '../versions';

/** `target` is the path and query of the media. */
export function sendPlaylist(call: Call, tags: string[], target: string): void {
  const { request, response, version } = call;
  const hasApi = isAtLeast(version, '4.0');
  const protocol = (hasApi && request.get('X-Forwarded-Proto')) || 'http';
  const url = `${protocol}://${request.get('Host')}${target}`;
  const lines = ['#EXTM3U', ...tags, url, ''];
  sendText(response, 'audio/x-mpegurl', lines.join(hasApi ? '\r\n' : '\n'));
}
