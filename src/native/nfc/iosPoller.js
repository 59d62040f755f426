import NfcManager, {
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';

const TECHNOLOGIES = [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep];
const REOPEN_DELAY_MS = 1000;
// iOS ends a session after 60 s, so this is ten minutes without a tag.
const MAX_IDLE_SESSION_COUNT = 10;
// iOS refuses a new session as busy until the previous sheet has closed.
const MAX_BUSY_SESSION_COUNT = 5;
const STOP_REASONS = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.SystemBusy, 'busy'],
  [NfcError.RadioDisabled, 'disabled'],
  [NfcError.UnsupportedFeature, 'unsupported'],
];

const getStopReason = error =>
  STOP_REASONS.find(([ErrorClass]) => error instanceof ErrorClass)?.[1] ??
  'failed';

/** Runs one tag session, and resolves after iOS has invalidated it. */
const runSession = async scan => {
  let hasReadTag = false;
  let closeReason;

  const readTags = async () => {
    await NfcManager.requestTechnology(TECHNOLOGIES, {
      alertMessage: scan.message,
    });
    while (true) {
      const tag = await NfcManager.getTag({ readNdef: false });
      hasReadTag = true;
      scan.handleRead(tag.id);
      if (scan.isStopped) {
        return;
      }
      await NfcManager.restartTechnologyRequestIOS();
    }
  };

  // When a session ends between two requests, only this event has the cause.
  // Its argument is null for a cancellation.
  NfcManager.setEventListener(NfcEvents.SessionClosed, error => {
    closeReason = error ? getStopReason(error) : 'cancelled';
  });
  try {
    await Promise.race([readTags(), scan.stopped]);
    return { reason: 'cancelled', hasReadTag };
  } catch (error) {
    const reason = getStopReason(error);
    return {
      reason: reason === 'failed' ? (closeReason ?? reason) : reason,
      hasReadTag,
    };
  } finally {
    NfcManager.setEventListener(NfcEvents.SessionClosed, null);
    await NfcManager.cancelTechnologyRequest();
  }
};

/**
 * Creates `pollTags(scan)`, which opens one tag session after another and
 * resolves with the reason that ended the last one.
 */
export const createIosPoller = heldTagFilter => async scan => {
  let idleSessionCount = 0;
  let busySessionCount = 0;

  while (!scan.isStopped) {
    heldTagFilter.recordPollingStart();
    const { reason, hasReadTag } = await runSession(scan);

    if (reason === 'timeout') {
      idleSessionCount = hasReadTag ? 0 : idleSessionCount + 1;
      busySessionCount = 0;
    } else if (reason === 'busy') {
      busySessionCount += 1;
    } else {
      return reason;
    }
    if (
      idleSessionCount === MAX_IDLE_SESSION_COUNT ||
      busySessionCount === MAX_BUSY_SESSION_COUNT
    ) {
      return reason;
    }

    await Promise.race([
      new Promise(resolve => setTimeout(resolve, REOPEN_DELAY_MS)),
      scan.stopped,
    ]);
  }
  return 'cancelled';
};
