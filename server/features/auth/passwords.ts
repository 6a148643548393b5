import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

import { ConcurrencyLimiter } from '@server/limits/concurrencyLimiter';
import { MAX_CONCURRENT_HASHES } from '@server/limits/limits';

const SCRYPT_COST = 2 ** 15;
const KEY_LENGTH_BYTES = 32;

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);
// One per process, like the thread pool.
const scryptLimiter = new ConcurrencyLimiter(MAX_CONCURRENT_HASHES);

function deriveKey(password: string, salt: string, cost: number): Promise<Buffer> {
  // NFC, because keyboards differ in how they encode letters such as ş and İ.
  return scryptLimiter.runJob(() =>
    runScrypt(password.normalize('NFC'), salt, KEY_LENGTH_BYTES, {
      cost,
      maxmem: 2048 * cost,
    }),
  );
}

/** Returns `scrypt$cost$salt$key`. The cost is stored so that it can be raised later. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await deriveKey(password, salt, SCRYPT_COST);
  return ['scrypt', SCRYPT_COST, salt, key.toString('base64url')].join('$');
}

/** Takes equally long without a `passwordHash`, so that timing does not reveal unknown addresses. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  const [, cost = SCRYPT_COST, salt = '', expectedKey] = passwordHash?.split('$') ?? [];
  const key = await deriveKey(password, salt, Number(cost));
  return expectedKey !== undefined && timingSafeEqual(key, Buffer.from(expectedKey, 'base64url'));
}
