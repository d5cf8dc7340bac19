import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { sizes, spacing } from '@/themes';

import { AppText } from './AppText';
import { Artwork, type ArtworkProps } from './Artwork';
import { Touchable, type TouchableProps } from './Touchable';

export const RAIL_CARD_WIDTH = 216;

interface ProgrammeCardProps
  extends Omit<ArtworkProps, 'style'>, Omit<TouchableProps, 'children' | 'feedback'> {
  title: string;
  caption: string;
  /** Follows the title, such as a recording indicator. */
  indicator?: ReactNode;
}

/** A 16:9 card for a rail or a grid. */
export function ProgrammeCard({
  programme,
  channel,
  footer,
  title,
  caption,
  indicator,
  style,
  ...touchableProps
}: ProgrammeCardProps): ReactNode {
  const lineCount = useBreakpoint().hasLargeText ? 2 : 1;
  return (
    <Touchable style={[styles.card, style]} {...touchableProps}>
      <Artwork programme={programme} channel={channel} footer={footer} style={styles.artwork} />
      <View style={styles.titleRow}>
        <AppText variant="label" numberOfLines={lineCount} style={styles.title}>
          {title}
        </AppText>
        {indicator}
      </View>
      <AppText variant="caption" color="textMuted" numberOfLines={lineCount}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { width: RAIL_CARD_WIDTH },
  artwork: { borderRadius: sizes.radius, marginBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
});
