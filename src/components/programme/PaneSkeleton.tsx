import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/themes';

import { SkeletonBlock } from '../SkeletonRows';
import { BANNER_ASPECT_RATIO } from './ProgrammeLayout';

/** The detail pane of a split view while its list loads. The list announces the loading. */
export function PaneSkeleton(): ReactNode {
  return (
    <View style={styles.pane}>
      <View style={styles.banner} />
      <View style={styles.text}>
        <SummarySkeleton />
      </View>
    </View>
  );
}

/** The overline, title, description and buttons of a programme. */
export function SummarySkeleton(): ReactNode {
  return (
    <View style={styles.summary}>
      <SkeletonBlock width="36%" height={12} />
      <SkeletonBlock width="58%" height={32} />
      <SkeletonBlock width="86%" height={14} />
      <View style={styles.buttons}>
        <SkeletonBlock width={128} height={sizes.control} />
        <SkeletonBlock width={128} height={sizes.control} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  banner: { aspectRatio: BANNER_ASPECT_RATIO, backgroundColor: colors.surface },
  text: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
  summary: { gap: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
