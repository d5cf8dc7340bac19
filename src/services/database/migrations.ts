import { runInTransaction, type SqlConnection } from './SqlDatabase';

/**
 * The script at index N upgrades `user_version` N to N + 1. Never change a released script. Each
 * `data` column holds a model from src/models as JSON, so a model change can need a migration too.
 */
const MIGRATIONS = [
  `
  CREATE TABLE servers (
    id TEXT PRIMARY KEY,
    is_active INTEGER NOT NULL DEFAULT 0,
    data TEXT NOT NULL
  );
  CREATE TABLE media_centres (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL
  );
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    data TEXT NOT NULL
  );
  CREATE TABLE server_preferences (
    server_id TEXT PRIMARY KEY REFERENCES servers ON DELETE CASCADE,
    data TEXT NOT NULL
  );
  CREATE TABLE watch_states (
    server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
    recording_uuid TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (server_id, recording_uuid)
  );
  CREATE TABLE cached_lists (
    server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
    name TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (server_id, name)
  );
  CREATE TABLE guide_events (
    server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
    channel_uuid TEXT NOT NULL,
    event_id INTEGER NOT NULL,
    start INTEGER NOT NULL,
    stop INTEGER NOT NULL,
    search_title TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (server_id, channel_uuid, event_id)
  );
  CREATE TABLE guide_blocks (
    server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
    channel_uuid TEXT NOT NULL,
    start INTEGER NOT NULL,
    fetch_time INTEGER NOT NULL,
    PRIMARY KEY (server_id, channel_uuid, start)
  ) WITHOUT ROWID;
  `,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${storedVersion} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runInTransaction(connection, () =>
        connection.execAsync(`${script} PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
