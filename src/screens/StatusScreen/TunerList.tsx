import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { TunerInput } from '@/models/serverStatus';
import { sizes, spacing } from '@/themes';

import { SectionMessage } from './SectionMessage';
import { TunerCard, TunerCardSkeleton } from './TunerCard';

const CELL_PADDING = spacing.xs;

/** `inputs` is undefined while it is loading. */
export function TunerList({ inputs }: { inputs: TunerInput[] | undefined }): ReactNode {
  const { t } = useTranslation(['status', 'common']);
  const { isCompact, isWide, hasLargeText } = useBreakpoint();
  const cellStyle = [styles.cell, !isCompact && !isWide && !hasLargeText && styles.halfCell];
  if (!inputs) {
    return (
      <View role="progressbar" aria-label={t('common:loading')} accessible style={styles.grid}>
        {[0, 1].map(index => (
          <View key={index} style={cellStyle}>
            <TunerCardSkeleton />
          </View>
        ))}
      </View>
    );
  }
  if (inputs.length === 0) {
    return (
      <SectionMessage
        icon="antenna"
        title={t('tuners.emptyTitle')}
        message={t('tuners.emptyMessage')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {inputs.map(input => (
        <View key={input.id} style={cellStyle}>
          <TunerCard input={input} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -CELL_PADDING,
    paddingHorizontal: sizes.gutter - CELL_PADDING,
  },
  cell: { width: '100%', padding: CELL_PADDING },
  halfCell: { width: '50%' },
});
