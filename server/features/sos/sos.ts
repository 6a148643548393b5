import type { Timestamp } from '@domain/fields';
import type { Member } from '@domain/members';
import { buildSos, listCoveredSos, type Sos, type SosClearance, type SosInput } from '@domain/sos';
import { clampTimestamp, createLaterTimestamp } from '@domain/time';
import type { MemberWriteContext, ReadContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';
import { requireRole } from '@server/core/sessions';
import { getVisibleRow } from '@server/core/visibleRows';

import { resolveMemberFix } from '../fixes/attachedFix';
import { resolveRecipients } from './recipients';
import { eraseWithdrawnPosition } from './retention';

/** Oldest first. */
export function listOpenSos(context: ReadContext, memberId: string): Sos[] {
  const clauses = 'WHERE cleared_at IS NULL AND member_id = ? ORDER BY raised_at';
  return selectRows(context, 'sos', clauses, memberId);
}

/** Later than the sender's open SOS, so that clearing that one cannot cover the new one. */
function resolveRaisedAt(context: ReadContext, sender: Member, at: Timestamp): Timestamp {
  const clampedAt = clampTimestamp(at, sender.created_at, context.now);
  const previous = listOpenSos(context, sender.id).at(-1);
  return previous ? createLaterTimestamp(previous.raised_at, Date.parse(clampedAt)) : clampedAt;
}

/** `memberId` differs from the caller when a dispatcher records a call for help heard by radio. */
export function raiseSos(
  context: MemberWriteContext,
  { at, fix, id, memberId }: { memberId: string } & SosInput,
): Created<Sos> | Sos {
  return createRowOnce(
    context,
    'sos',
    { authorColumn: 'member_id', authorId: memberId, id },
    () => {
      const sender = getRow(context, 'members', memberId);
      const storedFix = fix === null ? null : resolveMemberFix(context, memberId, fix);
      const raisedAt = resolveRaisedAt(context, sender, at ?? context.now);
      return insertRow(context, 'sos', {
        ...buildSos({ fix: storedFix, id }, sender, raisedAt),
        ...resolveRecipients(context, memberId),
      });
    },
  );
}

export function acknowledgeSos(context: MemberWriteContext, id: string): Sos {
  const sos = getRow(context, 'sos', id);
  const patch = { acknowledged_at: context.now, acknowledged_by: context.caller.id };
  for (const coveredSos of listCoveredSos(sos, listOpenSos(context, sos.member_id))) {
    if (coveredSos.acknowledged_at === null) {
      updateRow(context, 'sos', coveredSos.id, patch);
    }
  }
  return getRow(context, 'sos', id);
}

export function clearSos(
  context: MemberWriteContext,
  id: string,
  { at = context.now }: SosClearance,
): Sos {
  const sos = getVisibleRow(context, 'sos', id);
  const isSender = sos.member_id === context.caller.id;
  if (!isSender) {
    requireRole(context.caller, 'dispatcher');
  }
  // The SOS task ends at `cleared_at`, which deletes later fixes, so only the sender may backdate it.
  const clearedAt = isSender ? clampTimestamp(at, sos.raised_at, context.now) : context.now;
  const patch = { cleared_at: clearedAt, cleared_by: context.caller.id };
  for (const coveredSos of listCoveredSos(sos, listOpenSos(context, sos.member_id))) {
    eraseWithdrawnPosition(context, updateRow(context, 'sos', coveredSos.id, patch));
  }
  return getRow(context, 'sos', id);
}
