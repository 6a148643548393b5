import { getBackoffMs } from '@domain/backoff';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '@domain/time';
import { withRequestOptions } from '@/data/apiClient';
import { toRequestError, type RequestError } from '@/data/requestError';
import { getWriteDefinition, type WritePayload } from '@/data/writes';
import { findPendingPhotoId, listItemPhotoIds } from '@/store/selectors/reports';
import { selectIsRecordingDevice } from '@/store/selectors/sharing';
import { cacheActions } from '@/store/slices/cache';
import { outboxActions, type OutboxItem } from '@/store/slices/outbox';

import type { SessionContext } from '../sessionContext';
import type { Synchronizer } from '../sync/synchronizer';
import { removeUnconsentedFix } from './fixConsent';
import { isConsentWithdrawal, isSosItem } from './itemKinds';
import { listUnblockedItems } from './itemOrder';
import type { PhotoFiles } from './photoFiles';
import { RecordStorage } from './recordStorage';
import { UnstoredWithdrawalFlag } from './unstoredWithdrawalFlag';
import type { Upload, UploadAttempt } from './upload';

const MAX_UNCONFIRMED_WAIT_MS = 10 * MINUTE_MS;
const SOS_RETRY_DELAY_MS = 3 * SECOND_MS;

/** Every queued write except fixes. */
export class ItemQueue {
  private isStopped = false;
  private items: OutboxItem[] = [];
  private lastOrdinal = 0;
  private readonly storage: RecordStorage<OutboxItem>;
  private readonly unstoredWithdrawalIds: string[] = [];
  private readonly withdrawalFlag: UnstoredWithdrawalFlag;

  constructor(
    private readonly context: SessionContext,
    private readonly synchronizer: Synchronizer,
    private readonly photoFiles: PhotoFiles,
  ) {
    this.storage = new RecordStorage(context, 'items');
    this.withdrawalFlag = new UnstoredWithdrawalFlag(context);
    context.addCleanup(() => {
      this.isStopped = true;
    });
  }

  /**
   * Resolves once all items are on the device's disk. If that fails, none is queued, except that an
   * SOS or a withdrawal of consent is queued in memory, and only the SOS resolves.
   */
  async addItems(writes: Pick<OutboxItem, 'kind' | 'payload' | 'summary'>[]): Promise<void> {
    const items = writes.map((write, index) => ({
      ...write,
      ...this.createWaitingFields(),
      id: this.context.platform.device.createUuid(),
      ordinal: this.lastOrdinal + index + 1,
    }));
    this.lastOrdinal += items.length;
    try {
      await this.storage.saveRecords(items);
    } catch (error) {
      if (!items.every(isSosItem)) {
        await this.addUnstoredWithdrawals(items.filter(isConsentWithdrawal));
        throw error;
      }
    }
    this.setItems([...this.items, ...items]);
    if (items.some(isConsentWithdrawal)) {
      this.context.platform.otherTabs?.sendEvent('withdrawalQueued');
    }
  }

  async deleteItem(id: string): Promise<void> {
    const photoIds = this.items.filter((item) => item.id === id).flatMap(listItemPhotoIds);
    this.setItems(this.items.filter((item) => item.id !== id));
    // The cache goes to disk first. Otherwise a restart could bring back a state that an item ended.
    await this.context.store.flushState();
    await this.storage.deleteRecords([{ id }]);
    await this.clearWithdrawalFlag();
    await this.photoFiles.releasePhotos(photoIds);
  }

  async deleteStoredItems(): Promise<void> {
    await Promise.all([this.storage.deleteAllRecords(), this.withdrawalFlag.deleteStoredFlag()]);
  }

  listUploads(): Upload[] {
    return listUnblockedItems(this.items).map((item) => ({
      dueAtMs: item.next_try_at === null ? 0 : Date.parse(item.next_try_at),
      key: item.id,
      ...this.getNextStep(item),
    }));
  }

  async loadItems(): Promise<void> {
    this.setItems(await this.storage.loadRecords());
    this.lastOrdinal = this.items.at(-1)?.ordinal ?? 0;
    if (await this.withdrawalFlag.loadFlag()) {
      await this.replaceLostWithdrawal();
    }
    await this.clearWithdrawalFlag();
  }

  /** Includes the writes that a withdrawal must follow. Both tabs send them, and the server deduplicates. */
  async loadOtherTabItems(): Promise<void> {
    const storedItems = await this.storage.loadRecords();
    const newItems = storedItems.filter(
      (item) =>
        item.state === 'waiting' &&
        // The other tab deletes a photo once it has uploaded it.
        listItemPhotoIds(item).length === 0 &&
        !this.items.some(({ id }) => id === item.id),
    );
    this.setItems([...this.items, ...newItems]);
    this.lastOrdinal = Math.max(this.lastOrdinal, this.items.at(-1)?.ordinal ?? 0);
  }

  /** Sends a refused or unconfirmed item after all. */
  async requeueItem(id: string): Promise<void> {
    await this.saveChange(id, this.createWaitingFields());
  }

  resetBackoff(): void {
    this.setItems(this.items.map((item) => ({ ...item, attempts: 0, next_try_at: null })));
  }

