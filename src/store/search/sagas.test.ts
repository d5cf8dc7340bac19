import { waitUntil } from '@test/support/waitUntil';
import { createChannel, createEvent } from '@test/standInServer';
import { addCleanup } from '@test/support/addCleanup';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { startTestServer } from '@test/support/startTestServer';

import { SEARCH_DEBOUNCE_MS } from '@/configs/search';

import { startRuntime } from '..';
import { selectEventQuery } from './selectors';
import { queryClosed, queryOpened, queryRefreshRequested } from './slice';

const id = 'query';
const EVENTS_PATH = '/api/epg/events/grid';

async function startSearch() {
  const channel = createChannel();
  const events = ['Evening News', 'Quiz Night'].map(title =>
    createEvent({ channelUuid: channel.uuid, title }),
  );
  const server = await startTestServer({ data: { channels: [channel], events } });
  const device = await createTestDevice();
  await saveActiveServer(device, server);
  const { store, stop, activeClient } = startRuntime(device.services);
  addCleanup(stop);
  await waitUntil(() => activeClient.current !== undefined);
  const searchEvents = jest.spyOn(activeClient.current!.guide, 'searchEvents');

  function search(text: string, debounceMs = 0) {
    const query = { kind: 'search', text, includesDescriptions: false } as const;
    store.dispatch(queryOpened({ id, query, debounceMs }));
  }

  async function waitForQuery() {
    await waitUntil(() => !selectEventQuery(store.getState(), id).isLoading);
    return selectEventQuery(store.getState(), id);
  }

  async function startHeldSearch(text: string) {
    server.injectFault({ kind: 'hang', path: EVENTS_PATH });
    search(text);
    await waitUntil(() => searchEvents.mock.calls.length > 0);
    return searchEvents.mock.calls[0]?.[1];
  }

  return { server, store, searchEvents, search, waitForQuery, startHeldSearch };
}

describe('debouncing', () => {
  afterEach(() => jest.useRealTimers());

  it('sends no request until 400 ms after the last change', async () => {
    const { search, searchEvents } = await startSearch();
    jest.useFakeTimers();

    search('ne', SEARCH_DEBOUNCE_MS);
    await jest.advanceTimersByTimeAsync(399);
    search('news', SEARCH_DEBOUNCE_MS);
    await jest.advanceTimersByTimeAsync(399);

    expect(searchEvents).not.toHaveBeenCalled();
  });

  it('requests only the last text, with a limit of 100', async () => {
    const { search, searchEvents } = await startSearch();
    jest.useFakeTimers();

    search('ne', SEARCH_DEBOUNCE_MS);
    search('news', SEARCH_DEBOUNCE_MS);
    await jest.advanceTimersByTimeAsync(400);

    expect(searchEvents.mock.calls.map(([request]) => request)).toEqual([
      { text: 'news', scope: 'title', limit: 100 },
    ]);
  });
});

it('aborts the request of a superseded query', async () => {
  const { search, startHeldSearch } = await startSearch();
  const signal = await startHeldSearch('news');

  search('quiz', SEARCH_DEBOUNCE_MS);

  expect(signal?.aborted).toBe(true);
});

it('aborts the request of a closed query', async () => {
  const { store, startHeldSearch } = await startSearch();
  const signal = await startHeldSearch('news');

  store.dispatch(queryClosed({ id }));

  expect(signal?.aborted).toBe(true);
});

it('keeps a request running when another component opens a query', async () => {
  const { store, startHeldSearch } = await startSearch();
  const signal = await startHeldSearch('news');

  store.dispatch(queryOpened({ id: 'other', query: { kind: 'running' }, debounceMs: 0 }));

  expect(signal?.aborted).toBe(false);
});

it('keeps the result when its refresh fails', async () => {
  const { server, store, search, waitForQuery } = await startSearch();
  search('news');
  await waitForQuery();
  server.injectFault({ kind: 'serverError', path: EVENTS_PATH });

  store.dispatch(queryRefreshRequested({ id }));

  expect(await waitForQuery()).toMatchObject({
    failure: { kind: 'http' },
    result: { events: [{ title: 'Evening News' }] },
  });
});

it('drops the result of the previous query when the next one fails', async () => {
  const { server, search, waitForQuery } = await startSearch();
  search('news');
  await waitForQuery();
  server.injectFault({ kind: 'serverError', path: EVENTS_PATH });

  search('quiz');

  expect((await waitForQuery()).result).toBeUndefined();
});
