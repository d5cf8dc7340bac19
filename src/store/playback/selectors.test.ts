import { applyActions } from '@test/support/applyActions';

import { selectAdjacentChannel, selectTrackSelection } from './selectors';

const INITIAL_STATE = applyActions();

describe('selectAdjacentChannel', () => {
  function createState(playingUuid, favouriteChannelUuids) {
    const items = ['a', 'b', 'c', 'd'].map(uuid => ({ uuid, tagUuids: [] }));
    return {
      ...INITIAL_STATE,
      channels: { ...INITIAL_STATE.channels, list: { items }, filter: { kind: 'favourites' } },
      preferences: { favouriteChannelUuids },
      playback: { target: { uuid: playingUuid } },
    };
  }

  it('skips channels outside the filter', () => {
    expect(selectAdjacentChannel(createState('a', ['a', 'c']), 1).uuid).toBe('c');
  });

  it.each([
    ['d', 1, 'a'],
    ['a', -1, 'd'],
  ])('wraps around from %s with step %i', (playingUuid, step, expectedUuid) => {
    expect(selectAdjacentChannel(createState(playingUuid, ['a', 'c', 'd']), step).uuid).toBe(
      expectedUuid,
    );
  });

  it('uses all channels when the playing one is outside the filter', () => {
    expect(selectAdjacentChannel(createState('b', ['a', 'd']), 1).uuid).toBe('c');
  });

  it('returns no channel when the filter has only the playing one', () => {
    expect(selectAdjacentChannel(createState('a', ['a']), 1)).toBeUndefined();
  });
});

describe('selectTrackSelection', () => {
  const tracks = {
    audio: [{ id: '1' }, { id: '2', language: 'en' }, { id: '3', language: 'en' }],
    subtitles: [{ id: '4' }, { id: '5', language: 'de' }],
  };

  function getSelection(settings, chosenTracks = {}) {
    return selectTrackSelection({ ...INITIAL_STATE, settings, playback: { tracks, chosenTracks } });
  }

  it('selects no track without a preferred language', () => {
    expect(getSelection({})).toEqual({});
  });

  it('selects the first track of each preferred language', () => {
    expect(getSelection({ audioLanguage: 'en', subtitleLanguage: 'de' })).toEqual({
      audioTrackId: '2',
      subtitleTrackId: '5',
    });
  });

  it('prefers the chosen track to another of the same language', () => {
    expect(getSelection({ audioLanguage: 'en' }, { audioTrackId: '3' }).audioTrackId).toBe('3');
  });
});
