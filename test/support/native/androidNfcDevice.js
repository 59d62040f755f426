import { emitNativeEvent, EVENT_EMITTER_METHODS } from './loadNativeAdapter';

const READER_FLAGS = { NfcA: 0x1, NfcV: 0x8 };

/**
 * Simulates an Android phone behind react-native-nfc-manager's
 * `NfcManager.java`. A tag is discovered once on entering the field, and again
 * whenever reader mode is enabled while it is there.
 */
export const createAndroidNfcDevice = ({ hasNfc }) => {
  let isEnabled = hasNfc;
  let isReceiverRegistered = false;
  let registration = null;
  let tagInField = null;

  const discoverTag = () => {
    if (!isEnabled || !tagInField || !registration?.isReaderModeEnabled) {
      return;
    }
    const { technology, id, androidId = id } = tagInField;
    // eslint-disable-next-line no-bitwise
    if (registration.readerModeFlags & READER_FLAGS[technology]) {
      emitNativeEvent('NfcManagerDiscoverTag', {
        id: androidId,
        techTypes: [`android.nfc.tech.${technology}`],
      });
    }
  };

  return {
    nativeModule: {
      ...EVENT_EMITTER_METHODS,
      isSupported: jest.fn((_technology, callback) => callback(null, hasNfc)),
      isEnabled: callback => callback(null, isEnabled),
      goToNfcSetting: jest.fn(callback => callback(null, true)),
      start(callback) {
        isReceiverRegistered = hasNfc;
        callback(hasNfc ? null : 'no nfc support');
      },
      registerTagEvent(options, callback) {
        registration = options;
        callback();
        discoverTag();
      },
      unregisterTagEvent(callback) {
        registration = null;
        callback();
      },
    },

    isReaderInUse: () => registration !== null,
    setTagInField(tag) {
      tagInField = tag;
      discoverTag();
    },
    setEnabled(value) {
      const state = value ? 'on' : 'off';
      isEnabled = value;
      if (isReceiverRegistered) {
        emitNativeEvent('NfcManagerStateChanged', {
          state: `turning_${state}`,
        });
        emitNativeEvent('NfcManagerStateChanged', { state });
      }
    },
    destroyActivity() {
      isReceiverRegistered = false;
      registration = null;
    },
  };
};
