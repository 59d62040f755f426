import { Mutex } from 'async-mutex';
import { openEncryptedDatabase } from './openEncryptedDatabase';
import { runTransaction } from './runTransaction';
import { StorageError } from './StorageError';

/**
 * Creates the app's handle on the encrypted database. There is one connection,
 * so calls run one at a time, in order, and a read never sees half a transaction.
 * Callbacks receive the connection and must not call the handle again.
 */
export const createDatabase = ({ databaseDriver, keyStore }) => {
  const mutex = new Mutex();
  let connection = null;

  const closeConnection = async () => {
    const openConnection = connection;
    connection = null;
    await openConnection?.close();
  };

  const runWithConnection = callback =>
    mutex.runExclusive(() => {
      if (!connection) {
        throw new StorageError(new Error('The database connection is closed'));
      }
      return callback(connection);
    });

  return {
    open: () =>
      mutex.runExclusive(async () => {
        connection ??= await openEncryptedDatabase({
          databaseDriver,
          keyStore,
        });
      }),

    read: runWithConnection,

    write: callback =>
      runWithConnection(() => runTransaction(connection, callback)),

    close: () => mutex.runExclusive(closeConnection),

    // The file goes first: a key without a file starts cleanly, whereas a file
    // without its key cannot be opened.
    erase: () =>
      mutex.runExclusive(async () => {
        await closeConnection();
        await databaseDriver.deleteDatabase();
        await keyStore.deleteKey();
      }),
  };
};
