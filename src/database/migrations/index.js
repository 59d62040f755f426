import { runTransaction } from '../runTransaction';
import initialSchema from './001-initial-schema';

// Append only: a migration's position is the schema version that it produces.
const MIGRATIONS = [initialSchema];

/**
 * Applies the missing migrations, each in its own transaction.
 * @param {object} connection
 * @param {string[][]} [migrations] Each is a list of SQL statements.
 */
export const migrateDatabase = async (connection, migrations = MIGRATIONS) => {
  const [{ user_version: storedVersion }] = await connection.execute(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version must be at most ${migrations.length}, found ${storedVersion}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await runTransaction(connection, async () => {
      for (const statement of migrations[index]) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
};
