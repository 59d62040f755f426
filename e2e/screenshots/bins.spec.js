import { SEED_BINS } from '../../dev/seed/bins.js';
import { EMPTY_FARM, HARVEST_FARM } from '../../dev/seed/reference.js';
import { getField, startRegistration } from '../support/phoneFlows.js';
import { test } from '../support/screenshotFixtures.js';

test('registering', async ({ phone, captureScreen }) => {
  await phone.signIn(HARVEST_FARM.grower);
  await startRegistration(phone);
  await captureScreen('register-tag-a', 'Now scan Tag A');
  const tagA = await phone.presentTag();
  await captureScreen('register-tag-b', 'Now scan Tag B');
  await phone.presentTag(tagA);
  await captureScreen('register-equal-tags', 'Tags must differ');
  await phone.presentTag(SEED_BINS[122].tagA);
  await captureScreen('register-duplicate', 'The bin that has it');
  await phone.tapButton('Scan a different tag');
  await phone.presentTag();
  await getField(phone, 'Notes').fill(
    'New this season. Tag B is beside the runner.',
  );
  await captureScreen('register-notes', 'Check and save');
  await phone.tapButton('Go back');
  await captureScreen('register-both-tags', 'Both tags are read');
  await phone.tapButton('Go back');
  await captureScreen('register-type', 'Choose a bin type');
  await phone.tapButton('Close');
  await captureScreen('register-discard', 'Leave without saving?');
  await phone.tapButton('Carry on');
  await phone.tapButton('Next: check and save');
  await phone.setConnected(false);
  await phone.tapButton('Save');
  await captureScreen('bin-new', 'Register another');
});

test('without NFC', async ({ phone, captureScreen }) => {
  await phone.signIn(HARVEST_FARM.grower);
  await phone.setNfcAvailability('disabled');
  await startRegistration(phone);
  await captureScreen('nfc-off', 'NFC is off');
  await phone.tapButton('Not now');
  await phone.setNfcAvailability('unsupported');
  await captureScreen('nfc-absent', 'This phone has no NFC');
});

test('list and detail', async ({ phone, page, captureScreen }) => {
  await phone.signIn(HARVEST_FARM.grower);
  await phone.tapButton('Bins');
  await captureScreen('bins', 'B-000232');
  await page.getByLabel('Search by tag ID or bin code').fill('b-999');
  await phone.tapButton('Scan to find');
  await captureScreen('bins-no-results', 'No bins found');
  await phone.presentTag(SEED_BINS[122].tagB);
  await captureScreen('bin', 'Created by');
  await phone.tapButton('Delete');
  await captureScreen('bin-delete', 'Delete B-000123?');
  await phone.tapButton('Cancel');
  await phone.tapButton('Edit bin');
  await captureScreen('bin-edit', 'Choose a bin type');
});

test('on a new farm', async ({ phone, fakeApi, captureScreen }) => {
  await fakeApi.setBinTypes([]);
  await phone.signIn(EMPTY_FARM.grower);
  await phone.tapButton('Bins');
  await captureScreen('bins-empty', /^No bins yet/);
  await phone.tapButton('Register bin');
  await captureScreen('register-no-types', /^Bin types not yet downloaded/);
});

test('a failed read', async ({ phone, captureScreen }) => {
  await phone.signIn(EMPTY_FARM.grower);
  await phone.callStandIn('databaseDriver', 'setFailure', 'disk I/O error');
  await phone.tapButton('Bins');
  await captureScreen('bins-error', 'This could not be loaded');
});

test('a full disk', async ({ phone, captureScreen }) => {
  await phone.signIn(EMPTY_FARM.grower);
  await startRegistration(phone);
  await phone.presentTag();
  await phone.presentTag();
  await phone.getByText('Check and save').waitFor();
  await phone.callStandIn(
    'databaseDriver',
    'setFailure',
    'database or disk is full',
  );
  await phone.tapButton('Save');
  await captureScreen('register-disk-full', /storage is full/);
});
