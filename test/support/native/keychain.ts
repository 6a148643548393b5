// A double of the RNKeychainManager native module, with the access rules of iOS.

export const keychainState = { isDeviceLocked: false, items: new Map() };

export function resetKeychain() {
  Object.assign(keychainState, { isDeviceLocked: false, items: new Map() });
}

export const keychainModule = {
  getConstants: () => ({}),
  getGenericPasswordForOptions: async ({ service }) => {
    const item = keychainState.items.get(service);
    if (item && keychainState.isDeviceLocked && !item.accessible.includes('AfterFirstUnlock')) {
      throw new Error('User interaction is not allowed.');
    }
    return item ?? false;
  },
  resetGenericPasswordForOptions: async ({ service }) => {
    keychainState.items.delete(service);
    return true;
  },
  setGenericPasswordForOptions: async ({ accessible, service, storage }, username, password) => {
    keychainState.items.set(service, { accessible, password, service, storage, username });
    return { service, storage };
  },
};
