import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  GROWER,
  atMinute,
  createFarmWithSubmittedBatch,
  createMemoryFarm,
  toTimestamp,
} from '../support/memoryFarm.js';
import {
  addBin,
  createBatch,
  deleteBatch,
  editBatch,
  submitBatch,
} from '../support/operations.js';

test('creates an empty draft with the requested local number', () => {
  const { record } = createMemoryFarm().push(
    createBatch('batch-3', atMinute(5, { localNumber: 7 })),
  );

  assertFields(record, {
    localNumber: 7,
    status: 'draft',
    haulierName: '',
    binIds: [],
    events: [
      {
        type: 'created',
        occurredAt: toTimestamp(5),
        actorName: GROWER.displayName,
        reason: null,
      },
    ],
  });
});

test('replaces a local number that is taken, even by a deleted draft', () => {
  const { record } = createMemoryFarm().push(
    deleteBatch('batch-1'),
    createBatch('batch-3', { localNumber: 1 }),
  );

  assert.equal(record.localNumber, 3);
});

test('leaves a batch unchanged when its creation is repeated', () => {
  const result = createFarmWithSubmittedBatch().push(createBatch('batch-1'));

  assert.equal(result.status, 'ok');
  assertFields(result.record, { localNumber: 1, status: 'submitted' });
});

test('keeps the latest edit of each batch field', () => {
  const result = createMemoryFarm().push(
    editBatch('batch-1', atMinute(9, { haulierName: 'Later' })),
    editBatch(
      'batch-1',
      atMinute(5, { haulierName: 'Earlier', driverName: 'Owen' }),
    ),
  );

  assert.equal(result.status, 'ok');
  assertFields(result.record, { haulierName: 'Later', driverName: 'Owen' });
});

test('trims and upper-cases the dispatch number and vehicle registration', () => {
  const { record } = createMemoryFarm().push(
    editBatch('batch-1', {
      fruitDispatchNumber: ' fd-9',
      vehicleReg: 'vx24 klm ',
    }),
  );

  assertFields(record, { fruitDispatchNumber: 'FD-9', vehicleReg: 'VX24 KLM' });
});

test('refuses to edit a submitted batch', () => {
  const result = createFarmWithSubmittedBatch().push(
    editBatch('batch-1', { notes: 'Late' }),
  );

  assertConflict(result, 'batch_not_draft');
});

test('refuses to delete a submitted batch', () => {
  assertConflict(
    createFarmWithSubmittedBatch().push(deleteBatch('batch-1')),
    'batch_not_draft',
  );
});

test('refuses to delete a draft that contains bins', () => {
  const result = createMemoryFarm().push(
    addBin('bin-1', 'batch-1'),
    deleteBatch('batch-1'),
  );

  assertConflict(result, 'batch_not_empty');
});

test('accepts the deletion of a deleted draft', () => {
  const result = createMemoryFarm().push(
    deleteBatch('batch-1'),
    deleteBatch('batch-1'),
  );

  assert.equal(result.status, 'ok');
  assert.equal(result.record.deleted, true);
});

const deletion = deleteBatch('batch-1', atMinute(5));
const earlierEdit = editBatch('batch-1', atMinute(4, { notes: 'Top Field' }));
const laterEdit = editBatch('batch-1', atMinute(6, { notes: 'Top Field' }));

for (const [title, operations, expectedDeleted] of [
  ['deletes a draft that was edited earlier', [earlierEdit, deletion], true],
  [
    'keeps a draft deleted when an earlier edit arrives',
    [deletion, earlierEdit],
    true,
  ],
  [
    'keeps a draft that was edited after its deletion',
    [laterEdit, deletion],
    false,
  ],
  ['restores a deleted draft on a later edit', [deletion, laterEdit], false],
  [
    'restores a deleted draft on an earlier add',
    [deletion, addBin('bin-1', 'batch-1', atMinute(4))],
    false,
  ],
  [
    'restores a deleted draft on an earlier submit',
    [deletion, submitBatch('batch-1', ['bin-1'], atMinute(4))],
    false,
  ],
  [
    'restores a deleted draft on a refused submit',
    [deletion, submitBatch('batch-1', ['unknown'])],
    false,
  ],
]) {
  test(title, () => {
    const farm = createMemoryFarm();

    farm.push(...operations);

    assert.equal(farm.getBatch('batch-1').deleted, expectedDeleted);
  });
}
