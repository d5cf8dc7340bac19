import type { GuideQuery, GuideSource, StandInEvent, StandInProgramme } from '../types';
import { getItem, type Random } from './Random';

const SLOT_SECONDS = 900;
const SLOTS_PER_DAY = 96;
/** The mean is 50 minutes, which gives about 29 events per channel and day. */
const EVENT_SLOT_COUNTS = [1, 2, 2, 2, 2, 4, 4, 4, 4, 4, 3, 8];
const NO_EVENT = -1;

/**
 * Stores two bytes per channel and quarter of an hour, and builds events on demand. A cell holds
 * the index of the programme that starts in it, and an event's id is its cell index plus 1.
 */
export class GeneratedGuide implements GuideSource {
  private readonly cells: Int16Array;
  private readonly slotCount: number;
  private readonly channelIndexes: Map<string, number>;

  constructor(
    private readonly channelUuids: string[],
    private readonly programmes: StandInProgramme[],
    private readonly firstStart: number,
    dayCount: number,
    random: Random,
  ) {
    this.slotCount = Math.ceil(dayCount * SLOTS_PER_DAY);
    this.channelIndexes = new Map(channelUuids.map((uuid, index) => [uuid, index]));
    this.cells = new Int16Array(channelUuids.length * this.slotCount).fill(NO_EVENT);
    for (const channelIndex of channelUuids.keys()) {
      for (let slot = 0; slot < this.slotCount; slot += random.pickItem(EVENT_SLOT_COUNTS)) {
        this.cells[channelIndex * this.slotCount + slot] = random.nextIndex(programmes.length);
      }
    }
  }

  findEventIds({ channelUuids, minStop, maxStart, matchProgramme }: GuideQuery): number[] {
    const { cells, slotCount } = this;
    const isMatchByProgramme = matchProgramme && this.programmes.map(matchProgramme);
    const firstCells = channelUuids
      .flatMap(uuid => this.channelIndexes.get(uuid) ?? [])
      .map(channelIndex => channelIndex * slotCount);
    const minStopSlot = Math.ceil((minStop - this.firstStart) / SLOT_SECONDS);
    const firstSlot = Math.max(minStopSlot - Math.max(...EVENT_SLOT_COUNTS), 0);
    const lastSlot = Math.min((maxStart - this.firstStart) / SLOT_SECONDS, slotCount - 1);
    const eventIds: number[] = [];
    for (let slot = firstSlot; slot <= lastSlot; slot += 1) {
      for (const firstCell of firstCells) {
        const cell = firstCell + slot;
        const programmeIndex = cells[cell] ?? NO_EVENT;
        const isMatch =
          programmeIndex !== NO_EVENT &&
          (isMatchByProgramme?.[programmeIndex] ?? true) &&
          (slot >= minStopSlot || this.findStopCell(cell) - firstCell >= minStopSlot);
        if (isMatch) {
          eventIds.push(cell + 1);
        }
      }
    }
    return eventIds;
  }

  getEvent(eventId: number): StandInEvent | undefined {
    const cell = eventId - 1;
    const programme = this.programmes[this.cells[cell] ?? NO_EVENT];
    if (!programme) {
      return undefined;
    }
    const start = this.firstStart + (cell % this.slotCount) * SLOT_SECONDS;
    return {
      ...programme,
      eventId,
      channelUuid: getItem(this.channelUuids, Math.floor(cell / this.slotCount)),
      start,
      stop: start + (this.findStopCell(cell) - cell) * SLOT_SECONDS,
    };
  }

  getNextEventId(eventId: number): number | undefined {
    const stopCell = this.findStopCell(eventId - 1);
    return stopCell % this.slotCount === 0 ? undefined : stopCell + 1;
  }

  /** The search ends at the next channel, whose first cell always holds an event. */
  private findStopCell(startCell: number): number {
    let cell = startCell + 1;
    while (this.cells[cell] === NO_EVENT) {
      cell += 1;
    }
    return cell;
  }
}
