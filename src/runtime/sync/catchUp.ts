import type { SyncPage } from '@domain/sync';
import { toRequestError } from '@/data/requestError';
import { fetchProfile } from '@/data/services/profile';
import { fetchSyncPage } from '@/data/services/sync';
import { countRows } from '@/store/mergeRows';
import { selectCurrentMember } from '@/store/selectors/rows';
import { cacheActions } from '@/store/slices/cache';
import { sessionActions } from '@/store/slices/session';

import { getClockCorrectionMs } from '../serverClock';
import type { SessionContext } from '../sessionContext';

/** Past this growth the cache is replaced by a snapshot, which keeps it bounded. */
const MAX_ROWS_BEYOND_SNAPSHOT = 1000;

function isMemberActive({ store }: SessionContext): boolean {
  return selectCurrentMember(store.getState())?.status === 'active';
}

function getStoredCursor({ store }: SessionContext): null | string {
  return store.getState().cache.replica.cursor;
}

async function loadProfile({ api, store }: SessionContext): Promise<void> {
  const { member, organization } = await fetchProfile(api);
  store.dispatch(sessionActions.organizationNameReceived(organization.name));
  store.dispatch(cacheActions.resetToMember(member));
}

async function loadPage(context: SessionContext, cursor: null | string): Promise<SyncPage> {
  const { api, clock, store } = context;
  const rowsAtRequest = store.getState().cache.replica.rows;
  const sentAtMs = clock.now();
  const page = await fetchSyncPage(api, cursor);
  const correctionMs = getClockCorrectionMs({
    receivedAtMs: clock.now(),
    sentAtMs,
    serverTimeMs: Date.parse(page.server_time),
  });
  const offsetMs = store.getState().session.clockOffsetMs + correctionMs;
  // Before the page, because `watchForwardSteps` reads the time of the previous sync.
  store.dispatch(sessionActions.clockOffsetMeasured(offsetMs));
  // A suspension may have emptied the cache during the request.
  if (isMemberActive(context) && (page.snapshot || getStoredCursor(context) === cursor)) {
    store.dispatch(cacheActions.syncPageReceived({ page, rowsAtRequest }));
  }
  return page;
}

async function loadChanges(context: SessionContext): Promise<void> {
  const { cursor, epoch, rows, snapshotRowCount } = context.store.getState().cache.replica;
  const isOversized = countRows(rows) > snapshotRowCount + MAX_ROWS_BEYOND_SNAPSHOT;
  let page = await loadPage(context, isOversized ? null : cursor);
  // After a restore, the snapshot can also discard socket events that overtook it.
  if (epoch !== null && page.epoch !== epoch) {
    page = await loadPage(context, page.cursor);
  }
  while (page.more) {
    page = await loadPage(context, page.cursor);
  }
}

/** Brings the cache up to date. A member who is not active keeps only their own profile. */
export async function catchUpCache(context: SessionContext): Promise<void> {
  if (!isMemberActive(context)) {
    await loadProfile(context);
  }
  while (isMemberActive(context)) {
    try {
      await loadChanges(context);
    } catch (error) {
      if (toRequestError(error).code !== 'member_inactive') {
        throw error;
      }
      await loadProfile(context);
    }
    // Null after a suspension that began or ended during this run, which needs a snapshot.
    if (getStoredCursor(context) !== null) {
      return;
    }
  }
}
