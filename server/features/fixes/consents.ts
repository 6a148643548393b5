import type { Timestamp } from '@domain/fields';
import type { MemberReadContext, MemberWriteContext } from '@server/core/context';

interface Consent {
  consented_at: Timestamp;
  session_id: string;
}

/** Excludes both ends. `endedAt` is null unless the member has consented again. */
export interface WithdrawalInterval {
  endedAt: null | Timestamp;
  startedAt: Timestamp;
}

export function recordConsent(
  { caller, db, orgId }: MemberWriteContext,
  consentedAt: Timestamp,
): void {
  db.execute(
    'INSERT INTO main.consents (org_id, member_id, session_id, consented_at) VALUES (?, ?, ?, ?)',
    orgId,
    caller.id,
    caller.session_id,
    consentedAt,
  );
}

/**
 * The interval from `tappedAt` to the member's next consent. A device sends its writes in order, so
 * the withdrawal follows every consent of the caller's session, whatever its clock said.
 */
export function resolveWithdrawalInterval(
  { caller, db }: MemberReadContext,
  tappedAt: Timestamp,
): WithdrawalInterval {
  const laterConsents = db.queryRows<Consent>(
    'SELECT * FROM consents WHERE member_id = ? AND consented_at > ? ORDER BY consented_at',
    caller.id,
    tappedAt,
  );
  const ownConsent = laterConsents.findLast(({ session_id }) => session_id === caller.session_id);
  const startedAt = ownConsent?.consented_at ?? tappedAt;
  const nextConsent = laterConsents.find(({ consented_at }) => consented_at > startedAt);
  return { endedAt: nextConsent?.consented_at ?? null, startedAt };
}
