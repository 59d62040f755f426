/**
 * Runs an async `task` one call at a time. Any number of requests during a run
 * cause exactly one more run.
 */
export const createCoalescingRunner = task => {
  let activeRuns = null;
  let isRunRequested = false;

  const runWhileRequested = async () => {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRuns = null;
    }
  };

  return {
    /** Resolves when a run that started after this call has ended. */
    requestRun: () => {
      isRunRequested = true;
      activeRuns ??= runWhileRequested();
      return activeRuns;
    },
    waitUntilIdle: async () => {
      await activeRuns;
    },
  };
};
