import { configureStore, Tuple } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { call } from 'typed-redux-saga';

import { ServerError } from '@/services/tvheadend/ServerError';

import { callAbortable } from '../effects';
import { rootReducer } from '../rootReducer';
import { runPoll } from './polling';
import { statusHidden, statusRefreshRequested, statusShown } from './slice';

const SERVER_ERROR = new ServerError('http', 'Status 500', 500);

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Starts an enabled poll with an interval of 100 ms. */
function startPoll(respond: (requestIndex: number) => Promise<void>) {
  const requests: { startMs: number; signal: AbortSignal }[] = [];
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => new Tuple(sagaMiddleware),
  });

  function sendRequest(signal: AbortSignal) {
    requests.push({ startMs: Date.now(), signal });
    return respond(requests.length - 1);
  }

  sagaMiddleware.run(function* () {
    yield* call(runPoll, {
      selectIsEnabled: ({ status }) => status.isVisible && !status.isAdminRightDenied,
      request: () => callAbortable(sendRequest),
      intervalMs: 100,
    });
  });
  store.dispatch(statusShown());
  return { store, requests, listStartTimes: () => requests.map(request => request.startMs) };
}

function neverRespond() {
  return new Promise<void>(() => undefined);
}

it('doubles the delay after each failure, up to 15 s', async () => {
  const { listStartTimes } = startPoll(() => Promise.reject(SERVER_ERROR));

  await jest.advanceTimersByTimeAsync(45_000);

  expect(listStartTimes()).toEqual([0, 1000, 3000, 7000, 15_000, 30_000, 45_000]);
});

it('returns to its interval after a success', async () => {
  const { listStartTimes } = startPoll(index =>
    index < 2 ? Promise.reject(SERVER_ERROR) : Promise.resolve(),
  );

  await jest.advanceTimersByTimeAsync(3200);

  expect(listStartTimes()).toEqual([0, 1000, 3000, 3100, 3200]);
});

it('ends the back-off when the user retries', async () => {
  const { store, listStartTimes } = startPoll(() => Promise.reject(SERVER_ERROR));
  await jest.advanceTimersByTimeAsync(500);

  store.dispatch(statusRefreshRequested());

  expect(listStartTimes()).toEqual([0, 500]);
});

it('never repeats a forbidden request', async () => {
  const { store, requests } = startPoll(() =>
    Promise.reject(new ServerError('forbidden', 'Status 403')),
  );
  await jest.advanceTimersByTimeAsync(60_000);

  store.dispatch(statusHidden());
  store.dispatch(statusShown());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests).toHaveLength(1);
});

it('aborts the request in progress when it is disabled', async () => {
  const { store, requests } = startPoll(neverRespond);

  store.dispatch(statusHidden());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests.map(request => request.signal.aborted)).toEqual([true]);
});

it('keeps the request in progress when focus moves between two screens that poll', async () => {
  const { store, requests } = startPoll(neverRespond);

  store.dispatch(statusHidden());
  store.dispatch(statusShown());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests.map(request => request.signal.aborted)).toEqual([false]);
});
