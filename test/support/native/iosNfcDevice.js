import { emitNativeEvent, EVENT_EMITTER_METHODS } from './loadNativeAdapter';

export const SESSION_TIMEOUT_MS = 60_000;
export const NFC_ERROR_CODES = {
  radioDisabled: 6,
  userCancel: 200,
  timeout: 201,
  unexpected: 202,
  systemBusy: 203,
};
const POLL_INTERVAL_MS = 200;
const INVALIDATION_DELAY_MS = 100;
const BUSY_DURATION_MS = 2500;
const TECHNOLOGY_NAMES = { NfcA: 'mifare', NfcV: 'iso15693' };

/**
 * Simulates an iPhone behind react-native-nfc-manager's `RNNfcManager.swift`
 * and `RNNfcSessionDelegateProxy.swift`. A tag in the field answers every
 * technology request.
 */
export const createIosNfcDevice = ({ hasNfc }) => {
  let session = null;
  let tagInField = null;
  let busyUntil = 0;

  const invalidateSession = code => {
    const { onRequest, onInvalidated, timerIds } = session;
    const error = `NFCError:${code}`;
    timerIds.forEach(timerId => clearTimeout(timerId));
    session = null;
    if (code !== NFC_ERROR_CODES.systemBusy) {
      busyUntil = Date.now() + BUSY_DURATION_MS;
    }
    onRequest?.(error);
    onInvalidated?.();
    emitNativeEvent('NfcManagerSessionClosed', { error });
  };

  const scheduleInvalidation = (code, delayMs) =>
    session.timerIds.push(setTimeout(invalidateSession, delayMs, code));

  const pollField = () => {
    const { onRequest, technologies } = session;
    const technologyName = TECHNOLOGY_NAMES[tagInField?.technology];
    if (onRequest && technologies.includes(technologyName)) {
      session.connectedTag = { tech: technologyName, id: tagInField.id };
      session.onRequest = null;
      onRequest(null, technologyName);
    }
  };

  const requireSession =
    (errorMessage, method) =>
    (...args) =>
      session ? method(...args) : args.at(-1)(errorMessage);

  return {
    nativeModule: {
      ...EVENT_EMITTER_METHODS,
      isSupported: (_technology, callback) => callback(null, hasNfc),
      start: callback => callback(hasNfc ? null : 'Not support in this device'),
      requestTechnology(technologies, { alertMessage }, onRequest) {
        if (session) {
          onRequest('Duplicated registration');
          return;
        }
        session = { technologies, alertMessage, onRequest, timerIds: [] };
        if (Date.now() < busyUntil) {
          scheduleInvalidation(NFC_ERROR_CODES.systemBusy, 0);
          return;
        }
        scheduleInvalidation(NFC_ERROR_CODES.timeout, SESSION_TIMEOUT_MS);
        session.timerIds.push(setInterval(pollField, POLL_INTERVAL_MS));
      },
      restartTechnologyRequest: requireSession(
        'No active registration',
        onRequest => Object.assign(session, { onRequest, connectedTag: null }),
      ),
      cancelTechnologyRequest: requireSession(
        'Not even registered',
        callback => {
          session.onInvalidated = callback;
          scheduleInvalidation(
            NFC_ERROR_CODES.userCancel,
            INVALIDATION_DELAY_MS,
          );
        },
      ),
      getTag: jest.fn(
        requireSession('No session available', (_readNdef, callback) =>
          callback(null, session.connectedTag ?? {}),
        ),
      ),
      setAlertMessage: requireSession(
        'Not even registered',
        (alertMessage, callback) => {
          session.alertMessage = alertMessage;
          callback();
        },
      ),
    },

    invalidateSession,
    isReaderInUse: () => session !== null,
    getAlertMessage: () => session?.alertMessage,
    setTagInField(tag) {
      tagInField = tag;
    },
    setPermanentlyBusy() {
      busyUntil = Infinity;
    },
  };
};
