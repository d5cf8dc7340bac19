import type { EpgEvent, Genre } from './epgEvent';
import { groupByGenre, sortByChannel } from './onNow';

function createEvent(channelUuid: string, genre?: Genre): EpgEvent {
  return { eventId: 1, channelUuid, genre, title: 'Weather', start: 0, stop: 60 };
}

function listGenres(genres: (Genre | undefined)[]) {
  return groupByGenre(genres.map(genre => createEvent('one', genre))).map(group => group.genre);
}

describe('groupByGenre', () => {
  it('puts the largest group first', () => {
    expect(listGenres(['news', 'sport', 'sport'])).toEqual(['sport', 'news']);
  });

  it('puts the events without a genre last', () => {
    expect(listGenres([undefined, undefined, 'news'])).toEqual(['news', undefined]);
  });
});

describe('sortByChannel', () => {
  it('follows the channel list, with unlisted channels last', () => {
    const channels = ['one', 'two'].map(uuid => ({ uuid, name: uuid, tagUuids: [] }));
    const events = ['unlisted', 'two', 'one'].map(uuid => createEvent(uuid));

    const uuids = sortByChannel(events, channels).map(event => event.channelUuid);

    expect(uuids).toEqual(['one', 'two', 'unlisted']);
  });
});
