import { randomUUID } from 'node:crypto';

import { insertRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';

import { getSuccessBody } from './apiClient';

export function buildMessageInput(overrides = {}) {
  return {
    body: 'Wind is turning west',
    client_created_at: new Date().toISOString(),
    id: randomUUID(),
    ...overrides,
  };
}

export async function sendMessage(sender, channelId, overrides = {}) {
  return getSuccessBody(
    await sender.post(`/channels/${channelId}/messages`, buildMessageInput(overrides)),
  );
}

/** Fills an empty channel with "Update 1" to "Update <messageCount>", in one transaction. */
export function fillChannel(server, sender, channelId, messageCount) {
  return writeAsSystem(server.services, sender.org_id, (context) =>
    Array.from({ length: messageCount }, (_, index) =>
      insertRow(context, 'messages', {
        body: `Update ${index + 1}`,
        channel_id: channelId,
        client_created_at: context.now,
        id: randomUUID(),
        ordinal: index + 1,
        sender_id: sender.id,
        sent_at: context.now,
      }),
    ),
  );
}
