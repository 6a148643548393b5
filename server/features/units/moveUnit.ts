import type { FixInput } from '@domain/fixes';
import type { MemberWriteContext } from '@server/core/context';

/**
 * Moves the caller's marker to a stored fix, if it is the newest and falls within an engagement
 * that is still accepted. A fix dated in the future counts as recorded on arrival.
 */
export function moveUnit(context: MemberWriteContext, { lat, lng, recorded_at }: FixInput): void {
  const { caller, db, now, orgId, services } = context;
  const recordedAt = recorded_at < now ? recorded_at : now;
  const unitNumber = db.queryValue<number>(
    `UPDATE main.units SET lat = @lat, lng = @lng, recorded_at = @recordedAt
     WHERE id = @memberId AND (recorded_at IS NULL OR recorded_at <= @recordedAt)
       AND EXISTS (
         SELECT 1 FROM engagements
         WHERE member_id = @memberId AND state = 'accepted' AND accepted_at <= @recordedAt
       )
     RETURNING unit_number`,
    { lat, lng, memberId: caller.id, recordedAt },
  );
  if (unitNumber !== undefined) {
    const position = { lat, lng, recordedAtMs: Date.parse(recordedAt), unitNumber };
    context.runAfterCommit(() => services.events.emit('unitMoved', orgId, caller.id, position));
  }
}
