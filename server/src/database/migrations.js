import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { getConnectionOptions } from './connectionOptions.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const MIGRATIONS_TABLE = 'schema_migrations';
const UNDEFINED_TABLE = '42P01';

function createDatabaseError(verb, cause) {
  const detail = cause.message || cause.code;
  return new Error(`Cannot ${verb} the database at DATABASE_URL: ${detail}`, {
    cause,
  });
}

/**
 * Applies pending migrations in one transaction. Concurrent callers take turns.
 * @returns {Promise<string[]>} The names of the migrations applied.
 */
export async function migrateDatabase(databaseUrl) {
  try {
    const migrations = await runner({
      databaseUrl: getConnectionOptions(databaseUrl),
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } catch (cause) {
    throw createDatabaseError('migrate', cause);
  }
}

async function listAppliedMigrations(pool) {
  try {
    const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(row => row.name);
  } catch (cause) {
    if (cause.code === UNDEFINED_TABLE) {
      return [];
    }
    throw createDatabaseError('read', cause);
  }
}

/** Throws unless the database is reachable and has every migration applied. */
export async function assertDatabaseReady(pool) {
  const appliedNames = await listAppliedMigrations(pool);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`,
    );
  }
}
