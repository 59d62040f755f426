import { editBatch } from '../../src/services/batchService';
import { deleteBin } from '../../src/services/binService';
import { replaceDuplicateBins } from '../../src/services/duplicateBinService';
import { removeBinFromBatch } from '../../src/services/loadingService';
import { retryRefusedChanges } from '../../src/services/queueService';
import { renewSession } from '../../src/services/sessionService';
import { setUpTwoDevices } from '../support/scenarios';
import { syncDevices } from '../support/testDevice';
import { FARM } from '../support/testServer';

const LOST_RESPONSE = { kind: 'network', afterCommit: true, count: 1 };
const REFUSED_REQUEST = { kind: 'http', status: 400, count: 1 };

describe.each([
  ['reaches the device', null],
  ['is lost', LOST_RESPONSE],
])(
  'the second of six operations is refused, the response %s, the token expires and the app is killed',
  (_, failure) => {
    const setUpRenewedSession = async () => {
      const { api, device, otherDevice } = await setUpTwoDevices();
      const { tagA } = await otherDevice.registerBin();
      await otherDevice.syncNow();
      const firstBin = await device.registerBin();
      const refusedBin = await device.registerBin({ tagA });
      const otherBins = [firstBin, ...(await device.registerBins(4))];
      api.setFailure(failure);
      await device.syncNow();
      api.expireTokens();
      await device.restart();
      await renewSession(device.runtime, FARM.grower);
      await device.waitUntilIdle();
      return { api, device, refusedBin, otherBins };
    };

    test('after the password, the other five have arrived once', async () => {
      const { api, otherBins } = await setUpRenewedSession();

      const serverBins = api
        .listBins(FARM.id)
        .filter(({ createdBy }) => createdBy === FARM.grower.id);

      expect(serverBins).toMatchObject(otherBins.map(({ id }) => ({ id })));
    });

    test('after the password, the refused one is named and nothing else waits', async () => {
      const { device, refusedBin } = await setUpRenewedSession();

      expect(await device.listQueueEntries()).toMatchObject([
        { id: refusedBin.id, operations: [{ lastError: 'duplicate_tag' }] },
      ]);
    });
  },
);

describe('Retry without a connection', () => {
  test('of a scan into a submitted batch leaves the bin in its new draft', async () => {
    const { device, otherDevice, batchId, bins } = await setUpTwoDevices({
      binCount: 2,
    });
    await otherDevice.scanBins(batchId, [bins[0]]);
    await otherDevice.submitDraft(batchId);
    await device.scanBins(batchId, [bins[1]]);
    await syncDevices([otherDevice, device]);
    await device.setConnected(false);
    const newBatchId = await device.createDraft([bins[1]]);

    await retryRefusedChanges(device.runtime, { entityId: bins[1].id });

    expect((await device.getBatch(newBatchId)).binIds).toEqual([bins[1].id]);
  });

  test("of a bin's deletion leaves the bin in its draft", async () => {
    const { device, otherDevice, batchId, bins } = await setUpTwoDevices({
      binCount: 1,
    });
    const binId = bins[0].id;
    await otherDevice.scanBins(batchId, bins);
    await deleteBin(device.runtime, { binId });
    await syncDevices([otherDevice, device]);
    await device.setConnected(false);

    await retryRefusedChanges(device.runtime, { entityId: binId });

    expect((await device.getBatch(batchId)).binIds).toEqual([binId]);
  });
});

test('Retry of a refused edit and its refused correction ends with the correction', async () => {
  const { api, device, batchId } = await setUpTwoDevices();
  await editBatch(device.runtime, { batchId, notes: 'Mistake' });
  await editBatch(device.runtime, { batchId, notes: '' });
  api.setFailure(REFUSED_REQUEST);
  await device.syncNow();

  await retryRefusedChanges(device.runtime, { entityId: batchId });
  await device.waitUntilIdle();

  expect(api.listBatches(FARM.id)).toMatchObject([{ notes: '' }]);
});

test('a refused removal stays listed if the response to the scan before it was lost', async () => {
  const { api, device, batchId, bins } = await setUpTwoDevices({ binCount: 1 });
  await device.scanBins(batchId, bins);
  api.setFailure(LOST_RESPONSE);
  await device.syncNow();
  await removeBinFromBatch(device.runtime, { batchId, binId: bins[0].id });

  api.setFailure(REFUSED_REQUEST);
  await device.syncNow();

  expect(await device.listQueueEntries()).toMatchObject([
    { operations: [{ action: 'removeBin', lastError: 'request_refused' }] },
  ]);
});

test('a submit refused together with its duplicate bin succeeds with the existing bin', async () => {
  const { api, device, otherDevice, batchId } = await setUpTwoDevices();
  const { id, tagA, tagB } = await otherDevice.registerBin();
  const duplicate = await device.registerBin({ tagA, tagB, batchId });
  await device.submitDraft(batchId);
  await syncDevices([otherDevice, device]);

  await replaceDuplicateBins(device.runtime, { binIds: [duplicate.id] });
  await device.submitDraft(batchId);
  await device.syncNow();

  expect(api.listBatches(FARM.id)).toMatchObject([
    { status: 'submitted', binIds: [id] },
  ]);
});
