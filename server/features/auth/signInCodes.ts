import { randomInt } from 'node:crypto';

import {
  MAX_CODE_ATTEMPTS,
  MAX_CODES_PER_HOUR,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CodeSignIn,
  type SessionGrant,
} from '@domain/auth';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@domain/time';
import { createI18n } from '@translations/index';
import { ApiError } from '@server/core/apiError';
import type { ReadContext, Services, WriteContext } from '@server/core/context';
import { findRow, getRow } from '@server/core/rowReads';
import { createSession } from '@server/core/sessions';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';
import { findAccountByEmail } from '@server/db/unscoped';
import type { Mailer } from '@server/mail/mailer';

import { replacePassword, revokeSignInCodes } from './passwordChanges';
import { hashPassword, verifyPassword } from './passwords';

interface NewCode {
  code: string;
  codeHash: string;
}

interface StoredCode {
  code_hash: string;
  id: number;
  member_id: string;
  org_id: string;
}

/** Replaces the member's code. Returns false, and keeps the current one, at the request limit. */
function storeCode(context: WriteContext, memberId: string, codeHash: string): boolean {
  const { db, now, orgId } = context;
  db.execute(
    'DELETE FROM main.sign_in_codes WHERE org_id = ? AND created_at <= ?',
    orgId,
    toTimestamp(Date.parse(now) - HOUR_MS),
  );
  const recentCount =
    db.queryValue<number>('SELECT count(*) FROM sign_in_codes WHERE member_id = ?', memberId) ?? 0;
  if (recentCount >= MAX_CODES_PER_HOUR) {
    return false;
  }
  revokeSignInCodes(context, memberId);
  db.execute(
    `INSERT INTO main.sign_in_codes (org_id, member_id, code_hash, created_at)
     VALUES (@orgId, @memberId, @codeHash, @now)`,
    { codeHash, memberId, now, orgId },
  );
  return true;
}

async function generateCode(): Promise<NewCode> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  // scrypt, because a fast hash of a short code can be reversed by enumeration.
  return { code, codeHash: await hashPassword(code) };
}

async function sendCode(
  services: Services,
  mailer: Mailer,
  email: string,
  { code, codeHash }: NewCode,
): Promise<void> {
  const account = findAccountByEmail(services.db, email);
  if (account === undefined) {
    return;
  }
  const recipient = await writeAsSystem(services, account.org_id, (context) =>
    storeCode(context, account.member_id, codeHash)
      ? findRow(context, 'members', account.member_id)
      : undefined,
  );
  if (recipient !== undefined) {
    const { t } = createI18n(recipient.locale);
    await mailer.sendMail({
      subject: t('account.mail.subject'),
      text: t('account.mail.text', { code, minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
      to: email,
    });
  }
}

/** Resolves before `email` is looked up, so neither the reply nor its timing depends on the account. */
export async function requestSignInCode(
  services: Services,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { limits, logger, mailer } = services;
  if (mailer === null) {
    throw new ApiError('mail_unavailable', 'SMTP_URL is not set');
  }
  await limits.codeRequests.consumePoint(clientAddress);
  try {
    await mailer.verifyConnection();
  } catch (error) {
    logger.error({ err: error }, 'SMTP connection failed');
    throw new ApiError('mail_unavailable', 'The SMTP server is unavailable');
  }
  const newCode = await limits.credentialQueue.runJob(clientAddress, generateCode);
  sendCode(services, mailer, email, newCode).catch((error: unknown) => {
    logger.error({ err: error }, 'Sign-in code delivery failed');
  });
}

function findValidCode({ db, now }: ReadContext, memberId: string): StoredCode | undefined {
  return db.queryRow<StoredCode>(
    'SELECT * FROM sign_in_codes WHERE member_id = ? AND revoked_at IS NULL AND created_at > ?',
    memberId,
    toTimestamp(Date.parse(now) - SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  );
}

/** Resolves false if the code has no attempt left. Atomic, so concurrent guesses each count. */
function consumeAttempt(services: Services, { id, org_id }: StoredCode): Promise<boolean> {
  return writeAsSystem(services, org_id, ({ db }) => {
    const changedCount = db.execute(
      'UPDATE main.sign_in_codes SET attempt_count = attempt_count + 1 WHERE id = ? AND attempt_count < ?',
      id,
      MAX_CODE_ATTEMPTS,
    );
    return changedCount === 1;
  });
}

function createWrongCodeError(): ApiError {
  return new ApiError('wrong_sign_in_code', 'code is wrong, expired or already used', 'code');
}

export async function signInWithCode(
  services: Services,
  { code, email, new_password }: CodeSignIn,
): Promise<SessionGrant> {
  const account = findAccountByEmail(services.db, email);
  const storedCode =
    account &&
    readAsSystem(services, account.org_id, (context) => findValidCode(context, account.member_id));
  // Concurrent, so that the hash's duration masks the write that only a registered address causes.
  const [isMatch, isAttemptAllowed] = await Promise.all([
    verifyPassword(code, storedCode?.code_hash),
    storedCode ? consumeAttempt(services, storedCode) : Promise.resolve(false),
  ]);
  if (!storedCode || !isMatch || !isAttemptAllowed) {
    throw createWrongCodeError();
  }
  const { id, member_id, org_id } = storedCode;
  const passwordHash = await hashPassword(new_password);
  return writeAsSystem(services, org_id, (context) => {
    // A concurrent request may have used the code since it was read.
    if (findValidCode(context, member_id)?.id !== id) {
      throw createWrongCodeError();
    }
    replacePassword(context, member_id, passwordHash);
    return {
      member: getRow(context, 'members', member_id),
      token: createSession(context, member_id),
    };
  });
}
