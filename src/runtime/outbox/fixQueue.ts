import { getBackoffMs } from '@domain/backoff';
import type { FixInput } from '@domain/fixes';
import { toTimestamp } from '@domain/time';
import { postFixes } from '@/data/services/fixes';
import type { RootState } from '@/store/createStore';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { selectUnsentRowIds } from '@/store/selectors/outbox';
import { selectCurrentMember } from '@/store/selectors/rows';
import { outboxActions } from '@/store/slices/outbox';

import type { SessionContext } from '../sessionContext';
import { selectConsentedFix } from './fixConsent';
import { findStepEndMs, type ForwardStep } from './forwardStep';
import { RecordStorage } from './recordStorage';
import type { Upload, UploadAttempt } from './upload';

/** About 40 kB, which a weak link delivers well within the request timeout. */
const BACKLOG_BATCH_SIZE = 200;

interface FixRecord {
  fix: FixInput;
  id: string;
}

function getRecordedAtMs({ fix }: FixRecord): number {
  return Date.parse(fix.recorded_at);
}

/** True if sharing is on here and the server has heard of every switch. */
function selectIsSharingSettled(state: RootState): boolean {
  const member = selectCurrentMember(state);
  return member?.sharing_enabled === true && !selectUnsentRowIds(state).has(member.id);
}

/** Being online implies a finished sync, so ended engagements are known before any fix goes out. */
export function selectCanUploadFixes(state: RootState): boolean {
  return selectIsOnlineAndActive(state) && selectIsSharingSettled(state);
}

/** Queued fixes. The newest goes first and alone; the backlog follows in batches. */
export class FixQueue {
  private backlog: FixRecord[] = [];
  private failureCount = 0;
  private readonly inFlight = new Set<FixRecord>();
  private newest: FixRecord | undefined;
  private nextTryAtMs = 0;
  private readonly storage: RecordStorage<FixRecord>;

  constructor(private readonly context: SessionContext) {
    this.storage = new RecordStorage(context, 'fixes');
  }

  async addFix(fix: FixInput): Promise<void> {
    const record = { fix, id: fix.recorded_at };
    await this.storage.saveRecord(record);
    if (this.newest) {
      this.backlog.push(this.newest);
    }
    this.newest = record;
    this.publishCount();
  }

  deleteStoredFixes(): Promise<void> {
    return this.storage.deleteAllRecords();
  }

  listUploads(): Upload[] {
    const state = this.context.store.getState();
    if (!selectCanUploadFixes(state)) {
      return [];
    }
    const unsentRowIds = selectUnsentRowIds(state);
    const createUploads = (priority: Upload['priority'], candidates: FixRecord[]): Upload[] => {
      const records = candidates
        .filter(
          (record) => !this.inFlight.has(record) && !unsentRowIds.has(record.fix.engagement_id),
        )
        .slice(0, BACKLOG_BATCH_SIZE);
      const runUpload = (attempt: UploadAttempt): Promise<void> =>
        this.sendRecords(attempt, records);
      return records.length === 0
        ? []
        : [{ dueAtMs: this.nextTryAtMs, key: `fixes:${priority}`, priority, runUpload }];
    };
    return [
      ...createUploads('position', this.newest ? [this.newest] : []),
      ...createUploads('bulk', this.backlog),
    ];
  }

  async loadFixes(): Promise<void> {
    const records = await this.storage.loadRecords();
    this.backlog = records.sort((a, b) => (a.fix.recorded_at < b.fix.recorded_at ? -1 : 1));
    this.newest = this.backlog.pop();
    this.publishCount();
  }

  /** Moves the fixes that were recorded after `step` back by its size. */
  redateFixes(step: ForwardStep): void {
    const records = this.newest ? [...this.backlog, this.newest] : this.backlog;
    const stepEndMs = findStepEndMs(step, records.map(getRecordedAtMs));
    const misdatedRecords = records.filter((record) => getRecordedAtMs(record) >= stepEndMs);
    for (const record of misdatedRecords) {
      record.fix = {
        ...record.fix,
        recorded_at: toTimestamp(getRecordedAtMs(record) - step.sizeMs),
      };
    }
    // If this fails, the correction lasts until the next restart.
    this.storage.saveRecords(misdatedRecords).catch(() => undefined);
  }

  resetBackoff(): void {
    this.failureCount = 0;
    this.nextTryAtMs = 0;
  }

  private deleteRecords(records: FixRecord[]): Promise<void> {
    const deletedRecords = new Set<FixRecord | undefined>(records);
    this.backlog = this.backlog.filter((record) => !deletedRecords.has(record));
    this.newest = deletedRecords.has(this.newest) ? undefined : this.newest;
    this.publishCount();
    return this.storage.deleteRecords(records);
  }

  private publishCount(): void {
    this.context.store.dispatch(
      outboxActions.fixCountChanged(this.backlog.length + (this.newest ? 1 : 0)),
    );
  }

  private async sendRecords(attempt: UploadAttempt, records: FixRecord[]): Promise<void> {
    const { clock, store } = this.context;
    for (const record of records) {
      this.inFlight.add(record);
    }
    try {
      const fixes = records.flatMap(({ fix }) => selectConsentedFix(store.getState(), fix) ?? []);
      if (fixes.length > 0) {
        await postFixes(attempt.api, fixes);
      }
      this.resetBackoff();
      // A switch-off may have overtaken this request and made the server drop it. Then it waits.
      if (selectIsSharingSettled(store.getState())) {
        await this.deleteRecords(records);
      }
    } catch {
      if (!attempt.isPreempted) {
        this.failureCount += 1;
        this.nextTryAtMs = clock.now() + getBackoffMs(this.failureCount);
      }
    }
    for (const record of records) {
      this.inFlight.delete(record);
    }
  }
}
