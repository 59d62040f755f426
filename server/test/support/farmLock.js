import { setTimeout } from 'node:timers/promises';
import { withTransaction } from '../../src/database/transaction.js';

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 10_000;

/** Resolves to the process ID of a database connection once it waits for a lock. */
export async function waitForBlockedConnection(pool) {
  const signal = AbortSignal.timeout(POLL_TIMEOUT_MS);
  for (;;) {
    const { rows } = await pool.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    if (rows.length > 0) {
      return rows[0].pid;
    }
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/**
 * Pushes `operations` and calls `interrupt(processId)` while the server's
 * transaction waits for the farm lock. Resolves to the push's response.
 */
export async function interruptPush({ pool, device, operations }, interrupt) {
  let responsePromise;
  await withTransaction(pool, async client => {
    await client.query('SELECT FROM farms WHERE id = $1 FOR UPDATE', [
      device.user.farmId,
    ]);
    responsePromise = device.post('/sync/ops').send(operations).then();
    await interrupt(await waitForBlockedConnection(pool));
  });
  return responsePromise;
}
