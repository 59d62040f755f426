import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';

import { parseTagId } from '../../domain/tagId';
import { createAndroidPoller } from './androidPoller';
import {
  getAvailability,
  openSettings,
  subscribeToAvailability,
} from './availability';
import { createHeldTagFilter } from './heldTagFilter';
import { createIosPoller } from './iosPoller';

/** Creates the state of one scan, which a platform's poller reads. */
const createScan = (
  { message, onTag, onTagRejected, onStop },
  heldTagFilter,
) => {
  let resolveStopped;

  const scan = {
    message,
    isStopped: false,
    stopped: new Promise(resolve => {
      resolveStopped = resolve;
    }),

    stop() {
      scan.isStopped = true;
      resolveStopped();
    },

    interrupt(reason) {
      if (!scan.isStopped) {
        scan.stop();
        onStop(reason);
      }
    },

    handleRead(hardwareId) {
      const { tagId, rejectionReason } = parseTagId(hardwareId);
      // A held bank card has a new ID on every read, so its key is the reason.
      const isReported =
        rejectionReason === 'tagLost' ||
        heldTagFilter.acceptRead(tagId ?? rejectionReason);
      if (isReported && tagId) {
        onTag(tagId);
      } else if (isReported && !scan.isStopped) {
        onTagRejected(rejectionReason);
      }
    },
  };
  return scan;
};

/**
 * Creates the `nfcReader` dependency. One scan runs at a time: starting
 * another cancels the first.
 */
export const createNfcReader = () => {
  const heldTagFilter = createHeldTagFilter();
  const pollTags =
    Platform.OS === 'ios'
      ? createIosPoller(heldTagFilter)
      : createAndroidPoller(heldTagFilter);
  let lastScan = null;
  let lastScanFinished = Promise.resolve();

  const runScan = async scan => {
    const availability = await getAvailability();
    if (availability !== 'available') {
      return availability;
    }
    return scan.isStopped ? 'cancelled' : pollTags(scan);
  };

  const startScan = options => {
    lastScan?.interrupt('cancelled');
    const scan = createScan(options, heldTagFilter);
    const finished = lastScanFinished
      .then(() => runScan(scan))
      .then(scan.interrupt, () => scan.interrupt('failed'));
    lastScan = scan;
    lastScanFinished = finished;

    return {
      setMessage(message) {
        scan.message = message;
        if (!scan.isStopped) {
          // Rejects between iOS sessions; the next one opens with scan.message.
          NfcManager.setAlertMessage(message).catch(() => {});
        }
      },
      stop() {
        scan.stop();
        return finished;
      },
    };
  };

  return { getAvailability, subscribeToAvailability, openSettings, startScan };
};
