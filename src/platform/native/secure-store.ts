import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createAtomicSecureStore } from '../atomic-secure-store';
import type { SecureStore } from '../storage';

const keychain: SecureStore = {
  async get(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async set(key, secret) {
    const result = await setGenericPassword(key, secret, {
      service: key,
      // Reconnecting in the background reads secrets while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The secure store refused to write key "${key}".`);
  },

  async remove(key) {
    await resetGenericPassword({ service: key });
  },

  getKeys: () => getAllGenericPasswordServices(),
};

export const secureStore = createAtomicSecureStore(keychain);
