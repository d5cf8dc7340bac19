import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ExpandChevron } from '@/components/ExpandChevron';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { MuxNetwork } from '@/models/muxNetwork';
import { colors, sizes, spacing } from '@/themes';
import { joinDetails } from '@/utils/text';

import { getReceptionIcon } from './muxPresentation';

export const NETWORK_TILE_SIZE = { width: 44, height: 44 };

interface NetworkRowProps {
  network: MuxNetwork;
  isExpanded: boolean;
  onSetExpanded: (uuid: string, isExpanded: boolean) => void;
}

export const NetworkRow = memo(function NetworkRow({
  network: { uuid, name, muxes },
  isExpanded,
  onSetExpanded,
}: NetworkRowProps): ReactNode {
  const { t } = useTranslation('muxes');
  const title = name || t('unnamedNetwork');
  const scanningCount = muxes.filter(mux => mux.scanState === 'active').length;
  const failedCount = muxes.filter(mux => mux.scanResult === 'failed').length;
  const caption = joinDetails(
    t('muxCount', { count: muxes.length }),
    scanningCount > 0 && t('scanningCount', { count: scanningCount }),
    failedCount > 0 && t('failedCount', { count: failedCount }),
  );
  return (
    <Touchable
      label={joinDetails(title, caption)}
      aria-expanded={isExpanded}
      feedback="highlight"
      onPress={() => onSetExpanded(uuid, !isExpanded)}
      style={styles.row}
    >
      <View style={styles.tile}>
        <Icon name={getReceptionIcon(muxes[0])} />
      </View>
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      <ExpandChevron isExpanded={isExpanded} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: sizes.gutter,
    paddingRight: 18,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tile: {
    ...NETWORK_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  details: { flex: 1 },
});
