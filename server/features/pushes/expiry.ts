import { MINUTE_MS } from '@domain/time';
import type { Job } from '@server/core/jobs';
import { updateRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';

export const pushExpiryJob: Job = {
  name: 'delete-expired-pushes-and-tokens',
  intervalMs: 10 * MINUTE_MS,
  run: (services, orgId) =>
    writeAsSystem(services, orgId, (context) => {
      const { db, now } = context;
      db.execute('DELETE FROM main.pushes WHERE org_id = ? AND expires_at < ?', orgId, now);
      db.execute('DELETE FROM main.push_acks WHERE org_id = ? AND expires_at < ?', orgId, now);
      const signedOutMemberIds = db.queryColumn<string>(
        `SELECT id FROM members
         WHERE push_token IS NOT NULL AND id NOT IN (SELECT member_id FROM sessions)`,
      );
      for (const memberId of signedOutMemberIds) {
        updateRow(context, 'members', memberId, { push_token: null });
      }
    }),
};
