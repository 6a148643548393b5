import { HOUR_MS } from '@domain/time';
import { listAudienceRooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import { getRow } from '@server/core/rowReads';

import { sendPush, withdrawPush } from '../sendPush';

const MESSAGE_LIFETIME_MS = 6 * HOUR_MS;

/** One topic per channel, so that a device that was offline gets only the latest message of each. */
function getChannelTopic(channelId: string): string {
  return `channel:${channelId}`;
}

export const pushMessage = defineChangeHandler('messages', (context, { previous, row }) => {
  if (previous !== null) {
    return;
  }
  const channel = getRow(context, 'channels', row.channel_id);
  const sender = getRow(context, 'members', row.sender_id);
  sendPush(context, {
    category: 'message',
    formatText: (t) => ({
      body: `${sender.full_name}: ${row.body}`,
      title: t('pushes.messageTitle', { channel: channel.name }),
    }),
    lifetimeMs: MESSAGE_LIFETIME_MS,
    recipientRooms: listAudienceRooms(context.services.collections.messages.audience, row),
    target: { params: { channelId: channel.id }, screen: 'Channel' },
    topic: getChannelTopic(channel.id),
  });
});

export const withdrawReadMessage = defineChangeHandler('read_markers', (context, { row }) => {
  const latestOrdinal = context.db.queryValue<number>(
    'SELECT max(ordinal) FROM messages WHERE channel_id = ?',
    row.channel_id,
  );
  if (row.ordinal === latestOrdinal) {
    withdrawPush(context, getChannelTopic(row.channel_id), row.member_id);
  }
});
