import { createOperationQueue } from '@/utils/promises';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/**
 * Runs one operation at a time. A transaction on a shared connection would otherwise include the
 * statements of every concurrent caller, and a reader would see it half-written.
 */
export class SqlDatabase {
  private readonly enqueueOperation = createOperationQueue();
  private connection?: SqlConnection;

  /** `openConnection` is called on first use, and again after it has failed. */
  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.runExclusive(connection => connection.getAllAsync<Row>(sql, params));
  }

  /** Returns the parsed `data` column of each row. */
  async queryDocuments<Document>(sql: string, params: SqlValue[] = []): Promise<Document[]> {
    const rows = await this.query<{ data: string }>(sql, params);
    return rows.map(row => JSON.parse(row.data) as Document);
  }

  async execute(sql: string, params: SqlValue[] = []): Promise<void> {
    await this.runExclusive(connection => connection.runAsync(sql, params));
  }

  runTransaction<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.runExclusive(connection => runInTransaction(connection, () => work(connection)));
  }

  /** No other operation runs during `work`, so several reads are consistent without a transaction. */
  runExclusive<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.enqueueOperation(async () => {
      this.connection ??= await this.openConnection();
      return work(this.connection);
    });
  }
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK fails with a second error.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
