import {
  advanceTime,
  createNfcTestPhone,
  TAG_A,
  TAG_B,
} from '../../../test/support/native/nfcTestPhone';

describe.each(['android', 'ios'])('on %s without NFC', platform => {
  test('reports NFC as unsupported', async () => {
    const { nfcReader } = createNfcTestPhone(platform, { hasNfc: false });

    expect(await nfcReader.getAvailability()).toBe('unsupported');
  });

  test('stops a scan as unsupported', async () => {
    const phone = createNfcTestPhone(platform, { hasNfc: false });

    const scan = await phone.startScan();

    expect(scan.stopReasons).toEqual(['unsupported']);
  });
});

describe.each(['android', 'ios'])('while scanning on %s', platform => {
  let phone;
  let scan;

  beforeEach(async () => {
    phone = createNfcTestPhone(platform);
    scan = await phone.startScan();
  });

  test('keeps 60 quick scans in order', async () => {
    const tagIds = Array.from(
      { length: 60 },
      (_, index) => `04A2B9${index + 10}`,
    );

    for (const id of tagIds) {
      await phone.presentTag({ technology: 'NfcA', id });
    }

    expect(scan.tagIds).toEqual(tagIds);
  });

  test('reads an ISO 15693 ID most significant byte first', async () => {
    await phone.presentTag({
      technology: 'NfcV',
      id: 'E00401007E113CAD',
      androidId: 'AD3C117E000104E0',
    });

    expect(scan.tagIds).toEqual(['E00401007E113CAD']);
  });

  test('rejects a held bank card once and keeps scanning', async () => {
    await phone.presentTag({ technology: 'NfcA', id: '08A1B2C3' }, 3000);
    await phone.presentTag(TAG_A);

    expect(scan.rejectionReasons).toEqual(['randomId']);
    expect(scan.tagIds).toEqual([TAG_A.id]);
  });

  test('counts a tag held for three minutes once', async () => {
    await phone.presentTag(TAG_A, 180_000);

    expect(scan.tagIds).toEqual([TAG_A.id]);
  });

  test('counts a tag again after it was lifted', async () => {
    await phone.presentTag(TAG_A);
    await advanceTime(2000);
    await phone.presentTag(TAG_A);

    expect(scan.tagIds).toEqual([TAG_A.id, TAG_A.id]);
  });

  test('ignores a tag still held from the scan just before', async () => {
    phone.device.setTagInField(TAG_A);
    await advanceTime(10_000);
    scan.stop();

    const nextScan = await phone.startScan();
    await advanceTime(10_000);
    await phone.presentTag(TAG_B);

    expect(nextScan.tagIds).toEqual([TAG_B.id]);
  });

  test('counts the last tag in a scan that starts later', async () => {
    phone.device.setTagInField(TAG_A);
    await advanceTime(1000);
    scan.stop();
    await advanceTime(6000);

    const nextScan = await phone.startScan();
    await advanceTime(1000);

    expect(nextScan.tagIds).toEqual([TAG_A.id]);
  });

  test('releases the reader on stop', async () => {
    scan.stop();
    await advanceTime(2000);

    expect(phone.device.isReaderInUse()).toBe(false);
  });

  test('reports nothing after stop', async () => {
    scan.stop();
    await advanceTime(0);

    await phone.presentTag(TAG_A);

    expect(scan).toMatchObject({ tagIds: [], stopReasons: [] });
  });

  test('hands the reader to a second scan', async () => {
    const secondScan = await phone.startScan();
    await advanceTime(5000);

    await phone.presentTag(TAG_A);

    expect(scan).toMatchObject({ tagIds: [], stopReasons: ['cancelled'] });
    expect(secondScan.tagIds).toEqual([TAG_A.id]);
  });
});
