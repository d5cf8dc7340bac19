import { createSqlJsConnection, openSqlJsDatabase } from '@test/support/createSqlJsConnection';

import { SqlDatabase } from './SqlDatabase';

async function openConnection() {
  const sqlite = await openSqlJsDatabase();
  sqlite.exec('CREATE TABLE items (name TEXT)');
  return createSqlJsConnection(sqlite);
}

function insertThenFail(database) {
  return database.runTransaction(async connection => {
    await connection.runAsync('INSERT INTO items VALUES (?)', ['half-written']);
    throw new Error('disk full');
  });
}

it('rolls back a failed transaction', async () => {
  const database = new SqlDatabase(openConnection);

  await expect(insertThenFail(database)).rejects.toThrow('disk full');

  expect(await database.query('SELECT name FROM items')).toEqual([]);
});

it('keeps a write that was requested during a failed transaction', async () => {
  const database = new SqlDatabase(openConnection);

  await Promise.allSettled([
    insertThenFail(database),
    database.execute('INSERT INTO items VALUES (?)', ['saved']),
  ]);

  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 'saved' }]);
});

it('opens the connection again after a failure', async () => {
  const database = new SqlDatabase(
    jest.fn(openConnection).mockRejectedValueOnce(new Error('locked')),
  );
  await expect(database.query('SELECT 1')).rejects.toThrow('locked');

  expect(await database.query('SELECT name FROM items')).toEqual([]);
});
