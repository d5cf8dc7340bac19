import type { Mux } from './mux';
import {
  createMuxSearch,
  groupMuxesByNetwork,
  type MuxNetwork,
  shouldStartExpanded,
} from './muxNetwork';

function createMux(networkName: string, name: string, overrides: Partial<Mux> = {}): Mux {
  return {
    uuid: `${networkName}/${name}`,
    networkUuid: networkName,
    networkName,
    name,
    isEnabled: true,
    scanState: 'idle',
    scanResult: 'ok',
    ...overrides,
  };
}

function listMuxNames(networks: MuxNetwork[]) {
  return networks.map(network => network.muxes.map(mux => mux.name));
}

const NETWORKS = groupMuxesByNetwork([
  createMux('Streams', 'Kanal Süd 10'),
  createMux('Streams', 'Kanal Süd 2'),
  createMux('Dish', '11493.75H', { frequencyHz: 11_493_750_000, deliverySystem: 'DVB-S2' }),
  createMux('Aerial', '586MHz', { frequencyHz: 586_000_000, deliverySystem: 'DVB-T2' }),
  createMux('Aerial', '90MHz', { frequencyHz: 90_000_000, deliverySystem: 'DVB-T' }),
]);

describe('groupMuxesByNetwork', () => {
  it('orders networks by name, and their muxes by frequency and then by name', () => {
    expect(listMuxNames(NETWORKS)).toEqual([
      ['90MHz', '586MHz'],
      ['11493.75H'],
      ['Kanal Süd 2', 'Kanal Süd 10'],
    ]);
  });

  it('keeps two networks with the same name apart', () => {
    const muxes = [
      createMux('Aerial', '90MHz'),
      createMux('Aerial', '586MHz', { networkUuid: 'other' }),
    ];

    expect(groupMuxesByNetwork(muxes)).toHaveLength(2);
  });
});

describe('createMuxSearch', () => {
  it.each([
    ['586 MHz', [['586MHz']]],
    ['11.494 GHz H', [['11493.75H']]],
    ['11,494', [['11493.75H']]],
    ['11493.75', [['11493.75H']]],
    ['aerial', [['90MHz', '586MHz']]],
    ['dvb-s2', [['11493.75H']]],
    ['sud 10', [['Kanal Süd 10']]],
    ['(', []],
  ])('finds "%s"', (query, expectedNames) => {
    expect(listMuxNames(createMuxSearch(NETWORKS)(query))).toEqual(expectedNames);
  });
});

describe('shouldStartExpanded', () => {
  const manyMuxes = Array.from({ length: 100 }, (_, index) => createMux('Dish', `Mux ${index}`));

  it('is true for a short list', () => {
    expect(shouldStartExpanded(NETWORKS)).toBe(true);
  });

  it('is true for a single long network', () => {
    expect(shouldStartExpanded(groupMuxesByNetwork(manyMuxes))).toBe(true);
  });

  it('is false when a long network would push another out of view', () => {
    expect(shouldStartExpanded([...groupMuxesByNetwork(manyMuxes), ...NETWORKS])).toBe(false);
  });
});
