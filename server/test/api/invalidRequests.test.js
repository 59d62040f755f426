import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertFields, assertMatchesSchema } from '../support/assertions.js';
import { createBatch } from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const operation = createBatch(randomUUID());
const GZIP = { 'Content-Encoding': 'gzip' };

function serializeWith(fields) {
  return JSON.stringify([{ ...operation, ...fields }]);
}

async function postRawBody(body, headers = {}) {
  const { grower } = await createTestFarm(server);
  return grower
    .post('/sync/ops')
    .type('json')
    .set(headers)
    .serialize(bytes => bytes)
    .send(body);
}

test('accepts a gzipped body', async () => {
  const { body } = await postRawBody(gzipSync(serializeWith({})), GZIP);

  assertFields(body[0], { id: operation.id, status: 'ok' });
});

test('accepts an empty list of operations', async () => {
  assertFields(await postRawBody('[]'), { status: 200, body: [] });
});

for (const [description, expectedStatus, expectedMessage, body, headers] of [
  ['no body', 400, /body/, undefined],
  ['malformed JSON', 400, /JSON/, '[{"id":'],
  ['an object', 400, /must be array/, '{}'],
  ['a null operation', 400, /body\/0/, '[null]'],
  ['an unknown kind', 400, /0\/kind/, serializeWith({ kind: 'merge' })],
  ['a missing payload', 400, /payload/, serializeWith({ payload: undefined })],
  [
    'a URN as id',
    400,
    /0\/id/,
    serializeWith({ id: `urn:uuid:${operation.id}` }),
  ],
  [
    'an upper-case entityId',
    400,
    /0\/entityId/,
    serializeWith({ entityId: 'AAAAAAAA-0000-4000-8000-000000000000' }),
  ],
  [
    '31 February as createdAt',
    400,
    /0\/createdAt/,
    serializeWith({ createdAt: '2026-02-31T00:00:00.000Z' }),
  ],
  [
    '501 operations',
    400,
    /500 items/,
    JSON.stringify(Array(501).fill(operation)),
  ],
  ['corrupt gzip', 400, /Content-Encoding/, '[]', GZIP],
  [
    'truncated gzip',
    400,
    /Content-Encoding/,
    gzipSync(serializeWith({})).subarray(0, 40),
    GZIP,
  ],
  ['more than 2 MB', 413, /2097152 bytes/, ' '.repeat(2 ** 21 + 1)],
  [
    'a gzip bomb',
    413,
    /2097152 bytes/,
    gzipSync(Buffer.alloc(2 ** 25, ' ')),
    GZIP,
  ],
  [
    'plain text',
    415,
    /application\/json/,
    '[]',
    { 'Content-Type': 'text/plain' },
  ],
  ['an unknown encoding', 415, /gzip/, '[]', { 'Content-Encoding': 'rot13' }],
]) {
  test(`responds ${expectedStatus} to ${description}`, async () => {
    const response = await postRawBody(body, headers);

    assert.equal(response.status, expectedStatus);
    assert.match(response.body.message, expectedMessage);
  });
}

for (const since of [
  '',
  'yesterday',
  '%00',
  '%E0%A4%A',
  '2026-02-31T00:00:00.000Z',
  'a&since=b',
]) {
  test(`responds 400 to since=${since}`, async () => {
    const { grower } = await createTestFarm(server);

    const { body } = await grower
      .get(`/sync/changes?since=${since}`)
      .expect(400);

    assert.match(body.message, /since/);
  });
}

for (const [path, expectedStatus] of [
  ['/', 404],
  ['/auth/signup', 404],
  ['/%E0%A4%A', 404],
  ['/sync/ops', 405],
  ['/SYNC/changes/?since=yesterday', 400],
]) {
  test(`responds ${expectedStatus} to GET ${path}`, async () => {
    const { grower } = await createTestFarm(server);

    const { body } = await grower.get(path).expect(expectedStatus);

    assertMatchesSchema('Error', body);
  });
}
