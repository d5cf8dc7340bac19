import { useCallback, useMemo, useState } from 'react';

import type { Channel } from '@/models/channel';
import { type ChannelPages, getChannelPages, getPageIndex } from '@/models/guide';

interface VisibleChannels extends ChannelPages {
  setVisibleRows(firstIndex: number, lastIndex: number): void;
}

/** Turns the visible rows of a channel list into memoized arguments for a guide window. */
export function useVisibleChannels(channels: Channel[]): VisibleChannels {
  const [firstPage, setFirstPage] = useState(0);
  const [lastPage, setLastPage] = useState(0);

  const setVisibleRows = useCallback((firstIndex: number, lastIndex: number) => {
    setFirstPage(getPageIndex(firstIndex));
    setLastPage(getPageIndex(lastIndex));
  }, []);

  return useMemo(
    () => ({ ...getChannelPages(channels, firstPage, lastPage), setVisibleRows }),
    [channels, firstPage, lastPage, setVisibleRows],
  );
}
