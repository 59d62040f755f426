import { SEED_BINS } from '../../dev/seed/bins.js';
import { EMPTY_FARM, HARVEST_FARM } from '../../dev/seed/reference.js';
import {
  confirmBatch,
  getField,
  openTab,
  swipeLeft,
} from '../support/phoneFlows.js';
import { test } from '../support/screenshotFixtures.js';

const LONGEST_HAULIER_NAME =
  'Herefordshire, Worcestershire and Gloucestershire Refrigerated Fruit Haulage Ltd';

test.describe('a draft', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signIn(HARVEST_FARM.grower);
    await phone.tapButton(/^Continue loading/);
  });

  test('builder', async ({ phone, captureScreen }) => {
    await swipeLeft(phone, 'B-000227');
    await captureScreen('builder', 'B-000229');
    await phone.tapButton('Remove B-000227');
    await captureScreen('builder-removed', 'B-000227 removed');
    await openTab(phone, 'Dispatch details');
    await getField(phone, 'Fruit Dispatch Number').fill('FD-9');
    await getField(phone, 'Fruit Dispatch Number').blur();
    await captureScreen('builder-details', /^Use 6–12 letters/);
    await phone.tapButton('Delete draft');
    await captureScreen('builder-delete', 'Delete batch 12?');
  });

  test('scanning', async ({ phone, captureScreen }) => {
    await phone.tapButton('Scan bin');
    await phone.presentTag(SEED_BINS[231].tagA);
    await captureScreen('scan', 'Last bin added');
    await phone.presentTag(SEED_BINS[231].tagB);
    await captureScreen('scan-repeated', /already in this batch/);
    await phone.presentTag(SEED_BINS[0].tagA);
    await captureScreen('scan-refused', /is dispatched/);
    await phone.presentTag(SEED_BINS[186].tagA);
    await captureScreen('scan-move', 'In batch 11');
    await phone.tapButton('Leave in batch 11');
    await phone.presentTag();
    await captureScreen('scan-unknown', 'Register this bin');
    await phone.tapButton('Not now');
    await phone.callStandIn('nfcReader', 'interruptScan', 'timeout');
    await captureScreen('scan-paused', 'Paused – tap to scan');
    await phone.setNfcAvailability('unsupported');
    await captureScreen('scan-nfc-absent', 'This phone has no NFC');
    await phone.tapButton('Add by code');
    await captureScreen('add-by-code', 'B-000231');
  });

  test('review', async ({ phone, captureScreen }) => {
    await phone.tapButton('Review');
    await captureScreen('review', 'Grower code');
  });

  test('submitting', async ({ phone, captureScreen }) => {
    await phone.setConnected(false);
    await openTab(phone, 'Dispatch details');
    await getField(phone, 'Haulier').fill(LONGEST_HAULIER_NAME);
    await confirmBatch(phone);
    await captureScreen('batch-waiting', 'Waiting for signal');
    await phone.setConnected(true);
    await captureScreen('batch-received', 'Reached the processor');
    await phone.tapButton(/^View 38 bins/);
    await captureScreen('batch-docket', 'Dispatch docket');
  });
});

test('decided batches', async ({ phone, captureScreen }) => {
  await phone.signIn(HARVEST_FARM.grower);
  await phone.tapButton('Batches');
  await openTab(phone, 'Accepted/Rejected');
  await captureScreen('batches', 'Batch 9');
  await phone.tapButton(/^Batch 9/);
  await captureScreen('batch-rejected', 'Reason for rejection');
});

test('on a new farm', async ({ phone, captureScreen }) => {
  await phone.signIn(EMPTY_FARM.logistics);
  await phone.tapButton('Batches');
  await captureScreen('batches-empty', 'No draft batches');
  await phone.tapButton('New batch');
  await captureScreen('builder-empty', 'No bins on this lorry yet');
  await phone.tapButton('Review');
  await captureScreen('review-blocked', 'Add at least one bin');
});
