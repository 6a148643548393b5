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

async function loadProfile({ api, store }: SessionContext): Promise<void> {
  const { member, organization } = await fetchProfile(api);
  store.dispatch(sessionActions.organizationNameReceived(organization.name));
  store.dispatch(cacheActions.resetToMember(member));
}

async function loadPage(
  { api, clock, store }: SessionContext,
  cursor: null | string,
): Promise<SyncPage> {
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
  store.dispatch(cacheActions.syncPageReceived(page));
  return page;
}

async function loadChanges(context: SessionContext): Promise<void> {
  const { cursor, epoch, rows, snapshotRowCount } = context.store.getState().cache.replica;
  const isOversized = countRows(rows) > snapshotRowCount + MAX_ROWS_BEYOND_SNAPSHOT;
  let page = await loadPage(context, isOversized ? null : cursor);
  // The snapshot of a new epoch also discards socket events that overtook it.
  if (epoch !== null && page.epoch !== epoch) {
    page = await loadPage(context, page.cursor);
  }
  while (page.more) {
    page = await loadPage(context, page.cursor);
  }
}

/** Brings the cache up to date. A member who is not active keeps only their own profile. */
export async function catchUpCache(context: SessionContext): Promise<void> {
  const isActive = (): boolean =>
    selectCurrentMember(context.store.getState())?.status === 'active';
  if (!isActive()) {
    await loadProfile(context);
  }
  if (!isActive()) {
    return;
  }
  try {
    await loadChanges(context);
  } catch (error) {
    if (toRequestError(error).code !== 'member_inactive') {
      throw error;
    }
    await loadProfile(context);
  }
}
