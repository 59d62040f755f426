import {
  NFC_ERROR_CODES,
  SESSION_TIMEOUT_MS,
} from '../../../test/support/native/iosNfcDevice';
import {
  advanceTime,
  createNfcTestPhone,
  TAG_A,
} from '../../../test/support/native/nfcTestPhone';

let phone;
let scan;

beforeEach(async () => {
  phone = createNfcTestPhone('ios');
  scan = await phone.startScan();
});

test('opens the sheet with the message', () => {
  expect(phone.device.getAlertMessage()).toBe('Scan a bin');
});

test('updates the message of the open sheet', () => {
  scan.setMessage('12 bins');

  expect(phone.device.getAlertMessage()).toBe('12 bins');
});

test('reopens the sheet with a message set between sessions', async () => {
  await advanceTime(SESSION_TIMEOUT_MS);

  scan.setMessage('12 bins');
  await advanceTime(5000);

  expect(phone.device.getAlertMessage()).toBe('12 bins');
});

test('keeps scanning through an hour with a bin every three minutes', async () => {
  for (let binCount = 0; binCount < 20; binCount += 1) {
    await advanceTime(175_000);
    await phone.presentTag(TAG_A, 5000);
  }

  expect(scan.tagIds).toHaveLength(20);
  expect(scan.stopReasons).toEqual([]);
});

test('times out after ten sessions without a tag', async () => {
  await advanceTime(11 * SESSION_TIMEOUT_MS);

  expect(scan.stopReasons).toEqual(['timeout']);
});

test('stops as busy when no new session can be opened', async () => {
  await advanceTime(SESSION_TIMEOUT_MS);

  phone.device.setPermanentlyBusy();
  await advanceTime(10_000);

  expect(scan.stopReasons).toEqual(['busy']);
});

test.each([
  ['userCancel', 'cancelled'],
  ['radioDisabled', 'disabled'],
  ['unexpected', 'failed'],
])('stops after the error %s as %s', async (errorName, expectedReason) => {
  phone.device.invalidateSession(NFC_ERROR_CODES[errorName]);
  await advanceTime(0);

  expect(scan.stopReasons).toEqual([expectedReason]);
});

test('reads a tag whose session timed out between two requests', async () => {
  phone.device.nativeModule.getTag.mockImplementationOnce(
    (_readNdef, callback) => {
      phone.device.invalidateSession(NFC_ERROR_CODES.timeout);
      callback('No session available');
    },
  );

  await phone.presentTag(TAG_A, 5000);

  expect(scan.tagIds).toEqual([TAG_A.id]);
});

test('rejects a tag that left before its ID was read', async () => {
  phone.device.nativeModule.getTag.mockImplementationOnce(
    (_readNdef, callback) => callback(null, {}),
  );

  await phone.presentTag(TAG_A);

  expect(scan).toMatchObject({
    rejectionReasons: ['tagLost'],
    stopReasons: [],
  });
});

test('delivers a tag that was being read when the scan stopped', async () => {
  phone.device.nativeModule.getTag.mockImplementationOnce(
    (_readNdef, callback) => {
      scan.stop();
      callback(null, { id: TAG_A.id });
    },
  );

  await phone.presentTag(TAG_A);

  expect(scan.tagIds).toEqual([TAG_A.id]);
});

test('resolves stop only after the session is invalidated', async () => {
  const isReaderInUse = scan.stop().then(phone.device.isReaderInUse);
  await advanceTime(1000);

  expect(await isReaderInUse).toBe(false);
});

test('does not reopen after a stop between sessions', async () => {
  await advanceTime(SESSION_TIMEOUT_MS);

  await scan.stop();
  await advanceTime(10_000);

  expect(phone.device.isReaderInUse()).toBe(false);
});
