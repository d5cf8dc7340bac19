import { secondsInHour } from 'date-fns/constants';

import { createChannel, createMux, createRecording, deriveUuid, getNowSeconds } from '../builders';
import type {
  StandInChannel,
  StandInData,
  StandInMux,
  StandInNetwork,
  StandInProgramme,
  StandInRecording,
  StandInRecordingState,
} from '../types';
import { GeneratedGuide } from './GeneratedGuide';
import { generateName, generateProgrammes } from './programmes';
import { getItem, Random } from './Random';

const MUXES_PER_NETWORK = 300;
const TAG_NAMES = ['Entertainment', 'News', 'Films', 'Sport', 'Kids', 'Music', 'Factual', 'Local'];
/** Of every 20 recordings, 2 are scheduled, 2 failed and the rest completed. */
const RECORDING_CYCLE_LENGTH = 20;
const RECORDING_STATES: StandInRecordingState[] = ['scheduled', 'scheduled', 'missed', 'aborted'];

export interface DataSize {
  channelCount?: number;
  dayCount?: number;
  recordingCount?: number;
  muxCount?: number;
  seed?: number;
  /** The guide starts at the beginning of the hour that contains this time. */
  nowSeconds?: number;
}

type GeneratedData = Pick<
  StandInData,
  'channels' | 'tags' | 'generatedGuide' | 'recordings' | 'networks' | 'muxes'
>;

function generateChannel(random: Random, index: number): StandInChannel {
  const tagName = random.pickItem(TAG_NAMES);
  return createChannel({
    uuid: deriveUuid(`channel ${index}`),
    name: `${generateName(random)} ${tagName} ${index + 1}`,
    number: index + 1,
    tagUuids: [deriveUuid(tagName)],
  });
}

function generateRecording(
  programme: StandInProgramme,
  channel: StandInChannel,
  index: number,
  firstStart: number,
): StandInRecording {
  const state = RECORDING_STATES[index % RECORDING_CYCLE_LENGTH] ?? 'completed';
  const offsetSeconds = (index + 2) * secondsInHour;
  return createRecording({
    ...programme,
    uuid: deriveUuid(`recording ${index}`),
    channelUuid: channel.uuid,
    start: state === 'scheduled' ? firstStart + offsetSeconds : firstStart - offsetSeconds,
    state,
  });
}

function generateNetwork(index: number): StandInNetwork {
  return { uuid: deriveUuid(`network ${index}`), name: `Satellite ${index + 1}` };
}

function generateMux(networks: StandInNetwork[], index: number): StandInMux {
  const frequencyKhz = 10_700_000 + (index % MUXES_PER_NETWORK) * 6500;
  const polarisation = index % 2 === 0 ? 'H' : 'V';
  return createMux({
    uuid: deriveUuid(`mux ${index}`),
    networkUuid: getItem(networks, Math.floor(index / MUXES_PER_NETWORK)).uuid,
    name: `${frequencyKhz / 1000}${polarisation}`,
    deliverySystem: 'DVB-S2',
    frequency: frequencyKhz,
    polarisation,
  });
}

function generateList<Item>(length: number, generateItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => generateItem(index));
}

/** Generates a large data set. The same arguments give the same data. */
export function generateData({
  channelCount = 50,
  dayCount = 7,
  recordingCount = 0,
  muxCount = 0,
  seed = 1,
  nowSeconds = getNowSeconds(),
}: DataSize = {}): GeneratedData {
  const random = new Random(seed);
  const firstStart = nowSeconds - (nowSeconds % secondsInHour);
  const programmes = generateProgrammes(random);
  const channels = generateList(channelCount, index => generateChannel(random, index));
  const channelUuids = channels.map(channel => channel.uuid);
  const networks = generateList(Math.ceil(muxCount / MUXES_PER_NETWORK), generateNetwork);
  return {
    channels,
    tags: TAG_NAMES.map(name => ({ uuid: deriveUuid(name), name })),
    generatedGuide: new GeneratedGuide(channelUuids, programmes, firstStart, dayCount, random),
    recordings: generateList(recordingCount, index =>
      generateRecording(random.pickItem(programmes), random.pickItem(channels), index, firstStart),
    ),
    networks,
    muxes: generateList(muxCount, index => generateMux(networks, index)),
  };
}
