import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { playVibration } from '../utils/vibration';
import { useDependencies } from './useDependencies';
import { useTagScannerAvailability } from './useTagScannerAvailability';
import { useTagScannerQueue } from './useTagScannerQueue';

/**
 * Reads NFC tags from `startScanning()` until `stopScanning()`, or until the
 * screen loses focus. Both functions are stable.
 *
 * While `status` is `'paused'`, `problem` is the reader's stop reason, or
 * `'background'`. Otherwise it concerns the last tag: `'randomId'`,
 * `'tagLost'`, `'notSaved'` (`onTag` rejected) or `null`.
 *
 * @param {object} options
 * @param {string} options.message Text of the iOS system sheet.
 * @param {(problem: string) => string} [options.getProblemMessage] Text that
 *   replaces `message` while there is a problem.
 * @param {(tagId: string) => unknown} options.onTag Awaited before the next tag.
 */
export const useTagScanner = ({ message, getProblemMessage, onTag }) => {
  const { nfcReader, wakeLock } = useDependencies();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState('idle');
  const [problem, setProblem] = useState(null);
  const sheetMessage = (problem && getProblemMessage?.(problem)) || message;
  const messageRef = useRef(message);
  const scanRef = useRef(null);
  const isFocusedRef = useRef(false);
  const isInBackgroundRef = useRef(false);

  const refuseTag = useCallback(reason => {
    setProblem(reason);
    playVibration('refused');
  }, []);

  const enqueueTag = useTagScannerQueue({
    onTag,
    onError: () => refuseTag('notSaved'),
  });

  const releaseReader = useCallback(async () => {
    const scan = scanRef.current;
    if (scan) {
      scanRef.current = null;
      wakeLock.release();
      await scan.stop();
    }
  }, [wakeLock]);

  const stopScanning = useCallback(() => {
    setStatus('idle');
    setProblem(null);
    return releaseReader();
  }, [releaseReader]);

  const pauseScanning = useCallback(
    reason => {
      setStatus('paused');
      setProblem(reason);
      playVibration('paused');
      releaseReader();
    },
    [releaseReader],
  );

  const startScanning = useCallback(() => {
    if (scanRef.current || !isFocusedRef.current) {
      return;
    }
    if (isInBackgroundRef.current) {
      pauseScanning('background');
      return;
    }
    setStatus('scanning');
    setProblem(null);
    wakeLock.acquire();
    scanRef.current = nfcReader.startScan({
      message: messageRef.current,
      onTag: tagId => {
        setProblem(null);
        enqueueTag(tagId);
      },
      onTagRejected: refuseTag,
      onStop: pauseScanning,
    });
  }, [nfcReader, wakeLock, enqueueTag, refuseTag, pauseScanning]);

  useLayoutEffect(() => {
    isFocusedRef.current = isFocused;
    return () => {
      isFocusedRef.current = false;
      stopScanning();
    };
  }, [isFocused, stopScanning]);

  useLayoutEffect(() => {
    messageRef.current = message;
    scanRef.current?.setMessage(sheetMessage);
  }, [message, sheetMessage]);

  useEffect(() => {
    // The iOS NFC sheet itself causes 'inactive', so only 'background' pauses.
    const subscription = AppState.addEventListener('change', appState => {
      isInBackgroundRef.current = appState === 'background';
      if (isInBackgroundRef.current && scanRef.current) {
        pauseScanning('background');
      }
    });
    return () => subscription.remove();
  }, [pauseScanning]);

  const availability = useTagScannerAvailability(() => {
    if (problem === 'disabled' && !isInBackgroundRef.current) {
      startScanning();
    }
  });

  return {
    status,
    availability,
    problem,
    startScanning,
    stopScanning,
    openSettings: nfcReader.openSettings,
  };
};
