import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { sizes, spacing } from '@/themes';

import { Artwork, type ArtworkProps } from '../Artwork';

/** Above the text on a tablet, where 16:9 would leave little room for it. */
export const BANNER_ASPECT_RATIO = 2.15;

/** `stack` has the artwork above the text, and `columns` beside it. */
export type ProgrammeLayoutName = 'stack' | 'columns';

export interface ProgrammeLayoutOptions {
  layout: ProgrammeLayoutName;
  /** Stands directly above the text, such as the connection banner. */
  notice?: ReactNode;
}

interface ProgrammeLayoutProps extends ProgrammeLayoutOptions {
  artworkProps: Omit<ArtworkProps, 'style'>;
  otherAirings: ReactNode;
}

/** Arranges the details of an event or a recording in a scroll view. `children` are the text. */
export function ProgrammeLayout({
  layout,
  notice,
  artworkProps,
  otherAirings,
  children,
}: PropsWithChildren<ProgrammeLayoutProps>): ReactNode {
  const { isCompact, isShort } = useBreakpoint();
  const textStyle = !isCompact && !isShort && styles.tabletText;
  const artwork = (
    <Artwork {...artworkProps} style={layout === 'stack' && !isCompact && styles.banner} />
  );

  if (layout === 'stack') {
    return (
      <>
        {artwork}
        {notice}
        <View style={textStyle}>
          {children}
          {otherAirings}
        </View>
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={[styles.textColumn, textStyle]}>
        <View style={textStyle && styles.gutter}>{notice}</View>
        {children}
      </View>
      <View style={styles.artworkColumn}>
        {artwork}
        {otherAirings}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: BANNER_ASPECT_RATIO },
  tabletText: { paddingHorizontal: spacing.lg, marginTop: spacing.sm },
  gutter: { paddingHorizontal: sizes.gutter },
  columns: { flexDirection: 'row' },
  // The padding leaves room for the back button.
  textColumn: { flex: 1, paddingTop: sizes.touchTarget + spacing.sm },
  artworkColumn: { width: '45%' },
});
