import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection } from '@/services/database/SqlDatabase';

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

export function createSqlJsConnection(sqlite: SqlJsDatabase): SqlConnection {
  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      sqlite.run(sql, params);
    },
    async getAllAsync<Row>(sql: string, params: (string | number | null)[]) {
      const statement = sqlite.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
  };
}
