import { editBatch } from '../../src/services/batchService';
import { setUpDevice, setUpTwoDevices } from '../support/scenarios';
import { DAY_MS, MINUTE_MS } from '../support/testClock';
import { syncDevices } from '../support/testDevice';
import { holdNextResponse } from '../support/testServer';

const TWO_YEARS_MS = 730 * DAY_MS;

describe.each([
  ['slow', -TWO_YEARS_MS],
  ['fast', TWO_YEARS_MS],
])('a device whose clock is two years %s', (_, skewMs) => {
  const setUpSkewedDevice = async () => {
    const scenario = await setUpTwoDevices();
    const { clock, device, otherDevice, batchId } = scenario;
    const editNotes = async ({ runtime }, notes) => {
      await clock.advance(MINUTE_MS);
      await editBatch(runtime, { batchId, notes });
    };
    await editNotes(otherDevice, 'Initial notes');
    await syncDevices([otherDevice, device]);
    device.setClockSkew(skewMs);
    return { ...scenario, editNotes };
  };

  test('has its edit counted', async () => {
    const { device, otherDevice, batchId, editNotes } =
      await setUpSkewedDevice();

    await editNotes(device, 'Skewed edit');
    await syncDevices([device, otherDevice]);

    expect((await otherDevice.getBatch(batchId)).notes).toBe('Skewed edit');
  });

  test("does not block another device's later edit", async () => {
    const { device, otherDevice, batchId, editNotes } =
      await setUpSkewedDevice();
    await editNotes(device, 'Skewed edit');

    await editNotes(otherDevice, 'Later edit');
    await syncDevices([otherDevice, device]);

    expect((await device.getBatch(batchId)).notes).toBe('Later edit');
  });

  test('stamps offline changes with the true time once it has synced', async () => {
    const { clock, device } = await setUpSkewedDevice();
    await device.syncNow();
    await device.setConnected(false);
    await clock.advance(DAY_MS);

    const bin = await device.registerBin();

    expect(Date.parse(bin.createdAt)).toBe(clock.now());
  });

  test('misses no download', async () => {
    const { device, otherDevice } = await setUpSkewedDevice();
    await device.registerBin();
    await device.syncNow();

    await otherDevice.registerBin();
    await syncDevices([otherDevice, device]);

    expect(await device.listBins()).toHaveLength(2);
  });
});

test('an edit counts if the clock is set back between a push and the next pull', async () => {
  const { api, clock, device, batchId } = await setUpTwoDevices();
  await clock.advance(MINUTE_MS);
  await editBatch(device.runtime, { batchId, notes: 'First edit' });
  api.setFailure({ kind: 'network', method: 'getChanges', count: 1 });
  await device.syncNow();
  device.setClockSkew(-TWO_YEARS_MS);

  await editBatch(device.runtime, { batchId, notes: 'Second edit' });
  await device.syncNow();

  expect((await device.getBatch(batchId)).notes).toBe('Second edit');
});

test("a slow device's edit of a value that came in a push response counts", async () => {
  const { api, clock, device, otherDevice, batchId } = await setUpTwoDevices();
  device.setClockSkew(-TWO_YEARS_MS);
  await clock.advance(MINUTE_MS);
  await editBatch(otherDevice.runtime, { batchId, notes: 'First edit' });
  await otherDevice.syncNow();
  await editBatch(device.runtime, { batchId, driverName: 'Owen Hale' });
  api.setFailure({ kind: 'network', method: 'getChanges', count: 1 });
  await device.syncNow();

  await editBatch(device.runtime, { batchId, notes: 'Second edit' });
  await device.syncNow();

  expect((await device.getBatch(batchId)).notes).toBe('Second edit');
});

test('a response that is read 10 minutes late does not backdate later changes', async () => {
  const { api, clock, device } = await setUpDevice();
  const heldResponse = holdNextResponse(api, 'getChanges');
  const cycle = device.syncNow();
  const deliverResponse = await heldResponse;
  await clock.advance(10 * MINUTE_MS);
  deliverResponse();
  await cycle;

  const bin = await device.registerBin();

  expect(Date.parse(bin.createdAt)).toBe(clock.now());
});
