import { z } from 'zod';

import { fullNameSchema, LOCALES, type Member } from './members';
import type { Organization } from './organizations';
import { foldCase } from './text';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().max(254).overwrite(foldCase).pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** Codes are read aloud and retyped, so case, spaces and hyphens carry no meaning. */
export const joinCodeSchema = z
  .string()
  .max(64)
  .overwrite((code) => foldCase(code).replaceAll(/[\s-]/g, '').toUpperCase())
  .min(1);

export const registrationSchema = z.object({
  email: emailSchema,
  full_name: fullNameSchema,
  locale: z.enum(LOCALES).optional(),
  organization_code: joinCodeSchema,
  password: newPasswordSchema,
});
export type Registration = z.output<typeof registrationSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.output<typeof credentialsSchema>;

export interface SessionGrant {
  member: Member;
  token: string;
}

/** The reply of `GET /me`. A member who is not active gets only the organization's id and name. */
export interface Profile {
  member: Member;
  organization: Partial<Organization> & Pick<Organization, 'id' | 'name'>;
}
