import { deleteBatch, editBatch } from '../../src/services/batchService';
import { removeBinFromBatch } from '../../src/services/loadingService';
import { setUpRefusedSubmit, setUpTwoDevices } from '../support/scenarios';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../support/testClock';
import { syncDevices } from '../support/testDevice';

describe.each([
  ['the first device syncs first', devices => devices],
  ['the second device syncs first', devices => [...devices].reverse()],
])('when %s', (_, orderDevices) => {
  test('20 scans on each device into one draft give 40 bins', async () => {
    const { device, otherDevice, batchId, bins } = await setUpTwoDevices({
      binCount: 40,
    });
    await device.scanBins(batchId, bins.slice(0, 20));
    await otherDevice.scanBins(batchId, bins.slice(20));

    await syncDevices(orderDevices([device, otherDevice]));

    expect((await device.getBatch(batchId)).bins).toHaveLength(40);
    expect((await otherDevice.getBatch(batchId)).bins).toHaveLength(40);
  });

  test('a moved bin stays in its new draft although it was later removed from the old one', async () => {
    const { clock, device, otherDevice, batchId, bins } = await setUpTwoDevices(
      { binCount: 1 },
    );
    const binId = bins[0].id;
    await device.scanBins(batchId, bins);
    await syncDevices([device, otherDevice]);
    const newBatchId = await device.createDraft();
    await device.scanBins(newBatchId, bins, { movableBatchIds: [batchId] });
    await clock.advance(SECOND_MS);
    await removeBinFromBatch(otherDevice.runtime, { batchId, binId });

    await syncDevices(orderDevices([device, otherDevice]));

    expect((await device.getBin(binId)).batchId).toBe(newBatchId);
    expect((await otherDevice.getBin(binId)).batchId).toBe(newBatchId);
  });

  test('edits of different fields are both kept', async () => {
    const { device, otherDevice, batchId } = await setUpTwoDevices();
    await editBatch(device.runtime, { batchId, haulierName: 'Teme Freight' });
    await editBatch(otherDevice.runtime, { batchId, driverName: 'Owen Hale' });

    await syncDevices(orderDevices([device, otherDevice]));

    expect(await device.getBatch(batchId)).toMatchObject({
      haulierName: 'Teme Freight',
      driverName: 'Owen Hale',
    });
  });

  test('a scan into a draft outlives its deletion on another device', async () => {
    const { device, otherDevice, batchId, bins } = await setUpTwoDevices({
      binCount: 1,
    });
    await otherDevice.scanBins(batchId, bins);
    await deleteBatch(device.runtime, { batchId });

    await syncDevices(orderDevices([device, otherDevice]));

    expect((await device.getBatch(batchId)).binIds).toEqual([bins[0].id]);
  });
});

describe('when two devices submit the same bin', () => {
  test('the first submit to arrive succeeds', async () => {
    const { device, otherBatchId } = await setUpRefusedSubmit();

    expect((await device.getBatch(otherBatchId)).status).toBe('submitted');
  });

  test('the other device has its draft back with the reason', async () => {
    const { device, batchId, bins } = await setUpRefusedSubmit();

    const { status, refusedSubmit } = await device.getBatch(batchId);

    expect(status).toBe('draft');
    expect(refusedSubmit.operation.refusal).toMatchObject({
      reason: 'bins_unavailable',
      binIds: [bins[0].id],
    });
  });

  test('the draft says where the missing bin is', async () => {
    const { device, batchId, otherBatchId, bins } = await setUpRefusedSubmit();

    const { refusedSubmit } = await device.getBatch(batchId);

    expect(refusedSubmit.missingBins).toMatchObject([
      { id: bins[0].id, status: 'dispatched', batchId: otherBatchId },
    ]);
  });

  test('confirming the draft again replaces the refused submit', async () => {
    const { device, batchId } = await setUpRefusedSubmit();

    await device.submitDraft(batchId);
    await device.syncNow();

    expect(await device.getBatch(batchId)).toMatchObject({
      status: 'submitted',
      syncState: 'synced',
    });
  });
});

test('the second submit of one dispatch number is refused', async () => {
  const { device, otherDevice, bins } = await setUpTwoDevices({ binCount: 2 });
  await otherDevice.submitBins([bins[0]]);
  const batchId = await device.submitBins([bins[1]]);

  await syncDevices([otherDevice, device]);

  const { status, refusedSubmit } = await device.getBatch(batchId);
  expect(status).toBe('draft');
  expect(refusedSubmit.operation.refusal.reason).toBe(
    'duplicate_dispatch_number',
  );
});

test("a submit that arrives after its bins were returned leaves them in today's draft", async () => {
  const { api, clock, device, otherDevice, bins } = await setUpTwoDevices({
    binCount: 2,
  });
  await device.setConnected(false);
  const lateBatchId = await device.submitBins(bins, {
    fruitDispatchNumber: 'FD-LATE',
  });
  const acceptedBatchId = await otherDevice.submitBins(bins);
  await clock.advance(HOUR_MS);
  api.acceptBatch(acceptedBatchId);
  api.returnBins(acceptedBatchId);
  await clock.advance(DAY_MS);
  const currentBatchId = await otherDevice.createDraft(bins);
  await otherDevice.syncNow();

  await device.setConnected(true);

  expect((await device.getBatch(lateBatchId)).submitState).toBe('refused');
  expect((await device.getBatch(currentBatchId)).bins).toHaveLength(2);
});

test('a submitted batch lists the bins that another device scanned but that were left off', async () => {
  const { device, otherDevice, batchId, bins } = await setUpTwoDevices({
    binCount: 2,
  });
  await otherDevice.scanBins(batchId, [bins[1]]);
  await device.scanBins(batchId, [bins[0]]);
  await device.submitDraft(batchId);

  await syncDevices([otherDevice, device]);

  expect(await device.getBatch(batchId)).toMatchObject({
    binIds: [bins[0].id],
    omittedBins: [{ id: bins[1].id }],
  });
});

test('drafts created offline with the same number end with different numbers', async () => {
  const { device, otherDevice } = await setUpTwoDevices();
  const firstBatchId = await device.createDraft();
  const secondBatchId = await otherDevice.createDraft();

  await syncDevices([device, otherDevice]);

  expect((await otherDevice.getBatch(firstBatchId)).localNumber).toBe(2);
  expect((await otherDevice.getBatch(secondBatchId)).localNumber).toBe(3);
});
