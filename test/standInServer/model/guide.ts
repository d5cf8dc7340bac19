import { getServerSeconds, type ServerContext } from '../context';
import type { GuideQuery, GuideSource, StandInEvent } from '../types';

function createArrayGuide(events: StandInEvent[]): GuideSource {
  const sortedEvents = [...events].sort((first, second) => first.start - second.start);
  const eventsById = new Map(events.map(event => [event.eventId, event]));
  const nextEventIds = new Map<number, number>();
  const lastEventIdsByChannel = new Map<string, number>();
  for (const { channelUuid, eventId } of sortedEvents) {
    const previousEventId = lastEventIdsByChannel.get(channelUuid);
    if (previousEventId !== undefined) {
      nextEventIds.set(previousEventId, eventId);
    }
    lastEventIdsByChannel.set(channelUuid, eventId);
  }
  return {
    findEventIds({ channelUuids, minStop, maxStart, matchProgramme = () => true }) {
      const selectedUuids = new Set(channelUuids);
      return sortedEvents
        .filter(event => selectedUuids.has(event.channelUuid))
        .filter(event => event.stop >= minStop && event.start <= maxStart && matchProgramme(event))
        .map(event => event.eventId);
    },
    getEvent: eventId => eventsById.get(eventId),
    getNextEventId: eventId => nextEventIds.get(eventId),
  };
}

/** The guide at one instant: it omits the events that have ended. */
export class Guide {
  private readonly source: GuideSource;
  private readonly minStop: number;

  constructor(context: ServerContext) {
    this.source = context.data.generatedGuide ?? createArrayGuide(context.data.events);
    this.minStop = getServerSeconds(context) + 1;
  }

  findEventIds(query: Partial<GuideQuery> & Pick<GuideQuery, 'channelUuids'>): number[] {
    return this.source.findEventIds({
      ...query,
      minStop: Math.max(query.minStop ?? 0, this.minStop),
      maxStart: query.maxStart ?? Infinity,
    });
  }

  getEvent(eventId: number): StandInEvent | undefined {
    const event = this.source.getEvent(eventId);
    return event && event.stop >= this.minStop ? event : undefined;
  }

  getEvents(eventIds: number[]): StandInEvent[] {
    return eventIds.flatMap(eventId => this.getEvent(eventId) ?? []);
  }

  getNextEventId(eventId: number): number | undefined {
    return this.source.getNextEventId(eventId);
  }
}
