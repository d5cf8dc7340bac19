import type { Channel } from './channel';
import type { EpgEvent, Genre } from './epgEvent';

export interface GenreGroup {
  genre: Genre | undefined;
  events: EpgEvent[];
}

/** The largest group comes first and the events without a genre last. Each keeps its order. */
export function groupByGenre(events: EpgEvent[]): GenreGroup[] {
  const genres = [...new Set(events.map(event => event.genre))];
  return genres
    .map(genre => ({ genre, events: events.filter(event => event.genre === genre) }))
    .sort(
      (first, second) =>
        Number(!first.genre) - Number(!second.genre) || second.events.length - first.events.length,
    );
}

/** Returns `events` in the order of `channels`. Events of an unlisted channel come last. */
export function sortByChannel(events: EpgEvent[], channels: Channel[]): EpgEvent[] {
  const indexes = new Map(channels.map((channel, index) => [channel.uuid, index]));
  const getIndex = (event: EpgEvent): number => indexes.get(event.channelUuid) ?? channels.length;
  return [...events].sort((first, second) => getIndex(first) - getIndex(second));
}
