/**
 * Runs `callback(connection)` in a transaction and resolves to its result.
 * If the callback or the commit fails, nothing is written.
 */
export const runTransaction = async (connection, callback) => {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back
    // and ROLLBACK fails. The first error is the one to report.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
};
