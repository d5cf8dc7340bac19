import { runSaga } from 'redux-saga';
import { delay } from 'typed-redux-saga';

import { SAGA_RESTART_DELAY_MS } from '@/configs/connection';

import { superviseSagas } from './effects';

function startSupervisor(sagas) {
  const reportError = jest.fn();
  runSaga({ context: { services: { reportError } } }, superviseSagas, sagas);
  return reportError;
}

function* throwAlways() {
  throw new Error('saga failed');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the other sagas running when one throws', async () => {
  const onFinished = jest.fn();
  function* finishLater() {
    yield* delay(100);
    onFinished();
  }
  startSupervisor([finishLater, throwAlways]);

  await jest.advanceTimersByTimeAsync(100);

  expect(onFinished).toHaveBeenCalled();
});

it('restarts a saga that threw', async () => {
  const reportError = startSupervisor([throwAlways]);

  await jest.advanceTimersByTimeAsync(SAGA_RESTART_DELAY_MS);

  expect(reportError).toHaveBeenCalledTimes(2);
});
