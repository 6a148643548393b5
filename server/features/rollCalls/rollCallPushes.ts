import type { RollCall } from '@domain/rollCalls';
import { rooms } from '@server/core/audience';
import type { WriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';

import { sendPush, withdrawPush } from '../pushes/sendPush';

function getRollCallTopic(rollCallId: string): string {
  return `roll-call:${rollCallId}`;
}

export function pushRollCall(
  context: WriteContext,
  { alert_id, id, operation_id }: RollCall,
  memberIds: readonly string[],
): void {
  const { title } = getRow(context, 'operations', operation_id);
  sendPush(context, {
    category: 'alert',
    formatText: (t) => ({
      body: title,
      // On a lock screen this notification covers the evacuation order's, so it repeats the order.
      title: t(alert_id === null ? 'rollCalls.prompt.title' : 'rollCalls.evacuationPushTitle'),
    }),
    isMandatory: true,
    isUrgent: true,
    recipientRooms: memberIds.map((memberId) => rooms.forActiveMember(memberId)),
    target: null,
    topic: getRollCallTopic(id),
  });
}

export function withdrawRollCallPush(
  context: WriteContext,
  rollCallId: string,
  memberId?: string,
): void {
  withdrawPush(context, getRollCallTopic(rollCallId), memberId);
}
