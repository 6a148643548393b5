// The only reads that bypass the guard views. Each finds out which organization a caller belongs
// to; everything after that runs scoped to it.
import type { Timestamp } from '@domain/fields';
import type { MemberStatus, Role } from '@domain/members';

import type { Database } from './database';

/** The member behind a session, as read when the request is handled. */
export interface Caller {
  id: string;
  org_id: string;
  role: Role;
  session_id: string;
  session_renewed_at: Timestamp;
  status: MemberStatus;
  team_id: null | string;
}

export interface Account {
  member_id: string;
  org_id: string;
  password_hash: string;
}

export function findCallerByTokenHash(db: Database, tokenHash: string): Caller | undefined {
  return db.queryRow<Caller>(
    `SELECT members.id, members.org_id, members.role, members.status, members.team_id,
            sessions.id AS session_id, sessions.renewed_at AS session_renewed_at
     FROM main.sessions JOIN main.members ON members.id = sessions.member_id
     WHERE sessions.token_hash = ?`,
    tokenHash,
  );
}

export function findAccountByEmail(db: Database, email: string): Account | undefined {
  return db.queryRow<Account>(
    `SELECT passwords.member_id, passwords.org_id, passwords.password_hash
     FROM main.members JOIN main.passwords ON passwords.member_id = members.id
     WHERE members.email = ?`,
    email,
  );
}

export function findOrgIdByJoinCode(db: Database, joinCode: string): string | undefined {
  return db.queryValue<string>('SELECT id FROM main.organizations WHERE join_code = ?', joinCode);
}

export function listOrgIds(db: Database): string[] {
  return db.queryColumn<string>('SELECT id FROM main.organizations');
}
