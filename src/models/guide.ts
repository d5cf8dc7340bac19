import { GUIDE_BLOCK_SECONDS, GUIDE_CHANNEL_PAGE_SIZE } from '@/configs/guide';

import type { Channel } from './channel';
import { compareByStart, type EpgEvent, isOverlapping, type TimeRange } from './epgEvent';

/** A rectangle of the guide: some channels over a time range. */
export interface GuideArea extends TimeRange {
  channelUuids: string[];
}

/** The loaded part of one channel's guide. */
export interface ChannelGuide {
  /** Sorted by start. */
  events: EpgEvent[];
  /** Epoch milliseconds of the last response, by block start. An absent block is not loaded. */
  blockFetchTimes: Record<number, number>;
}

export type GuideByChannel = Record<string, ChannelGuide>;

export const EMPTY_CHANNEL_GUIDE: ChannelGuide = { events: [], blockFetchTimes: {} };

export interface ChannelPages {
  /** The pages of channels that have a visible row. */
  visibleUuids: string[];
  /** The page after them and the page before them. */
  neighbourUuids: string[];
}

export function getPageIndex(rowIndex: number): number {
  return Math.floor(Math.max(rowIndex, 0) / GUIDE_CHANNEL_PAGE_SIZE);
}

/** `firstPage` and `lastPage` are inclusive. */
export function getChannelPages(
  channels: Channel[],
  firstPage: number,
  lastPage: number,
): ChannelPages {
  // A filter can shorten the list before the list reports its new visible rows.
  const startPage = Math.min(firstPage, getPageIndex(channels.length - 1));
  const stopPage = lastPage + 1;
  return {
    visibleUuids: listPageUuids(channels, startPage, stopPage),
    neighbourUuids: [
      ...listPageUuids(channels, stopPage, stopPage + 1),
      ...listPageUuids(channels, Math.max(startPage - 1, 0), startPage),
    ],
  };
}

function listPageUuids(channels: Channel[], startPage: number, stopPage: number): string[] {
  return channels
    .slice(startPage * GUIDE_CHANNEL_PAGE_SIZE, stopPage * GUIDE_CHANNEL_PAGE_SIZE)
    .map(channel => channel.uuid);
}

export function getBlockStart(seconds: number): number {
  return Math.floor(seconds / GUIDE_BLOCK_SECONDS) * GUIDE_BLOCK_SECONDS;
}

/** Returns the start of every block that `range` overlaps. */
export function listBlockStarts(range: TimeRange): number[] {
  const blockStarts: number[] = [];
  for (let start = getBlockStart(range.start); start < range.stop; start += GUIDE_BLOCK_SECONDS) {
    blockStarts.push(start);
  }
  return blockStarts;
}

export function isRangeLoaded(guide: ChannelGuide, range: TimeRange): boolean {
  return listBlockStarts(range).every(blockStart => blockStart in guide.blockFetchTimes);
}

/**
 * Returns the smallest block-aligned area that covers every block of `area` that is absent or was
 * fetched before `minimumFetchTime`, or undefined when there is none.
 */
export function findStaleArea(
  guides: GuideByChannel,
  area: GuideArea,
  minimumFetchTime: number,
): GuideArea | undefined {
  const blockStarts = listBlockStarts(area);
  const staleArea: GuideArea = { channelUuids: [], start: Infinity, stop: -Infinity };
  for (const channelUuid of area.channelUuids) {
    const staleStarts = blockStarts.filter(
      start => (guides[channelUuid]?.blockFetchTimes[start] ?? -Infinity) < minimumFetchTime,
    );
    if (staleStarts.length > 0) {
      staleArea.channelUuids.push(channelUuid);
      staleArea.start = Math.min(staleArea.start, ...staleStarts);
      staleArea.stop = Math.max(staleArea.stop, Math.max(...staleStarts) + GUIDE_BLOCK_SECONDS);
    }
  }
  return staleArea.channelUuids.length > 0 ? staleArea : undefined;
}

/** Arranges a server response for `area` by channel. */
export function groupEventsByChannel(
  area: GuideArea,
  events: EpgEvent[],
  fetchTime: number,
): GuideByChannel {
  const blockFetchTimes = Object.fromEntries(
    listBlockStarts(area).map(start => [start, fetchTime]),
  );
  const guides: GuideByChannel = Object.fromEntries(
    area.channelUuids.map(channelUuid => [channelUuid, { events: [], blockFetchTimes }]),
  );
  for (const event of events) {
    guides[event.channelUuid]?.events.push(event);
  }
  return guides;
}

/** Replaces the part of `guide` within `range` by `update`. */
export function replaceRange(
  guide: ChannelGuide,
  range: TimeRange,
  update: ChannelGuide,
): ChannelGuide {
  const updatedIds = new Set(update.events.map(event => event.eventId));
  const retainedEvents = guide.events.filter(
    event => !isOverlapping(event, range) && !updatedIds.has(event.eventId),
  );
  return {
    events: [...retainedEvents, ...update.events].sort(compareByStart),
    blockFetchTimes: { ...guide.blockFetchTimes, ...update.blockFetchTimes },
  };
}

/** Drops everything outside `areas`. A channel that loses nothing keeps its identity. */
export function retainAreas(guides: GuideByChannel, areas: GuideArea[]): GuideByChannel {
  const retainedGuides: GuideByChannel = {};
  for (const [channelUuid, guide] of Object.entries(guides)) {
    const blockStarts = areas
      .filter(area => area.channelUuids.includes(channelUuid))
      .flatMap(listBlockStarts);
    if (blockStarts.length > 0) {
      retainedGuides[channelUuid] = retainBlocks(guide, new Set(blockStarts));
    }
  }
  return retainedGuides;
}

function retainBlocks(guide: ChannelGuide, blockStarts: Set<number>): ChannelGuide {
  const blocks = Object.entries(guide.blockFetchTimes);
  const retainedBlocks = blocks.filter(([start]) => blockStarts.has(Number(start)));
  if (retainedBlocks.length === blocks.length) {
    return guide;
  }
  const ranges = [...blockStarts].map(start => ({ start, stop: start + GUIDE_BLOCK_SECONDS }));
  return {
    events: guide.events.filter(event => ranges.some(range => isOverlapping(event, range))),
    blockFetchTimes: Object.fromEntries(retainedBlocks),
  };
}
