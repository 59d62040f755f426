import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  replaceTag,
  retireBin,
  transferBin,
} from '../../src/sync/rules/index.js';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  STAFF,
  createEmptyMemoryFarm,
  createFarmWithReturnedBins,
  createFarmWithSubmittedBatch,
  createMemoryFarm,
  toTimestamp,
} from '../support/memoryFarm.js';
import { addBin, deleteBin, editBin } from '../support/operations.js';

function transferFirstBin(sourceFarm) {
  const sourceState = sourceFarm.createState();
  const { registeredTagIds } = sourceState;
  const targetFarm = createEmptyMemoryFarm({
    farmId: 'farm-2',
    registeredTagIds,
  });
  transferBin(sourceState, targetFarm.createState(50), {
    binId: 'bin-1',
    newBinId: 'bin-9',
    actor: STAFF,
  });
  return targetFarm.getBin('bin-9');
}

function replaceFirstTag(farm, tagId) {
  return replaceTag(farm.createState(), {
    binId: 'bin-1',
    position: 'tagA',
    tagId,
  });
}

test('takes a retired bin out of its draft', () => {
  const farm = createMemoryFarm();
  farm.push(addBin('bin-1', 'batch-1'));

  retireBin(farm.createState(), { binId: 'bin-1' });

  assertFields(farm.getBin('bin-1'), { deleted: true, batchId: null });
  assert.deepEqual(farm.getBatch('batch-1').binIds, []);
});

test('keeps a retired bin in the list of a submitted batch', () => {
  const farm = createFarmWithSubmittedBatch();

  retireBin(farm.createState(), { binId: 'bin-1' });

  assert.deepEqual(farm.getBatch('batch-1').binIds, ['bin-1', 'bin-2']);
});

test('transfers a bin with its code, type and tags', () => {
  const farm = createFarmWithReturnedBins();
  const { code, binTypeId, tagA, tagB } = farm.getBin('bin-1');

  const newBin = transferFirstBin(farm);

  assertFields(newBin, {
    farmId: 'farm-2',
    status: 'registered',
    code,
    binTypeId,
    tagA,
    tagB,
  });
  assert.equal(farm.getBin('bin-1').deleted, true);
});

test('does not transfer notes, people or times', () => {
  const farm = createMemoryFarm();
  farm.push(editBin('bin-1', { notes: 'Top Field' }));

  assertFields(transferFirstBin(farm), {
    notes: '',
    createdBy: STAFF.id,
    createdByName: STAFF.displayName,
    createdAt: toTimestamp(50),
  });
});

test('does not transfer a deleted bin', () => {
  const farm = createMemoryFarm();
  farm.push(deleteBin('bin-1'));

  assert.equal(transferFirstBin(farm), undefined);
});

test('replaces a tag and frees the old tag ID', () => {
  const farm = createMemoryFarm();
  const oldTagId = farm.getBin('bin-1').tagA;

  replaceFirstTag(farm, '04AABBCC');

  assert.equal(farm.getBin('bin-1').tagA, '04AABBCC');
  assert.equal(farm.createState().registeredTagIds.has(oldTagId), false);
});

test('refuses a replacement tag that is in use', () => {
  const farm = createMemoryFarm();

  assertConflict(
    replaceFirstTag(farm, farm.getBin('bin-1').tagB),
    'duplicate_tag',
  );
});
