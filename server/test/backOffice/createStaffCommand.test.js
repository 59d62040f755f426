import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { useTestServer } from '../support/testServer.js';
import { createOfficeClient, createTestStaff } from './officeClient.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../src/backOffice/commands/createStaff.js', import.meta.url),
);

const server = useTestServer();

function runCreateStaff(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    [COMMAND_PATH, ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    },
  );
}

test('prints a password that signs in', async () => {
  const { stdout } = await runCreateStaff(
    '--username',
    'priya.nair',
    '--name',
    'Priya Nair',
  );
  const [, password] = /Password: (\S+)/.exec(stdout);

  const page = await createOfficeClient(server).submit('/sign-in', {
    username: 'priya.nair',
    password,
  });

  assert.equal(page.title, 'Intake');
});

test('fails when the username is taken', async () => {
  const { username } = await createTestStaff(server);

  await assert.rejects(
    runCreateStaff('--username', username, '--name', 'Sam Okafor'),
    {
      code: 1,
      stderr: /Another staff account has this username/,
    },
  );
});

test('prints its usage when an option is missing', async () => {
  await assert.rejects(runCreateStaff(), { code: 1, stderr: /Usage:/ });
});
