import type { ReactNode } from 'react';

import { SkeletonChips, SkeletonRows } from '@/components/SkeletonRows';

import { useColumnCount } from './ChannelList';
import { CHANNEL_ROW_HEIGHT } from './ChannelRow';

export function ChannelListSkeleton(): ReactNode {
  return (
    <>
      <SkeletonChips />
      <SkeletonRows
        columnCount={useColumnCount()}
        rowHeight={CHANNEL_ROW_HEIGHT}
        leadingSize={{ width: 64, height: 48 }}
      />
    </>
  );
}
