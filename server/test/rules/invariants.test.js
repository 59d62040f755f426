import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  acceptBatch,
  applyOperations,
  rejectBatch,
  retireBin,
  returnBins,
} from '../../src/sync/rules/index.js';
import {
  GROWER,
  STAFF,
  atMinute,
  createMemoryFarm,
} from '../support/memoryFarm.js';
import {
  addBin,
  deleteBatch,
  deleteBin,
  removeBin,
  reopenBatch,
  submitBatch,
} from '../support/operations.js';

const BIN_IDS = ['bin-1', 'bin-2', 'bin-3'];
const BATCH_IDS = ['batch-1', 'batch-2'];

function asGrower(createOperation) {
  return (state, step) =>
    applyOperations(
      state,
      [createOperation(step, atMinute(step.minute))],
      GROWER,
    );
}

const stepList = fc.array(
  fc.record({
    apply: fc.constantFrom(
      asGrower(({ binId, batchId }, fields) => addBin(binId, batchId, fields)),
      asGrower(({ binId, batchId }, fields) =>
        removeBin(binId, batchId, fields),
      ),
      asGrower(({ binId }, fields) => deleteBin(binId, fields)),
      asGrower(({ batchId }, fields) => deleteBatch(batchId, fields)),
      asGrower(({ batchId, binIds }, fields) =>
        submitBatch(batchId, binIds, fields),
      ),
      asGrower(({ batchId }, fields) => reopenBatch(batchId, fields)),
      acceptBatch,
      rejectBatch,
      returnBins,
      retireBin,
    ),
    binId: fc.constantFrom(...BIN_IDS),
    binIds: fc.subarray(BIN_IDS, { minLength: 1 }),
    batchId: fc.constantFrom(...BATCH_IDS),
    minute: fc.nat(60),
    actor: fc.constant(STAFF),
    reason: fc.constant('Mould'),
  }),
  { maxLength: 40, size: 'max' },
);

/** Runs random steps, passing `verify` the states before and after each one. */
function checkEachStep(verify) {
  fc.assert(
    fc.property(stepList, steps => {
      const farm = createMemoryFarm();
      steps.forEach((step, index) => {
        const state = farm.createState(index + 1);
        const previous = structuredClone({
          bins: state.bins,
          batches: state.batches,
        });
        step.apply(state, step);
        verify(state, previous);
      });
    }),
  );
}

function getExpectedBinStatus(batch) {
  if (!batch) {
    return 'registered';
  }
  return batch.status === 'draft' ? 'inBatch' : 'dispatched';
}

test('the status of a bin always follows from its batch', () => {
  checkEachStep(({ bins, batches }) => {
    for (const bin of bins.values()) {
      assert.equal(bin.status, getExpectedBinStatus(batches.get(bin.batchId)));
    }
  });
});

test('a draft always lists exactly the bins that refer to it', () => {
  checkEachStep(({ bins, batches }) => {
    const drafts = [...batches.values()].filter(
      ({ status }) => status === 'draft',
    );
    for (const draft of drafts) {
      const expectedBinIds = BIN_IDS.filter(
        binId => bins.get(binId).batchId === draft.id,
      );
      assert.deepEqual(draft.binIds.toSorted(), expectedBinIds);
    }
  });
});

for (const kind of ['bins', 'batches']) {
  test(`${kind} never change without a new changedAt`, () => {
    checkEachStep((state, previous) => {
      const unmarkedRecords = [...state[kind].values()].filter(
        ({ changedAt }) => changedAt !== state.changedAt,
      );
      for (const record of unmarkedRecords) {
        assert.deepEqual(record, previous[kind].get(record.id));
      }
    });
  });
}
