import type { FixInput } from '@domain/fixes';
import type { WriteKind, WritePayload } from '@/data/writes';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { watchSelector } from '@/store/watchSelector';

import type { SessionContext } from '../sessionContext';
import type { Synchronizer } from '../sync/synchronizer';
import { selectIsSharingEnabled } from './fixConsent';
import { FixQueue, selectCanUploadFixes } from './fixQueue';
import { watchForwardSteps } from './forwardStep';
import { ItemQueue } from './itemQueue';
import { selectOutdatedRefusalId } from './outdatedRefusals';
import { PhotoFiles } from './photoFiles';
import { ReportDraftStore } from './reportDraftStore';
import { UploadScheduler } from './uploadScheduler';

/** The one path of every operational write, online or not: stored first, then sent until it is answered. */
export class Outbox {
  readonly photoFiles: PhotoFiles;
  readonly reportDraft: ReportDraftStore;
  private readonly fixes: FixQueue;
  private readonly items: ItemQueue;
  private readonly scheduler: UploadScheduler;

  constructor(
    private readonly context: SessionContext,
    synchronizer: Synchronizer,
  ) {
    this.photoFiles = new PhotoFiles(context);
    this.reportDraft = new ReportDraftStore(context, this.photoFiles);
    this.fixes = new FixQueue(context);
    this.items = new ItemQueue(context, synchronizer, this.photoFiles);
    this.scheduler = new UploadScheduler(context, () => [
      ...this.items.listUploads(),
      ...this.fixes.listUploads(),
    ]);
  }

  /** For a session that has stopped. */
  async discardEverything(): Promise<void> {
    await Promise.all([
      this.items.deleteStoredItems(),
      this.fixes.deleteStoredFixes(),
      this.reportDraft.deleteStoredDraft(),
      this.photoFiles.deleteAllPhotos(),
    ]);
  }

  async discardItem(id: string): Promise<void> {
    await this.items.deleteItem(id);
    this.scheduler.startDueUploads();
  }

  /** Rejects with `device_storage` if the fix could not be stored. */
  async enqueueFix(fix: FixInput): Promise<void> {
    await this.fixes.addFix(fix);
    this.scheduler.startDueUploads();
  }

  /** Rejects with `device_storage` if a write other than an SOS could not be stored. A withdrawal of consent still applies. */
  enqueueWrite<Kind extends WriteKind>(
    kind: Kind,
    payload: WritePayload<Kind>,
    summary: string,
  ): Promise<void> {
    return this.enqueueWrites(kind, [payload], summary);
  }

  /** For one action that makes several writes. It queues all or none, so that a retry duplicates nothing. */
  async enqueueWrites<Kind extends WriteKind>(
    kind: Kind,
    payloads: readonly WritePayload<Kind>[],
    summary: string,
  ): Promise<void> {
    try {
      await this.items.addItems(payloads.map((payload) => ({ kind, payload, summary })));
    } finally {
      this.scheduler.startDueUploads();
    }
  }

  async loadOtherTabItems(): Promise<void> {
    await this.items.loadOtherTabItems();
    this.scheduler.startDueUploads();
  }

  async retryItem(id: string): Promise<void> {
    await this.items.requeueItem(id);
    this.scheduler.startDueUploads();
  }

  /** Loads what an earlier run left, and retries at once whenever the connection returns. */
  async startSending(): Promise<void> {
    const { addCleanup, socket, store } = this.context;
    await Promise.all([this.items.loadItems(), this.fixes.loadFixes()]);
    await this.reportDraft.loadDraft();
    // A failed cleanup must not keep the session from starting.
    await Promise.allSettled([this.photoFiles.deleteOrphanPhotos()]);
    watchForwardSteps(this.context, (step) => {
      this.fixes.redateFixes(step);
    });
    const retryNow = (): void => {
      this.items.resetBackoff();
      this.fixes.resetBackoff();
      this.scheduler.startDueUploads();
    };
    // A request on a dead connection would otherwise hold up the queue until it times out.
    socket.on('disconnect', () => {
      this.scheduler.abortUploads();
    });
    socket.on('connect', () => {
      this.scheduler.preemptUploads();
      retryNow();
    });
    // A request that is still waiting for the network may contain a fix.
    addCleanup(
      watchSelector(store, selectIsSharingEnabled, (isEnabled) => {
        if (!isEnabled) {
          this.scheduler.preemptUploads();
        }
      }),
    );
    addCleanup(
      watchSelector(store, selectOutdatedRefusalId, (itemId) => {
        if (itemId !== undefined) {
          void this.discardItem(itemId);
        }
      }),
    );
    for (const selectCanSend of [selectIsOnlineAndActive, selectCanUploadFixes]) {
      addCleanup(
        watchSelector(store, selectCanSend, (canSend) => {
          if (canSend) {
            retryNow();
          }
        }),
      );
    }
    retryNow();
  }

  /** Resolves once every urgent write that is due has been attempted, with or without success. */
  waitForUrgentUploads(): Promise<void> {
    return this.scheduler.waitForUrgentUploads();
  }
}
