import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork, type ArtworkProps } from '@/components/Artwork';

/** Fills the stage while there is no picture. */
export function Backdrop({ programme }: Pick<ArtworkProps, 'programme'>): ReactNode {
  return <Artwork programme={programme} channel={undefined} style={styles.artwork} />;
}

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    width: '100%',
    height: '100%',

    opacity: 0.6,
  },
});
