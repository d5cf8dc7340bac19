import type { EpgEvent } from './epgEvent';

/** A request for events on all channels, over the whole guide. */
export type EventQuery =
  | { kind: 'search'; text: string; includesDescriptions: boolean }
  | { kind: 'airings'; title: string }
  | { kind: 'running' };

export interface EventQueryResult {
  query: EventQuery;
  /** Sorted by start. */
  events: EpgEvent[];
  /** `events` reached the result cap, so later matches can be absent. */
  isTruncated: boolean;
  /** Only the titles in the cached parts of the guide were searched. */
  isFromCache: boolean;
  /** Epoch milliseconds at which the server sent the data. Absent for an empty cache. */
  fetchTime?: number;
}
