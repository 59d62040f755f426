import { setUpDevice } from '../../test/support/scenarios';
import { FARM } from '../../test/support/testServer';
import { deleteBin, editBin } from './binService';

describe('registering', () => {
  test('refuses equal tags', async () => {
    const { device } = await setUpDevice();

    const registration = device.registerBin({
      tagA: 'AABBCCDD',
      tagB: 'AABBCCDD',
    });

    await expect(registration).rejects.toMatchObject({ reason: 'tags_equal' });
  });

  test("refuses a Tag A that is another bin's Tag B", async () => {
    const { device, bins } = await setUpDevice({ binCount: 1 });

    await expect(
      device.registerBin({ tagA: bins[0].tagB }),
    ).rejects.toMatchObject({ reason: 'duplicate_tag' });
  });

  test('refuses notes of 201 characters', async () => {
    const { device } = await setUpDevice();

    await expect(
      device.registerBin({ notes: 'x'.repeat(201) }),
    ).rejects.toMatchObject({ reason: 'too_long' });
  });

  test('keeps a whole emoji and drops half of one', async () => {
    const { device } = await setUpDevice();

    const bin = await device.registerBin({ notes: 'Full 🍇🍇'.slice(0, -1) });

    expect(bin.notes).toBe('Full 🍇');
  });

  test("accepts a deleted bin's tag", async () => {
    const { device, bins } = await setUpDevice({ binCount: 1 });
    await deleteBin(device.runtime, { binId: bins[0].id });

    await device.registerBin({ tagA: bins[0].tagA });
    await device.syncNow();

    expect(await device.listBins()).toMatchObject([{ code: 'B-000002' }]);
  });

  test('keeps the bin if its batch is no longer a draft', async () => {
    const { device, bins } = await setUpDevice({ binCount: 1 });
    const batchId = await device.submitBins(bins);

    const bin = await device.registerBin({ batchId });

    expect(bin.status).toBe('registered');
  });
});

describe.each([
  ['editing', editBin],
  ['deleting', deleteBin],
])('%s', (_, changeBin) => {
  test.each(['logistics', 'harvester'])(
    'is forbidden for the %s role',
    async role => {
      const { device, bins } = await setUpDevice({
        binCount: 1,
        account: FARM[role],
      });

      await expect(
        changeBin(device.runtime, { binId: bins[0].id }),
      ).rejects.toMatchObject({ reason: 'forbidden' });
    },
  );

  test('is refused for a bin in a batch', async () => {
    const { device, bins } = await setUpDevice({ binCount: 1 });
    await device.createDraft(bins);

    await expect(
      changeBin(device.runtime, { binId: bins[0].id }),
    ).rejects.toMatchObject({ reason: 'bin_not_registered' });
  });
});
