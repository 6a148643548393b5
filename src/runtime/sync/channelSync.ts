import { SECOND_MS } from '@domain/time';
import { toRequestError } from '@/data/requestError';
import { postReadMarker } from '@/data/services/messages';
import type { RootState } from '@/store/createStore';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { selectRow } from '@/store/selectors/rows';
import { cacheActions } from '@/store/slices/cache';
import { messagingActions, type MessageReference } from '@/store/slices/messaging';
import { watchSelector } from '@/store/watchSelector';

import { repeatDuringSession, type SessionContext } from '../sessionContext';
import type { Synchronizer } from './synchronizer';

const READ_MARKER_RETRY_MS = 10 * SECOND_MS;

function selectUploadableRead(state: RootState): MessageReference | undefined {
  return selectIsOnlineAndActive(state) ? state.messaging.pendingReads[0] : undefined;
}

/** Sends pending read markers one at a time while online. One that the server refuses is dropped. */
export function uploadReadMarkers(context: SessionContext): void {
  const { addCleanup, api, store } = context;
  let isUploading = false;

  async function uploadNextMarker(): Promise<void> {
    const read = selectUploadableRead(store.getState());
    if (isUploading || read === undefined) {
      return;
    }
    isUploading = true;
    try {
      store.dispatch(
        cacheActions.rowsReceived({ read_markers: [await postReadMarker(api, read.id)] }),
      );
    } catch (error) {
      if (toRequestError(error).isRetryable) {
        return;
      }
    } finally {
      isUploading = false;
    }
    store.dispatch(messagingActions.pendingReadSettled(read.id));
    await uploadNextMarker();
  }

  addCleanup(watchSelector(store, selectUploadableRead, () => void uploadNextMarker()));
  repeatDuringSession(context, READ_MARKER_RETRY_MS, () => void uploadNextMarker());
}

/**
 * The socket delivers a newly accessible channel without its earlier messages, which a sync brings.
 * Call this before `startConnection`, whose listener adds the channel to the cache.
 */
export function syncOnNewChannel(
  { socket, store }: SessionContext,
  synchronizer: Synchronizer,
): void {
  socket.on('channel:change', ({ id, revision }) => {
    if (revision > 0 && selectRow(store.getState(), 'channels', id) === undefined) {
      void synchronizer.requestSync();
    }
  });
}
