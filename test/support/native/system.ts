import { randomBytes } from 'node:crypto';

// Doubles of the native modules for the battery, the clipboard, the device language and random bytes.

export const systemState = { batteryLevel: 0.8, clipboardText: '', languageTags: ['en-US'] };

export const clipboardModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setString: (text) => {
    systemState.clipboardText = text;
  },
};

export const deviceInfoModule = {
  addListener: jest.fn(),
  getBatteryLevel: async () => systemState.batteryLevel,
  isBatteryCharging: async () => false,
  removeListeners: jest.fn(),
};

export const localizeModule = {
  getLocales: () => systemState.languageTags.map((languageTag) => ({ languageTag })),
};

export const randomValuesModule = {
  getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64'),
};
