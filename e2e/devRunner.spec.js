import { test as baseTest, expect } from '@playwright/test';
import { probePort } from '../dev/runner/loopback.mjs';
import { SEED_BINS } from '../dev/seed/bins.js';
import { HARVEST_FARM } from '../dev/seed/reference.js';
import { createEmptyDatabase } from '../server/test/support/testDatabase.js';
import { startDevelopmentProcess } from './support/developmentProcess.js';

const test = baseTest.extend({
  databaseUrl: [
    async ({}, provide) => {
      const { databaseUrl, drop } = await createEmptyDatabase();
      // Dropped first, so that `npm run dev` has to create it.
      await drop();
      await provide(databaseUrl);
      await drop();
    },
    { scope: 'worker' },
  ],
  runner: [
    async ({ databaseUrl }, provide) => {
      const runner = await startDevelopmentProcess({
        DATABASE_URL: databaseUrl,
      });
      expect(runner.exitCode, runner.output).toBeNull();
      await provide(runner);
      await runner.stop();
    },
    { scope: 'worker', auto: true },
  ],
});

// One worker, so that the tests share one runner.
test.describe.configure({ mode: 'default' });

test('serves the seeded farm through the preview port', async ({
  runner,
  request,
}) => {
  const baseUrl = `http://localhost:${runner.previewPort}`;
  const { username, password } = HARVEST_FARM.grower;
  const loginResponse = await request.post(`${baseUrl}/auth/login`, {
    data: { username, password },
  });
  const { token } = await loginResponse.json();

  const response = await request.get(`${baseUrl}/sync/changes`, {
    headers: { Authorization: `Bearer ${token}` },
  });

  expect((await response.json()).bins).toHaveLength(SEED_BINS.length);
});

for (const portName of ['metroPort', 'previewPort']) {
  for (const filePath of ['dev/certs/server.pem', '.env.example']) {
    test(`does not serve ${filePath} on ${portName}`, async ({
      runner,
      request,
    }) => {
      const response = await request.get(
        `http://localhost:${runner[portName]}/${filePath}`,
      );

      expect(response.status()).toBe(404);
    });
  }
}

test('reports a busy port in one line', async ({ runner }) => {
  const { exitCode, output } = await startDevelopmentProcess({
    API_PORT: runner.apiPort,
  });

  expect(exitCode).toBe(1);
  expect(output).toMatch(/^Port \d+ is in use: .* API_PORT .*\n$/);
});

test('reports an unreachable database in one line', async () => {
  const { exitCode, output } = await startDevelopmentProcess({
    DATABASE_URL: 'postgres:///cassis?host=/nonexistent',
  });

  expect(exitCode).toBe(1);
  expect(output).toMatch(/^Cannot reach PostgreSQL .* DATABASE_URL .*\n$/);
});

test('releases every port when npm receives SIGTERM', async ({
  databaseUrl,
}) => {
  const runner = await startDevelopmentProcess({ DATABASE_URL: databaseUrl });
  const ports = [runner.apiPort, runner.metroPort, runner.previewPort];
  expect(runner.exitCode, runner.output).toBeNull();

  await runner.stop();

  expect(await Promise.all(ports.map(probePort))).toEqual(ports);
});
