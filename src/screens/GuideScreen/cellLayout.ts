import { GUIDE_BLOCK_SECONDS } from '@/configs/guide';
import { type EpgEvent, isOverlapping, type TimeRange } from '@/models/epgEvent';
import { type ChannelGuide, listBlockStarts } from '@/models/guide';

/** The range of a cell differs from that of its event where events overlap. */
interface EventSpan extends TimeRange {
  kind: 'event';
  event: EpgEvent;
}

/** Time without an event: the guide has a `gap` there, or that part of it is `unloaded`. */
interface EmptySpan extends TimeRange {
  kind: 'gap' | 'unloaded';
}

export type CellSpan = EventSpan | EmptySpan;

/**
 * Returns adjacent cells that cover `range`. An event cell can extend beyond `range`, so that it
 * keeps its size while the user scrolls.
 */
export function layOutCells(guide: ChannelGuide, range: TimeRange): CellSpan[] {
  const eventSpans = layOutEvents(guide.events).filter(span => isOverlapping(span, range));
  const spans: CellSpan[] = [];
  let start = range.start;
  for (const span of eventSpans) {
    spans.push(...layOutEmptyTime(guide, { start, stop: span.start }), span);
    start = span.stop;
  }
  return [...spans, ...layOutEmptyTime(guide, { start, stop: range.stop })];
}

/**
 * A span ends where the next event starts, and resumes after that event if its own event lasts
 * longer. Events with the same start divide their range equally.
 */
function layOutEvents(sortedEvents: EpgEvent[]): EventSpan[] {
  const eventsByStart = new Map<number, EpgEvent[]>();
  for (const event of sortedEvents.filter(({ start, stop }) => start < stop)) {
    eventsByStart.set(event.start, [...(eventsByStart.get(event.start) ?? []), event]);
  }
  const groups = [...eventsByStart];
  const spans: EventSpan[] = [];
  let lastEndingEvent: EpgEvent | undefined;
  for (const [groupIndex, [start, events]] of groups.entries()) {
    const nextStart = groups[groupIndex + 1]?.[0] ?? Infinity;
    const stop = Math.min(Math.max(...events.map(event => event.stop)), nextStart);
    spans.push(...shareRange(events, { start, stop }));
    for (const event of events) {
      lastEndingEvent = event.stop > (lastEndingEvent?.stop ?? 0) ? event : lastEndingEvent;
    }
    const continuationStop = Math.min(lastEndingEvent?.stop ?? stop, nextStart);
    if (lastEndingEvent && continuationStop > stop) {
      spans.push({ kind: 'event', event: lastEndingEvent, start: stop, stop: continuationStop });
    }
  }
  return spans;
}

function shareRange(events: EpgEvent[], { start, stop }: TimeRange): EventSpan[] {
  return events.map((event, index) => ({
    kind: 'event',
    event,
    start: start + ((stop - start) * index) / events.length,
    stop: start + ((stop - start) * (index + 1)) / events.length,
  }));
}

function layOutEmptyTime(guide: ChannelGuide, range: TimeRange): EmptySpan[] {
  if (range.start >= range.stop) {
    return [];
  }
  const spans: EmptySpan[] = [];
  for (const blockStart of listBlockStarts(range)) {
    const kind = blockStart in guide.blockFetchTimes ? 'gap' : 'unloaded';
    const stop = Math.min(blockStart + GUIDE_BLOCK_SECONDS, range.stop);
    const previousSpan = spans.at(-1);
    if (previousSpan?.kind === kind) {
      previousSpan.stop = stop;
    } else {
      spans.push({ kind, start: Math.max(blockStart, range.start), stop });
    }
  }
  return spans;
}

/**
 * Returns how far the touch target of a cell of `width` extends into one neighbour, in order to
 * reach `targetWidth`. It takes at most a third of the neighbour, which must stay reachable.
 */
export function calculateHitSlop(
  width: number,
  neighbourWidth: number,
  targetWidth: number,
): number {
  return Math.max(Math.min((targetWidth - width) / 2, neighbourWidth / 3), 0);
}
