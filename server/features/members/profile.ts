import type { Profile } from '@domain/auth';
import type { Timestamp } from '@domain/fields';
import type { ProfilePatch } from '@domain/members';
import { clampTimestamp } from '@domain/time';
import type { MemberReadContext, MemberWriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { getVisibleRow } from '@server/core/visibleRows';

import { recordConsent, resolveWithdrawalInterval } from '../fixes/consents';
import { deleteWithdrawnFixes, resolveWithdrawalTime } from '../fixes/withdrawnConsent';

export function getProfile(context: MemberReadContext): Profile {
  const member = getRow(context, 'members', context.caller.id);
  const organization = getVisibleRow(context, 'organizations', context.orgId);
  const { id, name } = organization;
  return { member, organization: member.status === 'active' ? organization : { id, name } };
}

export function updateProfile(
  context: MemberWriteContext,
  { at = context.now, ...patch }: ProfilePatch,
): Profile {
  const member = getRow(context, 'members', context.caller.id);
  const tappedAt = clampTimestamp(at, member.created_at, context.now);
  const recordSwitch = patch.sharing_enabled ? recordSwitchOn : recordSwitchOff;
  const isNewestSwitch = patch.sharing_enabled !== undefined && recordSwitch(context, tappedAt);
  updateRow(context, 'members', member.id, {
    ...patch,
    sharing_enabled: isNewestSwitch ? patch.sharing_enabled : undefined,
  });
  return getProfile(context);
}

// A switch that waited in one device's Outbox must not undo a later choice on another. The consent
// trigger checks late fixes against the pauses.

/** Ends the open pauses. Returns false, and changes nothing, if the member has switched since. */
function recordSwitchOn(context: MemberWriteContext, tappedAt: Timestamp): boolean {
  const { caller, db } = context;
  // A session's own switches are ordered by their taps. The fix of an SOS can overtake both, and
  // move `started_at` past the switch-on.
  const hasLaterSwitch = db.queryValue(
    `SELECT 1 FROM sharing_pauses
     WHERE member_id = @memberId
       AND coalesce(ended_at, iif(session_id = @sessionId, tapped_at, started_at)) > @tappedAt`,
    { memberId: caller.id, sessionId: caller.session_id, tappedAt },
  );
  if (hasLaterSwitch) {
    return false;
  }
  db.execute(
    `UPDATE main.sharing_pauses SET started_at = min(started_at, @tappedAt), ended_at = @tappedAt
     WHERE member_id = @memberId AND ended_at IS NULL`,
    { memberId: caller.id, tappedAt },
  );
  recordConsent(context, tappedAt);
  return true;
}

/** Starts a pause. Returns false if the member has consented since, which ends the pause. */
function recordSwitchOff(context: MemberWriteContext, tappedAt: Timestamp): boolean {
  const { caller, db, orgId } = context;
  const interval = resolveWithdrawalInterval(context, tappedAt);
  const pause = {
    ...interval,
    startedAt: resolveWithdrawalTime(context, interval.startedAt, null),
  };
  if (pause.endedAt === null || pause.startedAt < pause.endedAt) {
    db.execute(
      `INSERT INTO main.sharing_pauses (org_id, member_id, session_id, tapped_at, started_at, ended_at)
       VALUES (@orgId, @memberId, @sessionId, @tappedAt, @startedAt, @endedAt)`,
      { ...pause, memberId: caller.id, orgId, sessionId: caller.session_id, tappedAt },
    );
    deleteWithdrawnFixes(context, caller.id, pause, null);
  }
  return pause.endedAt === null;
}
