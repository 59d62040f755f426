import { isSQLCipher, open } from '@op-engineering/op-sqlite';

// AppDelegate.swift excludes the `location` directory from iOS backups.
const DATABASE_FILE = { name: 'cassis.db', location: 'Database' };
const HEX_KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** The `databaseDriver` dependency, backed by op-sqlite with SQLCipher. */
export const databaseDriver = {
  async open(hexKey) {
    // Without SQLCipher, or with an empty key, op-sqlite writes plaintext.
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher: set "op-sqlite".sqlcipher to true in package.json',
      );
    }
    if (!HEX_KEY_PATTERN.test(hexKey)) {
      throw new Error('hexKey must be 64 hexadecimal characters');
    }

    // The x'…' form is a raw key, so SQLCipher skips key derivation.
    const database = open({ ...DATABASE_FILE, encryptionKey: `x'${hexKey}'` });
    return {
      execute: async (sql, params) =>
        (await database.execute(sql, params)).rows,
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase() {
    // Opening reads no page and creates a missing file, so it needs no key.
    open(DATABASE_FILE).delete();
  },
};
