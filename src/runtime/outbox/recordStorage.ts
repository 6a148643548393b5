import { RequestError } from '@/data/requestError';
import type { KeyValueStorage } from '@/platform/types';
import type { AppStore } from '@/store/createStore';

import type { SessionContext } from '../sessionContext';

/** Raise this, with a migration, when a released record shape changes. */
const RECORD_FORMAT_VERSION = 1;

/** Records of one member on one server, each under its own key, so that no write can damage another. */
export class RecordStorage<Value extends { id: string }> {
  private readonly keyPrefix: string;
  private readonly storage: KeyValueStorage;
  private readonly store: AppStore;

  constructor({ memberId, platform, serverUrl, store }: SessionContext, queueName: string) {
    this.keyPrefix = `outbox:${RECORD_FORMAT_VERSION}:${serverUrl}:${memberId}:${queueName}:`;
    this.storage = platform.storage;
    this.store = store;
  }

  /** Goes by the stored keys, so that it includes a record that its queue has not listed yet. */
  async deleteAllRecords(): Promise<void> {
    await this.storage.removeMany(await this.listKeys());
  }

  /** Never rejects. A record that outlives its deletion is sent again, and the server deduplicates it. */
  async deleteRecords(values: readonly Pick<Value, 'id'>[]): Promise<void> {
    await this.storage
      .removeMany(values.map(({ id }) => this.keyPrefix + id))
      .catch(() => undefined);
  }

  async loadRecords(): Promise<Value[]> {
    const jsonByKey = await this.storage.getMany(await this.listKeys());
    return Object.values(jsonByKey).flatMap((json) =>
      json === null ? [] : [JSON.parse(json) as Value],
    );
  }

  saveRecord(value: Value): Promise<void> {
    return this.saveRecords([value]);
  }

  /** Stores all or none. On a full device they take the space of the cache, which the server can replace. */
  async saveRecords(values: readonly Value[]): Promise<void> {
    const jsonByKey = Object.fromEntries(
      values.map((value) => [this.keyPrefix + value.id, JSON.stringify(value)]),
    );
    try {
      await this.storage.setMany(jsonByKey);
    } catch {
      await this.store.deleteStoredCache();
      await this.storage.setMany(jsonByKey).catch(() => {
        throw new RequestError('device_storage');
      });
    }
  }

  private async listKeys(): Promise<string[]> {
    const allKeys = await this.storage.getAllKeys();
    return allKeys.filter((key) => key.startsWith(this.keyPrefix));
  }
}
