import type { StandInServer } from '@test/standInServer';

import type { AppRuntime } from '@/store';
import { selectRecordingList, selectSeriesRuleList } from '@/store/recordings/selectors';

import { createDeviceWithServer, type TestDevice } from './createTestDevice';
import { startTestRuntime, waitForState } from './startTestRuntime';

export function waitForRecordings(runtime: AppRuntime): Promise<void> {
  return waitForState(
    runtime,
    state =>
      state.connection.connectionCount > 0 &&
      [selectRecordingList(state), selectSeriesRuleList(state)].every(
        list => list.fetchTime !== undefined && !list.isRefreshing,
      ),
  );
}

/** Resolves once the recordings of `server` are in the store. */
export async function startRecordingRuntime(
  server: StandInServer,
): Promise<AppRuntime & { device: TestDevice }> {
  const device = await createDeviceWithServer(server);
  const runtime = await startTestRuntime(device);
  await waitForRecordings(runtime);
  return { ...runtime, device };
}
