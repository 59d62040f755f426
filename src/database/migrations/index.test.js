import { addCleanup } from '../../../test/support/cleanup';
import { createTestStorage } from '../../../test/support/testStorage';
import { migrateDatabase } from '.';

const FIRST_MIGRATION = [
  'CREATE TABLE items (name TEXT)',
  "INSERT INTO items VALUES ('first')",
];

const openVersionOne = async () => {
  const connection = await createTestStorage().databaseDriver.open(
    'ab'.repeat(32),
  );
  addCleanup(connection.close);
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return connection;
};

test('applies only the migrations that are missing', async () => {
  const connection = await openVersionOne();

  await migrateDatabase(connection, [
    FIRST_MIGRATION,
    ['ALTER TABLE items ADD size DEFAULT 2'],
  ]);

  expect(await connection.execute('SELECT * FROM items')).toEqual([
    { name: 'first', size: 2 },
  ]);
});

test('rolls back a migration that fails halfway', async () => {
  const connection = await openVersionOne();

  const migration = migrateDatabase(connection, [
    FIRST_MIGRATION,
    ['DELETE FROM items', 'INVALID'],
  ]);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await connection.execute('SELECT * FROM items')).toHaveLength(1);
});

test('refuses a database written by a later version', async () => {
  const connection = await openVersionOne();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(
    'user_version must be at most 0, found 1',
  );
});
