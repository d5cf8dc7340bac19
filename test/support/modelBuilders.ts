import { randomUUID } from 'node:crypto';

import type { EpgEvent } from '@/models/epgEvent';
import type { Recording } from '@/models/recording';

export function buildEvent(overrides: Partial<EpgEvent> = {}): EpgEvent {
  return { eventId: 1, channelUuid: 'channel', title: 'Quiz', start: 0, stop: 60, ...overrides };
}

/** By default the recording is finished and has no padding. */
export function buildRecording(overrides: Partial<Recording> = {}): Recording {
  const { start = 0, stop = start + 60 } = overrides;
  return {
    uuid: randomUUID(),
    channelUuid: 'channel',
    channelName: 'Aurora One',
    title: 'Quiz',
    start,
    stop,
    padding: { startEarlyMinutes: 0, endLateMinutes: 0 },
    paddedRange: { start, stop },
    status: 'completed',
    ...overrides,
  };
}
