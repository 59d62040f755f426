import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { interruptPush } from '../support/farmLock.js';
import { spawnServer } from '../support/serverProcess.js';
import { signInDevice } from '../support/testDevice.js';
import { createTestFarm } from '../support/testFarm.js';
import { createEndpoint, useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function startServerProcess(context) {
  const serverProcess = spawnServer(context, server.environment.variables);
  const { port } = await serverProcess.waitForLogEntry('server listening');
  return { ...serverProcess, ...createEndpoint(server.environment, port) };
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
