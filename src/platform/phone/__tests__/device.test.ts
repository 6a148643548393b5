import '@test/support/native/hermesGlobals';

import { randomValuesModule, systemState } from '@test/support/native/system';

import { phoneDevice } from '../device';

test('an id is a version 4 UUID of bytes from the native generator', () => {
  jest
    .spyOn(randomValuesModule, 'getRandomBase64')
    .mockReturnValueOnce(Buffer.alloc(16, 0x11).toString('base64'));
  expect(phoneDevice.createUuid()).toBe('11111111-1111-4111-9111-111111111111');
});

test('language tags are read at each call, in order of preference', () => {
  systemState.languageTags = ['tr-TR', 'en-GB'];
  expect(phoneDevice.getLanguageTags()).toEqual(['tr-TR', 'en-GB']);
});

test('the battery level is read as a whole percentage', async () => {
  systemState.batteryLevel = 0.569_999_992;
  expect(await phoneDevice.readBattery()).toEqual({ is_charging: false, percent: 57 });
});

test('an unknown battery level is null', async () => {
  systemState.batteryLevel = -1;
  expect(await phoneDevice.readBattery()).toBeNull();
});
