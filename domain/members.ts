import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  timestampSchema,
  utcTimestampSchema,
} from './fields';

export const ROLES = ['field', 'dispatcher', 'admin'] as const;
const MEMBER_STATUSES = ['pending', 'active', 'rejected', 'suspended'] as const;
export const LOCALES = ['en', 'tr'] as const;
export const MAX_REASON_LENGTH = 500;

export type Role = (typeof ROLES)[number];
export type MemberStatus = (typeof MEMBER_STATUSES)[number];
export type Locale = (typeof LOCALES)[number];

export const memberSchema = syncedRowSchema
  .extend({
    created_at: utcTimestampSchema,
    deleted_at: nullableTimestampSchema,
    email: z.string().nullable().describe('Null unless the reader is an admin or this member.'),
    full_name: z.string(),
    locale: z.enum(LOCALES),
    on_duty: z.boolean().describe('An offer to a team skips its members who are off duty.'),
    push_token: z.string().nullable().describe('Null unless the reader is this member.'),
    role: z.enum(ROLES),
    sharing_device_id: nullableIdSchema.describe(
      'The one device that records fixes. Null unless the reader is this member.',
    ),
    sharing_enabled: z.boolean(),
    status: z.enum(MEMBER_STATUSES),
    status_reason: z
      .string()
      .nullable()
      .describe('Why the member was rejected or suspended. Hidden wherever `email` is.'),
    team_id: nullableIdSchema,
  })
  .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;

/** Each role includes the abilities of those before it in `ROLES`. */
export function hasRole(member: { role: Role }, minimumRole: Role): boolean {
  return ROLES.indexOf(member.role) >= ROLES.indexOf(minimumRole);
}

/** True for someone who was never approved. */
export function isApplicant({ status }: { status: MemberStatus }): boolean {
  return status === 'pending' || status === 'rejected';
}

const NEXT_MEMBER_STATUSES: Record<MemberStatus, MemberStatus[]> = {
  active: ['suspended'],
  pending: ['active', 'rejected'],
  rejected: ['active'],
  suspended: ['active'],
};

/** Only an applicant can be rejected, and only an approved member suspended. */
export function canChangeMemberStatus(from: MemberStatus, to: MemberStatus): boolean {
  return NEXT_MEMBER_STATUSES[from].includes(to);
}

export const fullNameSchema = createTextSchema(1, 80);
export const reasonSchema = createTextSchema(0, MAX_REASON_LENGTH);

export const memberPatchSchema = z.object({
  reason: reasonSchema.nullish(),
  role: z.enum(ROLES).optional(),
  status: z.enum(MEMBER_STATUSES).exclude(['pending']).optional(),
  team_id: idSchema.nullish(),
});
export type MemberPatch = z.output<typeof memberPatchSchema>;

export const profilePatchSchema = z.object({
  at: timestampSchema
    .optional()
    .describe(
      'When `sharing_enabled` was switched on the device. Defaults to the time of arrival.',
    ),
  locale: z.enum(LOCALES).optional(),
  on_duty: z.boolean().optional(),
  push_token: createTextSchema(0, 200).nullish(),
  sharing_device_id: idSchema.optional(),
  sharing_enabled: z.boolean().optional(),
});
export type ProfilePatch = z.output<typeof profilePatchSchema>;
