import { MINUTE_MS } from './testClock';
import { createTestDevice, syncDevices } from './testDevice';
import { createTestServer, FARM } from './testServer';

/** One signed-in device whose farm has `binCount` synced bins. */
export const setUpDevice = async ({
  binCount = 0,
  account,
  ...serverOptions
} = {}) => {
  const server = createTestServer(serverOptions);
  const device = await createTestDevice(server, { account });
  await device.registerBins(binCount);
  await device.syncNow();
  await server.clock.advance(MINUTE_MS);
  const bins = (await device.listBins()).reverse();
  return { ...server, server, device, bins };
};

/**
 * A grower's `device` and a logistics `otherDevice` that share `binCount` bins
 * and one empty draft.
 */
export const setUpTwoDevices = async options => {
  const scenario = await setUpDevice(options);
  const { server, device } = scenario;
  const otherDevice = await createTestDevice(server, {
    account: FARM.logistics,
  });
  const batchId = await device.createDraft();
  await syncDevices([device, otherDevice]);
  return { ...scenario, otherDevice, batchId };
};

/**
 * Both devices registered the same physical bin. The server has `original`, and
 * refused `duplicate`, which `device` had scanned into the draft.
 */
export const setUpDuplicateBin = async options => {
  const scenario = await setUpTwoDevices(options);
  const { device, otherDevice, batchId } = scenario;
  const { id, tagA, tagB } = await otherDevice.registerBin();
  const duplicate = await device.registerBin({ tagA, tagB, batchId });
  await syncDevices([otherDevice, device]);
  return { ...scenario, original: await device.getBin(id), duplicate };
};

/**
 * Both devices submitted `bins[0]`. The server has `otherBatchId`, and refused
 * the submit of `batchId`, which also held `bins[1]`.
 */
export const setUpRefusedSubmit = async () => {
  const scenario = await setUpTwoDevices({ binCount: 2 });
  const { device, otherDevice, batchId, bins } = scenario;
  await device.scanBins(batchId, bins);
  await device.syncNow();
  await device.submitDraft(batchId);
  const otherBatchId = await otherDevice.submitBins([bins[0]], {
    fruitDispatchNumber: 'FD-OTHER',
  });
  await syncDevices([otherDevice, device]);
  return { ...scenario, otherBatchId };
};
