import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import { selectChannelFilter } from '@/store/channels/selectors';
import { spacing } from '@/themes';

import { calculateViewport, type Size } from './geometry';
import { GridContext } from './GridContext';
import { GuideGrid } from './GuideGrid';
import { TimeShortcuts } from './TimeShortcuts';
import { useGuideGeometry } from './useGuideGeometry';
import { useGuideScroll } from './useGuideScroll';
import { useViewportGuide } from './useViewportGuide';

/** Sizes the grid until its first layout, so that the first request does not wait for it. */
const ESTIMATED_BARS_HEIGHT = 240;

interface GuideTimelineProps {
  channels: Channel[];
  selectedEvent?: EpgEvent;
  onEventPress: (event: EpgEvent) => void;
  /** Stands at the end of the row of time shortcuts. */
  toolbarAction?: ReactNode;
}

export function GuideTimeline({
  channels,
  selectedEvent,
  onEventPress,
  toolbarAction,
}: GuideTimelineProps): ReactNode {
  const window = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const size = measuredSize ?? {
    width: window.width,
    height: window.height - ESTIMATED_BARS_HEIGHT,
  };
  const geometry = useGuideGeometry();
  const scroll = useGuideScroll(geometry);
  const { scrollToTime, scrollToFirstRow } = scroll;
  const viewport = calculateViewport(geometry, scroll.position, size, channels.length);
  const { canLoad, fetchTime, failure, refresh, refreshControl } = useViewportGuide(
    channels,
    viewport,
    geometry.timeline,
  );

  const [scrollX] = useState(() => new Animated.Value(0));
  const visibleWidth = size.width - geometry.columnWidth;
  const grid = useMemo(
    () => ({ geometry, scrollX, visibleWidth, onEventPress }),
    [geometry, scrollX, visibleWidth, onEventPress],
  );

  const filter = useAppSelector(selectChannelFilter);
  useEffect(scrollToFirstRow, [filter, scrollToFirstRow]);

  // A press on the selected tab returns to the first channel and the current time.
  const tabPressRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(tabPressRef, () => ({
    scrollToTop() {
      scrollToFirstRow();
      scrollToTime(geometry.timeline.start);
    },
  }));
  useScrollToTop(tabPressRef);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can report an empty layout.
    if (layout.width > 0) {
      setMeasuredSize(layout);
    }
  }

  return (
    <GridContext value={grid}>
      <ConnectionBanner fetchTime={fetchTime} refreshFailure={failure} onRetry={refresh} />
      <View style={styles.toolbar}>
        <TimeShortcuts
          timeline={geometry.timeline}
          viewportStart={viewport.start}
          onSelect={scrollToTime}
        />
        {toolbarAction && <View style={styles.toolbarAction}>{toolbarAction}</View>}
      </View>
      <View onLayout={handleLayout} style={styles.grid}>
        <GuideGrid
          channels={channels}
          viewport={viewport}
          scroll={scroll}
          canLoad={canLoad}
          selectedEvent={selectedEvent}
          refreshControl={refreshControl}
        />
      </View>
    </GridContext>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  toolbarAction: { paddingHorizontal: spacing.sm },
  grid: { flex: 1 },
});
