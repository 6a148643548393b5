import { DAY_MS, HOUR_MS, toTimestamp } from '@domain/time';
import type { Job } from '@server/core/jobs';
import { SESSION_IDLE_TIMEOUT_MS } from '@server/core/sessions';
import { writeAsSystem } from '@server/core/transactions';

const IDEMPOTENCY_KEY_LIFETIME_MS = 14 * DAY_MS;

export const expiryJob: Job = {
  name: 'delete-expired-sessions-and-keys',
  intervalMs: HOUR_MS,
  run: (services, orgId) =>
    writeAsSystem(services, orgId, ({ db }) => {
      const nowMs = services.clock.now();
      db.execute(
        'DELETE FROM main.sessions WHERE org_id = ? AND renewed_at < ?',
        orgId,
        toTimestamp(nowMs - SESSION_IDLE_TIMEOUT_MS),
      );
      db.execute(
        'DELETE FROM main.idempotency_keys WHERE org_id = ? AND created_at < ?',
        orgId,
        toTimestamp(nowMs - IDEMPOTENCY_KEY_LIFETIME_MS),
      );
    }),
};
