import { SECONDS_PER_HOUR } from '@/configs/time';
import type { TimeRange } from '@/models/epgEvent';
import type { GuideViewport } from '@/models/guideViewport';

import { SLOT_SECONDS } from './timeline';

/** The space between cells and between rows. */
export const CELL_SPACING = 2;

/** Widths scale at half the rate of the text, so that a phone still shows about an hour. */
export const MAX_WIDTH_SCALE = 1.5;

const OVERSCAN_ROW_COUNT = 5;
const OVERSCAN_SECONDS = 1.5 * SECONDS_PER_HOUR;

const PHONE_WIDTHS = { hour: 220, column: 72 };
const TABLET_WIDTHS = { hour: 300, column: 92 };

interface GuideMetrics {
  pointsPerSecond: number;
  rowHeight: number;
  rulerHeight: number;
  columnWidth: number;
}

export interface GuideGeometry extends GuideMetrics {
  timeline: TimeRange;
}

export interface Size {
  width: number;
  height: number;
}

/** The top left corner of the viewport, independent of the metrics. */
export interface GuidePosition {
  seconds: number;
  rowIndex: number;
}

/** `fontScale` is from 1 to 2. */
export function calculateMetrics(isTablet: boolean, fontScale: number): GuideMetrics {
  const widths = isTablet ? TABLET_WIDTHS : PHONE_WIDTHS;
  const widthScale = 1 + (fontScale - 1) * (MAX_WIDTH_SCALE - 1);
  return {
    pointsPerSecond: Math.round(widths.hour * widthScale) / SECONDS_PER_HOUR,
    rowHeight: Math.round(24 + 40 * fontScale),
    rulerHeight: Math.round(14 + 18 * fontScale),
    columnWidth: Math.round(widths.column * widthScale),
  };
}

export function getOffsetX({ timeline, pointsPerSecond }: GuideGeometry, seconds: number): number {
  return (seconds - timeline.start) * pointsPerSecond;
}

/** Returns the start of the slot at `seconds`, which can be before the timeline in a bounce. */
export function getSlotStart(
  { timeline, pointsPerSecond }: GuideGeometry,
  seconds: number,
): number {
  // A scroll view rounds its offset to pixels, which can leave it just before the requested slot.
  const toleranceSeconds = 1 / pointsPerSecond;
  const slotIndex = Math.floor((seconds + toleranceSeconds - timeline.start) / SLOT_SECONDS);
  return timeline.start + Math.max(slotIndex, 0) * SLOT_SECONDS;
}

/** Covers what is visible for every scroll offset within the slot and the row of `position`. */
export function calculateViewport(
  geometry: GuideGeometry,
  position: GuidePosition,
  size: Size,
  rowCount: number,
): GuideViewport {
  const { timeline, pointsPerSecond, rowHeight, columnWidth } = geometry;
  const visibleSeconds = Math.ceil((size.width - columnWidth) / pointsPerSecond);
  const visibleRowCount = Math.ceil(size.height / rowHeight);
  const start = getSlotStart(geometry, Math.min(position.seconds, timeline.stop - visibleSeconds));
  const firstRowIndex = Math.max(Math.min(position.rowIndex, rowCount - visibleRowCount), 0);
  return {
    start,
    stop: Math.min(start + SLOT_SECONDS + visibleSeconds, timeline.stop),
    firstRowIndex,
    lastRowIndex: Math.min(firstRowIndex + visibleRowCount, rowCount - 1),
  };
}

/** Returns the part to mount. The margin hides the delay between a scroll and the next render. */
export function addOverscan(viewport: GuideViewport, timeline: TimeRange): GuideViewport {
  return {
    start: Math.max(viewport.start - OVERSCAN_SECONDS, timeline.start),
    stop: Math.min(viewport.stop + OVERSCAN_SECONDS, timeline.stop),
    firstRowIndex: Math.max(viewport.firstRowIndex - OVERSCAN_ROW_COUNT, 0),
    lastRowIndex: viewport.lastRowIndex + OVERSCAN_ROW_COUNT,
  };
}
