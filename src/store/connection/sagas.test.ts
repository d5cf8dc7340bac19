import { createRecording } from '@test/standInServer';
import { startRecordingRuntime } from '@test/support/startRecordingRuntime';
import { waitForState } from '@test/support/startTestRuntime';
import { startTestServer } from '@test/support/startTestServer';

import { appForegrounded } from '../lifecycle/slice';
import { selectRecordingList, selectRecordings } from '../recordings/selectors';
import { recordingsRefreshRequested } from '../recordings/slice';
import { selectCanRecord } from '../servers/selectors';

it('detects a revoked DVR right after a refused request', async () => {
  const server = await startTestServer();
  const runtime = await startRecordingRuntime(server);
  server.configure({ rights: { admin: ['webInterface', 'streaming'] } });

  runtime.store.dispatch(recordingsRefreshRequested());
  await waitForState(runtime, state => !selectCanRecord(state));
  await waitForState(runtime, state => !selectRecordingList(state).isRefreshing);

  expect(selectRecordingList(runtime.store.getState()).failure).toBeUndefined();
});

it('detects a granted DVR right on return to the foreground', async () => {
  const server = await startTestServer({
    data: { recordings: [createRecording()] },
    rights: { admin: ['webInterface', 'streaming'] },
  });
  const runtime = await startRecordingRuntime(server);
  server.configure({ rights: { admin: ['webInterface', 'streaming', 'dvr'] } });

  runtime.store.dispatch(appForegrounded());
  await waitForState(runtime, state => selectRecordings(state).length > 0);

  expect(selectCanRecord(runtime.store.getState())).toBe(true);
});
