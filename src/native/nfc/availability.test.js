import { createNfcTestPhone } from '../../../test/support/native/nfcTestPhone';

const recordAvailability = async nfcReader => {
  const reports = [];
  nfcReader.subscribeToAvailability(value => reports.push(value));
  await nfcReader.getAvailability();
  return reports;
};

test.each(['android', 'ios'])(
  'reports NFC as available on %s',
  async platform => {
    const { nfcReader } = createNfcTestPhone(platform);

    expect(await nfcReader.getAvailability()).toBe('available');
  },
);

test('reports switching NFC off and on to every subscriber', async () => {
  const { device, nfcReader } = createNfcTestPhone('android');
  const firstReports = await recordAvailability(nfcReader);
  const secondReports = await recordAvailability(nfcReader);

  device.setEnabled(false);
  device.setEnabled(true);

  expect(firstReports).toEqual(['disabled', 'available']);
  expect(secondReports).toEqual(firstReports);
});

test('keeps reporting after the Android activity is recreated', async () => {
  const { device, nfcReader } = createNfcTestPhone('android');
  const reports = await recordAvailability(nfcReader);
  device.destroyActivity();

  await nfcReader.getAvailability();
  device.setEnabled(false);

  expect(reports).toEqual(['disabled']);
});

test('opens the NFC settings on Android', async () => {
  const { device, nfcReader } = createNfcTestPhone('android');

  await nfcReader.openSettings();

  expect(device.nativeModule.goToNfcSetting).toHaveBeenCalled();
});

test("opens the app's settings on iOS", async () => {
  const { nfcReader } = createNfcTestPhone('ios');

  await nfcReader.openSettings();

  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});
