import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { getBadgeStatus } from '../domain/syncBadge';
import {
  discardRefusedChanges,
  listQueueEntries,
  retryRefusedChanges,
} from '../services/queueService';
import { updateSyncStatus } from '../store/syncSlice';
import { useRuntime } from './useRuntime';
import { useServiceAction } from './useServiceAction';
import { usePagedServiceQuery } from './useServiceQuery';

/** Returns the whole sync state; see `syncSlice`. It changes with every scan. */
export const useSyncStatus = () => useSelector(state => state.sync);

/** Returns one field of the sync state, and re-renders only when that changes. */
export const useSyncValue = name => useSelector(state => state.sync[name]);

/** Returns the result of `getBadgeStatus`. */
export const useBadgeStatus = () =>
  useSelector(state => getBadgeStatus(state.sync));

/** Paged query of `listQueueEntries`. */
export const useQueueEntries = () =>
  usePagedServiceQuery('queueEntries', listQueueEntries);

/** Returns the user's controls over sync. None of them rejects. */
export const useSyncActions = () => {
  const { store, syncScheduler } = useRuntime();
  return {
    /** Resolves to the sync state after the cycle. */
    syncNow: async () => {
      await syncScheduler.syncNow();
      return store.getState().sync;
    },
    syncIfConnected: syncScheduler.syncIfConnected,
    /** Asks the device again, and resolves to whether it is connected. */
    checkConnection: async () => {
      await syncScheduler.refreshConnectivity();
      return store.getState().sync.isConnected;
    },
    dismissPasswordRequest: useCallback(() => {
      store.dispatch(updateSyncStatus({ isPasswordRequested: false }));
    }, [store]),
    retryRefusedChanges: useServiceAction(retryRefusedChanges),
    discardRefusedChanges: useServiceAction(discardRefusedChanges),
  };
};
