import { parseTagId } from '../src/domain/tagId';

/**
 * Creates an `nfcReader` whose tags and availability are set by a test or a
 * development panel.
 */
export const createFakeNfcReader = () => {
  const stateListeners = new Set();
  const availabilityListeners = new Set();
  const queuedTagIds = [];
  let state = { availability: 'available', isScanning: false, message: null };
  let activeScan = null;

  const updateState = changes => {
    state = { ...state, ...changes };
    stateListeners.forEach(listener => listener(state));
  };

  const setActiveScan = scan => {
    activeScan = scan;
    updateState({ isScanning: scan !== null, message: scan?.message ?? null });
  };

  /** Ends the active scan as the system would, with `onStop(reason)`. */
  const interruptScan = reason => {
    const scan = activeScan;
    if (scan) {
      setActiveScan(null);
      scan.onStop(reason);
    }
  };

  const interruptScanIfUnavailable = () => {
    if (state.availability !== 'available') {
      interruptScan(state.availability);
    }
  };

  /** Emits one tag. Returns whether a scan was active to read it. */
  const presentTag = hardwareId => {
    if (!activeScan || state.availability !== 'available') {
      return false;
    }
    const { tagId, rejectionReason } = parseTagId(hardwareId);
    if (tagId) {
      activeScan.onTag(tagId);
    } else {
      activeScan.onTagRejected(rejectionReason);
    }
    return true;
  };

  // Like the native reader, never calls back before startScan has returned.
  const emitQueuedTags = async () => {
    do {
      await Promise.resolve();
      interruptScanIfUnavailable();
    } while (
      activeScan &&
      queuedTagIds.length > 0 &&
      presentTag(queuedTagIds.shift())
    );
  };

  const addListener = listeners => listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  return {
    getAvailability: async () => state.availability,
    subscribeToAvailability: addListener(availabilityListeners),
    openSettings: async () => {},
    startScan(options) {
      const scan = { ...options };
      interruptScan('cancelled');
      setActiveScan(scan);
      emitQueuedTags();
      return {
        setMessage(message) {
          if (activeScan === scan) {
            updateState({ message });
          }
        },
        async stop() {
          if (activeScan === scan) {
            setActiveScan(null);
          }
        },
      };
    },

    presentTag,
    interruptScan,
    /** Emits `tagIds` in order as soon as a scan is active. */
    queueTags(tagIds) {
      queuedTagIds.push(...tagIds);
      emitQueuedTags();
    },
    setAvailability(availability) {
      updateState({ availability });
      interruptScanIfUnavailable();
      availabilityListeners.forEach(listener => listener(availability));
    },
    getState: () => state,
    subscribe: addListener(stateListeners),
  };
};
