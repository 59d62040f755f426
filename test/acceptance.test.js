import { screen } from '@testing-library/react-native';
import { DISPATCH_DETAILS } from './support/deviceActions';
import { pressButton, queryButton, renderApp } from './support/renderApp';
import { setUpDevice } from './support/scenarios';
import {
  registerBinOnScreen,
  renderHome,
  renderRejectedBatch,
  renderReview,
  renderScanning,
  startRegistration,
} from './support/screenFlows';
import { FARM } from './support/testServer';

const TAG_1 = '04A2B91C5F6E80';
const TAG_2 = '04C7D3125F6E81';

const openBinRow = async code => {
  await pressButton('Go back');
  await pressButton('Bins');
  return queryButton(code);
};

test('1. a new install with no network asks for a connection', async () => {
  const { device } = await setUpDevice({ account: null });
  await device.setConnected(false);

  await renderApp(device);

  expect(screen.getByText('Connection needed for first sign-in')).toBeVisible();
});

test('2. Bins shows the empty message on a farm with no bins', async () => {
  await renderHome();

  await pressButton('Bins');

  expect(
    screen.getByText('No bins yet – register your first bin'),
  ).toBeVisible();
});

test('3. a registered bin has a pending code until it syncs', async () => {
  const { app } = await renderHome();
  await registerBinOnScreen(app, TAG_1, TAG_2);
  expect(screen.getByText(TAG_1)).toBeVisible();
  expect(screen.getByText(TAG_2)).toBeVisible();
  expect(screen.getByText('Pending code')).toBeVisible();

  await app.advanceClock(2000);

  expect(screen.getByText('B-000001')).toBeVisible();
  expect(screen.getByText('Registered')).toBeVisible();
});

test('4. the same tag as Tag A and Tag B blocks Save', async () => {
  const { app } = await renderHome();
  await startRegistration();

  await app.scanTag(TAG_1);
  await app.scanTag(TAG_1);

  expect(screen.getByText('Tags must differ')).toBeVisible();
  expect(queryButton('Save')).toBeNull();
});

test('5. a registered tag is blocked and shows its bin', async () => {
  const { app, bins } = await renderHome({ binCount: 1 });
  await startRegistration();

  await app.scanTag(bins[0].tagA);

  expect(screen.getByText('This tag is already on a bin')).toBeVisible();
  expect(screen.getByText('B-000001')).toBeVisible();
});

test('6. offline work is pending until the network returns', async () => {
  const { api, app } = await renderHome();
  await app.setConnected(false);
  for (let index = 0; index < 3; index += 1) {
    await registerBinOnScreen(app);
    await pressButton('Go back');
  }
  await pressButton('New batch');
  await pressButton('Go back');
  expect(screen.getByText('4 pending')).toBeVisible();

  await app.setConnected(true);

  expect(screen.getByText('All synced')).toBeVisible();
  expect(api.listBins(FARM.id)).toHaveLength(3);
  expect(api.listBatches(FARM.id)).toHaveLength(1);
});

test('7. an unknown tag offers to register its bin', async () => {
  const { app } = await renderScanning();

  await app.scanTag(TAG_1);

  expect(queryButton('Register this bin')).toBeOnTheScreen();
});

test('8. a draft with no bins cannot be submitted', async () => {
  await renderReview({ loadedCount: 0 });

  expect(queryButton('Confirm and submit')).toBeDisabled();
  expect(screen.getByText('Add at least one bin')).toBeVisible();
});

test('9. the dispatch number FD-9 gets a format error', async () => {
  await renderReview({
    loadedCount: 2,
    details: { ...DISPATCH_DETAILS, fruitDispatchNumber: 'FD-9' },
  });

  await pressButton('Confirm and submit');

  expect(queryButton('Fruit Dispatch Number')).toHaveTextContent(
    /Use 6–12 letters, digits or hyphens/,
  );
});

test('10. a harvester has no Confirm button on Review', async () => {
  await renderReview({ loadedCount: 1, account: FARM.harvester });

  expect(screen.getByText('Review and confirm')).toBeVisible();
  expect(queryButton('Confirm and submit')).toBeNull();
});

test('11. a submitted batch is read-only and its bins are dispatched', async () => {
  await renderReview({ loadedCount: 1 });

  await pressButton('Confirm and submit');

  expect(screen.getAllByText('Submitted')[0]).toBeVisible();
  expect(queryButton(/Scan bin|Review|Delete draft/)).toBeNull();
  expect(await openBinRow('B-000001')).toHaveTextContent(/Dispatched/);
});

test('12. a rejected batch shows the reason and reopens as a draft', async () => {
  await renderRejectedBatch('Two bins were not on the lorry');
  expect(screen.getByText('Two bins were not on the lorry')).toBeVisible();

  await pressButton('Reopen as draft');

  expect(screen.getByText(/^Draft · /)).toBeVisible();
  expect(await openBinRow('B-000001')).toHaveTextContent(/In batch/);
});
