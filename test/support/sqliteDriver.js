import Database from 'better-sqlite3-multiple-ciphers';
import { rmSync } from 'node:fs';

/** Creates a `databaseDriver` for Node that writes SQLCipher 4's file format. */
export const createSqliteDriver = filePath => ({
  open: async hexKey => {
    const database = new Database(filePath);
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "x'${hexKey}'"`);
    // op-sqlite compiles SQLCipher with this setting.
    database.pragma('temp_store = MEMORY');
    return {
      execute: async (sql, parameters = []) => {
        const statement = database.prepare(sql);
        if (statement.reader) {
          return statement.all(parameters);
        }
        statement.run(parameters);
        return [];
      },
      close: async () => {
        database.close();
      },
    };
  },

  deleteDatabase: async () => {
    for (const suffix of ['', '-wal', '-shm']) {
      rmSync(filePath + suffix, { force: true });
    }
  },
});
