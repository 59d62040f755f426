const DEFAULT_VALUES = {
  session: null,
  farm: null,
  language: null,
  lastBinTypeId: null,
  referenceVersion: null,
  lastPushedOperationAt: null,
  pullState: { cursor: null, serverTime: null, clockOffsetMs: 0 },
  lastSyncAt: null,
};

/** @param {keyof typeof DEFAULT_VALUES} name */
export const getSetting = async (connection, name) => {
  const [row] = await connection.execute(
    'SELECT value FROM settings WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.value) : DEFAULT_VALUES[name];
};

/** @param {Partial<typeof DEFAULT_VALUES>} values */
export const saveSettings = async (connection, values) => {
  for (const [name, value] of Object.entries(values)) {
    await connection.execute(
      'INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)',
      [name, JSON.stringify(value)],
    );
  }
};
