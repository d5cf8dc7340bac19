import {
  createChannel,
  createEvent,
  createInput,
  createMux,
  createNetwork,
  createTag,
  getNowSeconds,
  type StandInData,
} from '@test/standInServer';

import { SECONDS_PER_HOUR } from '@/configs/time';

const EVENTS_PER_CHANNEL = 72;
const TITLES = ['Evening News', 'M*A*S*H', 'C++', 'News (HD) +1', 'Über uns', 'Spin-off'];

/** What the contract needs from any server: a few channels with more events than a default page. */
export function createContractData(): Partial<StandInData> {
  const tag = createTag();
  const network = createNetwork();
  const channels = [
    createChannel({ name: 'Sport (HD) +1', number: 7 }),
    createChannel({ name: 'Österreich Süd', number: 2, tagUuids: [tag.uuid] }),
    createChannel({ name: 'Aurora One', number: 1, icon: 'imagecache/1' }),
  ];
  const firstStart = getNowSeconds() - SECONDS_PER_HOUR / 4;
  const events = channels.flatMap((channel, channelIndex) =>
    Array.from({ length: EVENTS_PER_CHANNEL }, (_, eventIndex) =>
      createEvent({
        channelUuid: channel.uuid,
        start: firstStart + eventIndex * SECONDS_PER_HOUR,
        title: TITLES[(channelIndex + eventIndex) % TITLES.length],
        description: `Edition ${eventIndex} of the programme.`,
      }),
    ),
  );
  return {
    channels,
    events,
    tags: [tag],
    images: { 1: Uint8Array.of(1) },
    networks: [network],
    muxes: [createMux({ networkUuid: network.uuid })],
    inputs: [createInput()],
  };
}
