import type { Profile } from '@domain/auth';
import type { Timestamp } from '@domain/fields';
import type { Member, ProfilePatch } from '@domain/members';
import { clampTimestamp } from '@domain/time';
import type { MemberReadContext, MemberWriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { getVisibleRow } from '@server/core/visibleRows';

import { deleteFixesAfterSwitchOff, resolveWithdrawalTime } from '../fixes/withdrawnConsent';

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
  // A switch-on that waited in another device's Outbox must not undo a later switch-off.
  const isOutdated = patch.sharing_enabled === true && at < getLastSwitchTime(context, member);
  const sharing_enabled = isOutdated ? undefined : patch.sharing_enabled;
  if (sharing_enabled !== undefined && sharing_enabled !== member.sharing_enabled) {
    const switchedAt = sharing_enabled ? at : resolveWithdrawalTime(context, at, null);
    recordSharingSwitch(context, member, switchedAt);
  }
  updateRow(context, 'members', member.id, { ...patch, sharing_enabled });
  return getProfile(context);
}

function getLastSwitchTime({ db }: MemberReadContext, member: Member): Timestamp {
  const lastSwitchAt = db.queryValue<null | Timestamp>(
    'SELECT max(coalesce(ended_at, started_at)) FROM sharing_pauses WHERE member_id = ?',
    member.id,
  );
  return lastSwitchAt ?? member.created_at;
}

/** Opens or closes the pause that the consent trigger checks late fixes against. */
function recordSharingSwitch(
  context: MemberWriteContext,
  member: Member,
  switchedAt: Timestamp,
): void {
  const { db, now, orgId } = context;
  const at = clampTimestamp(switchedAt, getLastSwitchTime(context, member), now);
  if (member.sharing_enabled) {
    db.execute(
      'INSERT INTO main.sharing_pauses (org_id, member_id, started_at) VALUES (?, ?, ?)',
      orgId,
      member.id,
      at,
    );
    deleteFixesAfterSwitchOff(context, member.id, at);
  } else {
    db.execute(
      'UPDATE main.sharing_pauses SET ended_at = ? WHERE member_id = ? AND ended_at IS NULL',
      at,
      member.id,
    );
  }
}
