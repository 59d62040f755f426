import { randomUUID } from 'node:crypto';
import { SEED_BINS } from '../../dev/seed/bins.js';
import {
  createSeedId,
  EMPTY_FARM,
  HARVEST_FARM,
} from '../../dev/seed/reference.js';
import * as operations from '../../server/test/support/operations.js';
import { test } from '../support/screenshotFixtures.js';

test('mid-harvest', async ({ phone, fakeApi, captureScreen }) => {
  await fakeApi.pushOperations(HARVEST_FARM.logistics, [
    operations.reopenBatch(createSeedId('batch 9')),
  ]);
  await fakeApi.pushOperations(HARVEST_FARM.logistics, [
    operations.editBatch(createSeedId('batch 12'), { driverName: 'Owen Hale' }),
  ]);
  await phone.signIn(HARVEST_FARM.grower);
  await captureScreen('home', 'Continue loading');
});

test('with a rejected batch', async ({ phone, captureScreen }) => {
  await phone.signIn(HARVEST_FARM.logistics);
  await captureScreen('home-rejected', 'Batch 9 was rejected');
});

test('on a new farm', async ({ phone, captureScreen }) => {
  await phone.signIn(EMPTY_FARM.harvester);
  await captureScreen('home-empty', 'No lorry is being loaded');
});

test('during a long first download', async ({
  phone,
  fakeApi,
  captureScreen,
}) => {
  const { binTypeId } = SEED_BINS[0];
  for (let requestCount = 0; requestCount < 5; requestCount += 1) {
    await fakeApi.pushOperations(
      EMPTY_FARM.grower,
      Array.from({ length: 500 }, () =>
        operations.registerBin(randomUUID(), { binTypeId }),
      ),
    );
  }
  await fakeApi.setDelay(4000);
  await phone.submitCredentials(EMPTY_FARM.grower);
  await captureScreen('home-downloading', 'Downloading your farm');
});
