import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDependencies } from '../../hooks/useDependencies';
import { ToastActionsContext, ToastStateContext } from './useToast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10000;

const getDurationMs = ({ tone, onAction }) =>
  tone === 'success' && !onAction ? SHORT_DURATION_MS : LONG_DURATION_MS;

/**
 * Holds the current toast. The ToastOutlet that mounted last, which belongs to
 * the top screen of the stack, draws it. See `useToast`.
 */
const ToastProvider = ({ children }) => {
  const { clock } = useDependencies();
  const [toast, setToast] = useState(null);
  const [outletIds, setOutletIds] = useState([]);

  const actions = useMemo(
    () => ({
      showToast: ({ tone = 'success', ...content }) => {
        setToast({ tone, ...content });
        AccessibilityInfo.announceForAccessibility(content.message);
      },
      hideToast: () => setToast(null),
    }),
    [],
  );

  const registerOutlet = useCallback(outletId => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timerId = clock.setTimeout(actions.hideToast, getDurationMs(toast));
    return () => clock.clearTimeout(timerId);
  }, [actions, clock, toast]);

  const activeOutletId = outletIds.at(-1);
  const state = useMemo(
    () => ({ toast, activeOutletId, registerOutlet }),
    [toast, activeOutletId, registerOutlet],
  );

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
};

export default ToastProvider;
