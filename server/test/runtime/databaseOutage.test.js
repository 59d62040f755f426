import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { interruptPush } from '../support/farmLock.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

// The timeout argument makes the call wait until the connection has ended.
const TERMINATE_OTHER_CONNECTIONS = `
  SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

function pushAndDropConnection(device, operations) {
  return interruptPush({ pool: server.pool, device, operations }, processId =>
    server.pool.query('SELECT pg_terminate_backend($1, 10000)', [processId]),
  );
}

async function getHealthDuringOutage() {
  const { setConnectionsAllowed } = server.environment.database;
  const client = await server.pool.connect();
  try {
    await setConnectionsAllowed(false);
    await client.query(TERMINATE_OTHER_CONNECTIONS);
    return await server.createAgent().get('/health');
  } finally {
    await setConnectionsAllowed(true);
    client.release();
  }
}

test('responds 503 to /health while the database refuses connections', async () => {
  const { status, body } = await getHealthDuringOutage();

  assert.deepEqual([status, body.reason], [503, 'database_unavailable']);
});

test('recovers when the database accepts connections again', async () => {
  await getHealthDuringOutage();

  await server.createAgent().get('/health').expect(200, { status: 'ok' });
});

test('responds 500 without details when a push loses its connection', async () => {
  const farm = await createTestFarm(server);

  const response = await pushAndDropConnection(farm.grower, [
    farm.createRegistration(),
  ]);

  assertFields(response, {
    status: 500,
    body: {
      reason: 'internal_error',
      message: 'The server could not complete the request',
    },
  });
});

test('applies the retry of a push that lost its connection', async () => {
  const farm = await createTestFarm(server);
  const operations = [farm.createRegistration()];
  await pushAndDropConnection(farm.grower, operations);

  const [{ record }] = await farm.grower.push(operations);

  assertFields(await farm.grower.pull(), { bins: [record] });
});
