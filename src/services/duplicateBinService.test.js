import {
  setUpDevice,
  setUpDuplicateBin,
  setUpTwoDevices,
} from '../../test/support/scenarios';
import { createTestDevice, syncDevices } from '../../test/support/testDevice';
import { FARM, OTHER_FARM } from '../../test/support/testServer';
import { lookUpTag } from './binQueryService';
import { deleteBin } from './binService';
import { replaceDuplicateBins } from './duplicateBinService';

test("a scan prefers the server's bin to the duplicate", async () => {
  const { device, original } = await setUpDuplicateBin();

  const { bin } = await lookUpTag(device.runtime, { tagId: original.tagB });

  expect(bin.id).toBe(original.id);
});

test('a draft that holds a duplicate cannot be submitted', async () => {
  const { device, batchId } = await setUpDuplicateBin();

  await expect(device.submitDraft(batchId)).rejects.toMatchObject({
    reason: 'submission_blocked',
  });
});

test("replacing a duplicate puts the farm's bin into its draft", async () => {
  const { api, device, original, duplicate } = await setUpDuplicateBin();

  await replaceDuplicateBins(device.runtime, { binIds: [duplicate.id] });
  await device.syncNow();

  expect(api.listBatches(FARM.id)).toMatchObject([{ binIds: [original.id] }]);
  expect(device.getBadgeStatus()).toBe('synced');
});

test('a dispatched bin cannot replace a duplicate in a draft', async () => {
  const { device, original, duplicate } = await setUpDuplicateBin();
  await device.submitBins([original]);

  const replacement = replaceDuplicateBins(device.runtime, {
    binIds: [duplicate.id],
  });

  await expect(replacement).rejects.toMatchObject({ reason: 'no_replacement' });
});

test("another farm's bin is never offered as a replacement", async () => {
  const { server, bins } = await setUpDevice({ binCount: 1 });
  const device = await createTestDevice(server, { account: OTHER_FARM.grower });
  const duplicate = await device.registerBin({ tagA: bins[0].tagA });

  await device.syncNow();

  expect(await device.getBin(duplicate.id)).toMatchObject({
    syncState: 'conflict',
    replacement: null,
  });
});

test('a harvester may delete a duplicate', async () => {
  const { device, duplicate } = await setUpDuplicateBin({
    account: FARM.harvester,
  });

  await deleteBin(device.runtime, { binId: duplicate.id });

  expect(await device.listQueueEntries()).toEqual([]);
});

test('a duplicate that was deleted before it synced does not come back', async () => {
  const { device, otherDevice } = await setUpTwoDevices();
  const { tagA } = await otherDevice.registerBin();
  const duplicate = await device.registerBin({ tagA });
  await deleteBin(device.runtime, { binId: duplicate.id });

  await syncDevices([otherDevice, device]);

  expect(await device.listQueueEntries()).toEqual([]);
});
