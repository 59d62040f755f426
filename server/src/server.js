import { once } from 'node:events';
import { createServer } from 'node:https';
import { createApp } from './app.js';
import { withDeadline } from './database/deadline.js';
import { assertDatabaseReady } from './database/migrations.js';
import { createPool } from './database/pool.js';

// Equal to the app's request timeout: after that, no client is still waiting.
const CLIENT_TIMEOUT_MS = 20_000;
// A TLS handshake costs several round trips on a rural link.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const POOL_CLOSE_TIMEOUT_MS = 3000;

function createHttpsServer(tls, app) {
  const options = {
    ...tls,
    handshakeTimeout: CLIENT_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  try {
    return createServer(options, app);
  } catch (cause) {
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key: ${cause.message}`,
      { cause },
    );
  }
}

async function drainConnections(server) {
  // close() ends only the connections that are idle at the time of the call.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    CLIENT_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

function closePool(pool, logger) {
  return withDeadline(pool.end(), POOL_CLOSE_TIMEOUT_MS).catch(err =>
    logger.warn({ err }, 'database pool did not close'),
  );
}

/**
 * Checks the database and listens for HTTPS.
 * @returns {Promise<{port: number, stop: () => Promise<void>}>} `stop` lets
 *   requests in progress finish, then closes the database pool.
 */
export async function startServer(config, logger) {
  const pool = createPool(
    { ...config, queryTimeoutMs: CLIENT_TIMEOUT_MS },
    logger,
  );
  try {
    await assertDatabaseReady(pool);
    const server = createHttpsServer(
      config.tls,
      createApp({ pool, config, logger }),
    );
    await once(server.listen(config.port, config.host), 'listening');
    const stop = async () => {
      await drainConnections(server);
      await closePool(pool, logger);
    };
    return { port: server.address().port, stop };
  } catch (error) {
    await closePool(pool, logger);
    throw error;
  }
}
