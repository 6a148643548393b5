import { RequestError } from '@/data/requestError';
import type { KeyValueStorage } from '@/platform/types';

import type { SessionContext } from '../sessionContext';

/** Raise this, with a migration, when a released record shape changes. */
const RECORD_FORMAT_VERSION = 1;

/** Records of one member on one server, each under its own key, so that no write can damage another. */
export class RecordStorage<Value extends { id: string }> {
  private readonly keyPrefix: string;
  private readonly storage: KeyValueStorage;

  constructor({ memberId, platform, serverUrl }: SessionContext, queueName: string) {
    this.keyPrefix = `outbox:${RECORD_FORMAT_VERSION}:${serverUrl}:${memberId}:${queueName}:`;
    this.storage = platform.storage;
  }

  /** Never rejects. A record that outlives its deletion is sent again, and the server deduplicates it. */
  async deleteRecords(values: readonly Value[]): Promise<void> {
    await this.storage
      .removeMany(values.map(({ id }) => this.keyPrefix + id))
      .catch(() => undefined);
  }

  async loadRecords(): Promise<Value[]> {
    const allKeys = await this.storage.getAllKeys();
    const jsonByKey = await this.storage.getMany(
      allKeys.filter((key) => key.startsWith(this.keyPrefix)),
    );
    return Object.values(jsonByKey).flatMap((json) =>
      json === null ? [] : [JSON.parse(json) as Value],
    );
  }

  async saveRecord(value: Value): Promise<void> {
    try {
      await this.storage.setItem(this.keyPrefix + value.id, JSON.stringify(value));
    } catch {
      throw new RequestError('device_storage');
    }
  }
}
