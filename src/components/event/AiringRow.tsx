import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { EpgEvent } from '@/models/epgEvent';
import { selectChannel } from '@/store/channels/selectors';
import { colors, sizes, spacing } from '@/themes';
import { joinDetails } from '@/utils/text';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export const AIRING_ROW_HEIGHT = 62;

/** One airing, which opens its Event detail. `children` are the action beside it. */
export function AiringRow({ event, children }: PropsWithChildren<{ event: EpgEvent }>): ReactNode {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const { isCompact, isShort, hasLargeText } = useBreakpoint();
  const isStacked = hasLargeText && (isCompact || isShort);
  const channelName = useAppSelector(state => selectChannel(state, event.channelUuid)?.name);
  const time = formatDayAndTime(event.start);
  const details = joinDetails(channelName, event.episode ?? event.subtitle);

  /** `navigate` would replace the event of an Event detail screen instead of adding a screen. */
  function openDetail(): void {
    // The second tap of a double tap finds this screen covered.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('EventDetail', { event }));
    }
  }

  return (
    <View role="listitem" style={[styles.item, isStacked ? styles.stack : styles.row]}>
      <Touchable
        label={joinDetails(time, details)}
        onPress={openDetail}
        style={[styles.text, !isStacked && styles.filling]}
      >
        <AppText variant="rowTitle" isTabular>
          {time}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {details}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    marginHorizontal: sizes.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { paddingBottom: spacing.md },
  filling: { flex: 1 },
  text: {
    minHeight: AIRING_ROW_HEIGHT,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
