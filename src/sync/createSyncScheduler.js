import { getRetryDelayMs } from '../domain/retryPolicy';
import { updateSyncStatus } from '../store/syncSlice';
import { createCoalescingRunner } from '../utils/createCoalescingRunner';
import { createTimer } from '../utils/createTimer';
import { runSyncCycle } from './runSyncCycle';

const SYNC_INTERVAL_MS = 15 * 60_000;
const LOCAL_WRITE_DELAY_MS = 2_000;

/**
 * Creates the module that decides when a sync cycle runs. It owns the
 * connectivity subscription and all sync timers. Its methods never reject:
 * a failure is published in the store.
 */
export const createSyncScheduler = runtime => {
  const { clock, connectivity, store } = runtime;
  const getStatus = () => store.getState().sync;
  const publishStatus = status => store.dispatch(updateSyncStatus(status));

  /** Null while the scheduler is stopped. */
  let abortController = null;
  let unsubscribeFromConnectivity = null;
  let failedCycleCount = 0;

  const canSync = () =>
    abortController !== null &&
    store.getState().session.status === 'signedIn' &&
    !getStatus().isSessionExpired;

  const scheduleRetry = error => {
    // The stored attempt count carries the backoff across a restart.
    failedCycleCount = Math.max(failedCycleCount + 1, getStatus().attemptCount);
    const delayMs = getRetryDelayMs(failedCycleCount);
    if (delayMs !== null) {
      retryTimer.start(delayMs);
    }
    const nextAttemptMs =
      retryTimer.getDueTimeMs() ?? intervalTimer.getDueTimeMs();
    publishStatus({
      failureKind: error.kind ?? 'storage',
      nextAttemptAt: new Date(nextAttemptMs).toISOString(),
    });
  };

  const cycleRunner = createCoalescingRunner(async () => {
    if (!canSync()) {
      return;
    }
    const { signal } = abortController;
    retryTimer.cancel();
    localWriteTimer.cancel();
    intervalTimer.start(SYNC_INTERVAL_MS);
    try {
      await runSyncCycle(runtime, signal);
      failedCycleCount = 0;
      publishStatus({ failureKind: null });
    } catch (error) {
      if (error.status === 401) {
        publishStatus({
          isSessionExpired: true,
          isPasswordRequested: true,
          failureKind: null,
        });
      } else if (!signal.aborted) {
        scheduleRetry(error);
      }
    }
  });

  const syncIfConnected = async () => {
    if (getStatus().isConnected) {
      await cycleRunner.requestRun();
    }
  };

  const requestPasswordIfExpired = () =>
    publishStatus({ isPasswordRequested: getStatus().isSessionExpired });

  const refreshConnectivity = async () =>
    publishStatus({ isConnected: await connectivity.refresh() });

  // Unlike a retry or a local write, connectivity, the foreground and the interval
  // ask again for an expired session's password.
  const handleExternalTrigger = () => {
    if (getStatus().isConnected) {
      requestPasswordIfExpired();
    }
    return syncIfConnected();
  };

  const retryTimer = createTimer(clock, syncIfConnected);

  const intervalTimer = createTimer(clock, () => {
    intervalTimer.start(SYNC_INTERVAL_MS);
    return handleExternalTrigger();
  });

  const localWriteTimer = createTimer(clock, async () => {
    // A cycle in flight may yet fail and start a retry delay.
    await cycleRunner.waitUntilIdle();
    if (!retryTimer.isRunning()) {
      await syncIfConnected();
    }
  });

  return {
    syncIfConnected,
    refreshConnectivity,
    waitUntilIdle: cycleRunner.waitUntilIdle,

    start: () => {
      abortController = new AbortController();
      failedCycleCount = 0;
      unsubscribeFromConnectivity = connectivity.subscribe(isConnected => {
        publishStatus({ isConnected });
        handleExternalTrigger();
      });
      intervalTimer.start(SYNC_INTERVAL_MS);
      syncIfConnected();
    },

    /** Cancels the running cycle, and resolves once it can no longer write. */
    stop: async () => {
      abortController?.abort();
      abortController = null;
      unsubscribeFromConnectivity?.();
      unsubscribeFromConnectivity = null;
      [retryTimer, intervalTimer, localWriteTimer].forEach(timer =>
        timer.cancel(),
      );
      await cycleRunner.waitUntilIdle();
    },

    /** Attempts a cycle even if the device reports no connection. */
    syncNow: () => {
      requestPasswordIfExpired();
      return cycleRunner.requestRun();
    },

    handleForeground: async () => {
      await refreshConnectivity();
      await handleExternalTrigger();
    },

    handleLocalWrite: () => {
      if (canSync()) {
        localWriteTimer.start(LOCAL_WRITE_DELAY_MS);
      }
    },
  };
};
