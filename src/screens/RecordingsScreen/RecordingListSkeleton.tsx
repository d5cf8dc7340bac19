import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '@/components/SkeletonRows';
import type { RecordingGrouping } from '@/models/recordingSections';
import { sizes, spacing, THUMBNAIL_SIZE } from '@/themes';

import { ROW_HEIGHT } from './RowFrame';
import { useColumnCount } from './useColumnCount';

export function RecordingListSkeleton({ grouping }: { grouping: RecordingGrouping }): ReactNode {
  const columnCount = useColumnCount(grouping);
  return (
    <>
      <View style={styles.heading}>
        <SkeletonBlock width={88} height={10} />
      </View>
      <SkeletonRows columnCount={columnCount} rowHeight={ROW_HEIGHT} leadingSize={THUMBNAIL_SIZE} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: sizes.gutter, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
