/** Wraps a `databaseDriver` so that `setFailure(message)` makes every statement reject. */
export const createFailingDriver = databaseDriver => {
  let failureMessage = null;
  return {
    ...databaseDriver,
    open: async hexKey => {
      const { execute, close } = await databaseDriver.open(hexKey);
      return {
        execute: (sql, parameters) =>
          failureMessage
            ? Promise.reject(new Error(failureMessage))
            : execute(sql, parameters),
        close,
      };
    },
    setFailure: message => {
      failureMessage = message;
    },
  };
};
