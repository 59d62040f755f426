import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseIntoClientConfig } from 'pg-connection-string';

const DEFAULT_PORT = 5432;
// Linux packages use the first; Homebrew and source builds use the second.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

function findSocketDirectory(port) {
  return SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
}

/**
 * Converts a URL to `pg` options with psql's defaults: without a host, the
 * local socket; without a user, the operating system user.
 * @param {string} databaseUrl
 * @returns {import('pg').ClientConfig}
 */
export function getConnectionOptions(databaseUrl) {
  const { PGHOST, PGPORT, PGUSER } = process.env;
  const options = parseIntoClientConfig(databaseUrl);
  const port = options.port || PGPORT || DEFAULT_PORT;
  return {
    ...options,
    host: options.host || PGHOST || findSocketDirectory(port),
    user: options.user || PGUSER || userInfo().username,
  };
}
