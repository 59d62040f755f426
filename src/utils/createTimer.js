/** Creates a restartable one-shot timer on the `clock` dependency. */
export const createTimer = (clock, callback) => {
  let timerId = null;
  let dueTimeMs = null;

  const cancel = () => {
    clock.clearTimeout(timerId);
    timerId = null;
    dueTimeMs = null;
  };

  const start = delayMs => {
    cancel();
    dueTimeMs = clock.now() + delayMs;
    timerId = clock.setTimeout(() => {
      dueTimeMs = null;
      return callback();
    }, delayMs);
  };

  return {
    start,
    cancel,
    getDueTimeMs: () => dueTimeMs,
    isRunning: () => dueTimeMs !== null,
  };
};
