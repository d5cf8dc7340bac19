import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import {
  RECORDING_SEGMENTS,
  type RecordingSegment,
  type RecordingSegments,
} from '@/models/recordingSections';
import { colors, fontFamilies, sizes, spacing } from '@/themes';

interface SegmentTabsProps {
  activeSegment: RecordingSegment;
  /** Absent while the counts are unknown. */
  segments: RecordingSegments | undefined;
  onSelect: (segment: RecordingSegment) => void;
}

/** It scrolls because large text can exceed the width of a phone. */
export function SegmentTabs({ activeSegment, segments, onSelect }: SegmentTabsProps): ReactNode {
  const { t } = useTranslation('recordings');
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {RECORDING_SEGMENTS.map(segment => {
        const isActive = segment === activeSegment;
        const name = t(`segments.${segment}`);
        const title = segments ? `${name} ${segments[segment].length}` : name;
        return (
          <Touchable
            key={segment}
            role="tab"
            label={title}
            aria-selected={isActive}
            onPress={() => onSelect(segment)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <AppText color={isActive ? 'text' : 'textMuted'} style={styles.title}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  tabs: { gap: spacing.xl, paddingHorizontal: sizes.gutter },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  activeTab: { borderBottomColor: colors.inverse },
  title: { fontFamily: fontFamilies.semiBold },
});
