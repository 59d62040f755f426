import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { createObservable } from '../../observable';

const DATABASE_ENTRY = 'database';
const KEY_ENTRY = 'databaseKey';

const queryRows = (database, sql, params) => {
  const [{ columns, values } = { values: [] }] = database.exec(sql, params);
  return values.map(row =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
};

/** Creates a `keyStore` in the idb-keyval store `storage`. */
export const createBrowserKeyStore = storage => ({
  readKey: async () => (await get(KEY_ENTRY, storage)) ?? null,
  writeKey: hexKey => set(KEY_ENTRY, hexKey, storage),
  deleteKey: () => del(KEY_ENTRY, storage),
});

/**
 * Creates a `databaseDriver` on sql.js. `COMMIT` resolves after the file is in
 * `storage`. The file is not encrypted, but opens only with its original key.
 */
export const createBrowserDatabaseDriver = async storage => {
  const { Database } = await initSqlJs({ locateFile: () => '/sql.wasm' });
  const committedFile = createObservable(await get(DATABASE_ENTRY, storage));

  const loadCommittedCopy = () =>
    new Database(committedFile.getValue()?.bytes.slice());

  return {
    async open(hexKey) {
      const file = committedFile.getValue();
      let database = loadCommittedCopy();

      const persistOrRollBack = async () => {
        const nextFile = { hexKey, bytes: database.export() };
        try {
          await set(DATABASE_ENTRY, nextFile, storage);
        } catch (error) {
          database.close();
          database = loadCommittedCopy();
          throw error;
        }
        committedFile.setValue(nextFile);
      };

      return {
        async execute(sql, params) {
          if (file && file.hexKey !== hexKey) {
            throw new Error('file is not a database');
          }
          const rows = queryRows(database, sql, params);
          if (sql === 'COMMIT') {
            await persistOrRollBack();
          }
          return rows;
        },
        close: async () => database.close(),
      };
    },

    async deleteDatabase() {
      await del(DATABASE_ENTRY, storage);
      committedFile.setValue(undefined);
    },

    subscribeToCommits: committedFile.subscribe,

    /** Queries a copy of the committed file, outside the app's transactions. */
    queryCommittedRows(sql) {
      const database = loadCommittedCopy();
      try {
        return queryRows(database, sql);
      } finally {
        database.close();
      }
    },
  };
};
