import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { WatchButton } from '@/components/channel/WatchButton';
import { EventOverline } from '@/components/event/EventOverline';
import { SummarySkeleton } from '@/components/programme/PaneSkeleton';
import { LiveProgressBar } from '@/components/ProgressBar';
import { RecordButton } from '@/components/recording/RecordButton';
import { SkeletonBlock } from '@/components/SkeletonRows';
import { useGuideWindow } from '@/hooks/useGuideWindow';
import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/models/channel';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { selectCurrentBlockStart } from '@/store/guide/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { ARTWORK_ASPECT_RATIO, sizes, spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import type { Size } from './geometry';
import { useGuideNavigation } from './useGuideNavigation';

const MIN_HEIGHT = 236;
const HEIGHT_PER_WINDOW_HEIGHT = 0.32;
const MAX_ARTWORK_WIDTH_PER_WINDOW_WIDTH = 0.42;

interface GuidePreviewProps {
  channel: Channel;
  event: EpgEvent | undefined;
}

/** Its height does not depend on the event, so that the grid stays under the user's finger. */
export function GuidePreview({ channel, event }: GuidePreviewProps): ReactNode {
  const { t } = useTranslation(['common', 'guide']);
  const { width, height } = useArtworkSize();
  const { openEvent } = useGuideNavigation();
  const isLive = useAppSelector(state => !event || isRunning(event, selectNowSeconds(state)));
  // The current event of the channel stays loaded when the grid scrolls away from it.
  const start = useAppSelector(selectCurrentBlockStart);
  const { isLoading } = useGuideWindow([{ channelUuids: [channel.uuid], start, stop: start + 1 }]);

  const summary = event
    ? joinDetails(event.episode, event.subtitle, event.description)
    : t('noGuide');
  return (
    <View testID="guide-preview" style={[styles.preview, { height }]}>
      <View style={styles.text}>
        <View style={styles.overline}>
          {event && <EventOverline event={event} channel={channel} />}
        </View>
        <AppText role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {event ? formatTitle(event) : channel.name}
        </AppText>
        <View style={styles.summary}>
          {!event && isLoading ? (
            <SkeletonBlock width="60%" height={14} />
          ) : (
            <AppText color="textBody" numberOfLines={2}>
              {summary}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>
          {isLive && <WatchButton channelUuid={channel.uuid} />}
          {event && <RecordButton key={event.eventId} event={event} />}
          {event && <Button title={t('guide:details')} onPress={() => openEvent(event)} />}
        </View>
      </View>
      <Artwork
        programme={event}
        channel={channel}
        footer={event && isLive && <LiveProgressBar range={event} />}
        style={{ width, aspectRatio: width / height }}
      />
    </View>
  );
}

export function GuidePreviewSkeleton(): ReactNode {
  const artworkSize = useArtworkSize();
  return (
    <View style={styles.preview}>
      <View style={styles.text}>
        <SummarySkeleton />
      </View>
      <SkeletonBlock {...artworkSize} />
    </View>
  );
}

function useArtworkSize(): Size {
  const window = useWindowDimensions();
  // Larger text takes its room from the artwork's width and from the grid's height.
  const textScale = Math.sqrt(Math.min(window.fontScale, MAX_FONT_SCALE));
  const height = Math.max(window.height * HEIGHT_PER_WINDOW_HEIGHT, MIN_HEIGHT * textScale);
  const width = Math.min(
    height * ARTWORK_ASPECT_RATIO,
    (window.width * MAX_ARTWORK_WIDTH_PER_WINDOW_WIDTH) / textScale,
  );
  return { width, height };
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.xl, marginBottom: spacing.sm },
  text: { flex: 1, justifyContent: 'center', gap: spacing.sm, paddingLeft: sizes.gutter },
  overline: { minHeight: 18 },
  summary: { minHeight: 44 },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
