import type { Action, ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { call, delay, put, race, type SagaGenerator, take, takeEvery } from 'typed-redux-saga';

import type { EventQuery } from '@/models/eventQuery';
import type { Failure } from '@/models/failure';

import { convertError } from '../connection/callServer';
import { keepRefreshed } from '../connection/keepRefreshed';
import { appForegrounded } from '../lifecycle/slice';
import { runEventQuery } from './runEventQuery';
import {
  queryClosed,
  queryFailed,
  queryOpened,
  queryRefreshRequested,
  querySucceeded,
} from './slice';

type QueryRequest = ReturnType<typeof queryOpened>['payload'];

export function* watchEventQueries(): SagaGenerator<void> {
  yield* takeEvery(queryOpened, runUntilSuperseded);
}

function* runUntilSuperseded({ payload }: ReturnType<typeof queryOpened>): SagaGenerator<void> {
  yield* race([
    call(keepQueryLoaded, payload),
    take([matchQueryAction(queryOpened, payload.id), matchQueryAction(queryClosed, payload.id)]),
  ]);
}

function* keepQueryLoaded({ id, query, debounceMs }: QueryRequest): SagaGenerator<void> {
  const refreshTrigger = { match: matchQueryAction(queryRefreshRequested, id) };
  yield* delay(debounceMs);
  yield* keepRefreshed(() => loadQuery(id, query), [refreshTrigger, appForegrounded]);
}

function* loadQuery(id: string, query: EventQuery): SagaGenerator<Failure | undefined> {
  try {
    yield* put(querySucceeded({ id, result: yield* runEventQuery(query) }));
    return undefined;
  } catch (error) {
    const failure = yield* convertError(error);
    yield* put(queryFailed({ id, query, failure }));
    return failure;
  }
}

function matchQueryAction<Payload extends { id: string }>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  id: string,
): (action: Action) => boolean {
  return action => actionCreator.match(action) && action.payload.id === id;
}
