import { randomUUID } from 'node:crypto';
import { SEED_BINS } from '../../dev/seed/bins.js';
import { createSeedId, HARVEST_FARM } from '../../dev/seed/reference.js';
import * as operations from '../../server/test/support/operations.js';
import {
  chooseMenuItem,
  loadNewBatch,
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
