import { MINUTE_MS, toTimestamp } from '@domain/time';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { cacheActions } from '@/store/slices/cache';

import { repeatDuringSession, type SessionContext } from '../sessionContext';

/** Moves "last sync" to the last packet that arrived while the cache was current. */
export function recordHeartbeats(context: SessionContext): void {
  const { clock, socket, store } = context;
  let lastPacketAtMs = 0;
  const recordPacket = (): void => {
    if (selectIsOnlineAndActive(store.getState())) {
      lastPacketAtMs = clock.now();
    }
  };
  // Not on every packet, because each change writes the whole cache to storage.
  const publishHeartbeat = (): void => {
    // The packet may have been dated by a clock that has since been corrected backward.
    const heartbeatAtMs = Math.min(lastPacketAtMs, clock.now());
    store.dispatch(cacheActions.heartbeatRecorded(toTimestamp(heartbeatAtMs)));
  };

  socket.io.on('ping', recordPacket);
  socket.onAny(recordPacket).on('disconnect', publishHeartbeat);
  repeatDuringSession(context, MINUTE_MS, publishHeartbeat);
}
