import { resetAsyncStorage } from '@test/support/native/asyncStorage';
import { keychainState, resetKeychain } from '@test/support/native/keychain';

import { createStorage } from '../../shared/storage';
import { createPhoneSecrets } from '../secrets';

const secrets = createPhoneSecrets(createStorage('installation'));

beforeEach(async () => {
  resetAsyncStorage();
  resetKeychain();
  await secrets.writeToken('session-token');
});

test('the token is readable while the phone is locked', async () => {
  keychainState.isDeviceLocked = true;
  expect(await secrets.readToken()).toBe('session-token');
});

test('the token is bound to this device and needs no biometrics', () => {
  expect([...keychainState.items.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
  ]);
});

test('a deleted token reads as null', async () => {
  await secrets.deleteToken();
  expect(await secrets.readToken()).toBeNull();
});

test('a keychain item that survived uninstalling is ignored', async () => {
  resetAsyncStorage();
  expect(await secrets.readToken()).toBeNull();
});
