import { IANAZone } from 'luxon';
import { z } from 'zod';

import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  type SyncedRow,
  type Timestamp,
} from './fields';

export interface Organization extends SyncedRow {
  created_at: Timestamp;
  home_lat: null | number;
  home_lng: null | number;
  home_zoom: null | number;
  /** Null unless the reader is an active admin. */
  join_code: null | string;
  name: string;
  /** An IANA zone name. */
  time_zone: string;
}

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

/** The reply of `GET /organization/address`. */
export interface PublicAddress {
  /** Null if the server has no PUBLIC_URL. */
  public_url: null | string;
}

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
