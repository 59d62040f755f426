import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  acceptBatch,
  rejectBatch,
  returnBins,
} from '../../src/sync/rules/index.js';
import {
  assertConflict,
  assertFields,
  assertPayloadError,
} from '../support/assertions.js';
import {
  STAFF,
  createFarmWithAcceptedBatch,
  createFarmWithRejectedBatch,
  createFarmWithReturnedBins,
  createFarmWithSubmittedBatch,
  toTimestamp,
} from '../support/memoryFarm.js';
import { reopenBatch, submitBatch } from '../support/operations.js';

const DECISION = { batchId: 'batch-1', actor: STAFF };

test('accepts a submitted batch and leaves its bins dispatched', () => {
  const farm = createFarmWithSubmittedBatch();

  acceptBatch(farm.createState(), DECISION);

  assert.equal(farm.getBatch('batch-1').status, 'accepted');
  assert.equal(farm.getBin('bin-1').status, 'dispatched');
});

test('rejects a submitted batch with the reason, actor and time', () => {
  const farm = createFarmWithSubmittedBatch();

  rejectBatch(farm.createState(20), { ...DECISION, reason: ' Mould ' });

  const batch = farm.getBatch('batch-1');
  assertFields(batch, { status: 'rejected', rejectReason: 'Mould' });
  assert.deepEqual(batch.events.at(-1), {
    type: 'rejected',
    occurredAt: toTimestamp(20),
    actorName: STAFF.displayName,
    reason: 'Mould',
  });
});

test('refuses a blank rejection reason', () => {
  const state = createFarmWithSubmittedBatch().createState();

  assertPayloadError(
    rejectBatch(state, { ...DECISION, reason: ' ' }),
    'reason',
  );
});

test('refuses a second decision', () => {
  const state = createFarmWithRejectedBatch().createState();

  assertConflict(acceptBatch(state, DECISION), 'batch_not_submitted');
});

test('supersedes a decision about an earlier submission', () => {
  const farm = createFarmWithRejectedBatch();
  farm.push(reopenBatch('batch-1'), submitBatch('batch-1', ['bin-1']));

  const result = acceptBatch(farm.createState(), {
    ...DECISION,
    submissionNumber: 1,
  });

  assertConflict(result, 'superseded');
});

test('returns all bins while the batch keeps its list', () => {
  const farm = createFarmWithAcceptedBatch();

  returnBins(farm.createState(), DECISION);

  const { binIds, events } = farm.getBatch('batch-1');
  assertFields(farm.getBin('bin-2'), { status: 'registered', batchId: null });
  assert.deepEqual(binIds, ['bin-1', 'bin-2']);
  assert.equal(events.at(-1).type, 'binsReturned');
});

test('returns only the selected bins', () => {
  const farm = createFarmWithAcceptedBatch();

  returnBins(farm.createState(), { ...DECISION, binIds: ['bin-2'] });

  assert.equal(farm.getBin('bin-1').status, 'dispatched');
  assert.equal(farm.getBin('bin-2').status, 'registered');
});

test('does not return a bin that is already on its next trip', () => {
  const farm = createFarmWithAcceptedBatch();
  returnBins(farm.createState(30), { ...DECISION, binIds: ['bin-1'] });
  farm.push(submitBatch('batch-2', ['bin-1']));

  const result = returnBins(farm.createState(), DECISION);

  assert.deepEqual(result, { status: 'ok', binIds: ['bin-2'] });
  assert.equal(farm.getBin('bin-1').batchId, 'batch-2');
});

test('refuses to return a bin twice', () => {
  const state = createFarmWithReturnedBins().createState();

  const result = returnBins(state, { ...DECISION, binIds: ['bin-1'] });

  assertFields(result, { reason: 'bins_unavailable', binIds: ['bin-1'] });
});

test('refuses to return the bins of an undecided batch', () => {
  const state = createFarmWithSubmittedBatch().createState();

  assertConflict(returnBins(state, DECISION), 'batch_not_accepted');
});
