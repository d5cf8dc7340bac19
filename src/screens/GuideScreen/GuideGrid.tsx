import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Animated, type RefreshControlProps, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECONDS_PER_HOUR } from '@/configs/time';
import type { Channel } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import type { GuideViewport } from '@/models/guideViewport';

import { ChannelCell } from './ChannelCell';
import { CurrentTimeLine } from './CurrentTime';
import { addOverscan, getOffsetX } from './geometry';
import { useGrid } from './GridContext';
import { GuideRow } from './GuideRow';
import { TimeRuler } from './TimeRuler';
import type { GuideScroll } from './useGuideScroll';

/** How far the native scroll can run ahead of the last render before a title fails to be sticky. */
const STICKY_MARGIN_SECONDS = 1.5 * SECONDS_PER_HOUR;

/** Any value up to 16 reports every frame. */
const SCROLL_THROTTLE_MS = 1;

interface GuideGridProps {
  channels: Channel[];
  viewport: GuideViewport;
  scroll: GuideScroll;
  canLoad: boolean;
  selectedEvent?: EpgEvent;
  refreshControl: ReactElement<RefreshControlProps>;
}

/**
 * The channel column stands beside the horizontal scroll view, inside the vertical one, so it needs
 * no transform. Only the ruler and the titles have one, and neither takes touches: Pressable
 * measures its target in the shadow tree, which lags behind a native transform.
 */
export function GuideGrid({
  channels,
  viewport,
  scroll,
  canLoad,
  selectedEvent,
  refreshControl,
}: GuideGridProps): ReactNode {
  const { geometry, scrollX } = useGrid();
  const { bottom } = useSafeAreaInsets();
  const { horizontalRef, verticalRef, handleHorizontalScroll, handleVerticalScroll } = scroll;
  const { start, stop, firstRowIndex, lastRowIndex } = addOverscan(viewport, geometry.timeline);
  const mountedChannels = channels.slice(firstRowIndex, lastRowIndex + 1);
  const width = getOffsetX(geometry, geometry.timeline.stop);
  const height = channels.length * geometry.rowHeight;

  const horizontalScrollEvent = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: handleHorizontalScroll,
      }),
    [scrollX, handleHorizontalScroll],
  );

  return (
    <>
      <TimeRuler start={start} stop={stop} viewportStart={viewport.start} />
      <ScrollView
        ref={verticalRef}
        testID="guide-vertical-scroll"
        onScroll={handleVerticalScroll}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        refreshControl={refreshControl}
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <View collapsable={false} style={{ width: geometry.columnWidth, height }}>
          {mountedChannels.map((channel, index) => (
            <ChannelCell
              key={channel.uuid}
              channel={channel}
              rowIndex={firstRowIndex + index}
              viewportStart={viewport.start}
            />
          ))}
        </View>
        <Animated.ScrollView
          ref={horizontalRef}
          testID="guide-horizontal-scroll"
          horizontal
          onScroll={horizontalScrollEvent}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          showsHorizontalScrollIndicator={false}
          // Android draws its stretch effect through a texture, and this view can exceed any texture.
          overScrollMode="never"
          // iOS ignores a tap on the status bar when several scroll views accept it.
          scrollsToTop={false}
          style={styles.timeline}
        >
          <View style={{ width, height }}>
            <CurrentTimeLine />
            {mountedChannels.map((channel, index) => (
              <GuideRow
                key={channel.uuid}
                channel={channel}
                rowIndex={firstRowIndex + index}
                start={start}
                stop={stop}
                stickyLimit={viewport.start + STICKY_MARGIN_SECONDS}
                canLoad={canLoad}
                selectedEventId={
                  selectedEvent?.channelUuid === channel.uuid ? selectedEvent.eventId : undefined
                }
              />
            ))}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexDirection: 'row' },
  timeline: { flex: 1 },
});
