import { DISPATCH_DETAILS } from '../../test/support/deviceActions';
import { setUpDevice, setUpRefusedSubmit } from '../../test/support/scenarios';
import { FARM } from '../../test/support/testServer';
import { getSubmission } from '../domain/submission';
import {
  deleteBatch,
  editBatch,
  reopenBatch,
  submitBatch,
} from './batchService';

test.each([
  ['harvester', 'submitBatch', submitBatch],
  ['harvester', 'reopenBatch', reopenBatch],
  ['harvester', 'deleteBatch', deleteBatch],
  ['logistics', 'deleteBatch', deleteBatch],
])('the %s role may not call %s', async (role, _, changeBatch) => {
  const { device } = await setUpDevice({ account: FARM[role] });
  const batchId = await device.createDraft();

  await expect(changeBatch(device.runtime, { batchId })).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test.each([
  ['fruitDispatchNumber', ' fd–27-0412 ', 'FD-27-0412'],
  ['vehicleReg', 'vx24  klm ', 'VX24 KLM'],
  ['haulierName', ' Marches\u00a0Haulage\n', 'Marches Haulage'],
])('stores the %s %j as %j', async (field, typedValue, expectedValue) => {
  const { device } = await setUpDevice();

  const batchId = await device.createDraft([], { [field]: typedValue });

  expect((await device.getBatch(batchId))[field]).toBe(expectedValue);
});

test('queues nothing for an unchanged field', async () => {
  const { device } = await setUpDevice();
  const batchId = await device.createDraft([], DISPATCH_DETAILS);
  await device.syncNow();

  await editBatch(device.runtime, { batchId, ...DISPATCH_DETAILS });

  expect(device.getBadgeStatus()).toBe('synced');
});

test('deleting a draft releases its bins', async () => {
  const { api, device, bins } = await setUpDevice({ binCount: 1 });
  const batchId = await device.createDraft(bins);

  await deleteBatch(device.runtime, { batchId });
  await device.syncNow();

  expect(api.listBins(FARM.id)).toMatchObject([{ status: 'registered' }]);
  expect(await device.getBatch(batchId)).toBeNull();
});

test('deleting a draft drops its refused submit', async () => {
  const { device, batchId } = await setUpRefusedSubmit();

  await deleteBatch(device.runtime, { batchId });
  await device.syncNow();

  expect(device.getBadgeStatus()).toBe('synced');
});

test('refuses to submit a draft that changed after it was reviewed', async () => {
  const { device, bins } = await setUpDevice({ binCount: 2 });
  const batchId = await device.createDraft([bins[0]], DISPATCH_DETAILS);
  const reviewedSubmission = getSubmission(await device.getBatch(batchId));
  await device.scanBins(batchId, [bins[1]]);

  const submission = submitBatch(device.runtime, {
    batchId,
    reviewedSubmission,
  });

  await expect(submission).rejects.toMatchObject({ reason: 'batch_changed' });
});

test('refuses to edit a submitted batch', async () => {
  const { device, bins } = await setUpDevice({ binCount: 1 });
  const batchId = await device.submitBins(bins);

  await expect(
    editBatch(device.runtime, { batchId, notes: 'Late' }),
  ).rejects.toMatchObject({ reason: 'batch_not_draft' });
});

test("another open batch's dispatch number blocks submitting", async () => {
  const { device, bins } = await setUpDevice({ binCount: 1 });
  await device.createDraft([], DISPATCH_DETAILS);

  const batchId = await device.createDraft(bins, DISPATCH_DETAILS);

  expect((await device.getBatch(batchId)).blockers).toEqual([
    {
      field: 'fruitDispatchNumber',
      reason: 'duplicate_dispatch_number',
      batchNumber: 1,
    },
  ]);
});

test("an accepted batch's dispatch number may be used again", async () => {
  const { api, device, bins } = await setUpDevice({ binCount: 2 });
  const acceptedBatchId = await device.submitBins([bins[0]]);
  await device.syncNow();
  api.acceptBatch(acceptedBatchId);
  await device.syncNow();

  const batchId = await device.createDraft([bins[1]], DISPATCH_DETAILS);

  expect((await device.getBatch(batchId)).blockers).toEqual([]);
});
