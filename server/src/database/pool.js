import pg from 'pg';
import { getConnectionOptions } from './connectionOptions.js';

const CONNECTION_TIMEOUT_MS = 15_000;

/**
 * Creates a connection pool that replaces lost connections on demand.
 * @param {{databaseUrl: string, databasePoolSize?: number, queryTimeoutMs?: number}} config
 * @param {import('pino').Logger} [logger]
 */
export function createPool(
  { databaseUrl, databasePoolSize, queryTimeoutMs },
  logger,
) {
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Enforced by the client, so it also applies when the database sends nothing.
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  // An error event without a listener ends the process. The pool emits those of
  // idle clients; a checked-out client emits its own.
  const handleError = err => logger?.warn({ err }, 'database connection lost');
  pool.on('error', handleError);
  pool.on('acquire', client => client.on('error', handleError));
  pool.on('release', (error, client) => client.off('error', handleError));
  return pool;
}
