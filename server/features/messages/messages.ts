import type { Page } from '@domain/fields';
import type { Message, MessageInput, MessageQuery } from '@domain/messages';
import type { MemberReadContext, MemberWriteContext } from '@server/core/context';
import { createRowOnce, insertRow, type Created } from '@server/core/rowWrites';
import { getVisibleRow, listVisibleRows, type RowFilter } from '@server/core/visibleRows';

import { republishChannel } from './channels';

export function listMessages(
  context: MemberReadContext,
  channelId: string,
  query: MessageQuery,
): Page<Message> {
  const channel = getVisibleRow(context, 'channels', channelId);
  const filters: RowFilter[] = [{ condition: 'channel_id = ?', parameters: [channel.id] }];
  if (query.before_ordinal !== undefined) {
    filters.push({ condition: 'ordinal < ?', parameters: [query.before_ordinal] });
  }
  return listVisibleRows(context, 'messages', query, filters);
}

export function sendMessage(
  context: MemberWriteContext,
  input: MessageInput,
): Created<Message> | Message {
  return createRowOnce(context, 'messages', { authorColumn: 'sender_id', id: input.id }, () => {
    const channel = getVisibleRow(context, 'channels', input.channel_id);
    // Snapshots leave out old closed channels, so devices may no longer have this one.
    if (channel.closed_at !== null) {
      republishChannel(context, channel);
    }
    const lastOrdinal = context.db.queryValue<number>(
      'SELECT ordinal FROM messages WHERE channel_id = ? ORDER BY ordinal DESC LIMIT 1',
      channel.id,
    );
    return insertRow(context, 'messages', {
      ...input,
      ordinal: (lastOrdinal ?? 0) + 1,
      sender_id: context.caller.id,
      sent_at: context.now,
    });
  });
}
