import { NativeModules } from 'react-native';

import { asyncStorageModule } from './asyncStorage';
import { fileSystemModule } from './fileSystem';
import { imagePickerModule, imageResizerModule } from './images';
import { keychainModule } from './keychain';
import { netInfoModule } from './netInfo';
import { clipboardModule, deviceInfoModule, localizeModule, randomValuesModule } from './system';

// These libraries run their own JavaScript on top of a double of their native module.
Object.assign(NativeModules, {
  ImagePicker: imagePickerModule,
  ImageResizer: imageResizerModule,
  ReactNativeFs: fileSystemModule,
  RNAsyncStorage: asyncStorageModule,
  RNCClipboard: clipboardModule,
  RNCNetInfo: netInfoModule,
  RNDeviceInfo: deviceInfoModule,
  RNGetRandomValues: randomValuesModule,
  RNKeychainManager: keychainModule,
  RNLocalize: localizeModule,
});

// These libraries are replaced whole.
jest.mock('@notifee/react-native', () => jest.requireActual('./notifee'));
jest.mock('@react-native-community/geolocation', () => jest.requireActual('./geolocation'));
jest.mock('@react-native-documents/picker', () => jest.requireActual('./documentPicker'));
jest.mock('@rnmapbox/maps', () => jest.requireActual('./mapbox'));
jest.mock('react-native-permissions', () => jest.requireActual('./permissions'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest loads libraries precompiled, so the Babel plugin that replaces this call never sees it.
jest.mock('react-native/Libraries/Utilities/codegenNativeComponent', () =>
  jest.requireMock('react-native/Libraries/ReactNative/requireNativeComponent'),
);

// The preset doubles this module only under the name that Android uses.
NativeModules.NativeAnimatedTurboModule = NativeModules.NativeAnimatedModule;

// The preset's mock function would record each of React's millions of calls.
performance.now = Date.now;
