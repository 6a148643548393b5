import { DeviceEventEmitter } from 'react-native';

// A double of the RNCNetInfo native module.

/** Android's report for a Wi-Fi network that has no route to the internet. */
export const LOCAL_NETWORK = { isConnected: true, isInternetReachable: false, type: 'wifi' };
export const NO_NETWORK = { isConnected: false, isInternetReachable: false, type: 'none' };

let currentNetwork = LOCAL_NETWORK;

export function setNetwork(network) {
  currentNetwork = network;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
}

export const netInfoModule = {
  addListener: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => currentNetwork,
  removeListeners: jest.fn(),
};
