/**
 * A policy gives the expected HTTP status for each actor. `owner` is the field member whom the rows
 * belong to, `colleague` is another field member, and `foreignAdmin` is another organization's
 * admin. The three inactive members have the admin role.
 */
export const MEMBERS = {
  admin: 200,
  anonymous: 401,
  colleague: 200,
  dispatcher: 200,
  foreignAdmin: 404,
  owner: 200,
  pending: 403,
  rejected: 403,
  suspended: 403,
};
export type Policy = typeof MEMBERS;

export const DISPATCHERS = { ...MEMBERS, colleague: 403, owner: 403 };
export const ADMINS = { ...DISPATCHERS, dispatcher: 403 };
export const OWNER_AND_DISPATCHERS = { ...MEMBERS, colleague: 404 };
export const OWNER = { ...OWNER_AND_DISPATCHERS, admin: 403, dispatcher: 403 };

// For a request that names no row, and therefore acts on the caller's own organization.
export const ANY_MEMBER = { ...MEMBERS, foreignAdmin: 200 };
export const ANY_DISPATCHER = { ...DISPATCHERS, foreignAdmin: 200 };
export const ANY_ADMIN = { ...ADMINS, foreignAdmin: 200 };
export const SIGNED_IN = { ...ANY_MEMBER, pending: 200, rejected: 200, suspended: 200 };
export const PUBLIC = { ...SIGNED_IN, anonymous: 200 };

/** Returns `policy` with 201 in place of 200. */
export function expectCreated(policy: Policy) {
  return Object.fromEntries(
    Object.entries(policy).map(([actor, status]) => [actor, status === 200 ? 201 : status]),
  ) as Policy;
}
