import type { Push } from '@domain/pushes';
import type { Services } from '@server/core/context';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';
import { findCallerByTokenHash, type Caller } from '@server/db/unscoped';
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
    const caller =
      socket.connected && findCallerByTokenHash(this.services.db, socket.data.tokenHash);
    if (!caller) {
      return;
    }
    const lastSeq = this.lastSeqBySocket.get(socket) ?? 0;
    // As the system, because a member who is not active also receives their own pushes.
    const sessionPushes = readAsSystem(this.services, caller.org_id, (context) =>
      listSessionPushes(context, caller.session_id, socket.rooms, lastSeq),
    );
    for (const sessionPush of sessionPushes) {
      this.lastSeqBySocket.set(socket, sessionPush.seq);
      if (sessionPush.is_due === 1) {
        this.emitPush(socket, caller, sessionPush);
      }
    }
  }

  private emitPush(socket: MemberSocket, caller: Caller, sessionPush: SessionPush): void {
    const handleAck = (): void => {
      writeAsSystem(this.services, caller.org_id, (context) => {
        recordAck(context, caller.session_id, sessionPush);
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
