import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyOperations } from '../../src/sync/rules/index.js';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  GROWER,
  REQUEST_MINUTE,
  atMinute,
  createMemoryFarm,
  toTimestamp,
} from '../support/memoryFarm.js';
import {
  addBin,
  deleteBin,
  editBatch,
  editBin,
  registerBin,
  removeBin,
  submitBatch,
} from '../support/operations.js';

test('dates a future operation at the time of the request', () => {
  const { record } = createMemoryFarm().push(
    editBin('bin-1', atMinute(REQUEST_MINUTE + 1, { notes: 'Cracked' })),
  );

  assert.equal(record.updatedAt, toTimestamp(REQUEST_MINUTE));
});

test('applies operations clamped to the same time in request order', () => {
  const { record } = createMemoryFarm().push(
    addBin('bin-1', 'batch-1', atMinute(REQUEST_MINUTE + 1)),
    removeBin('bin-1', 'batch-1', atMinute(REQUEST_MINUTE + 2)),
    addBin('bin-1', 'batch-1', atMinute(REQUEST_MINUTE + 3)),
    editBatch('batch-1', atMinute(REQUEST_MINUTE + 4, { notes: 'first' })),
    editBatch('batch-1', atMinute(REQUEST_MINUTE + 5, { notes: 'second' })),
  );

  assertFields(record, { binIds: ['bin-1'], notes: 'second' });
});

test('returns each record as it is after the whole request', () => {
  const operations = [
    addBin('bin-1', 'batch-1'),
    submitBatch('batch-1', ['bin-1']),
  ];

  const [addResult] = applyOperations(
    createMemoryFarm().createState(),
    operations,
    GROWER,
  );

  assert.equal(addResult.record.status, 'dispatched');
});

for (const [action, operation] of Object.entries({
  edit: editBin('bin-1', { notes: 'Cracked' }),
  add: addBin('bin-1', 'batch-1'),
  remove: removeBin('bin-1', 'batch-1'),
  register: registerBin('bin-1', { binTypeId: 'standard' }),
})) {
  test(`refuses to ${action} a deleted bin`, () => {
    assertConflict(
      createMemoryFarm().push(deleteBin('bin-1'), operation),
      'bin_not_found',
    );
  });
}
