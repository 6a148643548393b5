import type { MessageInput } from '@domain/messages';

import { postMessage } from '../services/messages';
import type { WriteDefinition } from './writeDefinition';

/** No overlay: a thread reads its unsent messages from the Outbox, because it also shows refused ones. */
export const sendMessage: WriteDefinition<MessageInput> = {
  priority: 'normal',
  // The key keeps a channel's messages in order. The bare id would also hold back its operation's writes.
  listChangedIds: ({ channel_id, id }) => [id, `channel:${channel_id}`],
  hasCreatedRow: (rows, { id }) => id in rows.messages,
  sendWrite: async (api, input) => ({ messages: [await postMessage(api, input)] }),
};
