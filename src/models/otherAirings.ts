import { compareByStart, type EpgEvent } from './epgEvent';

/** An event or a recording. A recording on a server before 4.0 has no `eventId`. */
export interface Airing {
  title: string;
  eventId?: number;
  channelUuid: string;
  start: number;
}

/** Returns the events after `nowSeconds` with the title of `current`, in any case, by start. */
export function listOtherAirings(
  current: Airing,
  events: EpgEvent[],
  nowSeconds: number,
): EpgEvent[] {
  const title = current.title.toLowerCase();
  return events
    .filter(event => event.title.toLowerCase() === title)
    .filter(event => event.start > nowSeconds && !isSameAiring(event, current))
    .sort(compareByStart);
}

/** The server assigns new event ids when it reloads its guide. */
function isSameAiring(event: EpgEvent, airing: Airing): boolean {
  return (
    event.eventId === airing.eventId ||
    (event.channelUuid === airing.channelUuid && event.start === airing.start)
  );
}
