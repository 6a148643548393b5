import type { Profile } from '@domain/auth';
import { isApplicant, type Member } from '@domain/members';
import type { MemberWriteContext, WriteContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { deleteCredentials } from '../auth/passwordChanges';
import { deleteMemberFixes } from '../fixes/retention';

/** Stored replies are copies of rows, and other members' replies can describe this member too. */
function eraseIdempotencyResults({ db, orgId }: WriteContext, tombstone: Member): void {
  const parameters = { memberId: tombstone.id, orgId };
  db.execute(
    'DELETE FROM main.idempotency_keys WHERE org_id = @orgId AND member_id = @memberId',
    parameters,
  );
  db.execute(
    `UPDATE main.idempotency_keys INDEXED BY idempotency_keys_with_personal_data
     SET result_json = iif(
       result_json ->> 'id' = @memberId,
       @tombstoneJson,
       json_replace(result_json, '$.lat', NULL, '$.lng', NULL)
     )
     WHERE org_id = @orgId AND instr(result_json, @memberId)
       AND coalesce(result_json ->> 'full_name', result_json ->> 'lat') IS NOT NULL`,
    { ...parameters, tombstoneJson: JSON.stringify(tombstone) },
  );
}

/**
 * Leaves an anonymous tombstone for the incident record to refer to. A feature that stores more
 * about a member erases it in a `members` change handler, when `deleted_at` is set.
 */
export function deleteAccount(context: MemberWriteContext): Profile {
  const { caller, db, now, orgId } = context;
  const member = updateRow(context, 'members', caller.id, {
    deleted_at: now,
    email: null,
    full_name: '',
    push_token: null,
    role: 'field',
    sharing_device_id: null,
    sharing_enabled: false,
    // Leaving `active` ends the member's engagements, and is refused for the last admin.
    status: isApplicant(caller) ? 'rejected' : 'suspended',
    status_reason: null,
    team_id: null,
  });
  const declines = selectRows(
    context,
    'engagements',
    "WHERE member_id = ? AND state = 'declined' AND decline_reason IS NOT NULL",
    member.id,
  );
  for (const engagement of declines) {
    updateRow(context, 'engagements', engagement.id, { decline_reason: null });
  }
  deleteMemberFixes(context, member.id);
  db.execute('DELETE FROM main.sharing_pauses WHERE member_id = ?', member.id);
  db.execute('DELETE FROM main.consents WHERE org_id = ? AND member_id = ?', orgId, member.id);
  eraseIdempotencyResults(context, member);
  deleteCredentials(context, member.id);
  return {
    member,
    organization: { id: orgId, name: getRow(context, 'organizations', orgId).name },
  };
}
