import { z } from 'zod';

import { fullNameSchema, LOCALES, memberSchema } from './members';
import { organizationSchema } from './organizations';
import { foldCase } from './text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().max(254).overwrite(foldCase).pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** Codes are read aloud and retyped, so case, spaces and hyphens carry no meaning. */
const joinCodeSchema = z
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

export const passwordChangeSchema = z.object({
  current_password: credentialsSchema.shape.password,
  new_password: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
/** Per account. Together with `MAX_CODE_ATTEMPTS` it bounds the guesses in an hour. */
export const MAX_CODES_PER_HOUR = 5;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSignInSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replaceAll(/[\s-]/g, ''))
    .min(SIGN_IN_CODE_LENGTH)
    .max(SIGN_IN_CODE_LENGTH),
  email: emailSchema,
  new_password: newPasswordSchema,
});
export type CodeSignIn = z.output<typeof codeSignInSchema>;

export const sessionGrantSchema = z
  .object({ member: memberSchema, token: z.string() })
  .meta({ id: 'SessionGrant' });
export type SessionGrant = z.output<typeof sessionGrantSchema>;

export const profileSchema = z
  .object({
    member: memberSchema,
    organization: organizationSchema
      .partial()
      .required({ id: true, name: true })
      .describe('A member who is not active gets only `id` and `name`.'),
  })
  .meta({ id: 'Profile' });
export type Profile = z.output<typeof profileSchema>;
