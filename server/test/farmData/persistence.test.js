import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { changeFarmData } from '../../src/farmData/changeFarmData.js';
import {
  acceptBatch,
  applyOperations,
  createFarmState,
  getOperationScope,
  rejectBatch,
  returnBins,
} from '../../src/sync/rules/index.js';
import { STAFF, atMinute } from '../support/memoryFarm.js';
import * as syncOps from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const BIN_IDS = Array.from({ length: 3 }, () => randomUUID());
const BATCH_IDS = Array.from({ length: 3 }, () => randomUUID());

const operation = fc
  .record({
    binId: fc.constantFrom(...BIN_IDS),
    batchId: fc.constantFrom(...BATCH_IDS),
    fruitDispatchNumber: fc.constantFrom('fd-0001', 'FD-0002'),
    fields: fc.option(fc.nat(60).map(atMinute), { freq: 2 }),
  })
  .chain(({ binId, batchId, fruitDispatchNumber, fields }) =>
    fc.constantFrom(
      syncOps.addBin(binId, batchId, fields),
      syncOps.removeBin(binId, batchId, fields),
      syncOps.editBin(binId, { ...fields, notes: fruitDispatchNumber }),
      syncOps.deleteBin(binId, fields),
      syncOps.createBatch(randomUUID(), fields),
      syncOps.editBatch(batchId, { ...fields, fruitDispatchNumber }),
      syncOps.deleteBatch(batchId, fields),
      syncOps.submitBatch(batchId, [binId], { ...fields, fruitDispatchNumber }),
      syncOps.reopenBatch(batchId, fields),
    ),
  );

const pushStep = fc.array(operation, { maxLength: 4 }).map(operations => ({
  scope: getOperationScope(undefined, operations),
  apply: (state, user) => applyOperations(state, operations, user),
}));

const staffStep = fc
  .tuple(
    fc.constantFrom(acceptBatch, rejectBatch, returnBins),
    fc.constantFrom(...BATCH_IDS),
  )
  .map(([applyRule, batchId]) => ({
    scope: { batchIds: [batchId] },
    apply: state =>
      applyRule(state, { batchId, actor: STAFF, reason: 'Mould' }),
  }));

/** Creates a farm in PostgreSQL and returns a state that holds all its records. */
async function createMirroredFarm() {
  const { id, binType, grower } = await createTestFarm(server);
  const operations = [
    ...BIN_IDS.map(binId =>
      syncOps.registerBin(binId, { binTypeId: binType.id }),
    ),
    ...BATCH_IDS.map(batchId => syncOps.createBatch(batchId)),
  ];
  return changeFarmData(
    server.pool,
    [getOperationScope(id, operations)],
    ([state]) => {
      applyOperations(state, operations, grower.user);
      return { memoryState: state, user: grower.user };
    },
  );
}

test('the rules change the same records on a loaded scope as on the whole farm', async () => {
  const stepList = fc.array(fc.oneof(pushStep, staffStep), { minLength: 30 });

  await fc.assert(
    fc.asyncProperty(stepList, async steps => {
      const { memoryState, user } = await createMirroredFarm();
      for (const { scope, apply } of steps) {
        await changeFarmData(
          server.pool,
          [{ ...scope, farmId: user.farmId }],
          ([state]) => {
            const { changedAt, now } = state;
            const expectedState = createFarmState({
              ...memoryState,
              changedAt,
              now,
            });

            assert.deepEqual(apply(state, user), apply(expectedState, user));
            assert.deepEqual(state.changes, expectedState.changes);
          },
        );
      }
    }),
    { numRuns: 10, endOnFailure: true },
  );
});
