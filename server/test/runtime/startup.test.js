import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { loadConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { assertFields } from '../support/assertions.js';
import { spawnServer } from '../support/serverProcess.js';
import { createEmptyDatabase } from '../support/testDatabase.js';
import { startTestInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();

function loadConfigWith(variables) {
  return loadConfig({ ...server.environment.variables, ...variables });
}

test('names every missing setting at once', () => {
  assert.throws(
    () => loadConfig({}),
    /DATABASE_URL.*TOKEN_SECRET.*SESSION_SECRET.*TLS_CERT_FILE.*TLS_KEY_FILE/s,
  );
});

test('uses the default of an empty setting', () => {
  assertFields(loadConfigWith({ PORT: '', PROCESSOR_TIME_ZONE: '' }), {
    port: 8443,
    processorTimeZone: 'Europe/London',
  });
});

for (const [name, value, expectedMessage] of [
  ['TOKEN_SECRET', 'short', 'must have at least 32 characters'],
  ['DATABASE_URL', 'cassis', 'must start with postgres://'],
  ['PORT', 'https', 'must be an integer from 0 to 65535'],
  ['TLS_KEY_FILE', 'missing.pem', 'cannot be read'],
  ['TLS_CERT_FILE', import.meta.filename, 'must name a PEM file'],
]) {
  test(`reports that ${name} ${expectedMessage}`, () => {
    assert.throws(
      () => loadConfigWith({ [name]: value }),
      new RegExp(`${name} ${expectedMessage}`),
    );
  });
}

for (const timeZone of ['CET', 'BST', '+01:00', 'Europe/Ledbury']) {
  test(`refuses the time zone ${timeZone}`, () => {
    assert.throws(
      () => loadConfigWith({ PROCESSOR_TIME_ZONE: timeZone }),
      /PROCESSOR_TIME_ZONE must be UTC or an Area\/City/,
    );
  });
}

for (const timeZone of ['UTC', 'America/Argentina/Salta']) {
  test(`accepts the time zone ${timeZone}`, () => {
    assertFields(loadConfigWith({ PROCESSOR_TIME_ZONE: timeZone }), {
      processorTimeZone: timeZone,
    });
  });
}

test('exits with code 1 and prints the missing setting', async context => {
  const { waitForExit } = spawnServer(context, {
    ...server.environment.variables,
    TOKEN_SECRET: '',
  });

  assert.deepEqual(await waitForExit(), {
    exitCode: 1,
    stderr: 'Invalid settings:\n  TOKEN_SECRET is required\n',
  });
});

test('refuses to start with a certificate in place of the key', async () => {
  const TLS_KEY_FILE = server.environment.variables.TLS_CERT_FILE;

  await assert.rejects(
    startTestInstance(server.environment, { TLS_KEY_FILE }),
    /TLS_KEY_FILE/,
  );
});

test('refuses to start without its database', async () => {
  const { databaseUrl, drop } = await createEmptyDatabase();
  await drop();

  await assert.rejects(
    startTestInstance(server.environment, { DATABASE_URL: databaseUrl }),
    /DATABASE_URL.*does not exist/,
  );
});

test('refuses to start with pending migrations', async context => {
  const { databaseUrl, drop } = await createEmptyDatabase();
  context.after(drop);

  await assert.rejects(
    startTestInstance(server.environment, { DATABASE_URL: databaseUrl }),
    /core-schema.*npm run migrate/,
  );
});

test('applies migrations once when two instances migrate at the same time', async context => {
  const { databaseUrl, drop } = await createEmptyDatabase();
  context.after(drop);

  const nameLists = await Promise.all([
    migrateDatabase(databaseUrl),
    migrateDatabase(databaseUrl),
  ]);

  assert.equal(nameLists.filter(names => names.length > 0).length, 1);
});

test('does not respond to plain HTTP', async () => {
  const plainUrl = server.url.replace('https:', 'http:');

  await assert.rejects(supertest(plainUrl).get('/health').then(), {
    code: 'ECONNRESET',
  });
});
