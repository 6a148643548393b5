import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

/** NetInfo has one global configuration, so a new watch ends the previous one. */
export const phoneConnectivity: Connectivity = {
  watchNetwork: (serverUrl, listener) => {
    let isWatching = true;
    let wasReachable: boolean | undefined;
    const reportChange = (isReachable: boolean): void => {
      if (isWatching && isReachable !== wasReachable) {
        wasReachable = isReachable;
        listener(isReachable);
      }
    };

    // Configured before the first listener, because the default probe goes to Google.
    NetInfo.configure({
      reachabilityMethod: 'HEAD',
      reachabilityShouldRun: () => isWatching,
      reachabilityTest: ({ ok }) => {
        // Each Android network event overwrites NetInfo's value with internet access, and a probe
        // whose result is unchanged does not restore it.
        reportChange(ok);
        return Promise.resolve(ok);
      },
      reachabilityUrl: `${serverUrl}/health`,
      useNativeReachability: false,
    });
    const removeListener = NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is not a boolean while a probe is pending.
      if (typeof isInternetReachable === 'boolean') {
        reportChange(isInternetReachable);
      }
    });

    return () => {
      isWatching = false;
      removeListener();
      // Probing continues without listeners until a refresh consults `reachabilityShouldRun`.
      void NetInfo.refresh();
    };
  },
};
