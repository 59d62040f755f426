import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { deleteBatch } from '../../src/services/batchService';
import { createTagId } from '../support/deviceActions';
import { setUpDevice, setUpTwoDevices } from '../support/scenarios';
import {
  FARM,
  holdNextResponse,
  STANDARD_BIN_TYPE,
} from '../support/testServer';

const SLOW_LINK_BYTES_PER_MS = 50 / 8;

const getGzippedLength = body => gzipSync(JSON.stringify(body)).length;

const registerBinsOnServer = async ({ api, clock }, binCount) => {
  const { token } = await api.login(FARM.grower);
  const updatedAt = new Date(clock.now()).toISOString();
  const createOperation = () => ({
    id: randomUUID(),
    entity: 'bin',
    entityId: randomUUID(),
    kind: 'upsert',
    payload: {
      updatedAt,
      binTypeId: STANDARD_BIN_TYPE.id,
      tagA: createTagId(),
      tagB: createTagId(),
      notes: '',
    },
    createdAt: updatedAt,
  });
  for (let count = 0; count < binCount; count += 500) {
    await api.pushOperations(Array.from({ length: 500 }, createOperation), {
      token,
    });
  }
};

test('a push whose response is lost is applied once', async () => {
  const { api, device } = await setUpDevice();
  const batchId = await device.submitBins([await device.registerBin()]);
  api.setFailure({ kind: 'timeout', afterCommit: true, count: 1 });
  await device.syncNow();

  await device.syncNow();

  const { events } = await device.getBatch(batchId);
  expect(api.listBins(FARM.id)).toMatchObject([{ code: 'B-000001' }]);
  expect(events.filter(({ type }) => type === 'submitted')).toHaveLength(1);
  expect(device.getBadgeStatus()).toBe('synced');
});

test.each([
  { kind: 'network' },
  { kind: 'timeout' },
  { kind: 'invalidResponse' },
  { kind: 'http', status: 429 },
  { kind: 'http', status: 503 },
])('%j is a failed attempt that keeps the operation queued', async failure => {
  const { api, device } = await setUpDevice();
  await device.registerBin();
  api.setFailure(failure);

  await device.syncNow();

  expect(device.getSyncStatus()).toMatchObject({
    pendingCount: 1,
    attemptCount: 1,
    failureKind: failure.kind,
  });
});

test.each([400, 413])(
  "status %i stops the request's operations and keeps the record",
  async status => {
    const { api, device } = await setUpDevice();
    const bin = await device.registerBin();
    api.setFailure({ kind: 'http', status, count: 1 });

    await device.syncNow();

    expect(await device.getBin(bin.id)).toMatchObject({
      syncState: 'conflict',
      refusedOperation: { lastError: 'request_refused' },
    });
  },
);

test('a captive portal changes neither the session nor the last sync time', async () => {
  const { api, device } = await setUpDevice();
  const { lastSyncAt } = device.getSyncStatus();
  await device.registerBin();
  api.setFailure({ kind: 'invalidResponse' });

  await device.syncNow();

  expect(device.getSyncStatus()).toMatchObject({
    lastSyncAt,
    isSessionExpired: false,
    pendingCount: 1,
  });
  expect(device.getSession().status).toBe('signedIn');
});

describe('a download of 5,000 bins', () => {
  const setUpDownload = async () => {
    const scenario = await setUpDevice();
    await registerBinsOnServer(scenario, 5000);
    return scenario;
  };

  test('resumes from its cursor after an interruption and a restart', async () => {
    const { api, device } = await setUpDownload();
    const { getChanges } = api;
    const getChangesSpy = jest
      .spyOn(api, 'getChanges')
      .mockImplementationOnce(getChanges)
      .mockImplementationOnce(getChanges)
      .mockRejectedValueOnce({ kind: 'network' });
    await device.syncNow();
    getChangesSpy.mockClear();

    await device.restart();

    expect(getChangesSpy).toHaveBeenCalledTimes(3);
    expect(await device.listBins()).toHaveLength(5000);
  });

  test('publishes its progress', async () => {
    const { device } = await setUpDownload();
    const progressValues = [];
    device.runtime.store.subscribe(() =>
      progressValues.push(device.getSyncStatus().downloadProgress),
    );

    await device.syncNow();

    expect(progressValues).toContainEqual({
      storedCount: 2000,
      totalCount: 5000,
    });
  });
});

test('1,000 operations with the longest notes drain in requests that fit the timeout at 50 kbit/s', async () => {
  const { api, device } = await setUpDevice();
  for (let index = 0; index < 1000; index += 1) {
    await device.registerBin({ notes: randomBytes(150).toString('base64') });
  }
  const { mock } = jest.spyOn(api, 'pushOperations');

  await device.syncNow();

  const responses = await Promise.all(mock.results.map(({ value }) => value));
  const byteCounts = mock.calls.map(
    ([body], index) =>
      getGzippedLength(body) + getGzippedLength(responses[index]),
  );
  expect(api.listBins(FARM.id)).toHaveLength(1000);
  expect(Math.max(...byteCounts)).toBeLessThan(
    REQUEST_TIMEOUT_MS * SLOW_LINK_BYTES_PER_MS,
  );
});

describe.each(['pushOperations', 'getChanges'])(
  'a scan made during %s',
  method => {
    const scanDuringRequest = async () => {
      const scenario = await setUpDevice();
      const { api, device } = scenario;
      const bin = await device.registerBin();
      const batchId = await device.createDraft();
      const heldResponse = holdNextResponse(api, method);
      const cycle = device.syncNow();
      const deliverResponse = await heldResponse;
      await device.scanBins(batchId, [bin]);
      api.setFailure({ kind: 'network' });
      deliverResponse();
      await cycle;
      api.setFailure(null);
      return { ...scenario, bin, batchId };
    };

    test('survives the older server copy in the response', async () => {
      const { device, bin, batchId } = await scanDuringRequest();

      expect((await device.getBatch(batchId)).binIds).toEqual([bin.id]);
    });

    test('is sent by the next cycle', async () => {
      const { api, device, bin } = await scanDuringRequest();

      await device.syncNow();

      expect(api.listBatches(FARM.id)).toMatchObject([{ binIds: [bin.id] }]);
    });
  },
);

test('a draft with a queued scan stays visible when its deletion is downloaded', async () => {
  const { api, device, otherDevice, batchId, bins } = await setUpTwoDevices({
    binCount: 1,
  });
  await deleteBatch(device.runtime, { batchId });
  await device.syncNow();
  const heldResponse = holdNextResponse(api, 'getChanges');
  const cycle = otherDevice.syncNow();
  const deliverResponse = await heldResponse;

  await otherDevice.scanBins(batchId, bins);
  deliverResponse();
  await cycle;

  expect((await otherDevice.getBatch(batchId)).binCount).toBe(1);
});
