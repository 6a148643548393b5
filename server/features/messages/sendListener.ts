import type { ErrorBody } from '@domain/errors';
import { messageInputSchema, type Message } from '@domain/messages';
import { parseInput } from '@server/core/apiError';
import type { Services } from '@server/core/context';
import { createErrorBody } from '@server/core/errorReplies';
import { Created } from '@server/core/rowWrites';
import { authorizeCaller } from '@server/core/sessions';
import { writeAsMember } from '@server/core/transactions';
import type { SocketServer } from '@server/realtime/types';

import { sendMessage } from './messages';

async function handleSendEvent(
  services: Services,
  tokenHash: string,
  payload: unknown,
): Promise<ErrorBody | Message> {
  try {
    const result = await writeAsMember(
      services,
      () => authorizeCaller(services, tokenHash, 'field'),
      (context) => sendMessage(context, parseInput(messageInputSchema, payload)),
    );
    return result instanceof Created ? result.row : result;
  } catch (error) {
    return createErrorBody(error, services.logger);
  }
}

export function startSendListener(services: Services, io: SocketServer): undefined {
  io.on('connection', (socket) => {
    socket.on('message:send', (payload, acknowledge) => {
      void handleSendEvent(services, socket.data.tokenHash, payload).then((reply) => {
        if (typeof acknowledge === 'function') {
          acknowledge(reply);
        }
      });
    });
  });
}
