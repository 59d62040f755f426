import { deleteBatch } from '../../src/services/batchService';
import { setUpRefusedSubmit } from '../support/scenarios';
import { createTestDevice, syncDevices } from '../support/testDevice';

test('deleting a draft clears its refused submit', async () => {
  const { device, batchId } = await setUpRefusedSubmit();

  await deleteBatch(device.runtime, { batchId });
  await device.syncNow();

  expect(device.getBadgeStatus()).toBe('synced');
});

test('a refused submit can be reviewed after another device deleted its draft', async () => {
  const { server, device, batchId } = await setUpRefusedSubmit();
  const otherDevice = await createTestDevice(server);

  await deleteBatch(otherDevice.runtime, { batchId });
  await syncDevices([otherDevice, device]);

  expect(await device.getBatch(batchId)).toMatchObject({
    submitState: 'refused',
  });
});
