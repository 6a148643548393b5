import { randomInt, randomUUID } from 'node:crypto';

import type { Member } from '@domain/members';
import type { Organization } from '@domain/organizations';
import type { Services } from '@server/core/context';
import { insertRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';

import { insertAccount, type NewAccount } from '../auth/accounts';

// No I, O, 0 or 1: they are confused with each other when a code is copied by eye.
const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const JOIN_CODE_LENGTH = 8;

export function generateJoinCode(): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
}

/** Creates an organization with its first admin. */
export function createOrganization(
  services: Services,
  name: string,
  adminAccount: Pick<NewAccount, 'email' | 'full_name' | 'passwordHash'>,
): Promise<{ admin: Member; organization: Organization }> {
  const id = randomUUID();
  return writeAsSystem(services, id, (context) => {
    context.db.execute(
      'INSERT INTO main.sync_states (org_id, epoch) VALUES (?, ?)',
      id,
      randomUUID(),
    );
    const organization = insertRow(context, 'organizations', {
      created_at: context.now,
      id,
      join_code: generateJoinCode(),
      name,
    });
    const admin = insertAccount(context, {
      ...adminAccount,
      locale: 'en',
      role: 'admin',
      status: 'active',
    });
    return { admin, organization };
  });
}
