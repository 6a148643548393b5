import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';

import { SECOND_MS } from '@domain/time';
import { rooms } from '@server/core/audience';
import type { Services } from '@server/core/context';
import { createErrorBody } from '@server/core/errorReplies';
import { isChangeOf, type RowChange } from '@server/core/events';
import { authorizeCaller, hashToken, parseBearerToken, renewSession } from '@server/core/sessions';

import { EtaBroadcast } from './etaBroadcast';
import { startFixBroadcast } from './fixBroadcast';
import { refreshMemberRooms, refreshSocketRooms } from './roomMembership';
import { broadcastRow } from './rowBroadcast';
import { checkSocketCount, limitSocketEvents } from './socketLimits';
import type { MemberSocket, SocketServer } from './types';

const MAX_EVENT_BYTES = 64 * 1024;
// An app notices a silent connection after the sum of these. The timeout must outlast a weak link's delays.
const PING_INTERVAL_MS = 10 * SECOND_MS;
const PING_TIMEOUT_MS = 12 * SECOND_MS;

function getHandshakeToken({ handshake }: MemberSocket): string {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : parseBearerToken(handshake.headers.authorization);
}

/** The member whose right to read changes with this row, if there is one. */
function findAffectedMemberId(change: RowChange): null | string {
  // Accepting opens the operation's channel.
  if (isChangeOf(change, 'engagements') && change.row.state === 'accepted') {
    return change.row.member_id;
  }
  return isChangeOf(change, 'members') ? change.row.id : null;
}

/** Sends the packets of one flush in one system call. Engine.IO writes each by itself. */
function coalesceWrites({ conn, request }: MemberSocket): void {
  conn.on('flush', (packets: unknown[]) => {
    if (packets.length > 1) {
      request.socket.cork();
      process.nextTick(() => {
        request.socket.uncork();
      });
    }
  });
}

export function createSocketServer(httpServer: HttpServer, services: Services): SocketServer {
  const io: SocketServer = new Server(httpServer, {
    maxHttpBufferSize: MAX_EVENT_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    serveClient: false,
  });

  const authorizeSocket = async (socket: MemberSocket): Promise<void> => {
    const tokenHash = hashToken(getHandshakeToken(socket));
    const caller = authorizeCaller(services, tokenHash, 'signed_in');
    await services.limits.memberRequests.consumePoint(caller.id);
    checkSocketCount(io, caller.session_id);
    renewSession(services, caller);
    socket.data = {
      isReceivingFixes: true,
      memberId: caller.id,
      orgId: caller.org_id,
      sessionId: caller.session_id,
      tokenHash,
    };
  };

  io.use((socket, next) => {
    authorizeSocket(socket).then(
      () => {
        next();
      },
      (error: unknown) => {
        const body = createErrorBody(error, services.logger);
        next(Object.assign(new Error(body.error.code), { data: body }));
      },
    );
  });

  io.on('connection', (socket) => {
    const setReceivingFixes = (isReceivingFixes: boolean): void => {
      socket.data.isReceivingFixes = isReceivingFixes;
      refreshSocketRooms(services, socket);
    };
    refreshSocketRooms(services, socket);
    limitSocketEvents(services, socket);
    coalesceWrites(socket);
    socket.on('fix:pause', () => {
      setReceivingFixes(false);
    });
    socket.on('fix:resume', (acknowledge) => {
      setReceivingFixes(true);
      if (typeof acknowledge === 'function') {
        acknowledge();
      }
    });
  });

  const etaBroadcast = new EtaBroadcast(io, services.clock);
  services.events.on('rowChanged', (change) => {
    // Rooms first: a suspended member must not receive what the same commit changes next.
    const memberId = findAffectedMemberId(change);
    if (memberId !== null) {
      refreshMemberRooms(services, io, memberId);
    }
    if (!etaBroadcast.tryDeferChange(change)) {
      broadcastRow(io, services.collections, change);
    }
  });
  services.events.on('sessionEnded', (sessionId) => {
    io.in(rooms.forSession(sessionId)).disconnectSockets(true);
  });
  startFixBroadcast(io, services);
  return io;
}
