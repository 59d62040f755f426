import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns the controls of the dialog host. The functions are stable.
 *
 * - `openDialog(render)` and `openSheet(render)` show `render(close)` and
 *   resolve with the argument of `close`, or with `undefined` when the dialog
 *   is dismissed or replaced.
 * - `confirmAction(props)` shows a ConfirmDialog and resolves with a boolean.
 * - `dismissDialog()` dismisses the open dialog, if any.
 * - `isDialogOpen` is true while a dialog or sheet is shown.
 */
export const useDialog = () => useContext(DialogContext);
