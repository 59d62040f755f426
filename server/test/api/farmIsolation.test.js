import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertConflict, assertFields } from '../support/assertions.js';
import {
  addBin,
  createBatch,
  deleteBatch,
  deleteBin,
  editBatch,
  editBin,
  registerBin,
  removeBin,
  reopenBatch,
  submitBatch,
} from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Creates two farms, each with one registered bin and one empty draft. */
function createTwoFarms() {
  const createFarm = async () => {
    const farm = await createTestFarm(server);
    const [bin] = await farm.registerBins(1);
    const [{ record: batch }] = await farm.grower.push([
      createBatch(randomUUID()),
    ]);
    return { ...farm, bin, batch };
  };
  return Promise.all([createFarm(), createFarm()]);
}

async function assertRecordsUnchanged({ grower, bin, batch }) {
  assertFields(await grower.pull(), { bins: [bin], batches: [batch] });
}

test('lists only the changes of the farm in the token', async () => {
  const [farm] = await createTwoFarms();

  await assertRecordsUnchanged(farm);
});

for (const [action, expectedReason, createOperation] of [
  ['edit a bin', 'bin_not_found', ({ bin }) => editBin(bin.id, { notes: 'x' })],
  ['delete a bin', 'bin_not_found', ({ bin }) => deleteBin(bin.id)],
  [
    'add a bin',
    'bin_not_found',
    ({ bin }, own) => addBin(bin.id, own.batch.id),
  ],
  [
    'remove a bin',
    'bin_not_found',
    ({ bin, batch }) => removeBin(bin.id, batch.id),
  ],
  [
    'submit a bin',
    'bins_unavailable',
    ({ bin }, own) => submitBatch(own.batch.id, [bin.id]),
  ],
  [
    'add to a batch',
    'batch_not_found',
    ({ batch }, own) => addBin(own.bin.id, batch.id),
  ],
  [
    'edit a batch',
    'batch_not_found',
    ({ batch }) => editBatch(batch.id, { notes: 'x' }),
  ],
  ['delete a batch', 'batch_not_found', ({ batch }) => deleteBatch(batch.id)],
  [
    'submit a batch',
    'batch_not_found',
    ({ batch }, own) => submitBatch(batch.id, [own.bin.id]),
  ],
  ['reopen a batch', 'batch_not_found', ({ batch }) => reopenBatch(batch.id)],
]) {
  test(`refuses to ${action} of another farm`, async () => {
    const [farm, otherFarm] = await createTwoFarms();

    const [result] = await farm.grower.push([createOperation(otherFarm, farm)]);

    assertConflict(result, expectedReason);
    assert.notEqual(result.record?.farmId, otherFarm.id);
    await assertRecordsUnchanged(otherFarm);
  });
}

for (const [entity, createOperation] of Object.entries({
  bin: ({ bin }) => registerBin(bin.id, { binTypeId: bin.binTypeId }),
  batch: ({ batch }) => createBatch(batch.id),
})) {
  test(`creates a separate ${entity} under an ID that another farm uses`, async () => {
    const [farm, otherFarm] = await createTwoFarms();

    const [{ record }] = await farm.grower.push([createOperation(otherFarm)]);

    assertFields(record, { id: otherFarm[entity].id, farmId: farm.id });
    await assertRecordsUnchanged(otherFarm);
  });
}

test('does not replay the result of another farm', async () => {
  const [farm, otherFarm] = await createTwoFarms();
  const operation = deleteBin(otherFarm.bin.id);
  await otherFarm.grower.push([operation]);

  const [result] = await farm.grower.push([operation]);

  assertFields(result, { reason: 'bin_not_found', record: null });
});

test('refuses the tag of another farm without identifying its holder', async () => {
  const [farm, otherFarm] = await createTwoFarms();
  const operation = farm.createRegistration({ tagA: otherFarm.bin.tagB });

  const [result] = await farm.grower.push([operation]);

  assert.deepEqual(result, {
    id: operation.id,
    status: 'conflict',
    reason: 'duplicate_tag',
    message: 'A tag ID is already registered to another bin',
    record: null,
  });
});

test('lets two farms use the same dispatch number', async () => {
  const [farm, otherFarm] = await createTwoFarms();
  const details = { fruitDispatchNumber: 'FD-0001' };
  await otherFarm.submitBins([otherFarm.bin], details);

  assertFields(await farm.submitBins([farm.bin], details), details);
});
