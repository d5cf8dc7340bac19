import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SkeletonChips, SkeletonRows } from '@/components/SkeletonRows';

import { useColumnCount } from './ChannelList';
import { CHANNEL_ROW_HEIGHT } from './ChannelRow';

export function ChannelListSkeleton(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <>
      <SkeletonChips />
      <SkeletonRows
        rowCount={Math.ceil(height / CHANNEL_ROW_HEIGHT)}
        columnCount={useColumnCount()}
        rowHeight={CHANNEL_ROW_HEIGHT}
        leadingSize={{ width: 64, height: 48 }}
      />
    </>
  );
}
