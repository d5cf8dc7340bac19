import { ExpiringTokens } from './auth/ExpiringTokens';
import type { ActiveFault } from './http/faults';
import type { RecordedRequest } from './http/recordRequests';
import { IdSequence } from './legacy/IdSequence';
import type { OpenStream } from './media/liveStream';
import { Mailboxes } from './model/Mailboxes';
import type { StandInData, StandInOptions, StandInSettings } from './types';

/** Everything that one server instance holds. */
export interface ServerContext {
  settings: StandInSettings;
  data: StandInData;
  nonces: ExpiringTokens<true>;
  tickets: ExpiringTokens<{ path: string; username?: string }>;
  mailboxes: Mailboxes;
  openStreams: Set<OpenStream>;
  faults: Set<ActiveFault>;
  requests: RecordedRequest[];
  legacyIds: Record<'channels' | 'tags' | 'recordings' | 'seriesRules', IdSequence>;
}

const DEFAULT_SETTINGS: StandInSettings = {
  version: '4.3',
  authMode: 'default',
  digestAlgorithm: 'MD5',
  anonymousRights: [],
  passwords: {},
  rights: {},
  webRoot: '',
  delayMs: 0,
  isOff: false,
  hasNoFreeTuner: false,
  idlePollMs: 10_000,
  getNowMs: () => Date.now(),
};

function createEmptyData(): StandInData {
  return {
    channels: [],
    tags: [],
    events: [],
    recordings: [],
    seriesRules: [],
    networks: [],
    muxes: [],
    inputs: [],
    subscriptions: [],
    images: {},
    diskSpace: { freeBytes: 812_000_000_000, totalBytes: 2_000_000_000_000 },
  };
}

/** Copies the rows that requests change, so that several servers can share one seed. */
function copySeed(seed: StandInData): StandInData {
  return {
    ...seed,
    recordings: seed.recordings.map(recording => ({ ...recording })),
    seriesRules: [...seed.seriesRules],
  };
}

function omitUndefined<Values extends object>(values: Values): Partial<Values> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Partial<Values>;
}

export function createContext({ data = {}, ...options }: StandInOptions): ServerContext {
  const settings = { ...DEFAULT_SETTINGS, ...omitUndefined(options) };
  const seed = { ...createEmptyData(), ...omitUndefined(data) };
  const getNowMs = (): number => settings.getNowMs();
  return {
    settings,
    data: copySeed(seed),
    nonces: new ExpiringTokens(getNowMs),
    tickets: new ExpiringTokens(getNowMs),
    mailboxes: new Mailboxes(getNowMs),
    openStreams: new Set(),
    faults: new Set(),
    requests: [],
    legacyIds: {
      channels: new IdSequence(seed.channels),
      tags: new IdSequence(seed.tags),
      recordings: new IdSequence(seed.recordings),
      seriesRules: new IdSequence(seed.seriesRules),
    },
  };
}

export function getServerSeconds(context: ServerContext): number {
  return Math.floor(context.settings.getNowMs() / 1000);
}
