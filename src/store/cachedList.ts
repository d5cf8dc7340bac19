import {
  type ActionCreatorWithPayload,
  createAction,
  createReducer,
  freeze,
  original,
  type Reducer,
} from '@reduxjs/toolkit';
import { put, type SagaGenerator } from 'typed-redux-saga';

import type { Failure } from '@/models/failure';
import type { FetchedList } from '@/services/database/ListCacheRepository';
import type { TvServerClient } from '@/services/tvheadend/TvServerClient';

import { callServer, convertError } from './connection/callServer';
import { callCache } from './effects';
import { getActiveServer } from './servers/getActiveServer';

export interface CachedListState<Item> {
  items: Item[];
  /** Epoch milliseconds. Absent until the list has been loaded from the cache or the server. */
  fetchTime?: number;
  isRefreshing: boolean;
  /** Of the last refresh. */
  failure?: Failure;
}

/** True until the first load has succeeded or failed. */
export function isFirstLoadPending({ fetchTime, failure }: CachedListState<unknown>): boolean {
  return fetchTime === undefined && failure === undefined;
}

/** A list from the server that is mirrored in the database. */
export interface CachedList<Item> {
  reducer: Reducer<CachedListState<Item>>;
  received: ActionCreatorWithPayload<FetchedList<Item>>;
  /** Loads the cached copy into the store. */
  restore(): SagaGenerator<void>;
  /** Replaces the list by the server's. A failure is stored in the state and returned. */
  refresh(): SagaGenerator<Failure | undefined>;
  /** Writes `list` to the store and the cache. */
  save(list: FetchedList<Item>): SagaGenerator<void>;
}

/**
 * `name` is the key in the database, so changing it discards the cached copy. With `getKey`, a
 * refresh keeps the identity of unchanged items, and of an unchanged list, so nothing re-renders.
 */
export function createCachedList<Item>(
  name: string,
  fetchItems: (client: TvServerClient, signal: AbortSignal) => Promise<Item[]>,
  getKey?: (item: Item) => string,
): CachedList<Item> {
  const refreshStarted = createAction(`${name}/refreshStarted`);
  const refreshFailed = createAction<Failure>(`${name}/refreshFailed`);
  const received = createAction<FetchedList<Item>>(`${name}/received`);

  const initialState: CachedListState<Item> = { items: [], isRefreshing: false };
  const reducer = createReducer(initialState, builder =>
    builder
      .addCase(refreshStarted, state => {
        state.isRefreshing = true;
      })
      .addCase(refreshFailed, (state, { payload }) => {
        state.isRefreshing = false;
        state.failure = payload;
      })
      .addCase(received, (state, { payload: { items, fetchTime } }) => {
        const previous = original<CachedListState<Item>>(state);
        return {
          // Immer would otherwise visit and freeze every field of every item.
          items: freeze(getKey ? reuseEqualItems(previous.items, items, getKey) : items),
          fetchTime,
          isRefreshing: false,
        };
      }),
  );

  function* restore(): SagaGenerator<void> {
    const { id } = yield* getActiveServer();
    const list = yield* callCache(database => database.lists.get<Item>(id, name));
    if (list) {
      yield* put(received(list));
    }
  }

  function* save(list: FetchedList<Item>): SagaGenerator<void> {
    const { id } = yield* getActiveServer();
    yield* put(received(list));
    yield* callCache(database => database.lists.save(id, name, list));
  }

  function* refresh(): SagaGenerator<Failure | undefined> {
    yield* put(refreshStarted());
    try {
      const items = yield* callServer(fetchItems);
      yield* save({ items, fetchTime: Date.now() });
      return undefined;
    } catch (error) {
      const failure = yield* convertError(error);
      yield* put(refreshFailed(failure));
      return failure;
    }
  }

  return { reducer, received, restore, refresh, save };
}

function reuseEqualItems<Item>(
  previousItems: Item[],
  nextItems: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const previousByKey = new Map(previousItems.map(item => [getKey(item), item]));
  const items = nextItems.map(item => {
    const previous = previousByKey.get(getKey(item));
    return previous && hasEqualJson(previous, item) ? previous : item;
  });
  const isUnchanged =
    items.length === previousItems.length &&
    items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
}

/** An item from the cache lacks the undefined fields that the same item from the server has. */
function hasEqualJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
