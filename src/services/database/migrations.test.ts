import { readFileSync } from 'node:fs';

import { createSqlJsConnection, openSqlJsDatabase } from '@test/support/createSqlJsConnection';

import { createDatabase } from '.';

describe('a saved version 1 database', () => {
  let database;

  beforeEach(async () => {
    const sqlite = await openSqlJsDatabase(readFileSync('test/fixtures/storage/version-1.db'));
    database = createDatabase(async () => createSqlJsConnection(sqlite));
  });

  it('keeps its servers', async () => {
    expect(await database.servers.getAll()).toEqual([
      {
        id: 'server-1',
        name: 'Living room',
        protocol: 'http',
        host: 'tv.example',
        port: 9981,
        webRoot: '/tvh',
        username: 'viewer',
        hasPassword: true,
        streamPort: 9982,
        defaultProfile: 'matroska',
        lastStatus: 'ok',
        createdAt: '2027-01-11T20:00:00.000Z',
      },
    ]);
  });

  it('keeps its active server', async () => {
    expect(await database.servers.getActiveId()).toBe('server-1');
  });

  it('keeps its media centres', async () => {
    expect(await database.mediaCentres.getAll()).toEqual([
      {
        id: 'kodi-1',
        name: 'Bedroom Kodi',
        host: 'kodi.example',
        port: 8080,
        username: 'kodi',
        hasPassword: true,
      },
    ]);
  });

  it('keeps its settings', async () => {
    expect(await database.settings.getSettings()).toMatchObject({
      preferredPlayerId: 'vlc',
      videoEngine: 'vlc',
      audioLanguage: 'de',
      subtitleLanguage: 'en',
      epgDays: 7,
      logCap: 1000,
    });
  });

  it('keeps the preferences of a server', async () => {
    expect(await database.settings.getServerPreferences('server-1')).toMatchObject({
      favouriteChannelUuids: ['channel-1'],
      recentChannelUuids: ['channel-1'],
      recentSearches: ['news'],
      videoEngine: 'vlc',
    });
  });

  it('keeps its resume positions', async () => {
    expect(await database.watchStates.getAll('server-1')).toEqual({
      'recording-1': { positionSeconds: 600, isWatched: false },
    });
  });

  it('keeps its cached channels', async () => {
    const list = await database.lists.get('server-1', 'channels');

    expect(list.items).toMatchObject([{ name: 'Terra', number: { major: 5, minor: 1 } }]);
  });

  it('keeps its cached guide', async () => {
    const area = { channelUuids: ['channel-1'], start: 1_799_697_600, stop: 1_799_704_800 };

    const guides = await database.guide.getArea('server-1', area);

    expect(guides['channel-1'].events).toMatchObject([{ eventId: 1, title: 'Weather' }]);
  });
});

it('refuses a database from a later release', async () => {
  const sqlite = await openSqlJsDatabase();
  sqlite.exec('PRAGMA user_version = 99');

  const database = createDatabase(async () => createSqlJsConnection(sqlite));

  await expect(database.servers.getAll()).rejects.toThrow('user_version 99 is newer');
});
