const callbacks = [];

/** Registers a callback that releases a resource after the current test. */
export const addCleanup = callback => {
  callbacks.push(callback);
};

/** Runs the registered callbacks, last first. */
export const runCleanups = async () => {
  while (callbacks.length > 0) {
    await callbacks.pop()();
  }
};
