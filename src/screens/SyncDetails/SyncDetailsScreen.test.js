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
import { FARM } from '../../../test/support/testServer';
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

test('a batch whose creation was refused offers Retry although it has a refused submit', async () => {
  const { api, device, bins } = await setUpDevice({ binCount: 1 });
  await device.submitBins(bins);
  api.setFailure({ kind: 'http', status: 400, count: 1 });

  await renderSyncDetails(device);

  expect(screen.getByText('Save batch 1')).toBeVisible();
  expect(queryButton('Review')).toBeNull();
});

describe('with several refused scans', () => {
  const renderRefusedScans = async () => {
    const { api, device, batchId, bins } = await setUpTwoDevices({
      binCount: 3,
    });
    await device.scanBins(batchId, bins);
    api.setFailure({ kind: 'http', status: 400, count: 1 });
    await renderSyncDetails(device);
    return api;
  };

  test('Retry all sends each of them again', async () => {
    const api = await renderRefusedScans();

    await pressButton('Retry all');

    expect(api.listBatches(FARM.id)[0].binIds).toHaveLength(3);
  });

  test('Discard all takes one confirmation', async () => {
    await renderRefusedScans();

    await pressButton('Discard all');
    await pressButton('Discard all');

    expect(screen.getByText('Nothing is waiting')).toBeVisible();
  });
});
