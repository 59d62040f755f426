import { createKeychainModule } from '../../test/support/native/keychainModule';
import { loadNativeAdapter } from '../../test/support/native/loadNativeAdapter';

const KEY = 'a1'.repeat(32);

describe.each(['android', 'ios'])('on %s', platform => {
  let keychain;
  let keyStore;

  beforeEach(() => {
    keychain = createKeychainModule();
    keyStore = loadNativeAdapter(
      platform,
      { RNKeychainManager: keychain },
      () => require('./keyStore').keyStore,
    );
  });

  test('reads null before a key is written', async () => {
    expect(await keyStore.readKey()).toBeNull();
  });

  test('reads the key that was written', async () => {
    await keyStore.writeKey(KEY);

    expect(await keyStore.readKey()).toBe(KEY);
  });

  test('reads null after the key is deleted', async () => {
    await keyStore.writeKey(KEY);

    await keyStore.deleteKey();

    expect(await keyStore.readKey()).toBeNull();
  });

  test('binds the key to this device, with no biometric prompt', async () => {
    await keyStore.writeKey(KEY);

    const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
    expect(options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(options).not.toHaveProperty('accessControl');
  });

  test('does not report a failed read as a missing key', async () => {
    const error = new Error('User interaction is not allowed.');
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(error);

    await expect(keyStore.readKey()).rejects.toBe(error);
  });

  test('rejects a write that stored nothing', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(keyStore.writeKey(KEY)).rejects.toThrow('stored nothing');
  });
});
