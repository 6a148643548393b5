import { randomUUID } from 'node:crypto';

import type { Credentials, Registration, SessionGrant } from '@domain/auth';
import type { Member } from '@domain/members';
import { ApiError } from '@server/core/apiError';
import type { Services, WriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { insertRow } from '@server/core/rowWrites';
import { createSession } from '@server/core/sessions';
import { writeAsSystem } from '@server/core/transactions';
import { findAccountByEmail, findOrgIdByJoinCode } from '@server/db/unscoped';

import { hashPassword, verifyPassword } from './passwords';

export interface NewAccount extends Pick<Member, 'full_name' | 'locale' | 'role' | 'status'> {
  email: string;
  passwordHash: string;
}

export function insertAccount(
  context: WriteContext,
  { passwordHash, ...fields }: NewAccount,
): Member {
  if (findAccountByEmail(context.db, fields.email)) {
    throw new ApiError('email_taken', 'email is already registered', 'email');
  }
  const member = insertRow(context, 'members', {
    ...fields,
    created_at: context.now,
    id: randomUUID(),
  });
  context.db.execute(
    'INSERT INTO main.passwords (member_id, org_id, password_hash) VALUES (?, ?, ?)',
    member.id,
    context.orgId,
    passwordHash,
  );
  return member;
}

export async function registerMember(
  services: Services,
  { email, full_name, locale = 'en', organization_code, password }: Registration,
): Promise<SessionGrant> {
  const orgId = findOrgIdByJoinCode(services.db, organization_code);
  if (orgId === undefined) {
    throw new ApiError(
      'unknown_organization_code',
      'No organization has this organization_code',
      'organization_code',
    );
  }
  const passwordHash = await hashPassword(password);
  return writeAsSystem(services, orgId, (context) => {
    const member = insertAccount(context, {
      email,
      full_name,
      locale,
      passwordHash,
      role: 'field',
      status: 'pending',
    });
    return { member, token: createSession(context, member.id) };
  });
}

function createWrongCredentialsError(): ApiError {
  return new ApiError('wrong_credentials', 'email and password do not match an account');
}

export async function signInMember(
  services: Services,
  { email, password }: Credentials,
): Promise<SessionGrant> {
  const account = findAccountByEmail(services.db, email);
  const isPasswordCorrect = await verifyPassword(password, account?.password_hash);
  if (!account || !isPasswordCorrect) {
    throw createWrongCredentialsError();
  }
  return writeAsSystem(services, account.org_id, (context) => {
    // The password may have been replaced while it was being verified.
    if (findAccountByEmail(context.db, email)?.password_hash !== account.password_hash) {
      throw createWrongCredentialsError();
    }
    return {
      member: getRow(context, 'members', account.member_id),
      token: createSession(context, account.member_id),
    };
  });
}
