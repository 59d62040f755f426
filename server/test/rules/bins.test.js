import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertConflict,
  assertFields,
  assertPayloadError,
} from '../support/assertions.js';
import {
  GROWER,
  atMinute,
  createEmptyMemoryFarm,
  createFarmWithSubmittedBatch,
  createMemoryFarm,
  toTimestamp,
} from '../support/memoryFarm.js';
import {
  addBin,
  createTagId,
  deleteBin,
  editBin,
  registerBin,
} from '../support/operations.js';

function registerStandardBin(binId, fields) {
  return registerBin(binId, { binTypeId: 'standard', ...fields });
}

test('registers a bin with the next code and its author', () => {
  const result = createMemoryFarm().push(
    registerStandardBin('bin-4', atMinute(5)),
  );

  assertFields(result, { status: 'ok', code: 'B-000004' });
  assertFields(result.record, {
    code: 'B-000004',
    status: 'registered',
    createdBy: GROWER.id,
    createdByName: GROWER.displayName,
    createdAt: toTimestamp(5),
  });
});

test('does not truncate a code longer than six digits', () => {
  const farm = createEmptyMemoryFarm({ allocateBinNumber: () => 1234567 });

  assert.equal(farm.push(registerStandardBin('bin-1')).code, 'B-1234567');
});

test('registers a bin of a deactivated type', () => {
  const result = createMemoryFarm().push(
    registerBin('bin-4', { binTypeId: 'wooden' }),
  );

  assert.equal(result.status, 'ok');
});

test('refuses to register a bin of an unknown type', () => {
  const result = createMemoryFarm().push(
    registerBin('bin-4', { binTypeId: 'unknown' }),
  );

  assertPayloadError(result, 'binTypeId');
});

test('refuses two equal tags', () => {
  const tagId = createTagId();

  const result = createMemoryFarm().push(
    registerStandardBin('bin-4', { tagA: tagId, tagB: tagId }),
  );

  assertPayloadError(result, 'tagB');
});

test('refuses a tag that another bin holds in the other position', () => {
  const farm = createMemoryFarm();

  const result = farm.push(
    registerStandardBin('bin-4', { tagB: farm.getBin('bin-1').tagA }),
  );

  assertConflict(result, 'duplicate_tag');
  assert.equal(result.record, null);
});

test('keeps the code when a registration is repeated under a new operation ID', () => {
  const farm = createMemoryFarm();
  const { tagA, tagB, code } = farm.getBin('bin-1');

  const result = farm.push(registerStandardBin('bin-1', { tagA, tagB }));

  assertFields(result, { status: 'ok', code });
});

test('refuses to change the tags of a bin by registering it again', () => {
  assertPayloadError(
    createMemoryFarm().push(registerStandardBin('bin-1')),
    'tagA',
  );
});

test('keeps the latest edit of each bin field', () => {
  const result = createMemoryFarm().push(
    editBin('bin-1', atMinute(9, { notes: 'later' })),
    editBin('bin-1', atMinute(5, { notes: 'earlier', binTypeId: 'wooden' })),
  );

  assert.equal(result.status, 'ok');
  assertFields(result.record, {
    notes: 'later',
    binTypeId: 'wooden',
    updatedAt: toTimestamp(9),
  });
});

test('edits a bin that has since joined a draft', () => {
  const result = createMemoryFarm().push(
    addBin('bin-1', 'batch-1'),
    editBin('bin-1', { notes: 'Cracked' }),
  );

  assert.equal(result.record.notes, 'Cracked');
});

test('refuses to change a bin to an unknown type', () => {
  const result = createMemoryFarm().push(
    editBin('bin-1', { binTypeId: 'unknown' }),
  );

  assertPayloadError(result, 'binTypeId');
});

test('refuses to edit a dispatched bin', () => {
  const result = createFarmWithSubmittedBatch().push(
    editBin('bin-1', { notes: 'Cracked' }),
  );

  assertConflict(result, 'bin_not_registered');
});

test('frees the tags of a deleted bin but not its code', () => {
  const farm = createMemoryFarm();
  const { tagA, tagB } = farm.getBin('bin-1');

  const result = farm.push(
    deleteBin('bin-1'),
    registerStandardBin('bin-4', { tagA, tagB }),
  );

  assertFields(result, { status: 'ok', code: 'B-000004' });
});

test('accepts the deletion of a deleted bin', () => {
  const result = createMemoryFarm().push(
    deleteBin('bin-1'),
    deleteBin('bin-1'),
  );

  assert.equal(result.status, 'ok');
  assert.equal(result.record.deleted, true);
});

test('refuses to delete a bin that is in a draft', () => {
  const result = createMemoryFarm().push(
    addBin('bin-1', 'batch-1'),
    deleteBin('bin-1'),
  );

  assertConflict(result, 'bin_not_registered');
});
