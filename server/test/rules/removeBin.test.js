import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  atMinute,
  createFarmWithSubmittedBatch,
  createMemoryFarm,
} from '../support/memoryFarm.js';
import { addBin, removeBin } from '../support/operations.js';

function createFarmWithLoadedDraft() {
  const farm = createMemoryFarm();
  farm.push(addBin('bin-1', 'batch-1', atMinute(5)));
  return farm;
}

test('removes a bin from a draft', () => {
  const farm = createFarmWithLoadedDraft();

  const { record } = farm.push(removeBin('bin-1', 'batch-1'));

  assertFields(record, {
    status: 'registered',
    batchId: null,
    addedToBatchAt: null,
  });
  assert.deepEqual(farm.getBatch('batch-1').binIds, []);
});

test('supersedes a removal by a later repeated scan into the same draft', () => {
  const result = createFarmWithLoadedDraft().push(
    addBin('bin-1', 'batch-1', atMinute(9)),
    removeBin('bin-1', 'batch-1', atMinute(7)),
  );

  assertConflict(result, 'superseded');
});

test('keeps a moved bin in its new draft when the removal arrives second', () => {
  const result = createFarmWithLoadedDraft().push(
    addBin('bin-1', 'batch-2', atMinute(6)),
    removeBin('bin-1', 'batch-1', atMinute(7)),
  );

  assert.equal(result.status, 'ok');
  assert.equal(result.record.batchId, 'batch-2');
});

test('keeps a moved bin in its new draft when the removal arrives first', () => {
  const { record } = createFarmWithLoadedDraft().push(
    removeBin('bin-1', 'batch-1', atMinute(7)),
    addBin('bin-1', 'batch-2', atMinute(6)),
  );

  assert.equal(record.batchId, 'batch-2');
});

test('refuses to remove a bin from a submitted batch', () => {
  const result = createFarmWithSubmittedBatch().push(
    removeBin('bin-1', 'batch-1'),
  );

  assertConflict(result, 'batch_not_draft');
});
