import { TEST_LOGINS } from '@dev/credentials';
import { createFakeCastService, FAKE_CAST_RECEIVER } from '@dev/fakeCastService';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { startTestRuntime, waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';

import { activeServerChanged } from '../servers/slice';
import { selectCastFailureCount, selectCastReceiver, selectCastSession } from './selectors';
import { castRequested, castStopRequested } from './slice';

async function startCastRuntime(cast = createFakeCastService()) {
  const device = await createTestDevice({ cast });
  await saveActiveServer(device, await startTestServer({ authMode: 'basic' }));
  const runtime = await startTestRuntime(device);

  function requestCast(uuid: string) {
    runtime.store.dispatch(castRequested({ target: { kind: 'channel', uuid }, title: uuid }));
    return waitForState(runtime, state => selectCastSession(state)?.status !== 'connecting');
  }

  return { ...device, ...runtime.store, cast, requestCast };
}

it('stores a receiver that appears after the start', async () => {
  const { cast, getState } = await startCastRuntime(createFakeCastService({ hasReceiver: false }));

  cast.announceReceiver();

  expect(selectCastReceiver(getState())).toEqual(FAKE_CAST_RECEIVER);
});

it('plays the last of two requests', async () => {
  const { cast, requestCast } = await startCastRuntime();

  await Promise.all([requestCast('first'), requestCast('second')]);

  expect(cast.activeUrl).toContain('/stream/channel/second');
});

it('stops the receiver on request', async () => {
  const { cast, dispatch, requestCast } = await startCastRuntime();
  await requestCast('news');

  dispatch(castStopRequested());

  expect(cast.activeUrl).toBeUndefined();
});

it('stops the receiver when its server is no longer the active one', async () => {
  const { cast, dispatch, requestCast } = await startCastRuntime();
  await requestCast('news');

  dispatch(activeServerChanged(undefined));

  expect(cast.activeUrl).toBeUndefined();
});

it('ends the session when the receiver reports a failure', async () => {
  const { cast, getState, requestCast } = await startCastRuntime();
  await requestCast('news');

  cast.failSession();

  expect(getState().cast).toMatchObject({ session: undefined, failureCount: 1 });
});

it('counts one failure when the service both rejects and emits an event', async () => {
  const { cast, getState, requestCast } = await startCastRuntime();
  cast.shouldFailStart = true;
  await requestCast('news');

  cast.failSession();

  expect(selectCastFailureCount(getState())).toBe(1);
});

it('keeps the password out of the state', async () => {
  const { cast, getState, requestCast } = await startCastRuntime();

  await requestCast('news');

  expect(cast.activeUrl).toContain(TEST_LOGINS.admin.password);
  expect(JSON.stringify(getState())).not.toContain(TEST_LOGINS.admin.password);
});

it('does not report a start error, which can quote the password', async () => {
  const { cast, reportedErrors, requestCast } = await startCastRuntime();
  cast.start = url => Promise.reject(new Error(`Cannot load ${url}`));

  await requestCast('news');

  expect(reportedErrors).toEqual([]);
});
