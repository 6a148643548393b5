import type { Connectivity } from '../types';

export const browserConnectivity: Connectivity = {
  watchNetwork: (_serverUrl, listener) => {
    const reportNetwork = (): void => {
      listener(navigator.onLine);
    };
    globalThis.addEventListener('online', reportNetwork);
    globalThis.addEventListener('offline', reportNetwork);
    return () => {
      globalThis.removeEventListener('online', reportNetwork);
      globalThis.removeEventListener('offline', reportNetwork);
    };
  },
};
