import type { i18n as I18n } from 'i18next';

import type { Push } from '@domain/pushes';
import { pushesActions } from '@/store/slices/pushes';

import { RecordStorage } from '../outbox/recordStorage';
import type { SessionContext } from '../sessionContext';
import { presentPush } from './presentPush';

interface PushRecord {
  /** The push's topic, so that a later push of the topic replaces the record. */
  id: string;
  /** A dismissed record stays until it expires, to recognize a second delivery. */
  isDismissed: boolean;
  push: Push;
}

function isUnconfirmedStandDown({ isDismissed, push }: PushRecord): boolean {
  return push.category === 'stand_down' && !isDismissed;
}

/** The pushes that this device has received. They are stored, so that each is shown only once. */
export class PushInbox {
  private isStopped = false;
  private lastJob: Promise<unknown> = Promise.resolve();
  private readonly recordByTopic = new Map<string, PushRecord>();
  private readonly storage: RecordStorage<PushRecord>;

  constructor(
    private readonly context: SessionContext,
    private readonly i18n: I18n,
  ) {
    this.storage = new RecordStorage(context, 'pushes');
    context.addCleanup(() => {
      this.isStopped = true;
    });
  }

  /** Also cancels their notifications. Works after the session has stopped. */
  deleteAllPushes(): Promise<void> {
    return this.enqueueJob(() => this.deleteRecords(this.listRecords()));
  }

  deleteExpiredPushes(): Promise<void> {
    const isExpired = (record: PushRecord): boolean =>
      Date.parse(record.push.expires_at) < this.context.clock.now() &&
      !isUnconfirmedStandDown(record);
    return this.enqueueJob(() => this.deleteRecords(this.listRecords().filter(isExpired)));
  }

  /** Keeps only what a member who is not active may still read. */
  deleteOrganizationPushes(): Promise<void> {
    return this.enqueueJob(() =>
      this.deleteRecords(this.listRecords().filter(({ push }) => push.category !== 'account')),
    );
  }

  /** Removes the topic's notification, and its prompt if it is a stand-down. Never rejects. */
  dismissTopic(topic: string): Promise<void> {
    return this.enqueueJob(async () => {
      const record = this.recordByTopic.get(topic);
      if (record?.isDismissed === false && !this.isStopped) {
        await Promise.allSettled([
          this.saveRecord({ ...record, isDismissed: true }),
          this.context.platform.notifications.cancelNotification(topic),
        ]);
      }
    });
  }

  async loadPushes(): Promise<void> {
    for (const record of await this.storage.loadRecords()) {
      this.recordByTopic.set(record.id, record);
    }
    this.publishStandDowns();
  }

  /** Resolves once the push is stored. If storing fails, it still shows the push, and rejects. */
  receivePush(push: Push): Promise<void> {
    return this.enqueueJob(async () => {
      if (this.isStopped) {
        throw new Error(`Push ${push.id} arrived after the session stopped`);
      }
      const previous = this.recordByTopic.get(push.topic);
      if (previous?.push.id === push.id) {
        // The first attempt to store it may have failed.
        await this.storage.saveRecord(previous);
        return;
      }
      try {
        await this.saveRecord({ id: push.topic, isDismissed: false, push });
      } finally {
        await presentPush(this.context, this.i18n, push);
      }
    });
  }

  /** Presents the topic's push again with `body` as its text, unless it has been dismissed. */
  repeatPush(topic: string, body: string): Promise<void> {
    return this.enqueueJob(async () => {
      const record = this.recordByTopic.get(topic);
      if (record?.isDismissed === false && !this.isStopped) {
        await presentPush(this.context, this.i18n, { ...record.push, body });
      }
    });
  }

  private async deleteRecords(records: PushRecord[]): Promise<void> {
    if (records.length === 0) {
      return;
    }
    for (const { id } of records) {
      this.recordByTopic.delete(id);
    }
    this.publishStandDowns();
    await Promise.allSettled([
      this.storage.deleteRecords(records),
      ...records.map(({ id }) => this.context.platform.notifications.cancelNotification(id)),
    ]);
  }

  /** Jobs run one at a time, so that a withdrawal cannot overtake its push. */
  private enqueueJob(runJob: () => Promise<void>): Promise<void> {
    const job = this.lastJob.then(runJob);
    this.lastJob = job.catch(() => undefined);
    return job;
  }

  private listRecords(): PushRecord[] {
    return [...this.recordByTopic.values()];
  }

  private publishStandDowns(): void {
    const standDowns = this.listRecords()
      .filter(isUnconfirmedStandDown)
      .map(({ push }) => push)
      .sort((a, b) => Date.parse(a.sent_at) - Date.parse(b.sent_at));
    if (!this.isStopped) {
      this.context.store.dispatch(pushesActions.changed({ standDowns }));
    }
  }

  private async saveRecord(record: PushRecord): Promise<void> {
    this.recordByTopic.set(record.id, record);
    try {
      await this.storage.saveRecord(record);
    } finally {
      this.publishStandDowns();
    }
  }
}
