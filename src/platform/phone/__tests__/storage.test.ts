import { asyncStorageState, resetAsyncStorage } from '@test/support/native/asyncStorage';

import { createStorage } from '../../shared/storage';

const storage = createStorage('app');

beforeEach(async () => {
  resetAsyncStorage();
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');
});

test('getMany yields null for a missing key', async () => {
  expect(await storage.getMany(['first', 'missing'])).toEqual({ first: '1', missing: null });
});

test('removeMany removes only the given keys', async () => {
  await storage.removeMany(['first']);
  expect(await storage.getAllKeys()).toEqual(['second']);
});

test('databases share no keys', async () => {
  expect(await createStorage('installation').getAllKeys()).toEqual([]);
});

test('a write that is not stored rejects', async () => {
  asyncStorageState.isDiskFull = true;
  await expect(storage.setItem('third', '3')).rejects.toThrow('disk is full');
});
