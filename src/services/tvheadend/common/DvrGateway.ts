import type { EpgEvent } from '@/models/epgEvent';
import type { Recording, RecordingPadding, SeriesRule, WatchState } from '@/models/recording';
import type { ServerCapabilities } from '@/models/server';

import { ServerError } from '../ServerError';
import type { ManualRecording } from '../TvServerClient';

/** The broadcaster's identifier of a series. A rule that has one ignores titles. */
interface SeriesLinked {
  seriesLink?: string;
}

export type LinkedEvent = EpgEvent & SeriesLinked;

export type LinkedSeriesRule = SeriesRule & SeriesLinked;

/**
 * The raw DVR requests of one protocol. The response to a change does not tell whether it had an
 * effect, so `createRecordingClient` reads the state before and after it.
 */
export interface DvrGateway {
  getRecordings(signal?: AbortSignal): Promise<Recording[]>;
  getUpcomingRecordings(signal?: AbortSignal): Promise<Recording[]>;
  getRecording(uuid: string, signal?: AbortSignal): Promise<Recording | undefined>;
  getDefaultPadding(signal?: AbortSignal): Promise<RecordingPadding>;
  getSeriesRules(signal?: AbortSignal): Promise<LinkedSeriesRule[]>;
  /** Returns the server's current events on the channel and at the time of `event`. */
  getEventsAt(event: EpgEvent, signal?: AbortSignal): Promise<LinkedEvent[]>;

  createEventEntry(event: EpgEvent, signal?: AbortSignal): Promise<unknown>;
  createSeriesRule(event: EpgEvent, signal?: AbortSignal): Promise<unknown>;
  deleteSeriesRule(uuid: string, signal?: AbortSignal): Promise<unknown>;
  /** Never deletes a file, whatever the state of the entry is. */
  cancelEntry(uuid: string, signal?: AbortSignal): Promise<unknown>;
  deleteEntry(recording: Recording, signal?: AbortSignal): Promise<unknown>;

  // The methods below are absent where the server version lacks them.
  stopEntry?(uuid: string, signal?: AbortSignal): Promise<unknown>;
  createManualEntry?(recording: ManualRecording, signal?: AbortSignal): Promise<unknown>;
  savePadding?(uuid: string, padding: RecordingPadding, signal?: AbortSignal): Promise<unknown>;
  /** The entry's own values, in which 0 means the default of the channel or the server. */
  getStoredPadding?(uuid: string, signal?: AbortSignal): Promise<RecordingPadding | undefined>;
  saveWatchState?(recording: Recording, state: WatchState, signal?: AbortSignal): Promise<unknown>;
}

export function requireMethod<Method>(
  method: Method | undefined,
  capability: keyof ServerCapabilities,
): Method {
  if (!method) {
    throw new ServerError('notConfirmed', `The server lacks the ${capability} capability`);
  }
  return method;
}
