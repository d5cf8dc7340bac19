import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork, type ArtworkProps } from '@/components/Artwork';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { type ColorName, sizes, spacing, THUMBNAIL_SIZE } from '@/themes';

export const ROW_HEIGHT = 84;

/** The last line of a row. Only `status` has `statusColor`. */
export interface StatusLine {
  details?: string;
  status: string;
  statusColor: ColorName;
}

interface RowFrameProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  artwork: ArtworkProps;
  title: string;
  /** Follows the title, such as a recording indicator. */
  indicator?: ReactNode;
  caption: string;
  statusLine?: StatusLine;
  /** Not interactive. */
  trailing?: ReactNode;
}

/** The thumbnail and text of a row. */
export function RowFrame({
  artwork,
  title,
  indicator,
  caption,
  trailing,
  statusLine,
  style,
  ...touchableProps
}: RowFrameProps): ReactNode {
  const { isCompact, isWide, hasLargeText } = useBreakpoint();
  const hasSmallThumbnail = hasLargeText && (isCompact || isWide);
  const lineCount = hasLargeText ? 3 : 1;
  return (
    <Touchable feedback="highlight" style={[styles.row, style]} {...touchableProps}>
      <Artwork
        {...artwork}
        style={[styles.thumbnail, artwork.style, hasSmallThumbnail && styles.smallThumbnail]}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" numberOfLines={lineCount + 1} style={styles.title}>
            {title}
          </AppText>
          {indicator}
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={lineCount}>
          {caption}
        </AppText>
        {statusLine && (
          <AppText variant="caption" color="textMuted" numberOfLines={lineCount}>
            {statusLine.details}
            {statusLine.details && statusLine.status ? ' · ' : ''}
            <AppText variant="caption" color={statusLine.statusColor}>
              {statusLine.status}
            </AppText>
          </AppText>
        )}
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
  smallThumbnail: { width: 64, height: 36, alignSelf: 'flex-start', marginTop: spacing.xs },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
