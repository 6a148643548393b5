import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

export const APP_DATABASE_NAME = 'kerteriz';

/** SQLite on a phone, IndexedDB in a browser. */
export function createStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}
