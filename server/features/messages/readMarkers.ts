import { randomUUID } from 'node:crypto';

import type { ReadMarker } from '@domain/messages';
import type { MemberWriteContext } from '@server/core/context';
import { insertRow, updateRow } from '@server/core/rowWrites';
import { getVisibleRow, selectAudienceRows } from '@server/core/visibleRows';

/** A marker never moves backward, as a device that was offline may report an older message. */
export function advanceReadMarker(context: MemberWriteContext, messageId: string): ReadMarker {
  const { channel_id, ordinal } = getVisibleRow(context, 'messages', messageId, 'message_id');
  const [marker] = selectAudienceRows(context, 'read_markers', {
    condition: 'channel_id = ?',
    parameters: [channel_id],
  });
  if (marker === undefined) {
    return insertRow(context, 'read_markers', {
      channel_id,
      id: randomUUID(),
      member_id: context.caller.id,
      ordinal,
    });
  }
  return updateRow(context, 'read_markers', marker.id, {
    ordinal: Math.max(marker.ordinal, ordinal),
  });
}
