import { createAndroidNfcDevice } from './androidNfcDevice';
import { createIosNfcDevice } from './iosNfcDevice';
import { loadNativeAdapter } from './loadNativeAdapter';

export const TAG_A = { technology: 'NfcA', id: '04A2B91C5F6E80' };
export const TAG_B = { technology: 'NfcA', id: '04B7C3D15F6E81' };

const DEVICE_FACTORIES = {
  android: createAndroidNfcDevice,
  ios: createIosNfcDevice,
};

/** Advances Jest's fake timers and settles the promises that they resolve. */
export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Creates the real NFC reader on a simulated device, under fake timers. */
export const createNfcTestPhone = (platform, { hasNfc = true } = {}) => {
  jest.useFakeTimers();
  const device = DEVICE_FACTORIES[platform]({ hasNfc });
  const nfcReader = loadNativeAdapter(
    platform,
    { NfcManager: device.nativeModule },
    () => require('../../../src/native/nfc/nfcReader').createNfcReader(),
  );

  return {
    device,
    nfcReader,

    /** Starts a scan, and returns it with everything that it reports. */
    async startScan() {
      const results = { tagIds: [], rejectionReasons: [], stopReasons: [] };
      const scan = nfcReader.startScan({
        message: 'Scan a bin',
        onTag: tagId => results.tagIds.push(tagId),
        onTagRejected: reason => results.rejectionReasons.push(reason),
        onStop: reason => results.stopReasons.push(reason),
      });
      await advanceTime(0);
      return { ...scan, ...results };
    },

    /** Holds `tag` against the phone for `durationMs`, then lifts it. */
    async presentTag(tag, durationMs = 250) {
      device.setTagInField(tag);
      await advanceTime(durationMs);
      device.setTagInField(null);
    },
  };
};
