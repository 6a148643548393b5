import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage, SecretStorage } from '../types';

const KEYCHAIN_SERVICE = 'kerteriz.session';
// An iOS keychain item outlives the app. This key does not, so a reinstalled app starts signed out.
const TOKEN_WRITTEN_KEY = 'session-token-written';

export function createPhoneSecrets(installationStorage: KeyValueStorage): SecretStorage {
  return {
    deleteToken: async () => {
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
    readToken: async () => {
      if ((await installationStorage.getItem(TOKEN_WRITTEN_KEY)) === null) {
        return null;
      }
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials === false ? null : credentials.password;
    },
    writeToken: async (token) => {
      // Fixes are uploaded while the phone is locked, so reading the token must need no unlock.
      const result = await setGenericPassword('session', token, {
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        service: KEYCHAIN_SERVICE,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`Keychain service ${KEYCHAIN_SERVICE} did not store the session token`);
      }
      await installationStorage.setItem(TOKEN_WRITTEN_KEY, 'true');
    },
  };
}
