import { getSosTopic, type Sos } from '@domain/sos';
import { listDispatcherRooms, rooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import { findRow, getRow } from '@server/core/rowReads';

import { sendPush, withdrawPush } from '../pushes/sendPush';

function getReplyTopic({ member_id }: Sos): string {
  return `sos-reply:${member_id}`;
}

/** Alarms those recipients of `sos` who were not recipients of `previous`. */
function sendAlarm(context: WriteContext, sos: Sos, previous: null | Sos): void {
  const sender = findRow(context, 'members', sos.member_id);
  if (sender?.deleted_at !== null) {
    return;
  }
  const name = sender.full_name;
  const alarmedIds = new Set(previous?.recipient_ids ?? [sos.member_id]);
  const fieldRooms = sos.recipient_ids
    .filter((id) => !alarmedIds.has(id) && findRow(context, 'members', id)?.role === 'field')
    .map((id) => rooms.forActiveMember(id));
  // sendPush skips the caller, but a member who joins the operation later is the caller.
  sendPush(previous ? { ...context, caller: null } : context, {
    category: 'alert',
    formatText: (t) => ({ body: t('sos.needsHelp'), title: t('sos.from', { name }) }),
    isMandatory: true,
    isUrgent: true,
    recipientRooms: previous ? fieldRooms : [...listDispatcherRooms(sos.org_id), ...fieldRooms],
    target: null,
    topic: getSosTopic(sos.id),
  });
}

function sendReply(
  context: WriteContext,
  sos: Sos,
  reply: 'acknowledged' | 'cleared',
  dispatcherId: string,
): void {
  const name = getRow(context, 'members', dispatcherId).full_name;
  sendPush(context, {
    category: 'alert',
    formatText: (t) => ({ body: t(`sos.status.${reply}`, { name }), title: t('sos.ownTitle') }),
    isMandatory: true,
    recipientRooms: [rooms.forActiveMember(sos.member_id)],
    target: null,
    topic: getReplyTopic(sos),
  });
}

export const pushSos = defineChangeHandler('sos', (context, { previous, row }) => {
  if (previous === null) {
    // An undelivered reply to an earlier SOS would read as a reply to this one.
    withdrawPush(context, getReplyTopic(row));
  }
  if (row.cleared_by === null) {
    sendAlarm(context, row, previous);
  } else if (previous?.cleared_by === null) {
    withdrawPush(context, getSosTopic(row.id));
    sendReply(context, row, 'cleared', row.cleared_by);
  }
  if (row.acknowledged_by !== null && previous?.acknowledged_by === null) {
    sendReply(context, row, 'acknowledged', row.acknowledged_by);
  }
});
