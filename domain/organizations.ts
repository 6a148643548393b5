import { IANAZone } from 'luxon';
import { z } from 'zod';

import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  syncedRowSchema,
  utcTimestampSchema,
} from './fields';

export const organizationSchema = syncedRowSchema
  .extend({
    created_at: utcTimestampSchema,
    home_lat: latitudeSchema.nullable(),
    home_lng: longitudeSchema.nullable(),
    home_zoom: z.number().nullable(),
    join_code: z.string().nullable().describe('Null unless the reader is an active admin.'),
    name: z.string(),
    time_zone: z.string().describe('An IANA zone name.'),
  })
  .meta({ id: 'Organization' });
export type Organization = z.output<typeof organizationSchema>;

export const organizationNameSchema = createTextSchema(1, 80);

const timeZoneSchema = z
  .string()
  .trim()
  .max(64, { abort: true })
  .refine((name) => IANAZone.isValidZone(name), 'Expected an IANA time zone name');

export const organizationPatchSchema = z.object({
  home_lat: latitudeSchema.nullish(),
  home_lng: longitudeSchema.nullish(),
  home_zoom: z.number().min(-2).max(24).nullish(),
  name: organizationNameSchema.optional(),
  time_zone: timeZoneSchema.optional(),
});
export type OrganizationPatch = z.output<typeof organizationPatchSchema>;

export const publicAddressSchema = z
  .object({ public_url: z.string().nullable().describe('Null if the server has no PUBLIC_URL.') })
  .meta({ id: 'PublicAddress' });
export type PublicAddress = z.output<typeof publicAddressSchema>;

/** The addresses that open Register with the code filled in, in the phone app and in a browser. */
export function createInviteLinks(
  serverUrl: string,
  joinCode: string,
): { appLink: string; webLink: string } {
  const path = `app/register?code=${joinCode}`;
  return {
    appLink: `kerteriz://${path}&server=${encodeURIComponent(serverUrl)}`,
    webLink: `${serverUrl}/${path}`,
  };
}
