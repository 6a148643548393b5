import type { FixInput } from '@domain/fixes';
import { SECOND_MS } from '@domain/time';
import type { Unit } from '@domain/units';
import type { MemberWriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';

import { announceContact, clearLostContact, recordContact } from './contact';

/** Viewers take a fix's time for its contact time, unless it arrives later than this. */
const MAX_IMPLIED_CONTACT_DELAY_MS = 10 * SECOND_MS;

/**
 * Moves the caller's marker to a stored fix, if it is the newest and falls within an engagement
 * that is still accepted. A fix dated in the future counts as recorded on arrival. The same
 * statement records the contact, so that a fix costs one write to its unit.
 */
export function moveUnit(context: MemberWriteContext, { lat, lng, recorded_at }: FixInput): void {
  const { caller, db, now, orgId, services } = context;
  const recordedAt = recorded_at < now ? recorded_at : now;
  const unit = db.queryRow<Pick<Unit, 'contact_lost_at' | 'unit_number'>>(
    `UPDATE main.units SET lat = @lat, lng = @lng, recorded_at = @recordedAt, contact_at = @now
     WHERE id = @memberId AND (recorded_at IS NULL OR recorded_at <= @recordedAt)
       AND EXISTS (
         SELECT 1 FROM engagements
         WHERE member_id = @memberId AND state = 'accepted' AND accepted_at <= @recordedAt
       )
     RETURNING contact_lost_at, unit_number`,
    { lat, lng, memberId: caller.id, now, recordedAt },
  );
  if (unit === undefined) {
    recordContact(context);
    return;
  }
  clearLostContact(context, unit);
  const position = { lat, lng, recordedAtMs: Date.parse(recordedAt), unitNumber: unit.unit_number };
  context.runAfterCommit(() => services.events.emit('unitMoved', orgId, caller.id, position));
  if (Date.parse(now) - position.recordedAtMs > MAX_IMPLIED_CONTACT_DELAY_MS) {
    announceContact(context, getRow(context, 'units', caller.id));
  }
}
