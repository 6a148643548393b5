import { listDispatcherRooms } from '@server/core/audience';
import type { Services } from '@server/core/context';
import type { SocketServer } from '@server/realtime/types';

const BROADCAST_DELAY_MS = 500;

/** Sends dispatchers one `timeline:change` per operation for all entries within `BROADCAST_DELAY_MS`. */
export function startTimelineBroadcast(
  { events }: Services,
  io: SocketServer,
): () => Promise<void> {
  const timersByOperationId = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleBroadcast(orgId: string, operationId: string): void {
    if (timersByOperationId.has(operationId)) {
      return;
    }
    const timer = setTimeout(() => {
      timersByOperationId.delete(operationId);
      io.to(listDispatcherRooms(orgId)).emit('timeline:change', { operation_id: operationId });
    }, BROADCAST_DELAY_MS);
    timersByOperationId.set(operationId, timer);
  }

  events.on('timelineAppended', scheduleBroadcast);
  return () => {
    events.off('timelineAppended', scheduleBroadcast);
    for (const timer of timersByOperationId.values()) {
      clearTimeout(timer);
    }
    return Promise.resolve();
  };
}
