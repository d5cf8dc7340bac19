import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RAIL_CARD_WIDTH } from '@/components/ProgrammeCard';
import { SkeletonBlock } from '@/components/SkeletonRows';
import { ARTWORK_ASPECT_RATIO, sizes, spacing } from '@/themes';

const RAIL_COUNT = 5;
const CARD_COUNT = 4;

/** The loading state of the On now rails. */
export function SkeletonRails(): ReactNode {
  const { t } = useTranslation();
  const cards = Array.from({ length: CARD_COUNT }, (_, index) => (
    <View key={index} style={styles.card}>
      <SkeletonBlock height={RAIL_CARD_WIDTH / ARTWORK_ASPECT_RATIO} />
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock width="45%" height={10} />
    </View>
  ));
  return (
    <View role="progressbar" aria-label={t('loading')} accessible style={styles.rails}>
      {Array.from({ length: RAIL_COUNT }, (_, index) => (
        <View key={index} style={styles.rail}>
          <SkeletonBlock width={90} height={10} />
          <View style={styles.cards}>{cards}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rails: { overflow: 'hidden', paddingLeft: sizes.gutter },
  rail: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  cards: { flexDirection: 'row', gap: spacing.md },
  card: { width: RAIL_CARD_WIDTH, gap: spacing.sm },
});
