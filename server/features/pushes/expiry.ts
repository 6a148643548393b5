import { MINUTE_MS, toTimestamp } from '@domain/time';
import { deleteInBatches } from '@server/core/batches';
import type { WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { updateRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';

function clearSignedOutTokens(context: WriteContext): void {
  const memberIds = context.db.queryColumn<string>(
    `SELECT id FROM members
     WHERE push_token IS NOT NULL AND id NOT IN (SELECT member_id FROM sessions)`,
  );
  for (const memberId of memberIds) {
    updateRow(context, 'members', memberId, { push_token: null });
  }
}

export const pushExpiryJob: Job = {
  name: 'delete-expired-pushes-and-tokens',
  intervalMs: 10 * MINUTE_MS,
  run: async (services, orgId) => {
    const now = toTimestamp(services.clock.now());
    await deleteInBatches(services, orgId, 'pushes', 'expires_at < ?', now);
    await deleteInBatches(services, orgId, 'push_acks', 'expires_at < ?', now);
    await writeAsSystem(services, orgId, clearSignedOutTokens);
  },
};
