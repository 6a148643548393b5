// A double of the RNAsyncStorage native module.

export const asyncStorageState = { databases: new Map(), isDiskFull: false };

export function resetAsyncStorage() {
  Object.assign(asyncStorageState, { databases: new Map(), isDiskFull: false });
}

function openDatabase(name) {
  const { databases } = asyncStorageState;
  if (!databases.has(name)) {
    databases.set(name, new Map());
  }
  return databases.get(name);
}

export const asyncStorageModule = {
  getKeys: async (name) => [...openDatabase(name).keys()],
  getValues: async (name, keys) =>
    keys.map((key) => ({ key, value: openDatabase(name).get(key) ?? null })),
  removeValues: async (name, keys) => {
    for (const key of keys) {
      openDatabase(name).delete(key);
    }
  },
  setValues: async (name, entries) => {
    if (asyncStorageState.isDiskFull) {
      throw new Error('database or disk is full');
    }
    for (const { key, value } of entries) {
      openDatabase(name).set(key, value);
    }
    return entries;
  },
};
