import { DAY_MS, HOUR_MS, toTimestamp } from '@domain/time';
import type { Job } from '@server/core/jobs';
import { endSession, SESSION_IDLE_TIMEOUT_MS } from '@server/core/sessions';
import { writeAsSystem } from '@server/core/transactions';

const IDEMPOTENCY_KEY_LIFETIME_MS = 14 * DAY_MS;

export const expiryJob: Job = {
  name: 'delete-expired-sessions-and-keys',
  intervalMs: HOUR_MS,
  run: (services, orgId) =>
    writeAsSystem(services, orgId, (context) => {
      const nowMs = services.clock.now();
      const expiredSessionIds = context.db.queryColumn<string>(
        'SELECT id FROM sessions WHERE renewed_at < ?',
        toTimestamp(nowMs - SESSION_IDLE_TIMEOUT_MS),
      );
      for (const sessionId of expiredSessionIds) {
        endSession(context, sessionId);
      }
      context.db.execute(
        'DELETE FROM main.idempotency_keys WHERE org_id = ? AND created_at < ?',
        orgId,
        toTimestamp(nowMs - IDEMPOTENCY_KEY_LIFETIME_MS),
      );
    }),
};
