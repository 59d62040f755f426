import Database from 'better-sqlite3-multiple-ciphers';

const KEY = '00'.repeat(32);

// SQLite plans a statement again on each run if its LIMIT is a bare parameter.
const wrapLimitParameter = sql => sql.replaceAll('LIMIT ?', 'LIMIT ? + 0');

/** Creates storage that outlives a restart of the app and can fail a commit. */
export const createMemoryStorage = () => {
  const statementsBySql = new Map();
  let database = null;
  let commitCount = 0;
  let failingCommitIndex = null;

  const countCommit = () => {
    if (commitCount === failingCommitIndex) {
      failingCommitIndex = null;
      throw new Error('database or disk is full');
    }
    commitCount += 1;
  };

  const execute = async (sql, parameters = []) => {
    if (sql === 'COMMIT') {
      countCommit();
    }
    if (!statementsBySql.has(sql)) {
      statementsBySql.set(sql, database.prepare(wrapLimitParameter(sql)));
    }
    const statement = statementsBySql.get(sql);
    if (statement.reader) {
      return [...statement.all(parameters)];
    }
    statement.run(parameters);
    return [];
  };

  return {
    databaseDriver: {
      open: async () => {
        database ??= new Database(':memory:');
        database.pragma('temp_store = MEMORY');
        return { execute, close: async () => {} };
      },
      deleteDatabase: async () => {
        statementsBySql.clear();
        database.close();
        database = null;
      },
    },
    keyStore: { readKey: async () => KEY, deleteKey: async () => {} },
    getCommitCount: () => commitCount,
    /** Fails one commit, after `successCount` more have succeeded. */
    scheduleFailure: successCount => {
      failingCommitIndex = commitCount + successCount;
    },
    cancelFailure: () => {
      failingCommitIndex = null;
    },
  };
};
