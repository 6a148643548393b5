import { selectUnsentRowIds } from '@/store/selectors/outbox';
import {
  reportDraftActions,
  type ReportDraft,
  type ReportDraftPatch,
} from '@/store/slices/reportDraft';

import type { SessionContext } from '../sessionContext';
import type { PhotoFiles } from './photoFiles';
import { RecordStorage } from './recordStorage';

const RECORD_ID = 'report';
const EMPTY_FIELDS = { body: '', operationId: null, photoIds: [], pin: null };

/** The member's one unfinished report. Like an Outbox item, it survives a restart and an expired session. */
export class ReportDraftStore {
  private isStopped = false;
  private readonly storage: RecordStorage<{ draft: ReportDraft; id: string }>;

  constructor(
    private readonly context: SessionContext,
    private readonly photoFiles: PhotoFiles,
  ) {
    this.storage = new RecordStorage(context, 'reportDrafts');
    context.addCleanup(() => {
      this.isStopped = true;
    });
  }

  /** Keeps the files of photos that an Outbox item has taken over. */
  async clearDraft(): Promise<void> {
    const photoIds = this.listPhotoIds();
    this.context.store.dispatch(reportDraftActions.changed(null));
    await this.storage.deleteRecords([{ id: RECORD_ID }]);
    await this.photoFiles.releasePhotos(photoIds);
  }

  deleteStoredDraft(): Promise<void> {
    return this.storage.deleteAllRecords();
  }

  listPhotoIds(): string[] {
    return this.context.store.getState().reportDraft?.photoIds ?? [];
  }

  /** Call it once the Outbox's items are loaded. */
  async loadDraft(): Promise<void> {
    const { store } = this.context;
    const [record] = await this.storage.loadRecords();
    store.dispatch(reportDraftActions.changed(record?.draft ?? null));
    // True if the process ended between queueing the report and clearing its draft.
    if (record && selectUnsentRowIds(store.getState()).has(record.draft.reportId)) {
      await this.clearDraft();
    }
  }

  /** If storing fails, this rejects with `device_storage` and the change stays in memory. */
  async updateDraft(patch: ReportDraftPatch): Promise<void> {
    // A picker can return after the session has ended.
    if (this.isStopped) {
      return;
    }
    const { platform, store } = this.context;
    const previousPhotoIds = this.listPhotoIds();
    const draft = {
      ...EMPTY_FIELDS,
      ...store.getState().reportDraft,
      ...patch,
      reportId: platform.device.createUuid(),
    };
    store.dispatch(reportDraftActions.changed(draft));
    await this.storage.saveRecord({ draft, id: RECORD_ID });
    await this.photoFiles.releasePhotos(previousPhotoIds);
  }
}
