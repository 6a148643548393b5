import type { z } from 'zod';

import { idSchema, pageQuerySchema, timestampSchema, type Page } from '@domain/fields';
import type { PositionFix } from '@domain/fixes';
import type { MemberReadContext } from '@server/core/context';
import { createPage } from '@server/core/pages';
import { requireRole } from '@server/core/sessions';

export const historyQuerySchema = pageQuerySchema.extend({
  after: timestampSchema
    .optional()
    .describe('A previous `next`, or any time: only later fixes are listed.'),
  member_id: idSchema.optional().describe('Defaults to the caller.'),
});

export function listFixHistory(
  { caller, db }: MemberReadContext,
  { after = '', limit, member_id = caller.id }: z.output<typeof historyQuerySchema>,
): Page<PositionFix> {
  if (member_id !== caller.id) {
    requireRole(caller, 'dispatcher');
  }
  const fixes = db.queryRows<PositionFix>(
    // A deleted account's fixes remain until the retention job has reached them.
    `SELECT fixes.* FROM members CROSS JOIN fixes ON fixes.member_id = members.id
     WHERE members.id = ? AND members.deleted_at IS NULL AND recorded_at > ?
     ORDER BY recorded_at LIMIT ?`,
    member_id,
    after,
    limit + 1,
  );
  return createPage(fixes, limit, ({ recorded_at }) => recorded_at);
}
