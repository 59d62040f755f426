export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Creates a `clock` that moves only when `advance` is called. It starts at local noon. */
export const createTestClock = () => {
  const timers = new Set();
  let nowMs = new Date(2027, 6, 15, 12).getTime();

  const findDueTimer = endMs =>
    Array.from(timers)
      .filter(({ dueMs }) => dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];

  return {
    now: () => nowMs,
    setTimeout: (callback, delayMs) => {
      const timer = { callback, dueMs: nowMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: timer => timers.delete(timer),

    /** Moves time forward, running and awaiting each timer that falls due. */
    advance: async durationMs => {
      const endMs = nowMs + durationMs;
      for (
        let timer = findDueTimer(endMs);
        timer;
        timer = findDueTimer(endMs)
      ) {
        timers.delete(timer);
        nowMs = timer.dueMs;
        await timer.callback();
      }
      nowMs = endMs;
    },
  };
};
