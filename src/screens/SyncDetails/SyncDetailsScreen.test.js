import { screen } from '@testing-library/react-native';
import {
  pressButton,
  queryButton,
  renderApp,
} from '../../../test/support/renderApp';
import {
  setUpDevice,
  setUpRefusedSubmit,
  setUpTwoDevices,
} from '../../../test/support/scenarios';
import { syncDevices } from '../../../test/support/testDevice';
import { editBatch } from '../../services/batchService';

const renderSyncDetails = async device => {
  await renderApp(device);
  await pressButton(/^Last sync/);
};

const renderFailedRegistration = async failure => {
  const { api, device } = await setUpDevice();
  await device.createDraft([
    await device.registerBin({ tagA: '04A2B91C5F6E80' }),
  ]);
  api.setFailure(failure);
  await renderSyncDetails(device);
};

const renderRefusedRegistration = async () => {
  const { api, device } = await setUpDevice();
  await device.registerBin();
  api.setFailure({ kind: 'http', status: 400, count: 1 });
  await renderSyncDetails(device);
};

test('lists one entry for each bin or batch that is waiting', async () => {
  await renderFailedRegistration({ kind: 'timeout' });

  expect(screen.getAllByText('Pending')).toHaveLength(2);
  expect(screen.getByText('Register bin 04A2B91C5F6E80')).toBeVisible();
  expect(screen.getByText('Save batch 1')).toBeVisible();
});

test('says when the next attempt is and why', async () => {
  await renderFailedRegistration({ kind: 'timeout' });

  expect(screen.getByText('Next attempt at 12:01')).toBeVisible();
  expect(screen.getByText(/^Weak signal/)).toBeVisible();
});

test('Retry sends a refused change again', async () => {
  await renderRefusedRegistration();

  await pressButton('Retry');

  expect(screen.getByText('All synced')).toBeVisible();
});

test('Discard removes a refused change after a confirmation', async () => {
  await renderRefusedRegistration();

  await pressButton('Discard');
  await pressButton('Discard');

  expect(screen.getByText('Nothing is waiting')).toBeVisible();
});

test('a refused submit offers Review instead of Retry', async () => {
  await renderSyncDetails((await setUpRefusedSubmit()).device);

  expect(queryButton(/^(Review|Retry)$/)).toHaveTextContent(/Review/);
});

test('a refused edit still shows what was typed, with the reason', async () => {
  const { device, otherDevice, batchId, bins } = await setUpTwoDevices({
    binCount: 1,
  });
  await editBatch(device.runtime, { batchId, notes: 'Gate code 1234' });
  await otherDevice.scanBins(batchId, bins);
  await otherDevice.submitDraft(batchId);
  await syncDevices([otherDevice, device]);

  await renderSyncDetails(device);

  expect(screen.getByText('Gate code 1234')).toBeVisible();
  expect(screen.getByText(/already been submitted/)).toBeVisible();
});
