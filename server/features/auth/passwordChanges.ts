import type { PasswordChange } from '@domain/auth';
import { ApiError } from '@server/core/apiError';
import type { MemberReadContext, WriteContext } from '@server/core/context';
import { endSession } from '@server/core/sessions';

import { hashPassword, verifyPassword } from './passwords';

function endMemberSessions(
  context: WriteContext,
  memberId: string,
  keptSessionId: null | string,
): void {
  const sessionIds = context.db.queryColumn<string>(
    'SELECT id FROM sessions WHERE member_id = ? AND id IS NOT ?',
    memberId,
    keptSessionId,
  );
  for (const sessionId of sessionIds) {
    endSession(context, sessionId);
  }
}

export function revokeSignInCodes({ db, now, orgId }: WriteContext, memberId: string): void {
  db.execute(
    'UPDATE main.sign_in_codes SET revoked_at = ? WHERE org_id = ? AND member_id = ? AND revoked_at IS NULL',
    now,
    orgId,
    memberId,
  );
}

/** Also revokes the member's sign-in codes and ends every session except `keptSessionId`. */
export function replacePassword(
  context: WriteContext,
  memberId: string,
  passwordHash: string,
  keptSessionId: null | string = null,
): void {
  context.db.execute(
    'UPDATE main.passwords SET password_hash = ? WHERE member_id = ?',
    passwordHash,
    memberId,
  );
  revokeSignInCodes(context, memberId);
  endMemberSessions(context, memberId, keptSessionId);
}

export function deleteCredentials(context: WriteContext, memberId: string): void {
  const { db, orgId } = context;
  db.execute('DELETE FROM main.passwords WHERE member_id = ?', memberId);
  db.execute('DELETE FROM main.sign_in_codes WHERE org_id = ? AND member_id = ?', orgId, memberId);
  endMemberSessions(context, memberId, null);
}

export function findOwnPasswordHash({ caller, db }: MemberReadContext): string | undefined {
  return db.queryValue<string>(
    'SELECT password_hash FROM passwords WHERE member_id = ?',
    caller.id,
  );
}

/** Returns the hash of `new_password`, or throws if `current_password` does not match `currentHash`. */
export async function authorizePasswordChange(
  { current_password, new_password }: PasswordChange,
  currentHash: string | undefined,
): Promise<string> {
  if (!(await verifyPassword(current_password, currentHash))) {
    throw new ApiError('wrong_password', 'current_password does not match', 'current_password');
  }
  return hashPassword(new_password);
}
