import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertPayloadError } from '../support/assertions.js';
import {
  addBin,
  createBatch,
  deleteBin,
  editBatch,
  registerBin,
  submitBatch,
} from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const recordId = randomUUID();
const BUILDERS = {
  register: fields =>
    registerBin(recordId, { binTypeId: 'standard', ...fields }),
  add: fields => addBin(recordId, recordId, fields),
  create: fields => createBatch(recordId, fields),
  edit: fields => editBatch(recordId, fields),
  submit: fields => submitBatch(recordId, [recordId], fields),
};

for (const [action, field, description, value] of [
  ['register', 'notes', 'U+0000', 'a\u0000b'],
  ['register', 'notes', 'an unpaired surrogate', 'a\ud800'],
  ['register', 'notes', '201 characters', 'n'.repeat(201)],
  ['register', 'notes', 'null', null],
  ['register', 'tagA', 'lower-case hex', '04a2b91c'],
  ['register', 'tagA', '3 bytes', '04A2B9'],
  ['register', 'tagA', '11 bytes', '04'.repeat(11)],
  ['register', 'tagB', 'no value', undefined],
  ['register', 'binTypeId', 'an unknown ID', 'unknown'],
  ['add', 'batchId', 'a URN', `urn:uuid:${recordId}`],
  ['add', 'batchId', 'upper case', 'AAAAAAAA-0000-4000-8000-000000000000'],
  ['add', 'notes', 'a field of another action', 'Edited'],
  ['create', 'localNumber', 'an integer overflow', 2 ** 31],
  ['create', 'localNumber', 'a string', '1'],
  ['edit', 'updatedAt', '31 February', '2026-02-31T00:00:00.000Z'],
  ['edit', 'updatedAt', 'year 0', '0000-01-01T00:00:00.000Z'],
  ['edit', 'updatedAt', 'an offset', '2026-07-14T10:00:00.000+01:00'],
  ['edit', 'status', 'accepted', 'accepted'],
  ['edit', '__proto__', 'an object', { deleted: true }],
  ['submit', 'fruitDispatchNumber', '4 characters', 'FD-9'],
  ['submit', 'haulierName', 'only spaces', '   '],
  ['submit', 'vehicleReg', '1 character', 'V'],
  ['submit', 'binIds', 'no bins', []],
  ['submit', 'binIds', 'a repeated bin', [recordId, recordId]],
  [
    'submit',
    'binIds',
    '61 bins',
    Array.from({ length: 61 }, () => randomUUID()),
  ],
]) {
  test(`${action} refuses ${description} in ${field}`, async () => {
    const { grower } = await createTestFarm(server);

    const [result] = await grower.push([BUILDERS[action]({ [field]: value })]);

    assertPayloadError(result, `payload.${field}`);
  });
}

test('refuses kind submit on a bin', async () => {
  const { grower } = await createTestFarm(server);

  const [result] = await grower.push([
    { ...deleteBin(recordId), kind: 'submit', payload: null },
  ]);

  assertPayloadError(result, 'kind');
});

test('applies the operations around an invalid payload', async () => {
  const { grower, createRegistration } = await createTestFarm(server);

  const results = await grower.push([
    createRegistration(),
    createRegistration({ '\u0000\ud800': 1 }),
    createRegistration({ notes: 'Żółć 🫐' }),
  ]);

  assert.deepEqual(
    results.map(result => result.status),
    ['ok', 'error', 'ok'],
  );
});

test('refuses a deeply nested payload', async () => {
  const { grower } = await createTestFarm(server);
  const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);
  const text = JSON.stringify([
    BUILDERS.submit({ binIds: ['NESTED', 'NESTED'] }),
  ]).replaceAll('"NESTED"', nestedArrays);

  const { body } = await grower
    .post('/sync/ops')
    .type('json')
    .send(text)
    .expect(200);

  assertPayloadError(body[0], 'payload.binIds');
});

test('refuses arbitrary JSON as a payload', async () => {
  const { grower } = await createTestFarm(server);

  await fc.assert(
    fc.asyncProperty(fc.jsonValue({ stringUnit: 'binary' }), async payload => {
      const [result] = await grower.push([{ ...BUILDERS.add(), payload }]);

      assertPayloadError(result, 'payload');
    }),
    { numRuns: 50 },
  );
});
