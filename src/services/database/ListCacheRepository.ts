import type { SqlDatabase } from './SqlDatabase';

export interface FetchedList<Item> {
  items: Item[];
  /** Epoch milliseconds. */
  fetchTime: number;
}

/** Each list is one row, so a write replaces it whole or not at all. */
export class ListCacheRepository {
  constructor(private readonly database: SqlDatabase) {}

  async get<Item>(serverId: string, name: string): Promise<FetchedList<Item> | undefined> {
    const [list] = await this.database.queryDocuments<FetchedList<Item>>(
      'SELECT data FROM cached_lists WHERE server_id = ? AND name = ?',
      [serverId, name],
    );
    return list;
  }

  save<Item>(serverId: string, name: string, list: FetchedList<Item>): Promise<void> {
    return this.database.execute(
      'REPLACE INTO cached_lists (server_id, name, data) VALUES (?, ?, ?)',
      [serverId, name, JSON.stringify(list)],
    );
  }
}
