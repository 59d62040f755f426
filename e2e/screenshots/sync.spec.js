import { randomUUID } from 'node:crypto';
import { SEED_BINS } from '../../dev/seed/bins.js';
import { createSeedId, HARVEST_FARM } from '../../dev/seed/reference.js';
import * as operations from '../../server/test/support/operations.js';
import {
  chooseMenuItem,
  loadNewBatch,
  openTab,
  registerBins,
  submitBatch,
} from '../support/phoneFlows.js';
import { test } from '../support/screenshotFixtures.js';

test.beforeEach(async ({ phone }) => {
  await phone.signIn(HARVEST_FARM.grower);
  await phone.setConnected(false);
});

test('nothing waiting', async ({ phone, captureScreen }) => {
  await chooseMenuItem(phone, 'Sync details');
  await captureScreen('sync-empty', 'Nothing is waiting');
});

test('a batch that changes during review', async ({
  phone,
  fakeApi,
  captureScreen,
}) => {
  await phone.tapButton(/^Continue loading/);
  await phone.tapButton('Review');
  await fakeApi.pushOperations(HARVEST_FARM.harvester, [
    operations.addBin(SEED_BINS[231].id, createSeedId('batch 12')),
  ]);
  await phone.setConnected(true);
  await captureScreen('review-changed', 'This batch has just changed');
});

test('conflicts', async ({ phone, fakeApi, captureScreen }) => {
  const [tagA] = await registerBins(phone, 1);
  const [sharedBin, otherBin] = SEED_BINS.slice(60);
  const otherBatchId = randomUUID();
  await loadNewBatch(phone, [sharedBin.tagA, otherBin.tagA, tagA]);
  await submitBatch(phone, 'FD-27-0413');
  await fakeApi.pushOperations(HARVEST_FARM.logistics, [
    operations.registerBin(randomUUID(), {
      binTypeId: sharedBin.binTypeId,
      tagA,
    }),
    operations.createBatch(otherBatchId),
    operations.submitBatch(otherBatchId, [sharedBin.id]),
  ]);
  await phone.setConnected(true);
  await captureScreen('builder-refused', 'Use the existing bins');
  await phone.tapButton(/Pending code/);
  await captureScreen('bin-conflict', /^Use B-\d+ instead/);
  await phone.reload();
  await captureScreen('home-refused', /submission refused/);
  await fakeApi.setFailure({ kind: 'timeout' });
  await registerBins(phone, 2);
  await chooseMenuItem(phone, 'Sync details');
  await captureScreen('sync-details', /^Next attempt at/);
  await phone.getByText('Oldest first').scrollIntoViewIfNeeded();
  await captureScreen('sync-waiting', 'Waiting to send');
});

test('scans that arrive after the submit', async ({
  phone,
  fakeApi,
  captureScreen,
}) => {
  await phone.tapButton('Scan bin');
  await phone.presentTag(SEED_BINS[60].tagA);
  await phone.presentTag(SEED_BINS[61].tagA);
  await phone.getByText('B-000062').waitFor();
  await fakeApi.pushOperations(HARVEST_FARM.logistics, [
    operations.submitBatch(
      createSeedId('batch 12'),
      SEED_BINS.slice(191, 229).map(({ id }) => id),
    ),
  ]);
  await phone.setConnected(true);
  await captureScreen('scan-closed', 'This batch has been submitted');
  await phone.tapButton('Go to Home');
  await chooseMenuItem(phone, 'Sync details');
  await captureScreen('sync-refused-scans', 'Retry all');
  await phone.tapButton(/^Add B-000061/);
  await captureScreen('bin-refused', 'A change to this bin was refused');
  await phone.reload();
  await phone.tapButton('Batches');
  await openTab(phone, 'Submitted');
  await phone.tapButton(/^Batch 12/);
  await captureScreen('batch-omitted', '2 scanned bins were left off');
});
