import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import ConfirmDialog from './ConfirmDialog';
import DialogHost from './DialogHost';
import { DialogContext } from './useDialog';

/** Shows at most one dialog or sheet above `children`. See `useDialog`. */
const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const latestDialogRef = useRef(null);
  const isDialogOpen = dialog !== null;

  const actions = useMemo(() => {
    const dismissDialog = () => latestDialogRef.current?.close();

    const presentDialog = ({ render, isSheet }) =>
      new Promise(resolve => {
        const id = (latestDialogRef.current?.id ?? 0) + 1;
        const close = result => {
          setDialog(current => (current?.id === id ? null : current));
          resolve(result);
        };
        dismissDialog();
        Keyboard.dismiss();
        latestDialogRef.current = { id, render, isSheet, close };
        setDialog(latestDialogRef.current);
      });

    const openDialog = render => presentDialog({ render, isSheet: false });
    const openSheet = render => presentDialog({ render, isSheet: true });
    const confirmAction = dialogProps =>
      openDialog(close => (
        <ConfirmDialog {...dialogProps} onClose={close} />
      )).then(Boolean);

    return { openDialog, openSheet, confirmAction, dismissDialog };
  }, []);

  const contextValue = useMemo(
    () => ({ ...actions, isDialogOpen }),
    [actions, isDialogOpen],
  );

  return (
    <DialogContext value={contextValue}>
      <View
        aria-hidden={isDialogOpen}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {isDialogOpen && <DialogHost dialog={dialog} />}
    </DialogContext>
  );
};

export default DialogProvider;

const styles = StyleSheet.create({
  content: { flex: 1 },
});
