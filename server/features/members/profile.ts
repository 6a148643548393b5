import type { Profile } from '@domain/auth';
import type { Timestamp } from '@domain/fields';
import type { Member, ProfilePatch } from '@domain/members';
import { clampTimestamp } from '@domain/time';
import type { MemberReadContext, MemberWriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { getVisibleRow } from '@server/core/visibleRows';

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
  if (patch.sharing_enabled !== undefined && patch.sharing_enabled !== member.sharing_enabled) {
    recordSharingSwitch(context, member, at);
  }
  updateRow(context, 'members', member.id, patch);
  return getProfile(context);
}

/** Opens or closes the pause that the consent trigger checks late fixes against. */
function recordSharingSwitch(
  { db, now, orgId }: MemberWriteContext,
  member: Member,
  switchedAt: Timestamp,
): void {
  const lastSwitchAt = db.queryValue<null | Timestamp>(
    'SELECT max(coalesce(ended_at, started_at)) FROM sharing_pauses WHERE member_id = ?',
    member.id,
  );
  const at = clampTimestamp(switchedAt, lastSwitchAt ?? member.created_at, now);
  if (member.sharing_enabled) {
    db.execute(
      'INSERT INTO main.sharing_pauses (org_id, member_id, started_at) VALUES (?, ?, ?)',
      orgId,
      member.id,
      at,
    );
  } else {
    db.execute(
      'UPDATE main.sharing_pauses SET ended_at = ? WHERE member_id = ? AND ended_at IS NULL',
      at,
      member.id,
    );
  }
}
