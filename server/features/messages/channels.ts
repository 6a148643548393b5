import type { Channel } from '@domain/messages';
import { ApiError } from '@server/core/apiError';
import { getChannelMemberCondition } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ChangeHandler, ReadContext, WriteContext } from '@server/core/context';
import { findRow, getRow } from '@server/core/rowReads';
import { insertRow, updateRow } from '@server/core/rowWrites';

/** The active members who may read `channel`, dispatchers and admins included. */
export function listChannelMemberIds({ db }: ReadContext, channel: Pick<Channel, 'id'>): string[] {
  return db.queryColumn<string>(
    `SELECT id FROM members WHERE status = 'active' AND ${getChannelMemberCondition('@channelId')}`,
    { channelId: channel.id },
  );
}

/** Gives the channel a new `seq`, so that sockets and `/sync` deliver it to devices that lack it. */
export function republishChannel(context: WriteContext, { id, revision }: Channel): void {
  updateRow(context, 'channels', id, { revision: revision + 1 });
}

function upsertChannel(
  context: WriteContext,
  values: Partial<Channel> & Pick<Channel, 'id' | 'kind' | 'name'>,
): void {
  const channel = findRow(context, 'channels', values.id);
  if (channel === undefined) {
    insertRow(context, 'channels', { ...values, created_at: context.now });
  } else if (channel.kind === values.kind) {
    updateRow(context, 'channels', values.id, values);
  } else {
    throw new ApiError('id_taken', `id ${values.id} is already used in channels`, 'id');
  }
}

export const CHANNEL_CHANGE_HANDLERS: ChangeHandler[] = [
  defineChangeHandler('organizations', (context, { row: { id, name } }) => {
    upsertChannel(context, { id, kind: 'org', name });
  }),
  defineChangeHandler('teams', (context, { row: { deleted_at, id, name } }) => {
    upsertChannel(context, { deleted_at, id, kind: 'team', name, ref_id: id });
  }),
  defineChangeHandler('operations', (context, { row: { closed_at, id, title } }) => {
    upsertChannel(context, { closed_at, id, kind: 'operation', name: title, ref_id: id });
  }),
  defineChangeHandler('engagements', (context, { previous, row }) => {
    if (row.operation_id !== null && row.state === 'accepted' && previous?.state !== 'accepted') {
      republishChannel(context, getRow(context, 'channels', row.operation_id));
    }
  }),
];
