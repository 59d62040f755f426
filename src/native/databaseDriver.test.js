import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createOpSqlite } from '../../test/support/native/opSqlite';

const KEY = 'a1'.repeat(32);
const OTHER_KEY = 'b2'.repeat(32);
const TAG_ID = '04A2B91C5F6E80';

let baseDirectory;

const loadDriver = ({ hasSqlCipher = true } = {}) => {
  jest.resetModules();
  jest.doMock('@op-engineering/op-sqlite', () =>
    createOpSqlite({ baseDirectory, hasSqlCipher }),
  );
  return require('./databaseDriver').databaseDriver;
};

const loadDriverWithOneTag = async () => {
  const driver = loadDriver();
  const connection = await driver.open(KEY);
  await connection.execute('CREATE TABLE tags (id TEXT)');
  await connection.execute('INSERT INTO tags VALUES (?)', [TAG_ID]);
  await connection.close();
  return driver;
};

const selectTags = async (driver, hexKey) => {
  const connection = await driver.open(hexKey);
  return connection.execute('SELECT id FROM tags').finally(connection.close);
};

beforeEach(() => {
  baseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cassis-driver-'));
});

afterEach(() => {
  fs.rmSync(baseDirectory, { recursive: true });
});

test('returns stored rows after reopening with the same key', async () => {
  const driver = await loadDriverWithOneTag();

  expect(await selectTags(driver, KEY)).toEqual([{ id: TAG_ID }]);
});

test('writes neither the data nor the SQLite header in plaintext', async () => {
  await loadDriverWithOneTag();

  const contents = fs.readFileSync(
    path.join(baseDirectory, 'Database', 'cassis.db'),
    'latin1',
  );

  expect(contents).not.toContain(TAG_ID);
  expect(contents).not.toContain('SQLite format');
});

test('rejects the first statement under a wrong key', async () => {
  const driver = await loadDriverWithOneTag();

  await expect(selectTags(driver, OTHER_KEY)).rejects.toMatchObject({
    message: 'file is not a database',
  });
});

test('creates no file in a build without SQLCipher', async () => {
  const driver = loadDriver({ hasSqlCipher: false });

  await expect(driver.open(KEY)).rejects.toThrow('without SQLCipher');
  expect(fs.readdirSync(baseDirectory)).toEqual([]);
});

test.each([undefined, null, '', KEY.slice(2), `${KEY}00`, 'zz'.repeat(32)])(
  'creates no file with the key %j',
  async hexKey => {
    const driver = loadDriver();

    await expect(driver.open(hexKey)).rejects.toThrow('64 hexadecimal');
    expect(fs.readdirSync(baseDirectory)).toEqual([]);
  },
);

test.each([
  ['an existing', loadDriverWithOneTag],
  ['an absent', loadDriver],
])('leaves no file after deleting %s database', async (_state, load) => {
  const driver = await load();

  await driver.deleteDatabase();

  expect(fs.readdirSync(path.join(baseDirectory, 'Database'))).toEqual([]);
});
