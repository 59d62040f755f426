import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createLogger } from '../../src/logger.js';
import { assertFields } from '../support/assertions.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function assertNotLogged(secret) {
  assert.deepEqual(
    server.logLines.filter(line => line.includes(secret)),
    [],
  );
}

test('logs the method, path and status of a request', async () => {
  await server.createAgent().get('/sync/changes?since=yesterday');

  const { req, res } = JSON.parse(server.logLines.at(-1));

  assert.deepEqual(
    [req.method, req.path, res.statusCode],
    ['GET', '/sync/changes', 401],
  );
});

test('does not log a password, token or cookie', async () => {
  const { grower } = await createTestFarm(server);
  const sessionId = randomUUID();

  await grower
    .get('/sync/reference')
    .set('Cookie', `session=${sessionId}`)
    .expect(200);

  [grower.password, grower.token, sessionId].forEach(assertNotLogged);
});

test('neither logs nor echoes a password in malformed JSON', async () => {
  const { text } = await server
    .createAgent()
    .post('/auth/login')
    .type('json')
    .send('{"password":hunter2}')
    .expect(400);

  assert.doesNotMatch(text, /hunter2/);
  assertNotLogged('hunter2');
});

test('does not log the row values attached to a database error', () => {
  const logLines = [];
  const logger = createLogger(server.config, {
    write: line => logLines.push(line),
  });

  logger.error({
    err: Object.assign(new Error('insert failed'), { detail: 'password_hash' }),
  });

  assertFields(JSON.parse(logLines[0]).err, {
    message: 'insert failed',
    detail: undefined,
  });
});
