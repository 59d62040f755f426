import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setUpDevice } from '../../test/support/scenarios';
import { getSetting } from '../database/settingsRepository';
import { eraseLocalData, startApp } from './lifecycleService';

const OTHER_KEY = 'ab'.repeat(32);

const setUpUnsentBin = async () => {
  const { device } = await setUpDevice();
  await device.setConnected(false);
  return { ...device.dependencies, device, bin: await device.registerBin() };
};

const readStoredBytes = directory =>
  readdirSync(directory)
    .map(name => readFileSync(join(directory, name), 'latin1'))
    .join('');

describe('the database files', () => {
  test('hold no tag ID, token or SQLite header', async () => {
    const { device, bin } = await setUpUnsentBin();
    const { token } = await device.runtime.database.read(connection =>
      getSetting(connection, 'session'),
    );

    const storedBytes = readStoredBytes(device.directory);

    expect(storedBytes).not.toBe('');
    expect(
      [bin.tagA, token, 'SQLite format'].filter(text =>
        storedBytes.includes(text),
      ),
    ).toEqual([]);
  });

  test('do not open with a wrong key', async () => {
    const { device, keyStore } = await setUpUnsentBin();
    await keyStore.writeKey(OTHER_KEY);

    await device.restart();

    expect(device.getSession()).toMatchObject({
      status: 'storageError',
      storageErrorReason: 'wrong_key',
    });
  });

  test('are not written until their key is stored', async () => {
    const { device, keyStore } = await setUpUnsentBin();
    jest
      .spyOn(keyStore, 'writeKey')
      .mockRejectedValueOnce(new Error('Keystore failure'));

    await eraseLocalData(device.runtime);

    expect(readStoredBytes(device.directory)).toBe('');
  });
});

describe.each([
  ['fails', () => Promise.reject(new Error('User interaction is not allowed'))],
  ['comes back empty', () => Promise.resolve(null)],
])('when one key read %s', (_, readKey) => {
  const restartWithFaultyRead = async () => {
    const scenario = await setUpUnsentBin();
    jest.spyOn(scenario.keyStore, 'readKey').mockImplementationOnce(readKey);
    await scenario.device.restart();
    return scenario;
  };

  test('the app reports a storage error', async () => {
    const { device } = await restartWithFaultyRead();

    expect(device.getSession().status).toBe('storageError');
  });

  test('a retry opens the data', async () => {
    const { device, bin } = await restartWithFaultyRead();

    await startApp(device.runtime);

    expect(await device.listBins()).toMatchObject([{ id: bin.id }]);
  });
});

describe('erasing local data', () => {
  test('removes the records', async () => {
    const { device } = await setUpUnsentBin();

    await eraseLocalData(device.runtime);

    expect(await device.listBins()).toEqual([]);
  });

  test('replaces the key with a new 256-bit one', async () => {
    const { device, keyStore } = await setUpUnsentBin();
    const previousKey = await keyStore.readKey();

    await eraseLocalData(device.runtime);

    expect(await keyStore.readKey()).toMatch(/^[0-9a-f]{64}$/);
    expect(await keyStore.readKey()).not.toBe(previousKey);
  });

  test('recovers from a key that is lost for good', async () => {
    const { device, keyStore } = await setUpUnsentBin();
    await keyStore.deleteKey();
    await device.restart();

    await eraseLocalData(device.runtime);

    expect(device.getSession().status).toBe('signedOut');
  });

  test('starts signed out if it was interrupted before the key was deleted', async () => {
    const { device, keyStore } = await setUpUnsentBin();
    jest
      .spyOn(keyStore, 'deleteKey')
      .mockRejectedValueOnce(new Error('Process killed'));
    await eraseLocalData(device.runtime);

    await device.restart();

    expect(device.getSession().status).toBe('signedOut');
  });
});

test('a key left from an earlier install starts signed out', async () => {
  const { device, databaseDriver } = await setUpUnsentBin();
  await device.stop();
  await databaseDriver.deleteDatabase();

  await device.start();

  expect(device.getSession().status).toBe('signedOut');
});

describe('on a full disk', () => {
  const fillDisk = async device => {
    // SQLite raises this limit to the current size, and then reports SQLITE_FULL on growth.
    await device.runtime.database.read(connection =>
      connection.execute('PRAGMA max_page_count = 1'),
    );
    return device.registerBins(100).catch(error => error);
  };

  test('a save fails with disk_full', async () => {
    const { device } = await setUpUnsentBin();

    const error = await fillDisk(device);

    expect(error.reason).toBe('disk_full');
  });

  test('earlier work is intact and the failed save leaves nothing behind', async () => {
    const { device, bin } = await setUpUnsentBin();

    await fillDisk(device);
    await device.restart();

    expect(await device.getBin(bin.id)).toEqual(bin);
    expect(await device.listBins()).toHaveLength(
      device.getSyncStatus().pendingCount,
    );
  });
});
