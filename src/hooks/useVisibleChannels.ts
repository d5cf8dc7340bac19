import { useCallback, useMemo, useState } from 'react';

import { GUIDE_CHANNEL_PAGE_SIZE } from '@/configs/guide';
import type { Channel } from '@/models/channel';

export interface VisibleChannels {
  /** The pages of channels that have a visible row. */
  visibleUuids: string[];
  /** The page before them and the page after them. */
  neighbourUuids: string[];
  setVisibleRows(firstIndex: number, lastIndex: number): void;
}

/** Turns the visible rows of a channel list into memoized arguments for a guide window. */
export function useVisibleChannels(channels: Channel[]): VisibleChannels {
  const [firstPage, setFirstPage] = useState(0);
  const [lastPage, setLastPage] = useState(0);

  const setVisibleRows = useCallback((firstIndex: number, lastIndex: number) => {
    setFirstPage(Math.floor(firstIndex / GUIDE_CHANNEL_PAGE_SIZE));
    setLastPage(Math.floor(lastIndex / GUIDE_CHANNEL_PAGE_SIZE));
  }, []);

  return useMemo(() => {
    // A filter can shorten the list before the list reports its new visible rows.
    const finalPage = Math.floor(Math.max(channels.length - 1, 0) / GUIDE_CHANNEL_PAGE_SIZE);
    const startPage = Math.min(firstPage, finalPage);
    const stopPage = lastPage + 1;
    return {
      visibleUuids: listPageUuids(channels, startPage, stopPage),
      neighbourUuids: [
        ...listPageUuids(channels, stopPage, stopPage + 1),
        ...listPageUuids(channels, Math.max(startPage - 1, 0), startPage),
      ],
      setVisibleRows,
    };
  }, [channels, firstPage, lastPage, setVisibleRows]);
}

function listPageUuids(channels: Channel[], startPage: number, stopPage: number): string[] {
  return channels
    .slice(startPage * GUIDE_CHANNEL_PAGE_SIZE, stopPage * GUIDE_CHANNEL_PAGE_SIZE)
    .map(channel => channel.uuid);
}
