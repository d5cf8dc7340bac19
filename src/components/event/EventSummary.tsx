import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { Channel } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import { sizes, spacing, type TextVariant } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { AppText } from '../AppText';
import { EventActions } from './EventActions';
import { EventOverline } from './EventOverline';
import { EventTags } from './EventTags';

/** A longer title gets the next smaller text style, so that the actions stay near the top. */
const MAX_LARGE_TITLE_LENGTH = 60;

interface EventSummaryProps {
  event: EpgEvent;
  channel: Channel | undefined;
}

/** The text and the actions of Event detail, with the screen gutter. */
export function EventSummary({ event, channel }: EventSummaryProps): ReactNode {
  const { isCompact, isShort } = useBreakpoint();
  const title = formatTitle(event);
  const episode = joinDetails(event.episode, event.subtitle);
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <EventOverline event={event} channel={channel} />
        <AppText role="heading" variant={getTitleVariant(title, isCompact || isShort)} selectable>
          {title}
        </AppText>
        {episode !== '' && <AppText color="textMuted">{episode}</AppText>}
      </View>
      <EventActions event={event} />
      {event.description ? (
        <AppText color="textBody" selectable>
          {event.description}
        </AppText>
      ) : null}
      <EventTags event={event} />
    </View>
  );
}

function getTitleVariant(title: string, isPhone: boolean): TextVariant {
  if (title.length > MAX_LARGE_TITLE_LENGTH) {
    return isPhone ? 'heading' : 'title';
  }
  return isPhone ? 'title' : 'display';
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, padding: sizes.gutter, paddingBottom: spacing.md },
  titles: { gap: 6 },
});
