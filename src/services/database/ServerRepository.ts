import type { Server } from '@/models/server';

import type { SqlDatabase } from './SqlDatabase';

export class ServerRepository {
  constructor(private readonly database: SqlDatabase) {}

  getAll(): Promise<Server[]> {
    return this.database.queryDocuments<Server>('SELECT data FROM servers ORDER BY rowid');
  }

  async getActiveId(): Promise<string | undefined> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM servers WHERE is_active',
    );
    return rows[0]?.id;
  }

  save(server: Server): Promise<void> {
    return this.database.execute(
      'INSERT INTO servers (id, data) VALUES (?, ?) ON CONFLICT DO UPDATE SET data = excluded.data',
      [server.id, JSON.stringify(server)],
    );
  }

  /** Changes only the given fields, so it cannot undo a concurrent edit or deletion. */
  updateStatus(id: string, status: Pick<Server, 'lastStatus' | 'info'>): Promise<void> {
    return this.database.execute('UPDATE servers SET data = json_patch(data, ?) WHERE id = ?', [
      JSON.stringify(status),
      id,
    ]);
  }

  setActive(id: string): Promise<void> {
    return this.database.execute('UPDATE servers SET is_active = (id = ?)', [id]);
  }

  /** Removes what was downloaded from the server and keeps what the user chose. */
  clearCaches(id: string): Promise<void> {
    return this.database.runTransaction(async connection => {
      await connection.runAsync('DELETE FROM cached_lists WHERE server_id = ?', [id]);
      await connection.runAsync('DELETE FROM guide_events WHERE server_id = ?', [id]);
      await connection.runAsync('DELETE FROM guide_blocks WHERE server_id = ?', [id]);
    });
  }

  /** Foreign keys remove every row that belongs to the server. */
  delete(id: string): Promise<void> {
    return this.database.execute('DELETE FROM servers WHERE id = ?', [id]);
  }
}
