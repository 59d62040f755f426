import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addCleanup } from './cleanup';
import { createSqliteDriver } from './sqliteDriver';

const createMemoryKeyStore = () => {
  let storedKey = null;
  return {
    readKey: async () => storedKey,
    writeKey: async key => {
      storedKey = key;
    },
    deleteKey: async () => {
      storedKey = null;
    },
  };
};

/** Creates one device's `databaseDriver` and `keyStore`, in a temporary directory. */
export const createTestStorage = () => {
  const directory = mkdtempSync(join(tmpdir(), 'cassis-device-'));
  addCleanup(() => rmSync(directory, { recursive: true }));
  return {
    directory,
    databaseDriver: createSqliteDriver(join(directory, 'cassis.db')),
    keyStore: createMemoryKeyStore(),
  };
};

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
