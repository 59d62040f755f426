import assert from 'node:assert/strict';
import { test } from 'node:test';
import { retireBin } from '../../src/sync/rules/index.js';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  atMinute,
  createFarmWithRejectedBatch,
  createFarmWithSubmittedBatch,
  createMemoryFarm,
} from '../support/memoryFarm.js';
import {
  editBatch,
  removeBin,
  reopenBatch,
  submitBatch,
} from '../support/operations.js';

function createFarmWithReopenedBatch() {
  const farm = createFarmWithRejectedBatch();
  farm.push(reopenBatch('batch-1', atMinute(25)));
  return farm;
}

test('reopens a rejected batch as a draft with its bins', () => {
  const farm = createFarmWithRejectedBatch();

  const { record } = farm.push(reopenBatch('batch-1'));

  assertFields(record, {
    status: 'draft',
    binIds: ['bin-1', 'bin-2'],
    rejectReason: null,
    confirmedAt: null,
  });
  assert.equal(record.events.at(-1).type, 'reopened');
  assert.equal(farm.getBin('bin-1').status, 'inBatch');
});

test('leaves a retired bin out of the reopened draft', () => {
  const farm = createFarmWithRejectedBatch();
  retireBin(farm.createState(), { binId: 'bin-1' });

  assert.deepEqual(farm.push(reopenBatch('batch-1')).record.binIds, ['bin-2']);
});

test('accepts the reopening of a draft without adding an event', () => {
  const result = createMemoryFarm().push(reopenBatch('batch-1'));

  assert.equal(result.status, 'ok');
  assert.equal(result.record.events.length, 1);
});

test('refuses to reopen a batch that is not rejected', () => {
  assertConflict(
    createFarmWithSubmittedBatch().push(reopenBatch('batch-1')),
    'batch_not_rejected',
  );
});

test('supersedes a reopen made before the last rejection', () => {
  assertConflict(
    createFarmWithRejectedBatch().push(reopenBatch('batch-1', atMinute(15))),
    'superseded',
  );
});

test('supersedes a submit made before the last rejection', () => {
  const result = createFarmWithReopenedBatch().push(
    submitBatch('batch-1', ['bin-1'], atMinute(15)),
  );

  assertConflict(result, 'superseded');
});

test('resubmits a reopened batch under the same dispatch number', () => {
  const result = createFarmWithReopenedBatch().push(
    submitBatch('batch-1', ['bin-1'], { fruitDispatchNumber: 'FD-0001' }),
  );

  assert.equal(result.record.status, 'submitted');
});

test('ignores an edit made before the submit of a reopened batch', () => {
  const { record } = createFarmWithReopenedBatch().push(
    editBatch('batch-1', atMinute(5, { haulierName: 'Stale' })),
  );

  assert.equal(record.haulierName, 'Marches Haulage');
});

test('supersedes a removal made before the submit of a reopened batch', () => {
  assertConflict(
    createFarmWithReopenedBatch().push(
      removeBin('bin-1', 'batch-1', atMinute(5)),
    ),
    'superseded',
  );
});
