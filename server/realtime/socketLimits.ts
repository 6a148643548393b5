import { ApiError } from '@server/core/apiError';
import { rooms } from '@server/core/audience';
import type { Services } from '@server/core/context';
import { createErrorBody } from '@server/core/errorReplies';
import { checkNestingDepth } from '@server/limits/nesting';

import type { MemberSocket, SocketServer } from './types';

export const MAX_SOCKETS_PER_SESSION = 250;

export function checkSocketCount(io: SocketServer, sessionId: string): void {
  const socketCount = io.sockets.adapter.rooms.get(rooms.forSession(sessionId))?.size ?? 0;
  if (socketCount >= MAX_SOCKETS_PER_SESSION) {
    throw new ApiError('rate_limited', `The session has ${MAX_SOCKETS_PER_SESSION} open sockets`);
  }
}

/** Charges each incoming event to the member's request budget, and checks its nesting. */
export function limitSocketEvents({ limits, logger }: Services, socket: MemberSocket): void {
  const checkEvent = async (eventArguments: unknown[]): Promise<void> => {
    await limits.memberRequests.consumePoint(socket.data.memberId);
    eventArguments.forEach(checkNestingDepth);
  };

  socket.use(([name, ...eventArguments]: [string, ...unknown[]], next) => {
    const refuseEvent = (error: unknown): void => {
      const acknowledge = eventArguments.at(-1);
      if (name === 'message:send' && typeof acknowledge === 'function') {
        (acknowledge as (reply: unknown) => void)(createErrorBody(error, logger));
      } else {
        // No other ack can carry an error. The client reconnects and repeats its subscriptions.
        socket.conn.close();
      }
    };
    checkEvent(eventArguments).then(() => {
      next();
    }, refuseEvent);
  });
}
