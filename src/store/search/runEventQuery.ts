import { type SagaGenerator, select } from 'typed-redux-saga';

import { MAX_RESULT_COUNT, MAX_RUNNING_EVENT_COUNT } from '@/configs/search';
import type { EpgEvent } from '@/models/epgEvent';
import type { EventQuery, EventQueryResult } from '@/models/eventQuery';
import type { GuideRepository } from '@/services/database/GuideRepository';
import type { GuideClient } from '@/services/tvheadend/TvServerClient';
import { getNowSeconds } from '@/utils/time';

import { callServer } from '../connection/callServer';
import { selectIsOffline } from '../connection/selectors';
import { callCache } from '../effects';
import { getActiveServer } from '../servers/getActiveServer';

/** Asks the server, or the cache while offline. */
export function* runEventQuery(query: EventQuery): SagaGenerator<EventQueryResult> {
  const limit = query.kind === 'running' ? MAX_RUNNING_EVENT_COUNT : MAX_RESULT_COUNT;
  try {
    const events = yield* callServer(({ guide }, signal) =>
      requestEvents(guide, query, limit, signal),
    );
    const isTruncated = events.length >= limit;
    return { query, events, isTruncated, isFromCache: false, fetchTime: Date.now() };
  } catch (error) {
    if (yield* select(selectIsOffline)) {
      return yield* queryCache(query, limit);
    }
    throw error;
  }
}

function* queryCache(query: EventQuery, limit: number): SagaGenerator<EventQueryResult> {
  const { id } = yield* getActiveServer();
  const events = (yield* callCache(({ guide }) => readCachedEvents(guide, id, query, limit))) ?? [];
  const fetchTime = yield* callCache(({ guide }) => guide.getLastFetchTime(id));
  return { query, events, isTruncated: events.length >= limit, isFromCache: true, fetchTime };
}

function requestEvents(
  guide: GuideClient,
  query: EventQuery,
  limit: number,
  signal: AbortSignal,
): Promise<EpgEvent[]> {
  switch (query.kind) {
    case 'search': {
      const scope = query.includesDescriptions ? 'titleAndDescription' : 'title';
      return guide.searchEvents({ text: query.text, scope, limit }, signal);
    }
    case 'airings':
      return guide.searchEvents({ text: query.title, scope: 'exactTitle', limit }, signal);
    case 'running':
      return guide.getRunningEvents(limit, signal);
  }
}

function readCachedEvents(
  guide: GuideRepository,
  serverId: string,
  query: EventQuery,
  limit: number,
): Promise<EpgEvent[]> {
  const nowSeconds = getNowSeconds();
  switch (query.kind) {
    case 'search':
      return guide.searchTitles(serverId, query.text, nowSeconds, limit);
    case 'airings':
      return guide.getEventsByTitle(serverId, query.title, nowSeconds, limit);
    case 'running':
      return guide.getRunningEvents(serverId, nowSeconds, limit);
  }
}
