import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { changeFarmData } from '../../src/farmData/changeFarmData.js';
import { rejectBatch } from '../../src/sync/rules/index.js';
import { assertConflict } from '../support/assertions.js';
import { STAFF } from '../support/memoryFarm.js';
import {
  createBatch,
  deleteBin,
  reopenBatch,
  submitBatch,
} from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('refuses a dispatch number that an earlier request submitted', async () => {
  const farm = await createTestFarm(server);
  const [firstBin, secondBin] = await farm.registerBins(2);
  await farm.submitBins([firstBin], { fruitDispatchNumber: 'FD-0001' });
  const submission = submitBatch(randomUUID(), [secondBin.id], {
    fruitDispatchNumber: 'fd-0001',
  });

  const results = await farm.logistics.push([
    createBatch(submission.entityId),
    submission,
  ]);

  assertConflict(results[1], 'duplicate_dispatch_number');
});

test('passes a dispatch number from one batch to another within a request', async () => {
  const farm = await createTestFarm(server);
  const [bin] = await farm.registerBins(1);
  const { id: batchId, fruitDispatchNumber } = await farm.submitBins([bin]);
  await changeFarmData(
    server.pool,
    [{ farmId: farm.id, batchIds: [batchId] }],
    ([state]) => rejectBatch(state, { batchId, actor: STAFF, reason: 'Mould' }),
  );
  const submission = submitBatch(randomUUID(), [bin.id], {
    fruitDispatchNumber,
  });

  const results = await farm.grower.push([
    createBatch(submission.entityId),
    reopenBatch(batchId),
    submission,
  ]);

  assert.equal(results[2].status, 'ok');
});

test('passes the tags of a deleted bin to a new bin within a request', async () => {
  const farm = await createTestFarm(server);
  const [{ id, tagA, tagB }] = await farm.registerBins(1);

  const results = await farm.grower.push([
    deleteBin(id),
    farm.createRegistration({ tagA, tagB }),
  ]);

  assert.equal(results[1].status, 'ok');
});
