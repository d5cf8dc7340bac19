import {
  createInput,
  createMux,
  createSubscription,
  deriveUuid,
} from '@test/standInServer/builders';
import type {
  StandInInput,
  StandInMux,
  StandInNetwork,
  StandInSubscription,
} from '@test/standInServer/types';

import { getClipPath } from './mediaFiles';

const MAX_RELATIVE_SIGNAL = 65_535;
const NO_SERVICES = { serviceCount: 0, channelCount: 0 };

const MUXES_BY_NETWORK: Record<string, Partial<StandInMux>[]> = {
  'Rooftop aerial': [
    describeMegahertzMux('DVB-T', 490),
    describeMegahertzMux('DVB-T', 514),
    describeMegahertzMux('DVB-T2', 546),
    describeMegahertzMux('DVB-T2', 586),
    { ...describeMegahertzMux('DVB-T2', 634), scanResult: 'partial', channelCount: 1 },
    { ...describeMegahertzMux('DVB-T', 682), ...NO_SERVICES, scanResult: 'failed' },
  ],
  'Satellite dish': [
    describeSatelliteMux(10_847, 'V'),
    describeSatelliteMux(11_023, 'H'),
    describeSatelliteMux(11_494, 'H'),
    { ...describeSatelliteMux(11_836, 'H'), scanState: 'active' },
    {
      ...describeSatelliteMux(12_188, 'V'),
      ...NO_SERVICES,
      scanState: 'pending',
      scanResult: 'none',
    },
  ],
  'City cable': [
    describeMegahertzMux('DVB-C', 346),
    describeMegahertzMux('DVB-C', 354),
    { ...describeMegahertzMux('DVB-C', 362), enabled: 'disabled' },
  ],
  'Internet streams': [describeIptvMux('Arena Events'), describeIptvMux('Harbour Webcam')],
};

function describeMegahertzMux(
  deliverySystem: StandInMux['deliverySystem'],
  megahertz: number,
): Partial<StandInMux> {
  return { name: `${megahertz}MHz`, deliverySystem, frequency: megahertz * 1_000_000 };
}

function describeSatelliteMux(megahertz: number, polarisation: 'H' | 'V'): Partial<StandInMux> {
  const name = `${megahertz}${polarisation}`;
  return { name, deliverySystem: 'DVB-S2', frequency: megahertz * 1000, polarisation };
}

function describeIptvMux(name: string): Partial<StandInMux> {
  return { name, deliverySystem: 'IPTV', frequency: undefined, serviceCount: 1, channelCount: 1 };
}

export function createDemoNetworks(): StandInNetwork[] {
  return Object.keys(MUXES_BY_NETWORK).map(name => ({ uuid: deriveUuid(name), name }));
}

export function createDemoMuxes(): StandInMux[] {
  return Object.entries(MUXES_BY_NETWORK).flatMap(([networkName, muxes]) =>
    muxes.map((mux, index) =>
      createMux({
        uuid: deriveUuid(`${networkName} ${mux.name}`),
        networkUuid: deriveUuid(networkName),
        serviceCount: 12 - index,
        channelCount: 1 + (index % 3),
        clipPath: getClipPath('newsroom.mpegts'),
        ...mux,
      }),
    ),
  );
}

export function createDemoInputs(): StandInInput[] {
  return [
    createInput({
      name: 'DVB-T2 #0',
      stream: '586MHz in Rooftop aerial',
      bitsPerSecond: 7_800_000,
      signal: Math.round(0.86 * MAX_RELATIVE_SIGNAL),
      signalScale: 1,
      snr: 31_200,
    }),
    createInput({
      name: 'DVB-S2 #1',
      stream: '11494H in Satellite dish',
      bitsPerSecond: 12_100_000,
      signal: Math.round(0.48 * MAX_RELATIVE_SIGNAL),
      signalScale: 1,
      snr: 9400,
      continuityErrorCount: 14,
    }),
    createInput({
      name: 'DVB-C #2',
      stream: undefined,
      subscriptionCount: 0,
      bitsPerSecond: 0,
      signal: 0,
      signalScale: 0,
      snr: 0,
      snrScale: 0,
    }),
  ];
}

export function createDemoSubscriptions(nowSeconds: number): StandInSubscription[] {
  return [
    createSubscription({
      start: nowSeconds - 24 * 60,
      channelName: 'Arena',
      service: 'DVB-S2 #1/Satellite dish/11494H/Arena',
      hostname: '192.168.1.34',
      client: 'Kodi Media Center',
      errorCount: 14,
      bytesPerSecond: 1_510_000,
    }),
  ];
}
