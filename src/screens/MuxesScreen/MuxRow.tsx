import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SelectableRow } from '@/components/SelectableRow';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { Mux } from '@/models/mux';
import { selectIsOffline } from '@/store/connection/selectors';
import { opacities, sizes, spacing } from '@/themes';
import { formatMuxTitle } from '@/utils/formatMuxTitle';
import { joinDetails } from '@/utils/text';

import { getScanSymbol } from './muxPresentation';
import { NETWORK_TILE_SIZE } from './NetworkRow';

const PLAY_COLUMN_WIDTH = 56;

interface MuxRowProps {
  mux: Mux;
  isSelected: boolean;
  /** With it the row selects the mux and has a play button. Without it the whole row plays. */
  onSelect: ((uuid: string) => void) | undefined;
  onPlay: (uuid: string) => void;
}

export const MuxRow = memo(function MuxRow({
  mux,
  isSelected,
  onSelect,
  onPlay,
}: MuxRowProps): ReactNode {
  const { t } = useTranslation('muxes');
  const title = formatMuxTitle(mux, useFormatters());
  const isOffline = useAppSelector(selectIsOffline);
  const { uuid, isEnabled, scanState, scanResult, serviceCount } = mux;
  const caption = joinDetails(
    scanState !== 'idle' && t(`scanStates.${scanState}`),
    (scanState === 'idle' || scanResult !== 'none') && t(`scanResults.${scanResult}`),
    mux.deliverySystem,
    serviceCount ? t('serviceCount', { count: serviceCount }) : undefined,
  );
  return (
    <SelectableRow isSelected={isSelected}>
      <Touchable
        testID="muxRow"
        label={joinDetails(title, t(isEnabled ? 'enabled' : 'disabled'), caption)}
        aria-selected={isSelected}
        feedback="highlight"
        onPress={() => (onSelect ?? onPlay)(uuid)}
        style={styles.main}
      >
        <View style={styles.symbol}>
          <Icon {...getScanSymbol(mux)} size={18} />
        </View>
        <View style={styles.details}>
          <View style={styles.titleLine}>
            <AppText
              variant="rowTitle"
              color={isEnabled ? 'text' : 'textMuted'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            {!isEnabled && <Badge title={t('disabled')} />}
          </View>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
        {!onSelect && (
          <View style={[styles.playColumn, isOffline && styles.unavailable]}>
            <Icon name="play" size={20} />
          </View>
        )}
      </Touchable>
      {onSelect && (
        <IconButton
          icon="play"
          size={20}
          label={t('playLabel', { name: title })}
          disabled={isOffline}
          onPress={() => onPlay(uuid)}
          style={styles.playColumn}
        />
      )}
    </SelectableRow>
  );
});

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  symbol: { width: NETWORK_TILE_SIZE.width, alignItems: 'center', marginRight: spacing.md },
  details: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  playColumn: { width: PLAY_COLUMN_WIDTH, alignItems: 'center' },
  unavailable: { opacity: opacities.disabled },
});
