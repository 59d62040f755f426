import { createContext, useContext } from 'react';

export const ToastActionsContext = createContext(null);
export const ToastStateContext = createContext(null);

/**
 * Returns the stable functions `showToast(toast)` and `hideToast()`. A toast is
 * `{ message, tone, actionLabel, onAction }` and replaces the previous one.
 */
export const useToast = () => useContext(ToastActionsContext);
