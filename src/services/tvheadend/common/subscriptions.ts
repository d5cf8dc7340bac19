import { z } from 'zod';

import type { Subscription } from '@/models/serverStatus';

import { optionalNumber, optionalText, parseRows } from './responses';

const RECORDING_TITLE_PREFIX = 'DVR: ';

const subscriptionRowSchema = z.object({
  id: z.number(),
  start: z.number(),
  state: optionalText,
  title: optionalText,
  channel: optionalText,
  username: optionalText,
  hostname: optionalText,
  client: optionalText,
  errors: optionalNumber,
  /** Bytes per second. */
  in: optionalNumber,
});

export function parseSubscriptions(body: string): Subscription[] {
  return parseRows(body, subscriptionRowSchema).map(row => {
    const title = row.title ?? '';
    const kind = determineKind(title, row.hostname);
    return {
      id: row.id,
      kind,
      title: kind === 'recording' ? title.slice(RECORDING_TITLE_PREFIX.length) : title,
      channelName: row.channel,
      username: row.username,
      hostname: row.hostname,
      // Before 4.3 the title of a viewer's subscription is the user agent.
      client: row.client ?? (kind === 'viewer' ? row.title : undefined),
      start: row.start,
      bitsPerSecond: row.in === undefined ? undefined : row.in * 8,
      errorCount: row.errors ?? 0,
      // From 4.2 `state` is in the user's language, and the input rate tells the same.
      hasSignal: row.state === 'Running' || (row.in ?? 0) > 0,
    };
  });
}

function determineKind(title: string, hostname: string | undefined): Subscription['kind'] {
  if (title.startsWith(RECORDING_TITLE_PREFIX)) {
    return 'recording';
  }
  return hostname === undefined ? 'other' : 'viewer';
}
