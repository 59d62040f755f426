import NfcManager, { NfcAdapter, NfcEvents } from 'react-native-nfc-manager';

import { subscribeToAvailability } from './availability';

// NFC-B has no fixed ID and the iOS session does not poll NFC-F. The
// platform's own sound and vibration would mask the app's signals.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A +
  NfcAdapter.FLAG_READER_NFC_V +
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK +
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;
// Outside reader mode, Android hands a tag that is still in range to its own
// tag viewer, which would cover the app.
const RELEASE_DELAY_MS = 1500;

// Android reports ISO 15693 IDs least significant byte first; iOS does not.
const getHardwareId = ({ id, techTypes }) =>
  id && techTypes.includes('android.nfc.tech.NfcV')
    ? id.match(/../g).reverse().join('')
    : id;

/**
 * Creates `pollTags(scan)`, which reads in reader mode and resolves when the
 * scan is stopped, or with `'disabled'` when NFC is switched off.
 */
export const createAndroidPoller = heldTagFilter => {
  let releaseTimerId;

  return async scan => {
    let unsubscribe;
    const disabled = new Promise(resolve => {
      unsubscribe = subscribeToAvailability(availability => {
        if (availability === 'disabled') {
          resolve(availability);
        }
      });
    });

    clearTimeout(releaseTimerId);
    heldTagFilter.recordPollingStart();
    NfcManager.setEventListener(NfcEvents.DiscoverTag, tag =>
      scan.handleRead(getHardwareId(tag)),
    );
    try {
      await NfcManager.registerTagEvent({
        isReaderModeEnabled: true,
        readerModeFlags: READER_MODE_FLAGS,
      });
      return await Promise.race([disabled, scan.stopped]);
    } finally {
      unsubscribe();
      heldTagFilter.recordPollingStop();
      NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
      releaseTimerId = setTimeout(
        () => NfcManager.unregisterTagEvent(),
        RELEASE_DELAY_MS,
      );
    }
  };
};
