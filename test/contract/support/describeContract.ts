import { SECONDS_PER_HOUR } from '@/configs/time';
import type { Channel } from '@/models/channel';
import type { EpgEvent, TimeRange } from '@/models/epgEvent';
import type { ServerLogin } from '@/models/server';
import type { TvServerClient } from '@/services/tvheadend/TvServerClient';
import { TEST_LOGINS } from '@dev/credentials';
import { getNowSeconds, type StandInOptions } from '@test/standInServer';

import { buildLogin, connectTvServer, startServer, SUPPORTED_VERSIONS } from './connections';
import { createContractData } from './contractData';

const SAMPLE_CHANNEL_COUNT = 20;

/** Filled before each test. */
export interface ContractContext {
  login: ServerLogin;
  client: TvServerClient;
  /** The first channels of the server. */
  channels: Channel[];
}

interface ContractTarget {
  name: string;
  createLogin(): Promise<ServerLogin>;
}

function createStandInTarget(
  name: string,
  options: StandInOptions,
  user = TEST_LOGINS.admin,
): ContractTarget {
  return {
    name,
    async createLogin() {
      const server = await startServer({ ...options, data: createContractData() });
      return buildLogin(server, { webRoot: options.webRoot ?? '', ...user });
    },
  };
}

function createRealTarget(serverUrl: string): ContractTarget {
  const { protocol, hostname, port, pathname } = new URL(serverUrl);
  const isHttps = protocol === 'https:';
  const login: ServerLogin = {
    protocol: isHttps ? 'https' : 'http',
    host: hostname,
    port: Number(port) || (isHttps ? 443 : 80),
    webRoot: pathname.replace(/\/$/, ''),
    username: process.env.TVH_USERNAME ?? '',
    password: process.env.TVH_PASSWORD ?? '',
  };
  return { name: 'the server at TVH_URL', createLogin: async () => login };
}

function listTargets(): ContractTarget[] {
  if (process.env.TVH_URL) {
    return [createRealTarget(process.env.TVH_URL)];
  }
  return [
    ...SUPPORTED_VERSIONS.map(version => createStandInTarget(version, { version })),
    createStandInTarget(
      '3.4 under a web root',
      { version: '3.4', webRoot: '/tvh' },
      TEST_LOGINS.viewer,
    ),
    createStandInTarget(
      '4.3 under a web root',
      { version: '4.3', webRoot: '/tvh' },
      TEST_LOGINS.viewer,
    ),
  ];
}

/**
 * Runs `defineTests` on the server at TVH_URL, or else on the stand-in of each version. The tests
 * assume nothing about the server's data besides channels that stream and two days of guide.
 */
export function describeContract(
  subject: string,
  defineTests: (context: ContractContext) => void,
): void {
  describe.each(listTargets())(`${subject} on $name`, target => {
    const context = {} as ContractContext;

    beforeEach(async () => {
      context.login = await target.createLogin();
      context.client = await connectTvServer(context.login);
      context.channels = (await context.client.channels.getChannels()).slice(
        0,
        SAMPLE_CHANNEL_COUNT,
      );
    });

    defineTests(context);
  });
}

export function buildRangeFromNow(startHours: number, stopHours: number): TimeRange {
  const nowSeconds = getNowSeconds();
  return {
    start: nowSeconds + startHours * SECONDS_PER_HOUR,
    stop: nowSeconds + stopHours * SECONDS_PER_HOUR,
  };
}

export async function getTitledEvents(
  { client, channels }: ContractContext,
  range: TimeRange,
): Promise<EpgEvent[]> {
  return (await client.guide.getEvents(channels, range)).filter(({ title }) => title !== '');
}
