import type { SessionContext } from '../sessionContext';
import { RecordStorage } from './recordStorage';

const PERMANENT_RECORD = { id: 'permanent' };
const DELETABLE_RECORD = { id: 'deletable' };

/**
 * Tells the next launch that a withdrawal of consent was held only in memory. A full disk still
 * allows a deletion, so the flag is a pair of records, and it is set by deleting one of them.
 */
export class UnstoredWithdrawalFlag {
  private isPairStored = false;
  private readonly storage: RecordStorage<{ id: string }>;

  constructor(context: SessionContext) {
    this.storage = new RecordStorage(context, 'withdrawal-flag');
  }

  /** Never rejects. If the disk is still full, the stored flag stays as it is. */
  async clearFlag(): Promise<void> {
    if (!this.isPairStored) {
      this.isPairStored = true;
      await this.storage.saveRecords([PERMANENT_RECORD, DELETABLE_RECORD]).catch(() => {
        this.isPairStored = false;
      });
    }
  }

  deleteStoredFlag(): Promise<void> {
    return this.storage.deleteAllRecords();
  }

  /** Resolves true if the flag is set. */
  async loadFlag(): Promise<boolean> {
    const records = await this.storage.loadRecords();
    this.isPairStored = records.length === 2;
    return records.length === 1;
  }

  setFlag(): Promise<void> {
    this.isPairStored = false;
    return this.storage.deleteRecords([DELETABLE_RECORD]);
  }
}
