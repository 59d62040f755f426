import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3-multiple-ciphers';

/**
 * Creates a double of op-sqlite on real SQLCipher-format files under
 * `baseDirectory`. Like `OPBridge.cpp`, it ignores the key when built without
 * SQLCipher, and checks a key only at the first statement.
 */
export const createOpSqlite = ({ baseDirectory, hasSqlCipher }) => ({
  isSQLCipher: () => hasSqlCipher,

  open({ name, location, encryptionKey }) {
    const filePath = path.join(baseDirectory, location, name);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    const database = new Database(filePath);
    if (hasSqlCipher && encryptionKey) {
      database.pragma("cipher = 'sqlcipher'");
      database.pragma('legacy = 4');
      database.pragma(`key = "${encryptionKey}"`);
    }

    return {
      async execute(sql, params = []) {
        const statement = database.prepare(sql);
        return statement.reader
          ? { rowsAffected: 0, rows: statement.all(params) }
          : { rowsAffected: statement.run(params).changes, rows: [] };
      },
      async closeAsync() {
        database.close();
      },
      delete() {
        database.close();
        ['', '-wal', '-shm', '-journal'].forEach(suffix =>
          fs.rmSync(filePath + suffix, { force: true }),
        );
      },
    };
  },
});
