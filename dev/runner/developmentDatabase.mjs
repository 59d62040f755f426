import pg from 'pg';
import { getConnectionOptions } from '../../server/src/database/connectionOptions.js';
import { migrateDatabase } from '../../server/src/database/migrations.js';
import { createPool } from '../../server/src/database/pool.js';
import { seedDatabase } from './seedDatabase.mjs';
import { SetupError } from './SetupError.mjs';

const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/]*\/[^?]/;
const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

const parseDatabaseUrl = databaseUrl => {
  const formatError = new SetupError(
    'DATABASE_URL is invalid: write it as postgres://user:password@host:5432/database.',
  );
  if (!DATABASE_URL_PATTERN.test(databaseUrl)) {
    throw formatError;
  }
  try {
    return getConnectionOptions(databaseUrl);
  } catch {
    throw formatError;
  }
};

const describeConnectionError = ({ code, message }, { user, database }) => {
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL role "${user}" may not create or open database "${database}": grant it CREATEDB, or set DATABASE_URL to a database that it owns.`;
  }
  if (code?.startsWith(INVALID_AUTHORIZATION_CLASS)) {
    return `PostgreSQL refused the connection (${message}): run "createuser --createdb ${user}" as a PostgreSQL superuser, or set DATABASE_URL with a valid role and password.`;
  }
  return `Cannot reach PostgreSQL (${message || code}): start it, or set DATABASE_URL to a running server.`;
};

const createDatabaseIfMissing = async (pool, options) => {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) {
      throw error;
    }
    const adminPool = new pg.Pool({ ...options, database: 'postgres' });
    await adminPool
      .query(`CREATE DATABASE ${pg.escapeIdentifier(options.database)}`)
      .finally(() => adminPool.end());
  }
};

/**
 * Creates the database if it is missing, migrates it and seeds it if it is
 * empty. The returned `databaseId` changes when the database is recreated.
 *
 * @throws {SetupError} If PostgreSQL is unreachable or refuses the role.
 */
export const prepareDatabase = async databaseUrl => {
  const options = parseDatabaseUrl(databaseUrl);
  const pool = createPool({ databaseUrl });
  await createDatabaseIfMissing(pool, options).catch(error => {
    throw new SetupError(describeConnectionError(error, options));
  });
  await migrateDatabase(databaseUrl);

  const { rows } = await pool.query(
    `SELECT oid AS "databaseId",
       NOT EXISTS (SELECT FROM farms UNION ALL SELECT FROM staff_accounts) AS "isEmpty"
     FROM pg_database
     WHERE datname = current_database()`,
  );
  const [{ databaseId, isEmpty }] = rows;
  if (isEmpty) {
    console.log(`Seeding database "${options.database}"…`);
    await seedDatabase(pool);
  }
  return { databaseId, stop: () => pool.end() };
};
