import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  type SyncedRow,
  type Timestamp,
} from './fields';
import { fixInputSchema, type FixInput } from './fixes';
import type { Coordinates } from './geo';

export const MAX_REPORT_LENGTH = 4000;
export const MAX_PHOTOS_PER_REPORT = 5;

export interface ReportPosition {
  lat: null | number;
  lng: null | number;
  /** Set while `lat` and `lng` are a copy of a fix, which expires with this engagement's fixes. */
  position_engagement_id: null | string;
  /** Null if the report never had a position. `member` without coordinates means that they were deleted. */
  position_source: 'member' | 'pin' | 'target' | null;
}

export interface Report extends ReportPosition, SyncedRow {
  author_id: string;
  body: string;
  /** When the author submitted it, which may be long before the server received it. */
  created_at: Timestamp;
  operation_id: null | string;
  photo_paths: string[];
}

export const reportBodySchema = createTextSchema(1, MAX_REPORT_LENGTH);

export const reportPinSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const reportInputSchema = z
  .object({
    at: timestampSchema.nullish(),
    body: reportBodySchema,
    /** The device's latest fix. It is used only if it passes the consent rule. */
    fix: fixInputSchema.nullish(),
    id: idSchema,
    /** With `lng`, a pin that the author placed. */
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    operation_id: idSchema.nullish(),
    photo_ids: z
      .array(idSchema)
      .max(MAX_PHOTOS_PER_REPORT)
      .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct ids')
      .default([]),
    /** Supplies the target of a report that has no operation. */
    task_id: idSchema.nullish(),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    error: 'Expected both lat and lng, or neither',
    path: ['lat'],
  });
export type ReportInput = z.output<typeof reportInputSchema>;

export function findReportCoordinates({
  lat,
  lng,
}: Pick<ReportInput, 'lat' | 'lng'>): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

interface PositionCandidates {
  fix?: FixInput | null;
  pin?: Coordinates | null;
  target?: Coordinates | null;
}

/** A pin takes precedence over the author's own fix, and the fix over the target. */
export function resolveReportPosition({ fix, pin, target }: PositionCandidates): ReportPosition {
  if (pin) {
    return { ...pin, position_engagement_id: null, position_source: 'pin' };
  }
  if (fix) {
    const { engagement_id, lat, lng } = fix;
    return { lat, lng, position_engagement_id: engagement_id, position_source: 'member' };
  }
  if (target) {
    return { ...target, position_engagement_id: null, position_source: 'target' };
  }
  return { lat: null, lng: null, position_engagement_id: null, position_source: null };
}
