import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NFC_PROBLEM_KEYS, NfcOffDialog, useDialog } from '../../components';
import { useTagScanner } from '../../hooks/useTagScanner';

/**
 * Scans while `isActive` and the screen is focused, and prompts to switch NFC on.
 * Returns the result of `useTagScanner` with the translated `problemMessage`.
 */
export const useScanSession = ({ isActive, message, onTag }) => {
  const { t } = useTranslation();
  const { openDialog } = useDialog();
  const isFocused = useIsFocused();
  const getProblemMessage = problem => t(NFC_PROBLEM_KEYS[problem]);
  const scanner = useTagScanner({ message, getProblemMessage, onTag });
  const { availability, problem, startScanning, stopScanning, openSettings } =
    scanner;
  const shouldScan =
    isActive && isFocused && ['available', 'disabled'].includes(availability);

  useEffect(() => {
    if (shouldScan) {
      startScanning();
    } else {
      stopScanning();
    }
  }, [shouldScan, startScanning, stopScanning]);

  useEffect(() => {
    if (problem !== 'disabled') {
      return undefined;
    }
    let closeDialog = null;
    openDialog(close => {
      closeDialog = close;
      return <NfcOffDialog onClose={close} />;
    }).then(shouldOpenSettings => shouldOpenSettings && openSettings());
    return () => closeDialog?.();
  }, [problem, openDialog, openSettings]);

  return { ...scanner, problemMessage: problem && getProblemMessage(problem) };
};
