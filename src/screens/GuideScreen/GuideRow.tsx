import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/models/channel';
import type { TimeRange } from '@/models/epgEvent';
import { selectChannelGuide } from '@/store/guide/selectors';
import { sizes } from '@/themes';

import { getCellFrame } from './cellFrame';
import { calculateHitSlop, type CellSpan, layOutCells } from './cellLayout';
import { EmptyCell } from './EmptyCell';
import { EventCell } from './EventCell';
import { useGrid } from './GridContext';

/** `start` and `stop` are the range to mount. */
interface GuideRowProps extends TimeRange {
  channel: Channel;
  rowIndex: number;
  /** Cells that start before this time have sticky titles. */
  stickyLimit: number;
  canLoad: boolean;
  selectedEventId?: number;
}

export const GuideRow = memo(function GuideRow({
  channel,
  rowIndex,
  start,
  stop,
  stickyLimit,
  canLoad,
  selectedEventId,
}: GuideRowProps): ReactNode {
  const { geometry } = useGrid();
  const guide = useAppSelector(state => selectChannelGuide(state, channel.uuid));
  const spans = layOutCells(guide, { start, stop });

  function getHitSlop(width: number, neighbour: CellSpan | undefined): number {
    const neighbourWidth = neighbour ? getCellFrame(geometry, neighbour).width : 0;
    return calculateHitSlop(width, neighbourWidth, sizes.touchTarget);
  }

  function renderCell(span: CellSpan, index: number): ReactNode {
    const frame = getCellFrame(geometry, span);
    if (span.kind === 'event') {
      return (
        <EventCell
          key={`${span.event.eventId}-${span.start}`}
          {...frame}
          event={span.event}
          channelName={channel.name}
          isSticky={span.start < stickyLimit}
          isSelected={span.event.eventId === selectedEventId}
          hitSlopLeft={getHitSlop(frame.width, spans[index - 1])}
          hitSlopRight={getHitSlop(frame.width, spans[index + 1])}
        />
      );
    }
    const unloadedReason = canLoad ? 'loading' : 'unavailable';
    return (
      <EmptyCell
        // The start of the first cell moves with the mounted range.
        key={index === 0 ? 'first' : `empty-${span.start}`}
        {...frame}
        reason={span.kind === 'gap' ? 'gap' : unloadedReason}
        stop={span.stop}
      />
    );
  }

  // Without its own native view, a screen reader would not keep the cells of a channel together.
  return (
    <View
      testID="guide-row"
      collapsable={false}
      style={[styles.row, { top: rowIndex * geometry.rowHeight, height: geometry.rowHeight }]}
    >
      {spans.map(renderCell)}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
});
