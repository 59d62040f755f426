import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { setUpDevice } from '../../../test/support/scenarios';
import {
  renderRejectedBatch,
  renderReview,
} from '../../../test/support/screenFlows';
import { LARGE_BIN_TYPE } from '../../../test/support/testServer';

const renderSubmittedBatch = async () => {
  const scenario = await renderReview({ loadedCount: 1, binCount: 2 });
  await pressButton('Confirm and submit');
  return scenario;
};

test('a submission that has not been sent is waiting for signal', async () => {
  await renderSubmittedBatch();

  expect(screen.getByText('Waiting for signal')).toBeVisible();
});

test('a submission held by an expired session says that it needs the password', async () => {
  const { api, app } = await renderSubmittedBatch();
  api.expireTokens();
  await app.triggerSync();

  await pressButton('Keep working offline');

  expect(screen.getByText('Waiting for your password')).toBeVisible();
});

test('a synced submission has reached the processor', async () => {
  const { app } = await renderSubmittedBatch();

  await app.triggerSync();

  expect(screen.getByText('Reached the processor')).toBeVisible();
});

test('names a bin that another device scanned but that was left off', async () => {
  const { app, otherDevice, batchId, bins } = await renderSubmittedBatch();
  await otherDevice.scanBins(batchId, [bins[1]]);
  await otherDevice.syncNow();

  await app.triggerSync();

  expect(screen.getByText('1 scanned bin was left off')).toBeVisible();
  expect(screen.getByText('B-000002')).toBeVisible();
});

test('the timeline lists each status in order', async () => {
  await renderRejectedBatch('Wrong vehicle');

  const events = screen.getAllByText(/ by /).map(({ children }) => children[0]);

  expect(events).toEqual([
    'Started by Helen Pryce',
    'Confirmed by Helen Pryce',
    'Received by the processor',
    'Checked at intake by Priya Nair',
  ]);
});

test('Share docket gives the details and bins as text, offline', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { device, bins } = await setUpDevice({ binCount: 2 });
  await device.setConnected(false);
  const newBin = await device.registerBin({
    tagA: '04A2B91C5F6E80',
    binTypeId: LARGE_BIN_TYPE.id,
  });
  await device.submitBins([...bins, newBin]);
  await renderApp(device);
  await pressButton('Batch 1 has not been sent yet');

  await pressButton('Share docket');

  expect(shareSpy.mock.lastCall[0].message.split('\n')).toEqual([
    'Dispatch docket – Batch 1',
    'Whitlow Bank Farm (GR-0417)',
    'Confirmed by Helen Pryce, 15 July 2027, 12:01',
    '',
    'Fruit Dispatch Number: FD-27-0412',
    'Haulier: Marches Haulage',
    'Vehicle registration: VX24 KLM',
    'Total: 3 bins · 1.0\u00a0t est.',
    '',
    'Standard 300 kg: 2 bins · 0.6\u00a0t est.',
    'B-000001, B-000002',
    '',
    'Large 400 kg: 1 bin · 0.4\u00a0t est.',
    '04A2B91C5F6E80 (Pending code)',
  ]);
});
