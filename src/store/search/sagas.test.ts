import { startTestRuntime } from '@test/support/startTestRuntime';
import { waitUntil } from '@test/support/waitUntil';
import { createChannel, createEvent } from '@test/standInServer';
import { createDeviceWithServer } from '@test/support/createTestDevice';
import { startTestServer } from '@test/support/startTestServer';

import { SEARCH_DEBOUNCE_MS } from '@/configs/search';

import { selectEventQuery } from './selectors';
import { queryClosed, queryOpened, queryRefreshRequested } from './slice';

const QUERY_ID = 'query';
const EVENTS_PATH = '/api/epg/events/grid';

async function startSearch() {
  const channel = createChannel();
  const events = ['Evening News', 'Quiz Night'].map(title =>
    createEvent({ channelUuid: channel.uuid, title }),
  );
  const server = await startTestServer({ data: { channels: [channel], events } });
  const { store, activeClient } = await startTestRuntime(await createDeviceWithServer(server));
  await waitUntil(() => activeClient.current !== undefined);
  const searchEvents = jest.spyOn(activeClient.current!.guide, 'searchEvents');

  function searchFor(text: string, debounceMs = 0) {
    const query = { kind: 'search', text, includesDescriptions: false } as const;
    store.dispatch(queryOpened({ id: QUERY_ID, query, debounceMs }));
  }

  async function waitForQuery() {
    await waitUntil(() => !selectEventQuery(store.getState(), QUERY_ID).isLoading);
    return selectEventQuery(store.getState(), QUERY_ID);
  }

  async function startHeldSearch(text: string) {
    server.injectFault({ kind: 'hang', path: EVENTS_PATH });
    searchFor(text);
    await waitUntil(() => searchEvents.mock.calls.length > 0);
    return searchEvents.mock.calls[0]?.[1];
  }

  return { server, store, searchEvents, searchFor, waitForQuery, startHeldSearch };
}

describe('debouncing', () => {
  afterEach(() => jest.useRealTimers());

  it('sends no request until 400 ms after the last change', async () => {
    const { searchFor, searchEvents } = await startSearch();
    jest.useFakeTimers();

    searchFor('ne', SEARCH_DEBOUNCE_MS);
    await jest.advanceTimersByTimeAsync(399);
    searchFor('news', SEARCH_DEBOUNCE_MS);
    await jest.advanceTimersByTimeAsync(399);

    expect(searchEvents).not.toHaveBeenCalled();
  });

  it('requests only the last text, with a limit of 100', async () => {
    const { searchFor, searchEvents } = await startSearch();
    jest.useFakeTimers();

    searchFor('ne', SEARCH_DEBOUNCE_MS);
    searchFor('news', SEARCH_DEBOUNCE_MS);
    await jest.advanceTimersByTimeAsync(400);

    expect(searchEvents.mock.calls.map(([request]) => request)).toEqual([
      { text: 'news', scope: 'title', limit: 100 },
    ]);
  });
});

it('aborts the request of a superseded query', async () => {
  const { searchFor, startHeldSearch } = await startSearch();
  const signal = await startHeldSearch('news');

  searchFor('quiz', SEARCH_DEBOUNCE_MS);

  expect(signal?.aborted).toBe(true);
});

it('aborts the request of a closed query', async () => {
  const { store, startHeldSearch } = await startSearch();
  const signal = await startHeldSearch('news');

  store.dispatch(queryClosed({ id: QUERY_ID }));

  expect(signal?.aborted).toBe(true);
});

it('keeps a request running when another component opens a query', async () => {
  const { store, startHeldSearch } = await startSearch();
  const signal = await startHeldSearch('news');

  store.dispatch(queryOpened({ id: 'other', query: { kind: 'running' }, debounceMs: 0 }));

  expect(signal?.aborted).toBe(false);
});

it('keeps the result when its refresh fails', async () => {
  const { server, store, searchFor, waitForQuery } = await startSearch();
  searchFor('news');
  await waitForQuery();
  server.injectFault({ kind: 'serverError', path: EVENTS_PATH });

  store.dispatch(queryRefreshRequested({ id: QUERY_ID }));

  expect(await waitForQuery()).toMatchObject({
    failure: { kind: 'http' },
    result: { events: [{ title: 'Evening News' }] },
  });
});

it('drops the result of the previous query when the next one fails', async () => {
  const { server, searchFor, waitForQuery } = await startSearch();
  searchFor('news');
  await waitForQuery();
  server.injectFault({ kind: 'serverError', path: EVENTS_PATH });

  searchFor('quiz');

  expect((await waitForQuery()).result).toBeUndefined();
});
