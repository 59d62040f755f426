import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '../../src/database/migrations.js';
import { createPool } from '../../src/database/pool.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres:///';

// Not the URL class: it refuses a user without a host, as in postgres://user@/name.
function getDatabaseUrl(databaseName) {
  return SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function runAdminStatement(statement) {
  const pool = createPool({ databaseUrl: getDatabaseUrl('postgres') });
  await pool.query(statement).finally(() => pool.end());
}

/** Creates a database with no schema, on the server that DATABASE_URL names. */
export async function createEmptyDatabase() {
  const databaseName = `cassis_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    drop: () => runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`),
    setConnectionsAllowed: isAllowed =>
      runAdminStatement(
        `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
      ),
  };
}

/** Creates a migrated database. The caller must `drop()` it. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.databaseUrl);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
