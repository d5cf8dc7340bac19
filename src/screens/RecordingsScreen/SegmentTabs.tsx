import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

/** The tabs wrap because large text can exceed the width of a phone. */
export function SegmentTabs({ activeSegment, segments, onSelect }: SegmentTabsProps): ReactNode {
  const { t } = useTranslation('recordings');
  return (
    <View role="tablist" style={styles.bar}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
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
