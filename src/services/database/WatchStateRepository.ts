import type { WatchState } from '@/models/recording';

import type { SqlDatabase } from './SqlDatabase';

/** Resume positions and watched flags that the server does not hold. */
export class WatchStateRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Returns the states by recording uuid. */
  async getAll(serverId: string): Promise<Record<string, WatchState>> {
    const rows = await this.database.query<{ recording_uuid: string; data: string }>(
      'SELECT recording_uuid, data FROM watch_states WHERE server_id = ?',
      [serverId],
    );
    return Object.fromEntries(rows.map(row => [row.recording_uuid, JSON.parse(row.data)]));
  }

  save(serverId: string, recordingUuid: string, watchState: WatchState): Promise<void> {
    return this.database.execute(
      'REPLACE INTO watch_states (server_id, recording_uuid, data) VALUES (?, ?, ?)',
      [serverId, recordingUuid, JSON.stringify(watchState)],
    );
  }

  delete(serverId: string, recordingUuid: string): Promise<void> {
    return this.database.execute(
      'DELETE FROM watch_states WHERE server_id = ? AND recording_uuid = ?',
      [serverId, recordingUuid],
    );
  }
}
