import { useCallback, useMemo, useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { useTextSearch } from '@/hooks/useTextSearch';
import type { Mux } from '@/models/mux';
import {
  createMuxSearch,
  listMuxItems,
  type MuxListItem,
  shouldStartExpanded,
} from '@/models/muxNetwork';
import { selectMuxNetworks } from '@/store/muxes/selectors';

interface MuxItems {
  items: MuxListItem[];
  /** The first match, even when its network is collapsed. */
  firstMux: Mux | undefined;
  setNetworkExpanded(uuid: string, isExpanded: boolean): void;
}

/** Whether the user expanded or collapsed a network, by query and then by network UUID. */
type Expansions = Map<string, Record<string, boolean>>;

/** A search shows its matches expanded, and clearing it restores the previous expansion. */
export function useMuxItems(query: string): MuxItems {
  const allNetworks = useAppSelector(selectMuxNetworks);
  const isSearching = query !== '';
  const networks = useTextSearch(createMuxSearch, allNetworks, query || undefined) ?? allNetworks;

  const [expansions, setExpansions] = useState<Expansions>(new Map());
  const expansion = expansions.get(query);
  const isExpandedByDefault = isSearching || shouldStartExpanded(allNetworks);
  const items = useMemo(
    () => listMuxItems(networks, ({ uuid }) => expansion?.[uuid] ?? isExpandedByDefault),
    [expansion, isExpandedByDefault, networks],
  );
  const setNetworkExpanded = useCallback(
    (uuid: string, isExpanded: boolean) =>
      setExpansions(previous =>
        new Map(previous).set(query, { ...previous.get(query), [uuid]: isExpanded }),
      ),
    [query],
  );
  return { items, firstMux: networks[0]?.muxes[0], setNetworkExpanded };
}
