import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  GROWER,
  REQUEST_MINUTE,
  atMinute,
  createFarmWithAcceptedBatch,
  createFarmWithRejectedBatch,
  createFarmWithReturnedBins,
  createFarmWithSubmittedBatch,
  createMemoryFarm,
  toTimestamp,
} from '../support/memoryFarm.js';
import {
  addBin,
  deleteBin,
  editBatch,
  reopenBatch,
  submitBatch,
} from '../support/operations.js';

function submitWithFirstDispatchNumber(farm) {
  return farm.push(
    submitBatch('batch-2', ['bin-3'], { fruitDispatchNumber: 'fd-0001' }),
  );
}

test('submits a batch and dispatches its bins', () => {
  const farm = createMemoryFarm();

  const { record } = farm.push(
    submitBatch('batch-1', ['bin-2', 'bin-1'], atMinute(10)),
  );

  assertFields(record, {
    status: 'submitted',
    binIds: ['bin-2', 'bin-1'],
    confirmedBy: GROWER.id,
    confirmedByName: GROWER.displayName,
    confirmedAt: toTimestamp(10),
  });
  assertFields(farm.getBin('bin-1'), {
    status: 'dispatched',
    batchId: 'batch-1',
  });
});

test('records when a submit was confirmed and when it was received', () => {
  const { events } = createFarmWithSubmittedBatch().getBatch('batch-1');

  assertFields(events[1], { type: 'submitted', occurredAt: toTimestamp(10) });
  assertFields(events[2], {
    type: 'received',
    occurredAt: toTimestamp(REQUEST_MINUTE),
  });
});

test('keeps the confirmed details over a later draft edit', () => {
  const { record } = createMemoryFarm().push(
    editBatch('batch-1', atMinute(15, { haulierName: 'Edited' })),
    submitBatch(
      'batch-1',
      ['bin-1'],
      atMinute(10, { haulierName: 'Confirmed' }),
    ),
  );

  assert.equal(record.haulierName, 'Confirmed');
});

test('takes a confirmed bin from a draft that scanned it later', () => {
  const farm = createMemoryFarm();

  farm.push(
    addBin('bin-1', 'batch-2', atMinute(15)),
    submitBatch('batch-1', ['bin-1'], atMinute(10)),
  );

  assert.equal(farm.getBin('bin-1').batchId, 'batch-1');
  assert.deepEqual(farm.getBatch('batch-2').binIds, []);
});

test('releases unlisted bins and records them as omitted', () => {
  const farm = createMemoryFarm();

  const { record } = farm.push(
    addBin('bin-2', 'batch-1'),
    submitBatch('batch-1', ['bin-1']),
  );

  assertFields(record, { binIds: ['bin-1'], omittedBinIds: ['bin-2'] });
  assert.equal(farm.getBin('bin-2').status, 'registered');
});

test('resets the omitted bins on each submit', () => {
  const { record } = createFarmWithRejectedBatch().push(
    addBin('bin-3', 'batch-1'),
    reopenBatch('batch-1'),
    submitBatch('batch-1', ['bin-1']),
  );

  assert.deepEqual(record.omittedBinIds, ['bin-2']);
});

test('changes nothing when a listed bin is dispatched or missing', () => {
  const farm = createFarmWithSubmittedBatch();

  const result = farm.push(
    submitBatch('batch-2', ['bin-1', 'bin-3', 'unknown']),
  );

  assertFields(result, {
    reason: 'bins_unavailable',
    binIds: ['bin-1', 'unknown'],
  });
  assertFields(result.record, { status: 'draft', binIds: [], haulierName: '' });
  assert.equal(farm.getBin('bin-3').status, 'registered');
});

test('refuses a submit that lists a deleted bin', () => {
  const result = createMemoryFarm().push(
    deleteBin('bin-1'),
    submitBatch('batch-1', ['bin-1']),
  );

  assertConflict(result, 'bins_unavailable');
});

test('refuses a submit confirmed before its bin was returned', () => {
  const result = createFarmWithReturnedBins().push(
    submitBatch('batch-2', ['bin-1'], atMinute(12)),
  );

  assertConflict(result, 'bins_unavailable');
});

test('dispatches a returned bin again', () => {
  const result = createFarmWithReturnedBins().push(
    submitBatch('batch-2', ['bin-1'], atMinute(40)),
  );

  assert.equal(result.status, 'ok');
});

test('refuses a second submit of the same batch', () => {
  const result = createFarmWithSubmittedBatch().push(
    submitBatch('batch-1', ['bin-3']),
  );

  assertConflict(result, 'batch_not_draft');
  assert.deepEqual(result.record.binIds, ['bin-1', 'bin-2']);
});

test('refuses the dispatch number of a submitted batch', () => {
  assertConflict(
    submitWithFirstDispatchNumber(createFarmWithSubmittedBatch()),
    'duplicate_dispatch_number',
  );
});

test('refuses the dispatch number of a rejected batch', () => {
  assertConflict(
    submitWithFirstDispatchNumber(createFarmWithRejectedBatch()),
    'duplicate_dispatch_number',
  );
});

test('accepts the dispatch number of an accepted batch', () => {
  assert.equal(
    submitWithFirstDispatchNumber(createFarmWithAcceptedBatch()).status,
    'ok',
  );
});

test('accepts the dispatch number of another draft', () => {
  const farm = createMemoryFarm();
  farm.push(editBatch('batch-1', { fruitDispatchNumber: 'FD-0001' }));

  assert.equal(submitWithFirstDispatchNumber(farm).status, 'ok');
});
