import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork, type ArtworkProps } from '@/components/Artwork';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { sizes, spacing } from '@/themes';

export const ROW_HEIGHT = 84;
export const THUMBNAIL_SIZE = { width: 112, height: 63 };

interface RowFrameProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  artwork: ArtworkProps;
  title: string;
  /** Follows the title, such as a recording indicator. */
  indicator?: ReactNode;
  caption: string;
  /** Not interactive. */
  trailing?: ReactNode;
}

/** The thumbnail and text of a row. `children` are its last line. */
export function RowFrame({
  artwork,
  title,
  indicator,
  caption,
  trailing,
  children,
  style,
  ...touchableProps
}: PropsWithChildren<RowFrameProps>): ReactNode {
  return (
    <Touchable feedback="highlight" style={[styles.row, style]} {...touchableProps}>
      <Artwork {...artwork} style={[styles.thumbnail, artwork.style]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {indicator}
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </AppText>
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: sizes.radius },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
