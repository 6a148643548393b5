import { hash, randomBytes, randomUUID } from 'node:crypto';

import { hasRole, type Role } from '@domain/members';
import { DAY_MS } from '@domain/time';
import { findCallerByTokenHash, type Caller } from '@server/db/unscoped';

import { ApiError } from './apiError';
import type { Services, WriteContext } from './context';
import { writeAsSystem } from './transactions';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

/** The least that a signed-in caller must be. `signed_in` includes members who are not active. */
export type Access = 'signed_in' | Role;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function parseBearerToken(authorizationHeader: string | undefined): string {
  return /^bearer +(\S+)$/i.exec(authorizationHeader ?? '')?.[1] ?? '';
}

/** Returns the token, which is stored only as a hash. */
export function createSession({ db, now, orgId }: WriteContext, memberId: string): string {
  const token = randomBytes(32).toString('base64url');
  db.execute(
    `INSERT INTO main.sessions (id, org_id, member_id, token_hash, created_at, renewed_at)
     VALUES (@id, @orgId, @memberId, @tokenHash, @now, @now)`,
    { id: randomUUID(), memberId, now, orgId, tokenHash: hashToken(token) },
  );
  return token;
}

export function endSession(context: WriteContext, sessionId: string): void {
  context.db.execute('DELETE FROM main.sessions WHERE id = ?', sessionId);
  context.runAfterCommit(() => context.services.events.emit('sessionEnded', sessionId));
}

/** Returns the session's member as they are now, or throws the 401 or 403 that applies. */
export function authorizeCaller(
  { clock, db }: Services,
  tokenHash: string,
  access: Access,
): Caller {
  const caller = findCallerByTokenHash(db, tokenHash);
  if (!caller || clock.now() - Date.parse(caller.session_renewed_at) > SESSION_IDLE_TIMEOUT_MS) {
    throw new ApiError('unauthenticated', 'The bearer token is missing, expired or revoked');
  }
  if (access === 'signed_in') {
    return caller;
  }
  if (caller.status !== 'active') {
    throw new ApiError('member_inactive', `Member status is ${caller.status}, expected active`);
  }
  requireRole(caller, access);
  return caller;
}

export function requireRole(caller: Caller, minimumRole: Role): void {
  if (!hasRole(caller, minimumRole)) {
    throw new ApiError('forbidden', `Role is ${caller.role}, expected at least ${minimumRole}`);
  }
}

/** Extends a session that is in use, in the background and at most once a day. */
export function renewSession(services: Services, caller: Caller): void {
  if (services.clock.now() - Date.parse(caller.session_renewed_at) < SESSION_RENEWAL_INTERVAL_MS) {
    return;
  }
  writeAsSystem(services, caller.org_id, ({ db, now }) =>
    db.execute('UPDATE main.sessions SET renewed_at = ? WHERE id = ?', now, caller.session_id),
  ).catch((error: unknown) => {
    services.logger.error({ err: error }, 'Session renewal failed');
  });
}
