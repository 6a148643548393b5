import type { Push } from '@domain/pushes';
import type { Services } from '@server/core/context';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';
import type { MemberSocket } from '@server/realtime/types';

import { listSessionPushes, recordAck, type SessionPush } from './sessionPushes';

const MAX_SOCKETS_PER_BATCH = 100;

/** Sends sockets their due pushes in batches, and yields to the event loop between batches. */
export class PushDelivery {
  /** Lifts the batch limit, so that the last recipient does not wait behind the first ones' acks. */
  private hasUrgentPush = false;
  private readonly lastSeqBySocket = new WeakMap<MemberSocket, number>();
  private readonly queuedSockets = new Set<MemberSocket>();

  constructor(private readonly services: Services) {}

  enqueueSocket(socket: MemberSocket, isUrgent = false): void {
    this.hasUrgentPush ||= isUrgent;
    if (this.queuedSockets.size === 0) {
      this.scheduleBatch();
    }
    this.queuedSockets.add(socket);
  }

  private deliverBatch(): void {
    const maxSocketCount = this.hasUrgentPush ? Infinity : MAX_SOCKETS_PER_BATCH;
    this.hasUrgentPush = false;
    let socketCount = 0;
    for (const socket of this.queuedSockets) {
      if (socketCount === maxSocketCount) {
        this.scheduleBatch();
        return;
      }
      socketCount += 1;
      this.queuedSockets.delete(socket);
      try {
        this.deliverDuePushes(socket);
      } catch (error) {
        this.services.logger.error({ err: error }, 'Push delivery failed');
      }
    }
  }

  private deliverDuePushes(socket: MemberSocket): void {
    if (!socket.connected) {
      return;
    }
    const { orgId, sessionId } = socket.data;
    const lastSeq = this.lastSeqBySocket.get(socket) ?? 0;
    // As the system, because a member who is not active also receives their own pushes.
    const sessionPushes = readAsSystem(this.services, orgId, (context) =>
      listSessionPushes(context, sessionId, socket.rooms, lastSeq),
    );
    for (const sessionPush of sessionPushes) {
      this.lastSeqBySocket.set(socket, sessionPush.seq);
      if (sessionPush.is_due === 1) {
        this.emitPush(socket, sessionPush);
      }
    }
  }

  private emitPush(socket: MemberSocket, sessionPush: SessionPush): void {
    const { orgId, sessionId } = socket.data;
    const handleAck = (): void => {
      writeAsSystem(this.services, orgId, (context) => {
        recordAck(context, sessionId, sessionPush);
      }).catch((error: unknown) => {
        this.services.logger.error({ err: error }, 'Storing a push ack failed');
      });
    };
    if (sessionPush.push_json === null) {
      socket.emit('push:withdraw', { topic: sessionPush.topic }, handleAck);
    } else {
      socket.emit('push', JSON.parse(sessionPush.push_json) as Push, handleAck);
    }
  }

  private scheduleBatch(): void {
    setImmediate(() => {
      this.deliverBatch();
    });
  }
}
