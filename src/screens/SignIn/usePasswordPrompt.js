import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDialog } from '../../components';
import { useSyncActions, useSyncValue } from '../../hooks/syncHooks';
import SessionExpiredDialog from './SessionExpiredDialog';

/**
 * Opens the session-expired dialog when sync needs the password. Only screens
 * that never scan call this, so the dialog cannot interrupt a scan.
 */
export const usePasswordPrompt = () => {
  const { isDialogOpen, openDialog } = useDialog();
  const { dismissPasswordRequest } = useSyncActions();
  const isFocused = useIsFocused();
  const isPasswordRequested = useSyncValue('isPasswordRequested');
  const isPromptingRef = useRef(false);

  useEffect(() => {
    if (
      !isPasswordRequested ||
      !isFocused ||
      isDialogOpen ||
      isPromptingRef.current
    ) {
      return;
    }
    isPromptingRef.current = true;
    openDialog(close => <SessionExpiredDialog onClose={close} />).then(() => {
      dismissPasswordRequest();
      isPromptingRef.current = false;
    });
  }, [
    isPasswordRequested,
    isFocused,
    isDialogOpen,
    openDialog,
    dismissPasswordRequest,
  ]);
};
