import { DAY_MS, HOUR_MS, toTimestamp } from '@domain/time';
import { deleteInBatches } from '@server/core/batches';
import type { WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { endSession, SESSION_IDLE_TIMEOUT_MS } from '@server/core/sessions';
import { writeAsSystem } from '@server/core/transactions';

const IDEMPOTENCY_KEY_LIFETIME_MS = 14 * DAY_MS;

function endExpiredSessions(context: WriteContext): void {
  const sessionIds = context.db.queryColumn<string>(
    'SELECT id FROM sessions WHERE renewed_at < ?',
    toTimestamp(Date.parse(context.now) - SESSION_IDLE_TIMEOUT_MS),
  );
  for (const sessionId of sessionIds) {
    endSession(context, sessionId);
  }
}

export const expiryJob: Job = {
  name: 'delete-expired-sessions-and-keys',
  intervalMs: HOUR_MS,
  run: async (services, orgId) => {
    await writeAsSystem(services, orgId, endExpiredSessions);
    const cutoff = toTimestamp(services.clock.now() - IDEMPOTENCY_KEY_LIFETIME_MS);
    await deleteInBatches(services, orgId, 'idempotency_keys', 'created_at < ?', cutoff);
  },
};
