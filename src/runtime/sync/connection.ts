import type { SyncedRow } from '@domain/fields';
import { COLLECTION_NAMES, EVENT_BY_COLLECTION } from '@domain/sync';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { fetchClientConfig } from '@/data/services/sync';
import type { RootState } from '@/store/createStore';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { selectCurrentMember } from '@/store/selectors/rows';
import { cacheActions } from '@/store/slices/cache';
import { sessionActions } from '@/store/slices/session';
import { watchSelector } from '@/store/watchSelector';

import { repeatDuringSession, type SessionContext } from '../sessionContext';
import type { Synchronizer } from './synchronizer';

const REFUSED_SOCKET_RETRY_MS = 5 * SECOND_MS;

/** Changes with everything that decides what the member may read. */
function selectAccessKey(state: RootState): string {
  const member = selectCurrentMember(state);
  return [member?.status, member?.role, member?.team_id].join();
}

function applyRowEvents({ socket, store }: SessionContext): void {
  for (const name of COLLECTION_NAMES) {
    socket.on(EVENT_BY_COLLECTION[name], (row: SyncedRow) => {
      store.dispatch(cacheActions.rowsReceived({ [name]: [row] }));
    });
  }
  socket.on('eta', (updates) => store.dispatch(cacheActions.etasReceived(updates)));
}

/** A member who is no longer active loses the cache at once, even if no request succeeds afterwards. */
function applyAccessChange({ memberId, store }: SessionContext): void {
  const member = store.getState().cache.replica.rows.members[memberId];
  if (member === undefined) {
    return;
  }
  store.dispatch(sessionActions.fallbackMemberChanged(member));
  if (member.status !== 'active') {
    store.dispatch(cacheActions.resetToMember(member));
  }
}

function loadClientConfigWhenOnline({ addCleanup, api, store }: SessionContext): void {
  addCleanup(
    watchSelector(store, selectIsOnlineAndActive, (isOnline) => {
      if (isOnline) {
        fetchClientConfig(api).then(
          (config) => store.dispatch(sessionActions.clientConfigReceived(config)),
          // The cached settings stay in use until the next connect.
          () => undefined,
        );
      }
    }),
  );
}

/** Connects the socket, and requests a sync at every moment when events may have been missed. */
export function startConnection(context: SessionContext, synchronizer: Synchronizer): void {
  const { addCleanup, platform, serverUrl, socket, store } = context;
  const requestSync = (): void => void synchronizer.requestSync();
  const markOffline = (): void => {
    synchronizer.markOffline();
    // An inactive socket was refused or dropped by the server. A request finds out why.
    if (!socket.active) {
      requestSync();
    }
  };
  const checkConnection = (isReachable = true): void => {
    if (socket.connected && isReachable) {
      requestSync();
    } else {
      synchronizer.abortRun();
      // Starting over skips what is left of Socket.IO's ping timeout or reconnection delay.
      socket.disconnect().connect();
    }
  };

  applyRowEvents(context);
  loadClientConfigWhenOnline(context);
  socket.on('connect', requestSync).on('connect_error', markOffline).on('disconnect', markOffline);
  addCleanup(() => socket.off().disconnect());
  addCleanup(
    watchSelector(store, selectAccessKey, () => {
      applyAccessChange(context);
      requestSync();
    }),
  );
  addCleanup(platform.connectivity.watchNetwork(serverUrl, checkConnection));
  addCleanup(
    platform.lifecycle.watchForeground((isForeground) => {
      if (isForeground) {
        checkConnection();
      }
    }),
  );
  // Socket.IO does not reconnect by itself after the server has refused or dropped a socket.
  repeatDuringSession(context, REFUSED_SOCKET_RETRY_MS, () => {
    if (!socket.active) {
      socket.connect();
    }
  });
  // Keeps the cursor, the clock offset and "last sync" current on a connection that never drops.
  repeatDuringSession(context, MINUTE_MS, () => {
    if (socket.connected && store.getState().deviceStatus.isForeground) {
      requestSync();
    }
  });
  socket.connect();
}
