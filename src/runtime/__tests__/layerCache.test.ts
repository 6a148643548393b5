import { createMemoryStorage } from '@test/support/device/memoryStorage';

import { deleteCachedLayers, loadLayerContent } from '../layerCache';

const FEATURES = [{ properties: { label: 'ş🚒水'.repeat(400_000) } }];
const onlineApi = { sendRequest: async () => ({ features: FEATURES }) };
const offlineApi = { sendRequest: () => Promise.reject(new Error('No connection')) };

let storage;
beforeEach(async () => {
  storage = createMemoryStorage().openAdapter(() => true);
  await loadLayerContent(onlineApi, storage, 'hydrants');
});

test('a downloaded layer loads whole with no connection', async () => {
  const { features } = await loadLayerContent(offlineApi, storage, 'hydrants');

  expect(features).toEqual(FEATURES);
});

test("every stored value is below Android's row limit", async () => {
  const values = Object.values(await storage.getMany(await storage.getAllKeys()));

  expect(values.length).toBeGreaterThan(1);
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
});

test('a layer that the storage refuses loads, marked as not cached', async () => {
  const fullStorage = { ...storage, setMany: () => Promise.reject(new Error('Disk full')) };
  const { isCached } = await loadLayerContent(onlineApi, fullStorage, 'sectors');

  expect(isCached).toBe(false);
});

test('deleting the cached layers keeps other keys', async () => {
  await storage.setItem('outbox/1', '{}');
  await deleteCachedLayers(storage);

  expect(await storage.getAllKeys()).toEqual(['outbox/1']);
});
