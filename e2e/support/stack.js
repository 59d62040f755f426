import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { startBackend } from '../../dev/runner/backend.mjs';
import { prepareCredentials } from '../../dev/runner/credentials.mjs';
import { serveOnLoopback } from '../../dev/runner/loopback.mjs';
import { insertStaffAccount } from '../../dev/runner/seedDatabase.mjs';
import { SEED_REFERENCE } from '../../dev/seed/reference.js';
import { createPool } from '../../server/src/database/pool.js';
import { pushOperations } from '../../server/src/sync/syncService.js';
import { createTestDatabase } from '../../server/test/support/testDatabase.js';

const startTestBackend = async databaseUrl => {
  const directory = await mkdtemp(path.join(tmpdir(), 'cassis-certs-'));
  try {
    return await startBackend({
      credentials: await prepareCredentials(directory),
      settings: { DATABASE_URL: databaseUrl, PORT: 0 },
      storageName: 'cassis-e2e',
    });
  } finally {
    await rm(directory, { recursive: true });
  }
};

/**
 * Calls `callback` with the server, back office and preview running on free
 * ports, over a new database that holds one staff account. Then drops it all.
 */
export const runWithStack = async callback => {
  const { databaseUrl, drop } = await createTestDatabase();
  const pool = createPool({ databaseUrl });
  let backend;
  let gateway;
  try {
    await insertStaffAccount(pool);
    backend = await startTestBackend(databaseUrl);
    gateway = await serveOnLoopback([
      backend.router,
      createProxyMiddleware({ target: process.env.PREVIEW_URL }),
    ]);
    await callback({
      url: gateway.url,
      pool,
      staffAccount: SEED_REFERENCE.staffAccount,
      queryRows: async (sql, params) => (await pool.query(sql, params)).rows,
      pushOperations: (account, operations) =>
        pushOperations(pool, account, operations),
    });
  } finally {
    gateway?.stop();
    await backend?.stop();
    await pool.end();
    await drop();
  }
};
