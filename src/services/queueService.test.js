import {
  setUpDevice,
  setUpDuplicateBin,
  setUpRefusedSubmit,
  setUpTwoDevices,
} from '../../test/support/scenarios';
import { SECOND_MS } from '../../test/support/testClock';
import { syncDevices } from '../../test/support/testDevice';
import { FARM } from '../../test/support/testServer';
import { reopenBatch } from './batchService';
import { discardRefusedChanges, retryRefusedChanges } from './queueService';

// `device` scans `bin` into a draft that `otherDevice` has already submitted.
const setUpRefusedScan = async () => {
  const scenario = await setUpTwoDevices({ binCount: 2 });
  const { device, otherDevice, batchId, bins } = scenario;
  await otherDevice.scanBins(batchId, [bins[0]]);
  await otherDevice.submitDraft(batchId);
  await device.scanBins(batchId, [bins[1]]);
  await syncDevices([otherDevice, device]);
  return { ...scenario, bin: bins[1] };
};

const rejectAndReopen = async ({ api, clock, otherDevice, batchId }) => {
  await clock.advance(SECOND_MS);
  api.rejectBatch(batchId, 'One bin is missing');
  await otherDevice.syncNow();
  await reopenBatch(otherDevice.runtime, { batchId });
  await otherDevice.syncNow();
};

test('3 new bins scanned into a new batch count as 4 pending records', async () => {
  const { device } = await setUpDevice();

  await device.createDraft(await device.registerBins(3));

  expect(device.getSyncStatus().pendingCount).toBe(4);
});

test('lists refused records before waiting ones', async () => {
  const { device, bin } = await setUpRefusedScan();
  const waitingBin = await device.registerBin();

  expect(await device.listQueueEntries()).toMatchObject([
    {
      id: bin.id,
      operations: [
        { action: 'addBin', batchNumber: 1, lastError: 'batch_not_draft' },
      ],
    },
    {
      id: waitingBin.id,
      operations: [{ action: 'registerBin', refusal: null }],
    },
  ]);
});

describe('a stopped operation', () => {
  test('is no longer applied', async () => {
    const { device, bin } = await setUpRefusedScan();

    expect(await device.getBin(bin.id)).toMatchObject({
      status: 'registered',
      syncState: 'conflict',
    });
  });

  test('stays applied if its record has no server copy', async () => {
    const { device, duplicate, batchId } = await setUpDuplicateBin();

    expect((await device.getBatch(batchId)).binIds).toEqual([duplicate.id]);
  });

  test("is removed when the server's copy comes to match it", async () => {
    const scenario = await setUpRefusedScan();
    const { device, otherDevice, batchId, bin } = scenario;
    await rejectAndReopen(scenario);

    await otherDevice.scanBins(batchId, [bin]);
    await syncDevices([otherDevice, device]);

    expect(device.getBadgeStatus()).toBe('synced');
  });
});

describe('Retry', () => {
  test('succeeds once the cause is gone', async () => {
    const scenario = await setUpRefusedScan();
    const { device, batchId, bin } = scenario;
    await rejectAndReopen(scenario);

    await retryRefusedChanges(device.runtime, { entityId: bin.id });
    await device.waitUntilIdle();

    expect(await device.getBin(bin.id)).toMatchObject({
      batchId,
      syncState: 'synced',
    });
  });

  test('sends a refused creation before the operations queued after it', async () => {
    const { api, device, batchId } = await setUpTwoDevices();
    const bin = await device.registerBin();
    api.setFailure({ kind: 'http', status: 400, count: 1 });
    await device.syncNow();
    await device.scanBins(batchId, [bin]);

    await retryRefusedChanges(device.runtime, { entityId: bin.id });
    await device.waitUntilIdle();

    expect(api.listBins(FARM.id)).toMatchObject([{ id: bin.id, batchId }]);
  });

  test('does not send a refused submit again', async () => {
    const { api, device, batchId } = await setUpRefusedSubmit();
    jest.spyOn(api, 'pushOperations');

    await retryRefusedChanges(device.runtime, { entityId: batchId });
    await device.waitUntilIdle();

    expect(api.pushOperations).not.toHaveBeenCalled();
  });
});

describe('Discard', () => {
  test('clears the Error badge', async () => {
    const { device, bin } = await setUpRefusedScan();

    await discardRefusedChanges(device.runtime, { entityId: bin.id });

    expect(device.getBadgeStatus()).toBe('synced');
  });

  test("keeps the record's queued operations", async () => {
    const { device, bin } = await setUpRefusedScan();
    const newBatchId = await device.createDraft([bin]);

    await discardRefusedChanges(device.runtime, { entityId: bin.id });

    expect((await device.getBin(bin.id)).batchId).toBe(newBatchId);
  });

  test('removes a record whose creation was refused', async () => {
    const { device, duplicate } = await setUpDuplicateBin();

    await discardRefusedChanges(device.runtime, { entityId: duplicate.id });

    expect(await device.getBin(duplicate.id)).toBeNull();
  });
});
