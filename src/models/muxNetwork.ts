import { createWordMatcher, normalizeSearchText } from '@/utils/text';

import type { Mux } from './mux';

export interface MuxNetwork {
  uuid: string;
  name: string;
  /** Ordered by frequency, then by name. */
  muxes: Mux[];
}

export type MuxListItem =
  { kind: 'network'; network: MuxNetwork; isExpanded: boolean } | { kind: 'mux'; mux: Mux };

/** Up to this many muxes, every network starts expanded. */
const MAX_EXPANDED_MUX_COUNT = 40;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function groupMuxesByNetwork(muxes: Mux[]): MuxNetwork[] {
  const networks = new Map<string, MuxNetwork>();
  for (const mux of [...muxes].sort(compareMuxes)) {
    const { networkUuid: uuid, networkName: name } = mux;
    const network = networks.get(uuid) ?? { uuid, name, muxes: [] };
    network.muxes.push(mux);
    networks.set(uuid, network);
  }
  return [...networks.values()].sort((left, right) => nameCollator.compare(left.name, right.name));
}

function compareMuxes(left: Mux, right: Mux): number {
  const frequencyOrder = (left.frequencyHz ?? 0) - (right.frequencyHz ?? 0);
  return frequencyOrder || nameCollator.compare(left.name, right.name);
}

/**
 * The search matches the name, network, delivery system and frequency, and omits networks without
 * a match. Each mux is normalized once, not on every keystroke.
 */
export function createMuxSearch(networks: MuxNetwork[]): (query: string) => MuxNetwork[] {
  const searchTexts = new Map(
    networks.flatMap(({ muxes }) => muxes.map(mux => [mux, buildSearchText(mux)] as const)),
  );
  return query => {
    const matchesQuery = createWordMatcher(unifyDecimalSeparators(query));
    return networks
      .map(network => ({
        ...network,
        muxes: network.muxes.filter(mux => matchesQuery(searchTexts.get(mux) ?? '')),
      }))
      .filter(network => network.muxes.length > 0);
  };
}

function buildSearchText({ name, networkName, deliverySystem, frequencyHz }: Mux): string {
  const terms = [name, networkName, deliverySystem];
  if (frequencyHz !== undefined) {
    terms.push(`${frequencyHz / 1e6}MHz`);
    terms.push(frequencyHz >= 1e9 ? `${(frequencyHz / 1e9).toFixed(3)}GHz` : '');
  }
  return normalizeSearchText(unifyDecimalSeparators(terms.join(' ')));
}

function unifyDecimalSeparators(text: string): string {
  return text.replace(/,/g, '.');
}

function countMuxes(networks: MuxNetwork[]): number {
  return networks.reduce((count, network) => count + network.muxes.length, 0);
}

export function shouldStartExpanded(networks: MuxNetwork[]): boolean {
  return networks.length === 1 || countMuxes(networks) <= MAX_EXPANDED_MUX_COUNT;
}

export function listMuxItems(
  networks: MuxNetwork[],
  isExpanded: (network: MuxNetwork) => boolean,
): MuxListItem[] {
  return networks.flatMap((network): MuxListItem[] => {
    const muxes = isExpanded(network) ? network.muxes : [];
    return [
      { kind: 'network', network, isExpanded: isExpanded(network) },
      ...muxes.map(mux => ({ kind: 'mux' as const, mux })),
    ];
  });
}
