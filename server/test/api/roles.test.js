import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import * as syncOps from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const recordId = randomUUID();
const OPERATIONS = {
  registerBin: syncOps.registerBin(recordId, { binTypeId: 'unknown' }),
  editBin: syncOps.editBin(recordId, { notes: 'Cracked' }),
  addBin: syncOps.addBin(recordId, recordId),
  removeBin: syncOps.removeBin(recordId, recordId),
  deleteBin: syncOps.deleteBin(recordId),
  createBatch: syncOps.createBatch(recordId),
  editBatch: syncOps.editBatch(recordId, { notes: 'Top Field' }),
  deleteBatch: syncOps.deleteBatch(recordId),
  submitBatch: syncOps.submitBatch(recordId, [recordId]),
  reopenBatch: syncOps.reopenBatch(recordId),
};

for (const [role, expectedActions] of Object.entries({
  grower: [],
  logistics: ['editBin', 'deleteBin', 'deleteBatch'],
  harvester: [
    'editBin',
    'deleteBin',
    'deleteBatch',
    'submitBatch',
    'reopenBatch',
  ],
})) {
  test(`forbids ${role} exactly [${expectedActions}]`, async () => {
    const farm = await createTestFarm(server);

    const results = await farm[role].push(Object.values(OPERATIONS));

    const forbiddenActions = Object.keys(OPERATIONS).filter(
      (action, index) => results[index].reason === 'forbidden',
    );
    assert.deepEqual(forbiddenActions, expectedActions);
  });
}

test('does not let a harvester edit a bin by registering it again', async () => {
  const farm = await createTestFarm(server);
  const [{ id, binTypeId, tagA, tagB }] = await farm.registerBins(1);

  const [{ record }] = await farm.harvester.push([
    syncOps.registerBin(id, { binTypeId, tagA, tagB, notes: 'Edited' }),
  ]);

  assert.equal(record.notes, '');
});

test('takes the farm and the author from the token', async () => {
  const farm = await createTestFarm(server);
  const operation = {
    ...farm.createRegistration(),
    farmId: randomUUID(),
    user: farm.grower.user,
  };

  const [{ record }] = await farm.harvester.push([operation]);

  assertFields(record, { farmId: farm.id, createdBy: farm.harvester.user.id });
});
