import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.cassis.harvest.database-key';
// Android rejects an empty username.
const USERNAME = 'database';

/** The `keyStore` dependency, backed by the Keystore or the Keychain. */
export const keyStore = {
  async readKey() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeKey(hexKey) {
    const result = await setGenericPassword(USERNAME, hexKey, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword stored nothing for ${SERVICE}`);
    }
  },

  async deleteKey() {
    await resetGenericPassword({ service: SERVICE });
  },
};
