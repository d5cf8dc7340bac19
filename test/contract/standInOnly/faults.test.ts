import { isCancel } from 'axios';

import { LOG_POLL_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '@/configs/network';
import type { Channel } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import type { SeriesRule } from '@/models/recording';
import type { TvServerClient } from '@/services/tvheadend/TvServerClient';
import { WRONG_PASSWORD } from '@dev/credentials';
import {
  createRecording,
  createSeriesRule,
  type StandInServer,
  type StandInVersion,
} from '@test/standInServer';

import { startAndConnect } from '../support/connections';
import { createContractData } from '../support/contractData';
import { buildRangeFromNow } from '../support/describeContract';
import { waitUntil } from '@test/support/waitUntil';

interface Scenario extends TvServerClient {
  server: StandInServer;
  channelList: Channel[];
  event: EpgEvent;
  rule: SeriesRule;
  /** The uuid of one entry in each state. */
  uuids: Record<'scheduled' | 'recording' | 'completed', string>;
}

type Operation = (scenario: Scenario, signal?: AbortSignal) => Promise<unknown>;

const COMMON_OPERATIONS: Record<string, Operation> = {
  getChannels: ({ channels }, signal) => channels.getChannels(signal),
  getTags: ({ channels }, signal) => channels.getTags(signal),
  getEvents: ({ guide, channelList, event }, signal) => guide.getEvents(channelList, event, signal),
  getRunningEvents: ({ guide }, signal) => guide.getRunningEvents(5, signal),
  searchEvents: ({ guide }, signal) =>
    guide.searchEvents({ text: 'news', scope: 'title', limit: 5 }, signal),
  getRecordings: ({ recordings }, signal) => recordings.getRecordings(signal),
  getRecording: ({ recordings, uuids }, signal) => recordings.getRecording(uuids.completed, signal),
  recordEvent: ({ recordings, event }, signal) => recordings.recordEvent(event, signal),
  cancelRecording: ({ recordings, uuids }, signal) =>
    recordings.cancelRecording(uuids.scheduled, signal),
  stopRecording: ({ recordings, uuids }, signal) =>
    recordings.stopRecording(uuids.recording, signal),
  deleteRecording: ({ recordings, uuids }, signal) =>
    recordings.deleteRecording(uuids.completed, signal),
  getSeriesRules: ({ recordings }, signal) => recordings.getSeriesRules(signal),
  recordSeries: ({ recordings, event }, signal) => recordings.recordSeries(event, signal),
  deleteSeriesRule: ({ recordings, rule }, signal) =>
    recordings.deleteSeriesRule(rule.uuid, signal),
  createShareLink: ({ streams, uuids }, signal) =>
    streams.createShareLink({ kind: 'recording', uuid: uuids.completed }, signal),
  getInputs: ({ status }, signal) => status.getInputs(signal),
  getSubscriptions: ({ status }, signal) => status.getSubscriptions(signal),
  getMuxes: ({ status }, signal) => status.getMuxes(signal),
  pollNotifications: ({ status }, signal) => status.pollNotifications(undefined, signal),
};

const API_OPERATIONS: Record<string, Operation> = {
  ...COMMON_OPERATIONS,
  getDefaultPadding: ({ recordings }, signal) => recordings.getDefaultPadding(signal),
  recordChannel: ({ recordings, event }, signal) => recordings.recordChannel(event, signal),
  savePadding: ({ recordings, uuids }, signal) =>
    recordings.savePadding(uuids.scheduled, { startEarlyMinutes: 1, endLateMinutes: 2 }, signal),
  saveWatchState: ({ recordings, uuids }, signal) =>
    recordings.saveWatchState(uuids.completed, { positionSeconds: 5, isWatched: true }, signal),
  getProfiles: ({ streams }, signal) => streams.getProfiles(signal),
};

const FAULTS: { name: string; kind: string; applyFault(server: StandInServer): void }[] = [
  {
    name: 'the server is off',
    kind: 'unreachable',
    applyFault: server => server.configure({ isOff: true }),
  },
  {
    name: 'the body is cut',
    kind: 'unreachable',
    applyFault: server => server.injectFault({ kind: 'cutBody' }),
  },
  {
    name: 'the status is 500',
    kind: 'http',
    applyFault: server => server.injectFault({ kind: 'serverError' }),
  },
  {
    name: 'the body is HTML',
    kind: 'invalidResponse',
    applyFault: server => server.injectFault({ kind: 'html' }),
  },
  {
    name: 'the password has changed',
    kind: 'auth',
    applyFault: server => server.configure({ passwords: { admin: WRONG_PASSWORD } }),
  },
];

async function createScenario(version: StandInVersion): Promise<Scenario> {
  const data = createContractData();
  const channelUuid = data.channels![0]!.uuid;
  const recordings = [
    buildRangeFromNow(100, 101),
    buildRangeFromNow(-1, 1),
    buildRangeFromNow(-3, -2),
  ].map(range => createRecording({ channelUuid, ...range }));
  const { server, client } = await startAndConnect({
    version,
    data: { ...data, recordings, seriesRules: [createSeriesRule()] },
  });
  const channelList = await client.channels.getChannels();
  const [event] = await client.guide.getEvents(channelList, buildRangeFromNow(5, 6));
  const [rule] = await client.recordings.getSeriesRules();
  const entries = await client.recordings.getRecordings();
  const uuids = Object.fromEntries(
    entries.map(({ status, uuid }) => [status, uuid]),
  ) as Scenario['uuids'];
  server.clearRequests();
  return { ...client, server, channelList, event: event!, rule: rule!, uuids };
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['3.4', COMMON_OPERATIONS],
  ['4.3', API_OPERATIONS],
] as const)('faults on %s', (version, operations) => {
  describe.each(Object.entries(operations))('%s', (name, runOperation) => {
    it.each(FAULTS)(
      'rejects with $kind while $name, and then recovers',
      async ({ kind, applyFault }) => {
        const scenario = await createScenario(version);
        applyFault(scenario.server);

        await expect(runOperation(scenario)).rejects.toMatchObject({ kind });

        scenario.server.clearFaults();
        scenario.server.configure({ isOff: false, passwords: {} });
        await runOperation(scenario);
      },
    );

    it('rejects with timeout when no response arrives', async () => {
      const scenario = await createScenario(version);
      scenario.server.injectFault({ kind: 'hang' });
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });

      const operation = runOperation(scenario);
      await waitUntil(() => scenario.server.requests.length > 0);
      jest.advanceTimersByTime(
        name === 'pollNotifications' ? LOG_POLL_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      );

      await expect(operation).rejects.toMatchObject({ kind: 'timeout' });
    });

    it('rejects with a cancellation when it is aborted', async () => {
      const scenario = await createScenario(version);
      scenario.server.injectFault({ kind: 'hang' });
      const controller = new AbortController();

      const operation = runOperation(scenario, controller.signal);
      await waitUntil(() => scenario.server.requests.length > 0);
      controller.abort();

      expect(await operation.catch(isCancel)).toBe(true);
    });

    it('succeeds after a server restart', async () => {
      const scenario = await createScenario(version);
      await scenario.server.restart();

      await expect(runOperation(scenario).then(() => 'succeeded')).resolves.toBe('succeeded');
    });
  });
});
