import type { FixInput, PositionFix } from '@domain/fixes';
import type { MemberWriteContext } from '@server/core/context';
import { findRow } from '@server/core/rowReads';

import { storeConsentedFix } from './intake';

/** The attached fix if it is the member's own and passes the consent rule, otherwise the fix behind their marker. */
export function resolveMemberFix(
  context: MemberWriteContext,
  memberId: string,
  attachedFix: FixInput | null | undefined,
): null | PositionFix {
  const storedFix =
    attachedFix && memberId === context.caller.id ? storeConsentedFix(context, attachedFix) : null;
  const recordedAt = (storedFix ?? findRow(context, 'units', memberId))?.recorded_at;
  if (!recordedAt) {
    return null;
  }
  // Not an equality: for a fix dated in the future, the unit holds the time of arrival.
  const fix = context.db.queryRow<PositionFix>(
    'SELECT * FROM fixes WHERE member_id = ? AND recorded_at >= ? ORDER BY recorded_at LIMIT 1',
    memberId,
    recordedAt,
  );
  return fix ?? null;
}
