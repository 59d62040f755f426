import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { interruptPush } from '../support/farmLock.js';
import { spawnServer } from '../support/serverProcess.js';
import { signInDevice } from '../support/testDevice.js';
import { createTestFarm } from '../support/testFarm.js';
import { createEndpoint, useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function startServerProcess(context, { variables, commandLine } = {}) {
  const serverProcess = spawnServer(
    context,
    { ...server.environment.variables, ...variables },
    commandLine,
  );
  const { port } = await serverProcess.waitForLogEntry('server listening');
  return { ...serverProcess, ...createEndpoint(server.environment, port) };
}

async function startWithSilentDatabase(context) {
  const proxy = await startDatabaseProxy(context, server.config.databaseUrl);
  const instance = await startServerProcess(context, {
    variables: { DATABASE_URL: proxy.databaseUrl },
  });
  proxy.dropTraffic();
  return instance;
}

test('finishes a push in progress before exiting on SIGTERM', async context => {
  const farm = await createTestFarm(server);
  const instance = await startServerProcess(context);
  const device = await signInDevice(instance, farm.grower);

  const response = await interruptPush(
    { pool: server.pool, device, operations: [farm.createRegistration()] },
    async () => {
      instance.sendSignal('SIGTERM');
      await instance.waitForLogEntry('server stopping');
    },
  );

  assert.equal(response.body[0].status, 'ok');
  assertFields(await instance.waitForExit(), { exitCode: 0 });
});

test('exits cleanly on SIGINT', async context => {
  const instance = await startServerProcess(context);

  instance.sendSignal('SIGINT');

  assert.deepEqual(await instance.waitForExit(), { exitCode: 0, stderr: '' });
});

test('stops gracefully when npm start receives SIGTERM', async context => {
  const instance = await startServerProcess(context, {
    commandLine: ['npm', 'start', '--silent', '--no-update-notifier'],
  });

  instance.sendSignal('SIGTERM');

  await instance.waitForLogEntry('server stopping');
  assertFields(await instance.waitForExit(), { exitCode: 0 });
});

test('responds 503 to /health while the database is silent', async context => {
  const instance = await startWithSilentDatabase(context);

  await instance.createAgent().get('/health').expect(503);
});

test('exits on SIGTERM while the database is silent', async context => {
  const instance = await startWithSilentDatabase(context);
  // The second request leaves a connection attempt pending, which blocks pool.end().
  await Promise.all([
    instance.createAgent().get('/health'),
    instance.createAgent().get('/health'),
  ]);

  instance.sendSignal('SIGTERM');

  await instance.waitForLogEntry('database pool did not close');
  assertFields(await instance.waitForExit(), { exitCode: 0 });
});
