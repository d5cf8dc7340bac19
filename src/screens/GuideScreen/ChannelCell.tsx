import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { type Channel, formatChannelLabel, formatChannelNumber } from '@/models/channel';
import { selectEventAt } from '@/store/guide/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { fontFamilies, spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';

import { CELL_SPACING, MAX_WIDTH_SCALE } from './geometry';
import { useGrid } from './GridContext';
import { useGuideNavigation } from './useGuideNavigation';

const LOGO_WIDTH = 56;

interface ChannelCellProps {
  channel: Channel;
  rowIndex: number;
  viewportStart: number;
}

/**
 * A screen reader walks the guide down these cells, one swipe a channel. Each one therefore also
 * reads the programme at the left edge of the viewport, and offers it as an action.
 */
export const ChannelCell = memo(function ChannelCell({
  channel,
  rowIndex,
  viewportStart,
}: ChannelCellProps): ReactNode {
  const { t } = useTranslation(['common', 'guide']);
  const { formatTimeRange } = useFormatters();
  const { rowHeight } = useGrid().geometry;
  const { openChannel, openEvent, watchChannel } = useGuideNavigation();
  const event = useAppSelector(state =>
    selectEventAt(state, channel.uuid, Math.max(viewportStart, selectNowSeconds(state))),
  );

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'watch') {
      watchChannel(channel.uuid);
    } else if (event) {
      openEvent(event);
    }
  }

  return (
    <Touchable
      label={t('guide:channelSchedule', { channel: formatChannelLabel(channel) })}
      aria-valuetext={event && `${formatTitle(event)}, ${formatTimeRange(event)}`}
      accessibilityActions={[
        { name: 'watch', label: t('watch') },
        ...(event ? [{ name: 'details', label: t('guide:programmeDetails') }] : []),
      ]}
      onAccessibilityAction={handleAction}
      onPress={() => openChannel(channel.uuid)}
      feedback="highlight"
      style={[styles.cell, { top: rowIndex * rowHeight, height: rowHeight - CELL_SPACING }]}
    >
      <ChannelIdentity channel={channel} />
    </Touchable>
  );
});

/** The column is the only place that names the channel, so initials would not be enough. */
const ChannelIdentity = memo(function ChannelIdentity({
  channel,
}: Pick<ChannelCellProps, 'channel'>): ReactNode {
  return (
    <>
      {channel.iconUrl ? (
        <View style={styles.logo}>
          <ChannelLogo channel={channel} width={LOGO_WIDTH} hasTile={false} />
        </View>
      ) : (
        <AppText
          variant="tabLabel"
          // A second line would break a single word in the middle.
          numberOfLines={channel.name.includes(' ') ? 2 : 1}
          maxFontSizeMultiplier={MAX_WIDTH_SCALE}
          style={styles.name}
        >
          {channel.name}
        </AppText>
      )}
      {channel.number && (
        <AppText variant="tabLabel" color="textMuted" numberOfLines={1} isTabular>
          {formatChannelNumber(channel.number)}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    left: 0,
    right: CELL_SPACING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.xs - CELL_SPACING,
  },
  // A logo has a margin of its own.
  logo: { marginVertical: -3 },
  name: {
    maxWidth: '100%',
    marginBottom: 2,
    fontFamily: fontFamilies.bold,
    textAlign: 'center',
  },
});
