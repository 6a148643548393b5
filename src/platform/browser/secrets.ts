import { createStorage } from '../shared/storage';
import type { SecretStorage } from '../types';

const TOKEN_KEY = 'session-token';

/** A browser has no keychain, so the token gets a database of its own beside `databaseName`. */
export function createBrowserSecrets(databaseName: string): SecretStorage {
  const storage = createStorage(`${databaseName}-secrets`);
  return {
    deleteToken: () => storage.removeItem(TOKEN_KEY),
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: (token) => storage.setItem(TOKEN_KEY, token),
  };
}
