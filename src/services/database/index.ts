import { GuideRepository } from './GuideRepository';
import { ListCacheRepository } from './ListCacheRepository';
import { MediaCentreRepository } from './MediaCentreRepository';
import { migrateDatabase } from './migrations';
import { ServerRepository } from './ServerRepository';
import { SettingsRepository } from './SettingsRepository';
import { type SqlConnection, SqlDatabase } from './SqlDatabase';
import { WatchStateRepository } from './WatchStateRepository';

export interface Database {
  servers: ServerRepository;
  mediaCentres: MediaCentreRepository;
  settings: SettingsRepository;
  watchStates: WatchStateRepository;
  lists: ListCacheRepository;
  guide: GuideRepository;
}

/** The connection is opened and migrated on first use. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const database = new SqlDatabase(async () => {
    const connection = await openConnection();
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await migrateDatabase(connection);
    return connection;
  });
  return {
    servers: new ServerRepository(database),
    mediaCentres: new MediaCentreRepository(database),
    settings: new SettingsRepository(database),
    watchStates: new WatchStateRepository(database),
    lists: new ListCacheRepository(database),
    guide: new GuideRepository(database),
  };
}
