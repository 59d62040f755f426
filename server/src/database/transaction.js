// The timeouts bound how long a stalled instance can hold or await a farm lock.
const BEGIN_WRITE = `
  BEGIN ISOLATION LEVEL READ COMMITTED;
  SET LOCAL lock_timeout = '15s';
  SET LOCAL idle_in_transaction_session_timeout = '15s'`;
const BEGIN_SNAPSHOT = `
  BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY;
  SET LOCAL TIME ZONE 'UTC'`;

async function runTransaction(pool, beginStatement, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(cause => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // With an error argument, the pool discards the connection.
    client.release(rollbackError);
  }
}

/** Runs `callback(client)` in a transaction and resolves after the commit. */
export function withTransaction(pool, callback) {
  return runTransaction(pool, BEGIN_WRITE, callback);
}

/** Runs `callback(client)` with every query reading the same snapshot. */
export function withSnapshot(pool, callback) {
  return runTransaction(pool, BEGIN_SNAPSHOT, callback);
}
