import { migrateDatabase } from './migrations';
import { StorageError } from './StorageError';

const KEY_BYTE_COUNT = 32;

const PRAGMAS = [
  'journal_mode = WAL',
  // A commit survives a power loss, not only an app crash.
  'synchronous = FULL',
  // 32 MB of decrypted pages, which holds 50,000 bins.
  'cache_size = -32000',
];

const generateKey = () =>
  Array.from(
    globalThis.crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)),
    byte => byte.toString(16).padStart(2, '0'),
  ).join('');

const throwStorageError = error => {
  throw new StorageError(error);
};

const openConnection = async ({ databaseDriver, keyStore }) => {
  const storedKey = await keyStore.readKey();
  const key = storedKey ?? generateKey();
  const connection = await databaseDriver.open(key);
  try {
    // After an Android activity restart, the previous connection may still be closing.
    await connection.execute('PRAGMA busy_timeout = 5000');
    // This read fails if the file holds data under another key. A new key is
    // therefore stored only for an empty file, and before the first write, so
    // a key store that wrongly reports no key never loses the real one.
    await connection.execute('SELECT count(*) FROM sqlite_master');
    if (storedKey === null) {
      await keyStore.writeKey(key);
    }
    for (const pragma of PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`);
    }
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
};

/**
 * Opens and migrates the database, creating it and its key on first use.
 * Every failure, here or in the connection's `execute`, is a `StorageError`.
 */
export const openEncryptedDatabase = async dependencies => {
  const connection =
    await openConnection(dependencies).catch(throwStorageError);
  return {
    execute: (sql, parameters) =>
      connection.execute(sql, parameters).catch(throwStorageError),
    close: () => connection.close(),
  };
};
