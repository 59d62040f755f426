import { Linking, Platform } from 'react-native';
import NfcManager, { NfcEvents } from 'react-native-nfc-manager';

const AVAILABILITY_BY_ADAPTER_STATE = { on: 'available', off: 'disabled' };

// NfcManager holds only one listener per event.
const listeners = new Set();

const handleStateChanged = ({ state }) => {
  const availability = AVAILABILITY_BY_ADAPTER_STATE[state];
  if (availability) {
    listeners.forEach(listener => listener(availability));
  }
};

/** @returns {Promise<'available' | 'disabled' | 'unsupported'>} */
export const getAvailability = async () => {
  if (!(await NfcManager.isSupported())) {
    return 'unsupported';
  }
  // Idempotent. On Android it registers the adapter state receiver, which is
  // lost whenever the activity is destroyed.
  await NfcManager.start();
  return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
};

/**
 * Reports NFC being switched on or off. Only Android emits this.
 *
 * @param {(availability: 'available' | 'disabled') => void} listener
 * @returns {() => void} Unsubscribes.
 */
export const subscribeToAvailability = listener => {
  NfcManager.setEventListener(NfcEvents.StateChanged, handleStateChanged);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

/** Opens Android's NFC settings, or the app's settings where there are none. */
export const openSettings = async () => {
  const isOpened =
    Platform.OS === 'android' && (await NfcManager.goToNfcSetting());
  if (!isOpened) {
    await Linking.openSettings();
  }
};