  private async addUnstoredWithdrawals(withdrawals: OutboxItem[]): Promise<void> {
    this.unstoredWithdrawalIds.push(...withdrawals.map(({ id }) => id));
    const wasRecordingDevice = selectIsRecordingDevice(this.context.store.getState());
    this.setItems([...this.items, ...withdrawals]);
    if (withdrawals.length > 0 && wasRecordingDevice) {
      await this.withdrawalFlag.setFlag();
    }
  }

  /** Does nothing while an unstored withdrawal is queued. */
  private async clearWithdrawalFlag(): Promise<void> {
    if (!this.isStopped && !this.items.some(({ id }) => this.unstoredWithdrawalIds.includes(id))) {
      await this.withdrawalFlag.clearFlag();
    }
  }

  private createWaitingFields(): Pick<
    OutboxItem,
    'attempts' | 'error_code' | 'next_try_at' | 'queued_at' | 'state' | 'uploaded_photo_count'
  > {
    return {
      attempts: 0,
      error_code: null,
      next_try_at: null,
      queued_at: toTimestamp(this.context.clock.now()),
      state: 'waiting',
      // Also on a retry, because the server deletes photos that stay unattached for long.
      uploaded_photo_count: 0,
    };
  }

  private getNextStep(item: OutboxItem): Pick<Upload, 'priority' | 'runUpload'> {
    const photoId = findPendingPhotoId(item);
    return photoId === undefined
      ? {
          priority: getWriteDefinition(item.kind).priority,
          runUpload: (attempt) => this.sendItem(attempt, item),
        }
      : { priority: 'bulk', runUpload: (attempt) => this.sendPhoto(attempt, item, photoId) };
  }

  private async recordFailure(item: OutboxItem, error: RequestError): Promise<void> {
    // These two refuse the session, not the write, which goes out once the member is back.
    const isSessionRefused = error.code === 'unauthenticated' || error.code === 'member_inactive';
    if (error.isRetryable || isSessionRefused) {
      const attempts = item.attempts + 1;
      const delayMs = isSosItem(item) ? SOS_RETRY_DELAY_MS : getBackoffMs(attempts);
      const next_try_at = toTimestamp(this.context.clock.now() + delayMs);
      await this.saveChange(item.id, { attempts, error_code: error.code, next_try_at });
    } else {
      await this.saveChange(item.id, { error_code: error.code, state: 'refused' });
      // A refusal usually means that the cache is behind the server.
      void this.synchronizer.requestSync();
    }
  }

  /** Which withdrawal the last run lost is unknown, and a switch-off covers them all. */
  private async replaceLostWithdrawal(): Promise<void> {
    const { clock, memberId } = this.context;
    const payload: WritePayload<'updateProfile'> = {
      memberId,
      patch: { at: toTimestamp(clock.now()), sharing_enabled: false },
    };
    await Promise.allSettled([this.addItems([{ kind: 'updateProfile', payload, summary: '' }])]);
  }

  private async saveChange(id: string, patch: Partial<OutboxItem>): Promise<void> {
    const item = this.updateItem(id, patch);
    // Signing out aborts requests, and their failures must not store the deleted items again.
    if (item && !this.isStopped) {
      // If this fails the previous record remains, and after a restart it reaches this state again.
      await this.storage.saveRecord(item).catch(() => undefined);
    }
  }

  private async sendItem(attempt: UploadAttempt, item: OutboxItem): Promise<void> {
    const { clock, store } = this.context;
    const { hasSideEffects, isTimeSensitive, sendWrite } = getWriteDefinition(item.kind);
    if (isTimeSensitive && clock.now() - Date.parse(item.queued_at) > MAX_UNCONFIRMED_WAIT_MS) {
      await this.saveChange(item.id, { state: 'unconfirmed' });
      return;
    }

    const deleteItem = (): void => void this.deleteItem(item.id);
    try {
      const rows = await sendWrite(
        withRequestOptions(attempt.api, { headers: { 'Idempotency-Key': item.id } }),
        removeUnconsentedFix(store.getState(), item.payload),
      );
      if (hasSideEffects) {
        // The reply alone would show half of the change, such as a completed task that still shares.
        this.updateItem(item.id, { state: 'stored' });
        this.synchronizer.runAfterSync(deleteItem);
      } else {
        store.dispatch(cacheActions.replyRowsReceived(rows));
        deleteItem();
      }
    } catch (error) {
      if (!attempt.isPreempted) {
        await this.recordFailure(item, toRequestError(error));
      }
    }
  }

  private async sendPhoto(
    attempt: UploadAttempt,
    item: OutboxItem,
    photoId: string,
  ): Promise<void> {
    try {
      await this.photoFiles.uploadPhoto(attempt.api, photoId);
      await this.saveChange(item.id, {
        attempts: 0,
        error_code: null,
        next_try_at: null,
        uploaded_photo_count: item.uploaded_photo_count + 1,
      });
    } catch (error) {
      if (!attempt.isPreempted) {
        await this.recordFailure(item, toRequestError(error));
      }
    }
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items.sort((a, b) => a.ordinal - b.ordinal);
    if (!this.isStopped) {
      this.context.store.dispatch(outboxActions.itemsChanged(this.items));
    }
  }

  private updateItem(id: string, patch: Partial<OutboxItem>): OutboxItem | undefined {
    this.setItems(this.items.map((item) => (item.id === id ? { ...item, ...patch } : item)));
    return this.items.find((item) => item.id === id);
  }
}
