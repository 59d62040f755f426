import {
  advanceTime,
  createNfcTestPhone,
  TAG_A,
} from '../../../test/support/native/nfcTestPhone';

let phone;

beforeEach(() => {
  phone = createNfcTestPhone('android');
});

test('stops a scan that starts with NFC off', async () => {
  phone.device.setEnabled(false);

  const scan = await phone.startScan();

  expect(scan.stopReasons).toEqual(['disabled']);
});

test('stops when NFC is switched off mid-scan', async () => {
  const scan = await phone.startScan();

  phone.device.setEnabled(false);
  await advanceTime(0);

  expect(scan.stopReasons).toEqual(['disabled']);
});

test('scans again after NFC is switched back on', async () => {
  await phone.startScan();
  phone.device.setEnabled(false);
  await advanceTime(500);
  phone.device.setEnabled(true);

  const scan = await phone.startScan();
  await advanceTime(5000);
  await phone.presentTag(TAG_A);

  expect(scan.tagIds).toEqual([TAG_A.id]);
});

test('stays in reader mode while the last tag is being lifted', async () => {
  const scan = await phone.startScan();

  await scan.stop();
  await advanceTime(1000);

  expect(phone.device.isReaderInUse()).toBe(true);
});

test('rejects a tag with an empty ID as lost', async () => {
  const scan = await phone.startScan();

  await phone.presentTag({ technology: 'NfcV', id: '' });

  expect(scan.rejectionReasons).toEqual(['tagLost']);
});

test('stops as failed when there is no current activity', async () => {
  phone.device.nativeModule.isSupported.mockImplementationOnce(
    (_technology, callback) => callback('fail to get current activity'),
  );

  const scan = await phone.startScan();

  expect(scan.stopReasons).toEqual(['failed']);
});
