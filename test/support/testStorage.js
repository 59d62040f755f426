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
