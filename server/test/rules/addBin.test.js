import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  atMinute,
  createFarmWithReturnedBins,
  createFarmWithSubmittedBatch,
  createMemoryFarm,
  toTimestamp,
} from '../support/memoryFarm.js';
import { addBin, removeBin } from '../support/operations.js';

test('adds a bin to a draft', () => {
  const farm = createMemoryFarm();

  const { record } = farm.push(addBin('bin-1', 'batch-1', atMinute(5)));

  assertFields(record, {
    status: 'inBatch',
    batchId: 'batch-1',
    addedToBatchAt: toTimestamp(5),
  });
  assert.deepEqual(farm.getBatch('batch-1').binIds, ['bin-1']);
});

test('keeps the scans of two devices into one draft', () => {
  const farm = createMemoryFarm();

  farm.push(addBin('bin-1', 'batch-1', atMinute(9)));
  farm.push(addBin('bin-2', 'batch-1', atMinute(5)));

  assert.deepEqual(farm.getBatch('batch-1').binIds, ['bin-1', 'bin-2']);
});

test('moves a bin between drafts', () => {
  const farm = createMemoryFarm();

  farm.push(
    addBin('bin-1', 'batch-1', atMinute(5)),
    addBin('bin-1', 'batch-2', atMinute(6)),
  );

  assert.deepEqual(farm.getBatch('batch-1').binIds, []);
  assert.deepEqual(farm.getBatch('batch-2').binIds, ['bin-1']);
});

test('lists a bin once when an earlier scan into the same draft arrives', () => {
  const farm = createMemoryFarm();

  const result = farm.push(
    addBin('bin-1', 'batch-1', atMinute(9)),
    addBin('bin-1', 'batch-1', atMinute(5)),
  );

  assert.equal(result.status, 'ok');
  assert.deepEqual(farm.getBatch('batch-1').binIds, ['bin-1']);
});

test('supersedes an add by a later scan into another draft', () => {
  const result = createMemoryFarm().push(
    addBin('bin-1', 'batch-2', atMinute(9)),
    addBin('bin-1', 'batch-1', atMinute(5)),
  );

  assertConflict(result, 'superseded');
  assert.equal(result.record.batchId, 'batch-2');
});

test('supersedes an add by a later removal from the same draft', () => {
  const result = createMemoryFarm().push(
    removeBin('bin-1', 'batch-1', atMinute(9)),
    addBin('bin-1', 'batch-1', atMinute(5)),
  );

  assertConflict(result, 'superseded');
});

test('applies an add when a later scan into another draft was undone', () => {
  const result = createMemoryFarm().push(
    addBin('bin-1', 'batch-2', atMinute(8)),
    removeBin('bin-1', 'batch-2', atMinute(9)),
    addBin('bin-1', 'batch-1', atMinute(5)),
  );

  assert.equal(result.record.batchId, 'batch-1');
});

test('supersedes an add made before the bin was returned', () => {
  const result = createFarmWithReturnedBins().push(
    addBin('bin-1', 'batch-2', atMinute(25)),
  );

  assertConflict(result, 'superseded');
});

test('refuses to add a dispatched bin to a draft', () => {
  const result = createFarmWithSubmittedBatch().push(
    addBin('bin-1', 'batch-2'),
  );

  assertConflict(result, 'bin_not_registered');
});

test('accepts an add to a submitted batch that lists the bin', () => {
  const result = createFarmWithSubmittedBatch().push(
    addBin('bin-1', 'batch-1'),
  );

  assert.equal(result.status, 'ok');
});

test('accepts a delayed add for a completed trip without moving the bin', () => {
  const result = createFarmWithReturnedBins().push(
    addBin('bin-1', 'batch-1', atMinute(5)),
  );

  assert.equal(result.status, 'ok');
  assert.equal(result.record.status, 'registered');
});

test('refuses a scan of a returned bin into the batch of its previous trip', () => {
  const result = createFarmWithReturnedBins().push(
    addBin('bin-1', 'batch-1', atMinute(40)),
  );

  assertConflict(result, 'batch_not_draft');
});

test('records a bin as omitted, once, when its add follows the submit', () => {
  const farm = createFarmWithSubmittedBatch();

  const result = farm.push(
    addBin('bin-3', 'batch-1'),
    addBin('bin-3', 'batch-1'),
  );

  assertConflict(result, 'batch_not_draft');
  assertFields(farm.getBatch('batch-1'), {
    binIds: ['bin-1', 'bin-2'],
    omittedBinIds: ['bin-3'],
  });
});

test('leaves a bin in the draft of its latest scan in any arrival order', () => {
  const scan = fc.record({
    minute: fc.nat(100),
    batchId: fc.constantFrom('batch-1', 'batch-2'),
  });
  const scanList = fc.uniqueArray(scan, {
    minLength: 1,
    selector: ({ minute }) => minute,
  });

  fc.assert(
    fc.property(scanList, scans => {
      const [latestScan] = scans.toSorted(
        (left, right) => right.minute - left.minute,
      );

      const { record } = createMemoryFarm().push(
        ...scans.map(({ minute, batchId }) =>
          addBin('bin-1', batchId, atMinute(minute)),
        ),
      );

      assert.equal(record.batchId, latestScan.batchId);
    }),
  );
});
