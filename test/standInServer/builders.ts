import { createHash, randomBytes } from 'node:crypto';

import { secondsInHour } from 'date-fns/constants';

import type {
  StandInChannel,
  StandInEvent,
  StandInInput,
  StandInMux,
  StandInNetwork,
  StandInRecording,
  StandInSeriesRule,
  StandInSubscription,
  StandInTag,
} from './types';

let lastId = 0;

function createId(): number {
  lastId += 1;
  return lastId;
}

export function createUuid(): string {
  return randomBytes(16).toString('hex');
}

/** Returns the same UUID for the same `text`. */
export function deriveUuid(text: string): string {
  return createHash('md5').update(text).digest('hex');
}

export function getNowSeconds(): number {
  return Math.floor(Date.now() / 1000);
}

export function createTag(overrides: Partial<StandInTag> = {}): StandInTag {
  return { uuid: createUuid(), name: 'Family', ...overrides };
}

export function createChannel(overrides: Partial<StandInChannel> = {}): StandInChannel {
  return { uuid: createUuid(), name: 'Aurora One', number: 1, tagUuids: [], ...overrides };
}

/** By default the event starts in one hour and lasts one hour. */
export function createEvent(
  overrides: Partial<StandInEvent> & Pick<StandInEvent, 'channelUuid'>,
): StandInEvent {
  const start = overrides.start ?? getNowSeconds() + secondsInHour;
  return {
    eventId: createId(),
    title: 'Evening News',
    start,
    stop: start + secondsInHour,
    ...overrides,
  };
}

/** By default the recording lasted one hour and completed one hour ago. */
export function createRecording(overrides: Partial<StandInRecording> = {}): StandInRecording {
  const start = overrides.start ?? getNowSeconds() - 2 * secondsInHour;
  return {
    uuid: createUuid(),
    channelUuid: '',
    channelName: 'Aurora One',
    title: 'Harbour Mysteries',
    start,
    stop: start + secondsInHour,
    ...overrides,
  };
}

export function createRecordingOfEvent(
  event: StandInEvent,
  overrides: Partial<StandInRecording> = {},
): StandInRecording {
  return { ...event, uuid: createUuid(), ...overrides };
}

export function createSeriesRule(overrides: Partial<StandInSeriesRule> = {}): StandInSeriesRule {
  const title = overrides.title ?? 'Harbour Mysteries';
  return { uuid: createUuid(), name: title, title, ...overrides };
}

export function createNetwork(overrides: Partial<StandInNetwork> = {}): StandInNetwork {
  return { uuid: createUuid(), name: 'Example Terrestrial', ...overrides };
}

export function createMux(
  overrides: Partial<StandInMux> & Pick<StandInMux, 'networkUuid'>,
): StandInMux {
  return {
    uuid: createUuid(),
    name: '506MHz',
    deliverySystem: 'DVB-T',
    frequency: 506_000_000,
    enabled: 'enabled',
    scanState: 'idle',
    scanResult: 'ok',
    serviceCount: 8,
    channelCount: 6,
    ...overrides,
  };
}

export function createInput(overrides: Partial<StandInInput> = {}): StandInInput {
  return {
    uuid: createUuid(),
    name: 'DVB-T Tuner #0',
    stream: '506MHz in Example Terrestrial',
    subscriptionCount: 1,
    bitsPerSecond: 4_800_000,
    signal: -48_500,
    signalScale: 2,
    snr: 31_200,
    snrScale: 2,
    ...overrides,
  };
}

export function createSubscription(
  overrides: Partial<StandInSubscription> = {},
): StandInSubscription {
  return {
    id: createId(),
    start: getNowSeconds() - 60,
    title: 'HTTP',
    state: 'Running',
    channelName: 'Aurora One',
    hostname: '192.0.2.10',
    profile: 'pass',
    errorCount: 0,
    bytesPerSecond: 600_000,
    ...overrides,
  };
}
